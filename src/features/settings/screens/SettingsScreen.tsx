import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../../ui/Screen';
import {AccountSection} from '../../account/screens/AccountSection';
import {AccessSection} from './AccessSection';
import {GeneralSection} from './GeneralSection';
import {RecordingSection} from './RecordingSection';
import {SensitivitySection} from './SensitivitySection';
import {StorageSection} from './StorageSection';

export function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <RecordingSection />
      <SensitivitySection />
      <StorageSection />
      <GeneralSection />
      <AccessSection />
      <AccountSection />
    </Screen>
  );
}
