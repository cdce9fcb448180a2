import {useNavigation} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Wifi from 'lucide-react-native/icons/wifi';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {ListRow} from '../../../ui/ListRow';
import type {Tone} from '../../../ui/theme/tone';
import type {BackupState, BackupStatusStore} from '../BackupStatusStore';

const STATE_ICONS: Record<BackupState, {icon: LucideIcon; iconTone: Tone}> = {
  paused: {icon: CloudOff, iconTone: 'warning'},
  turned_off: {icon: CloudOff, iconTone: 'warning'},
  offline: {icon: CloudOff, iconTone: 'neutral'},
  uploading: {icon: CloudUpload, iconTone: 'accent'},
  failed: {icon: CloudAlert, iconTone: 'danger'},
  restoring: {icon: CloudDownload, iconTone: 'accent'},
  restore_failed: {icon: CloudAlert, iconTone: 'warning'},
  waiting_for_wifi: {icon: Wifi, iconTone: 'neutral'},
  complete: {icon: CloudCheck, iconTone: 'success'},
};

export const BackupStatusRow = observer(function BackupStatusRow({
  store,
}: {
  store: BackupStatusStore;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {state, itemCount: count} = store;
  const actions: Partial<Record<BackupState, () => void>> = {
    paused: () => navigation.navigate('SignIn'),
    turned_off: () => navigation.navigate('Privacy'),
    failed: () => store.retryBackup(),
    restore_failed: () => store.retryBackup(),
  };
  return (
    <ListRow
      {...STATE_ICONS[state]}
      title={t('account.backup.title')}
      subtitle={store.counts ? t(`account.backup.${state}`, {count}) : t('common.loading')}
      onPress={actions[state]}
      hasChevron={state === 'paused' || state === 'turned_off'}
    />
  );
});
