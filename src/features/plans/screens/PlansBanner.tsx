import Hourglass from 'lucide-react-native/icons/hourglass';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import type {PlansStore} from '../PlansStore';

const ICONS = {unconfirmed: Hourglass, pending: Hourglass, offline: WifiOff, unavailable: Store};

/** The one condition, if any, that stands between the user and a plan. */
export const PlansBanner = observer(function PlansBanner({
  store,
}: {
  store: PlansStore;
}): ReactElement | null {
  const {t} = useTranslation();
  const {network, subscriptions} = useServices();
  const storeCondition = store.isStoreUnavailable ? 'unavailable' : null;
  const condition =
    subscriptions.unfinishedPurchase ?? (network.isOnline ? storeCondition : 'offline');
  if (condition === null) {
    return null;
  }
  const canRetry = network.isOnline && condition !== 'pending';
  return (
    <Banner
      tone={subscriptions.unfinishedPurchase ? 'accent' : 'warning'}
      icon={ICONS[condition]}
      title={t(`plans.banners.${condition}.title`)}
      message={t(`plans.banners.${condition}.message`)}
      action={
        canRetry ? {label: t('common.retry'), onPress: () => void store.loadPlans()} : undefined
      }
    />
  );
});
