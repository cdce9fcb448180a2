import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Button} from '../../../ui/Button';
import {Card} from '../../../ui/Card';
import {Row, Stack} from '../../../ui/Stack';
import {Stat} from '../../../ui/Stat';
import {Text} from '../../../ui/Text';
import {useColors} from '../../../ui/theme/theme';
import {useDescribeProduct} from './useDescribeProduct';
import {useOpenManagement} from './useOpenManagement';

export const CurrentPlanCard = observer(function CurrentPlanCard(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, subscriptions} = useServices();
  const openManagement = useOpenManagement();
  const description = usePlanDescription();
  const {tier, isTrial} = account.entitlement;
  const isGuest = account.accountId === null;
  const planName = t(isTrial ? 'plans.trial' : `account.plans.${tier}`);
  return (
    <Card style={styles.card}>
      {tier !== 'free' && <AccentGradient />}
      <Stack gap="xs">
        <Row justify="space-between" align="baseline" isWrapping>
          <Text variant="heading">{isGuest ? t('plans.guest') : planName}</Text>
          {isTrial && (
            <Stat
              value={String(account.trialDaysLeft)}
              unit={t('plans.current.daysLeft', {count: account.trialDaysLeft})}
            />
          )}
        </Row>
        <Text variant="caption" color={tier === 'free' ? 'textSecondary' : 'textPrimary'}>
          {description}
        </Text>
      </Stack>
      {!account.hasSession && (
        <Button
          size="small"
          variant="secondaryAccent"
          label={t(isGuest ? 'account.signIn' : 'account.signInAgain')}
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {(subscriptions.subscription !== null || (account.profile?.plan ?? 'none') !== 'none') && (
        <Button
          size="small"
          variant="secondary"
          label={t('plans.manage')}
          onPress={openManagement}
        />
      )}
    </Card>
  );
});

function usePlanDescription(): string {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const describeProduct = useDescribeProduct();
  const {account, subscriptions} = useServices();
  const {subscription} = subscriptions;

  if (subscription !== null) {
    const {productId, nextProductId, status, expiresAt, willRenew} = subscription;
    const values = {
      product: describeProduct(productId),
      nextProduct: describeProduct(nextProductId ?? productId),
      date: formatters.formatTimestamp(expiresAt, 'date'),
    };
    if (status === 'grace' || status === 'suspended') {
      return t(`plans.current.${status}`, values);
    }
    if (!willRenew) {
      return t('plans.current.ends', values);
    }
    return t(nextProductId ? 'plans.current.changes' : 'plans.current.renews', values);
  }

  // Until the server answers, only the cached end of the paid period is known.
  const planExpiresAt = account.profile?.planExpiresAt ?? 0;
  if (planExpiresAt > account.serverTimestamp) {
    return t('plans.current.paidUntil', {date: formatters.formatTimestamp(planExpiresAt, 'date')});
  }
  if (account.accountId === null) {
    return t('plans.current.guest');
  }
  return t(account.entitlement.isTrial ? 'plans.current.trial' : 'plans.current.free');
}

function AccentGradient(): ReactElement {
  const {accentFill} = useColors();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id="currentPlan" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={accentFill} stopOpacity={0.32} />
            <Stop offset="0.8" stopColor={accentFill} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill="url(#currentPlan)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({card: {overflow: 'hidden'}});
