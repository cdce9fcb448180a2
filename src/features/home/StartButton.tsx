import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../app/servicesContext';
import {Button} from '../../ui/Button';

export const StartButton = observer(function StartButton(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {notices, permissions, recorder} = useServices();
  const [isStarting, setIsStarting] = useState(false);

  async function startTrip(): Promise<void> {
    setIsStarting(true);
    try {
      await recorder.startTrip();
      navigation.navigate('Dashboard');
    } catch {
      notices.showNotice({tone: 'error', title: t('home.startFailed.title'), message: t('home.startFailed.message')});
      await permissions.refreshStatuses();
    } finally {
      setIsStarting(false);
    }
  }

  if (recorder.isTripActive && !isStarting) {
    return <Button size="large" label={t('home.returnToTrip')} onPress={() => navigation.navigate('Dashboard')} />;
  }
  return <Button size="large" variant="record" label={t('home.start')} isLoading={isStarting} onPress={() => void startTrip()} />;
});
