import CreditCard from 'lucide-react-native/icons/credit-card';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {logFailure} from '../../../concurrency/logFailure';
import {Banner} from '../../../ui/Banner';
import {useOpenManagement} from './useOpenManagement';

/** Warns, before the account is deleted, that the store goes on charging. */
export const RenewalWarning = observer(function RenewalWarning(): ReactElement | null {
  const {t} = useTranslation();
  const {account, subscriptions} = useServices();
  const openManagement = useOpenManagement();
  useEffect(
    () => void logFailure('Refreshing the subscription', subscriptions.refreshState()),
    [subscriptions],
  );

  const canBeCharged = subscriptions.state
    ? subscriptions.subscription?.willRenew
    : (account.profile?.plan ?? 'none') !== 'none';
  return canBeCharged ? (
    <Banner
      icon={CreditCard}
      title={t('account.deletion.subscription')}
      message={t('account.deletion.subscriptionMessage')}
      action={{label: t('plans.manageShort'), onPress: openManagement}}
    />
  ) : null;
});
