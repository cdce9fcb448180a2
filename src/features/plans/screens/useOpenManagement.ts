import {SUBSCRIPTION_URLS} from '@dashcam/core/plans/subscriptionUrls';

import {useServices} from '../../../app/servicesContext';
import {useOpenUrl} from '../../privacy/screens/useOpenUrl';

/** Returns a function that opens the store that bills the account, or else this phone's. */
export function useOpenManagement(): () => void {
  const {platform, subscriptions} = useServices();
  const openUrl = useOpenUrl();
  return () =>
    openUrl(SUBSCRIPTION_URLS[subscriptions.subscription?.store ?? platform.billing.store]);
}
