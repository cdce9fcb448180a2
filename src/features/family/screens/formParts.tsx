import {API_LIMITS} from '@dashcam/core/api/limits';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {TextField} from '../../../ui/TextField';
import {FailureBanner} from '../../account/screens/FailureBanner';
import {FamilyForm} from '../FamilyForm';

export function useFamilyForm(): FamilyForm {
  const services = useServices();
  const [form] = useState(() => new FamilyForm(services));
  return form;
}

export const NameField = observer(function NameField({
  form,
  onSubmit,
}: {
  form: FamilyForm;
  onSubmit: () => void;
}): ReactElement {
  const {t} = useTranslation();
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

/** `title` says what did not happen. */
export const FormFailure = observer(function FormFailure({
  form,
  title,
}: {
  form: FamilyForm;
  title: string;
}): ReactElement {
  const {t} = useTranslation();
  return form.inviteFailure ? (
    <Banner
      icon={TriangleAlert}
      title={title}
      message={t(`family.failures.${form.inviteFailure}`)}
    />
  ) : (
    <FailureBanner title={title} failure={form.requestFailure} />
  );
});
