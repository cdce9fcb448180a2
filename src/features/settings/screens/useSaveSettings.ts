import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import type {Settings} from '../settings';

/** Saves changes and tells the user when that fails, in which case the old values stay. */
export function useSaveSettings(): (changes: Partial<Settings>) => void {
  const {t} = useTranslation();
  const {settings, notices} = useServices();
  return changes => {
    settings.updateSettings(changes).catch(() =>
      notices.showNotice({
        tone: 'error',
        title: t('settings.saveFailed.title'),
        message: t('settings.saveFailed.message'),
      }),
    );
  };
}
