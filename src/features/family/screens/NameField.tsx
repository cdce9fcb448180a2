import {API_LIMITS} from '@dashcam/core/api/limits';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useScrollSheetToError} from '../../../ui/sheetScrolling';
import {TextField} from '../../../ui/TextField';
import type {FamilyForm} from '../FamilyForm';

export const NameField = observer(function NameField({
  form,
  onSubmit,
}: {
  form: FamilyForm;
  onSubmit: () => void;
}): ReactElement {
  const {t} = useTranslation();
  useScrollSheetToError(form.isNameInvalid);
  return (
    <TextField
      label={t('family.name.label')}
      hint={t('family.name.hint')}
      error={form.isNameInvalid ? t('family.name.invalid') : null}
      value={form.displayName}
      onChangeText={text => form.setDisplayName(text)}
      onSubmitEditing={onSubmit}
      maxLength={API_LIMITS.maxDisplayNameLength}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
});
