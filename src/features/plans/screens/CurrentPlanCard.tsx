import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Card} from '../../../ui/Card';
import {Row} from '../../../ui/Stack';
import {Stat} from '../../../ui/Stat';
import {Text} from '../../../ui/Text';

export const CurrentPlanCard = observer(function CurrentPlanCard(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {entitlement, trialDaysLeft} = useServices().account;
  const {tier, isTrial, expiresAt} = entitlement;
  return (
    <Card>
      <Row justify="space-between" isWrapping>
        <Text variant="heading">{t(`plans.names.${isTrial ? 'trial' : tier}`)}</Text>
        {isTrial && (
          <Stat
            size="small"
            value={String(trialDaysLeft)}
            unit={t('plans.current.daysLeft', {count: trialDaysLeft})}
          />
        )}
      </Row>
      <Text variant="caption" color="textSecondary">
        {isTrial || expiresAt === null
          ? t(`plans.current.${isTrial ? 'trial' : 'free'}`)
          : t('plans.current.activeUntil', {date: formatters.formatTimestamp(expiresAt, 'date')})}
      </Text>
    </Card>
  );
});
