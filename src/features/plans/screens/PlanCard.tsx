import {getProductId, type PaidPlan} from '@dashcam/core/plans/products';
import {RECORDING_RETENTION_DAYS} from '@dashcam/core/plans/retention';
import Check from 'lucide-react-native/icons/check';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Chip} from '../../../ui/Chip';
import {Icon} from '../../../ui/Icon';
import {Skeleton} from '../../../ui/Skeleton';
import {Row, Stack} from '../../../ui/Stack';
import {Stat} from '../../../ui/Stat';
import {Text} from '../../../ui/Text';
import {getBillingNote} from '../billingNote';
import type {PlansStore} from '../PlansStore';

const BENEFITS = {
  pro: ['essential', 'retention', 'dualCamera', 'familyLive'],
  essential: ['retention', 'lightCopies', 'shareLinks'],
} as const;

interface PlanCardProps {
  plan: PaidPlan;
  store: PlansStore;
  onChoose: () => void;
}

export const PlanCard = observer(function PlanCard({
  plan,
  store,
  onChoose,
}: PlanCardProps): ReactElement {
  const {t} = useTranslation();
  const {account, network, subscriptions} = useServices();
  const {subscription} = subscriptions;
  const {period, prices, runningAction} = store;
  const productId = getProductId(plan, period);
  const price = prices?.[productId];
  const name = t(`account.plans.${plan}`);
  const savingPercent = period === 'yearly' ? store.getYearlySavingPercent(plan) : 0;
  const isCurrent = subscription?.productId === productId && subscription.status !== 'suspended';
  const canPurchase =
    price !== undefined && network.isOnline && subscriptions.unfinishedPurchase !== 'pending';
  const isScheduled = subscription?.nextProductId === productId && subscription.willRenew;
  const billingNote = getBillingNote(productId, subscription, account.entitlement.isTrial);

  return (
    <Card variant={plan === 'pro' ? 'highlighted' : 'plain'}>
      <Row justify="space-between" isWrapping>
        <Row isWrapping>
          <Text variant="heading">{name}</Text>
          {savingPercent > 0 && <Chip tone="success" label={t('plans.saving', {savingPercent})} />}
        </Row>
        {prices === null && <Skeleton width={120} height={28} />}
        {price && <Stat value={price.text} unit={t(`plans.pricePeriods.${period}`)} />}
      </Row>
      <Stack gap="xs">
        {BENEFITS[plan].map(benefit => (
          <Row key={benefit}>
            <Icon icon={Check} color="successText" size={18} />
            <Text>
              {t(`plans.benefits.${benefit}`, {dayCount: RECORDING_RETENTION_DAYS[plan]})}
            </Text>
          </Row>
        ))}
      </Stack>
      {isCurrent || isScheduled ? (
        <Row>
          <Chip tone="accent" label={t(isCurrent ? 'plans.isCurrent' : 'plans.isScheduled')} />
        </Row>
      ) : (
        <Stack gap="sm">
          <Button
            variant={plan === 'pro' ? 'primary' : 'secondary'}
            label={t('plans.choose', {plan: name})}
            isLoading={runningAction === productId}
            isDisabled={!canPurchase || runningAction !== null}
            onPress={onChoose}
          />
          {billingNote && (
            <Text variant="caption" color="textSecondary" align="center">
              {t(`plans.billingNotes.${billingNote}`)}
            </Text>
          )}
        </Stack>
      )}
    </Card>
  );
});
