import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';

/** The navigator shows the Dashboard for as long as the trip runs. */
export function StartButton(): ReactElement {
  const {t} = useTranslation();
  const {notices, recorder} = useServices();
  const [isStarting, setIsStarting] = useState(false);

  async function startTrip(): Promise<void> {
    setIsStarting(true);
    try {
      await recorder.startTrip();
    } catch {
      notices.showNotice({
        tone: 'error',
        title: t('home.startFailed.title'),
        message: t('home.startFailed.message'),
      });
    } finally {
      setIsStarting(false);
    }
  }

  return (
    <Button
      size="large"
      variant="record"
      label={t('home.start')}
      isLoading={isStarting}
      onPress={() => void startTrip()}
    />
  );
}
