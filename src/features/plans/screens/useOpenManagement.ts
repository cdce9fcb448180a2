import type {Store} from '@dashcam/core/plans/products';

import {useServices} from '../../../app/servicesContext';
import {useOpenUrl} from '../../privacy/useOpenUrl';

/** Each opens in the store's app where it is installed, and in the browser on the other system. */
const MANAGEMENT_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

/** Returns a function that opens the store that bills the account, or else this phone's. */
export function useOpenManagement(): () => void {
  const {platform, subscriptions} = useServices();
  const openUrl = useOpenUrl();
  return () =>
    openUrl(MANAGEMENT_URLS[subscriptions.subscription?.store ?? platform.billing.store]);
}
