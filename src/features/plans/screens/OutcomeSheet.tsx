import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Button} from '../../../ui/Button';
import {Sheet} from '../../../ui/Sheet';
import type {CheckoutOutcome} from '../Checkout';
import type {PlansStore} from '../PlansStore';
import {useDescribeProduct} from './useDescribeProduct';
import {useOpenManagement} from './useOpenManagement';

const OUTCOMES_RESOLVED_IN_STORE: CheckoutOutcome[] = ['other_store', 'suspended'];

export const OutcomeSheet = observer(function OutcomeSheet({
  store,
}: {
  store: PlansStore;
}): ReactElement | null {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const describeProduct = useDescribeProduct();
  const openManagement = useOpenManagement();
  const {platform, subscriptions} = useServices();
  const {subscription} = subscriptions;
  const {outcome} = store;
  if (outcome === null) {
    return null;
  }
  const values = {
    store: t(`plans.stores.${subscription?.store ?? platform.billing.store}`),
    product: subscription ? describeProduct(subscription.productId) : '',
    nextProduct: subscription?.nextProductId ? describeProduct(subscription.nextProductId) : '',
    date: subscription ? formatters.formatTimestamp(subscription.expiresAt, 'date') : '',
  };
  const isResolvedInStore = OUTCOMES_RESOLVED_IN_STORE.includes(outcome);
  const dismissOutcome = (): void => store.dismissOutcome();
  return (
    <Sheet
      isVisible={store.isOutcomeVisible}
      title={t(`plans.outcomes.${outcome}.title`, values)}
      message={t(`plans.outcomes.${outcome}.message`, values)}
      onClose={dismissOutcome}
      footer={
        <>
          {isResolvedInStore && <Button label={t('plans.manage')} onPress={openManagement} />}
          <Button
            variant={isResolvedInStore ? 'secondary' : 'primary'}
            label={t('plans.dismiss')}
            onPress={dismissOutcome}
          />
        </>
      }
    />
  );
});
