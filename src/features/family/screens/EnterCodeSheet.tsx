import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {TextField} from '../../../ui/TextField';
import {FormFailure} from './FormFailure';
import {NameField} from './NameField';
import {useFamilyForm} from './useFamilyForm';

export const EnterCodeSheet = observer(function EnterCodeSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const form = useFamilyForm();
  const submitForm = (): void =>
    void form.acceptInvite().then(isAccepted => isAccepted && onClose());
  return (
    <ConfirmationSheet
      isVisible
      title={t('family.enterCode.title')}
      message={t('family.enterCode.message')}
      confirmLabel={t('family.enterCode.confirm')}
      isLoading={form.isSubmitting}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <TextField
        isCode
        label={t('family.enterCode.label')}
        placeholder="XXX-XXX-XXX"
        error={form.codeFailure && t(`family.failures.${form.codeFailure}`)}
        value={form.code}
        onChangeText={text => form.setCode(text)}
        onSubmitEditing={submitForm}
        maxFontSizeMultiplier={1}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {form.isNameRequired && <NameField form={form} onSubmit={submitForm} />}
      <FormFailure form={form} title={t('family.enterCode.failure')} />
    </ConfirmationSheet>
  );
});
