import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../../ui/Banner';
import {useScrollSheetToError} from '../../../ui/sheetScrolling';
import {FailureBanner} from '../../account/screens/FailureBanner';
import type {FamilyForm} from '../FamilyForm';

/** `title` says what did not happen. */
export const FormFailure = observer(function FormFailure({
  form,
  title,
}: {
  form: FamilyForm;
  title: string;
}): ReactElement {
  const {t} = useTranslation();
  useScrollSheetToError(form.inviteFailure !== null);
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
