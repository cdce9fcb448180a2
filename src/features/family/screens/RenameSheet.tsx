import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {FormFailure} from './FormFailure';
import {NameField} from './NameField';
import {useFamilyForm} from './useFamilyForm';

export const RenameSheet = observer(function RenameSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation();
  const form = useFamilyForm();
  const submitForm = (): void => void form.renameAccount().then(isSaved => isSaved && onClose());
  return (
    <ConfirmationSheet
      isVisible
      title={t('family.name.title')}
      confirmLabel={t('family.name.confirm')}
      isLoading={form.isSubmitting}
      onConfirm={submitForm}
      onClose={onClose}
    >
      <NameField form={form} onSubmit={submitForm} />
      <FormFailure form={form} title={t('family.name.failure')} />
    </ConfirmationSheet>
  );
});
