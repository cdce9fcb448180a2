import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Screen} from '../../ui/Screen';
import {AccountSection} from '../account/AccountSection';
import {AccessSection} from './sections/AccessSection';
import {GeneralSection} from './sections/GeneralSection';
import {RecordingSection} from './sections/RecordingSection';
import {SensitivitySection} from './sections/SensitivitySection';
import {StorageSection} from './sections/StorageSection';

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
