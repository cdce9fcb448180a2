import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';

/** A single lost poll shows nothing while the last response is still on screen. */
export const RefreshFailureBanner = observer(function RefreshFailureBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {family, network} = useServices();
  const {following, viewers} = family;
  const isListMissing =
    (following.people === null && following.hasRefreshFailed) ||
    (viewers.viewers === null && viewers.hasRefreshFailed);

  if (!network.isOnline) {
    return (
      <Banner icon={WifiOff} title={t('common.offline.title')} message={t('family.offline')} />
    );
  }
  return isListMissing ? (
    <Banner
      icon={CloudOff}
      title={t('family.refreshFailure.title')}
      message={t('family.refreshFailure.message')}
      action={{label: t('common.retry'), onPress: family.refreshLists}}
    />
  ) : null;
});
