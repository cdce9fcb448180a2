import {useNavigation} from '@react-navigation/native';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import VideoOff from 'lucide-react-native/icons/video-off';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';

/** Says before Start what would keep a trip from recording full video. */
export const RecordingHint = observer(function RecordingHint(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {permissions, storage} = useServices();
  if (!permissions.isGranted('camera')) {
    return (
      <Banner
        icon={VideoOff}
        title={t('home.hints.cameraOff.title')}
        message={t('home.hints.cameraOff.message')}
        action={{
          label: t('permissions.allow'),
          onPress: () => void permissions.resolvePermission('camera'),
        }}
      />
    );
  }
  const {status} = storage;
  if (status === 'ok') {
    return null;
  }
  return (
    <Banner
      icon={HardDrive}
      title={t(`home.hints.${status}.title`)}
      message={t(`home.hints.${status}.message`)}
      action={{label: t('home.hints.freeSpace'), onPress: () => navigation.navigate('Storage')}}
    />
  );
});
