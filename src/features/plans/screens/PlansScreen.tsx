import {PLAN_PERIODS} from '@dashcam/core/plans/entitlement';
import {getProductId} from '@dashcam/core/plans/products';
import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {Screen} from '../../../ui/Screen';
import {SegmentedControl} from '../../../ui/SegmentedControl';
import {Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {LegalLinks} from '../../privacy/screens/LegalLinks';
import {PlansStore} from '../PlansStore';
import {CurrentPlanCard} from './CurrentPlanCard';
import {OutcomeSheet} from './OutcomeSheet';
import {PlanCard} from './PlanCard';
import {PlansBanner} from './PlansBanner';

const PLANS_IN_DISPLAY_ORDER = ['pro', 'essential'] as const;

export const PlansScreen = observer(function PlansScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, network, platform, subscriptions} = useServices();
  const {appLifecycle, billing} = platform;
  const [store] = useState(() => new PlansStore({account, billing, subscriptions}));

  useEffect(() => {
    void store.loadPlans();
    // The user may return from changing the subscription in the store.
    return appLifecycle.subscribe(isForeground => isForeground && void store.loadPlans());
  }, [store, appLifecycle, account.hasSession, network.isOnline]);

  const runSignedIn = (action: () => Promise<void>): void =>
    account.hasSession ? void action() : navigation.navigate('SignIn');

  return (
    <Screen title={t('plans.title')}>
      <Stack gap="md">
        <CurrentPlanCard />
        <PlansBanner store={store} />
        <SegmentedControl
          accessibilityLabel={t('plans.period')}
          options={PLAN_PERIODS.map(value => ({value, label: t(`plans.periods.${value}`)}))}
          value={store.period}
          onChange={period => store.setPeriod(period)}
        />
        {PLANS_IN_DISPLAY_ORDER.map(plan => (
          <PlanCard
            key={plan}
            plan={plan}
            store={store}
            onChoose={() =>
              runSignedIn(() => store.purchaseProduct(getProductId(plan, store.period)))
            }
          />
        ))}
        <Button
          variant="text"
          size="small"
          label={t('plans.restore')}
          isLoading={store.runningAction === 'restore'}
          isDisabled={!network.isOnline || store.runningAction !== null}
          onPress={() => runSignedIn(() => store.restorePurchases())}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t(`plans.renewalTerms.${billing.store}`)} {t('plans.freeUse')}
        </Text>
        <LegalLinks />
      </Stack>
      <OutcomeSheet store={store} />
    </Screen>
  );
});
