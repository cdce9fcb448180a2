import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../../app/servicesContext';
import {useFormatters} from '../../../../i18n/useFormatters';
import {Banner} from '../../../../ui/Banner';
import {EmptyState} from '../../../../ui/EmptyState';
import {ErrorState} from '../../../../ui/Explainer';
import {IconButton} from '../../../../ui/IconButton';
import {Screen} from '../../../../ui/Screen';
import {SkeletonList} from '../../../../ui/Skeleton';
import {Text} from '../../../../ui/Text';
import {addMonths, getMonth} from '../../calendar/monthGrid';
import {formatDate} from '../../formatDate';
import {useHistoryQuery} from '../useHistoryQuery';
import {useIsNarrowScreen} from '../useIsNarrowScreen';
import {MonthSummary} from './MonthSummary';
import {MonthView} from './MonthView';
import {useToday} from './useToday';

export const CalendarScreen = observer(function CalendarScreen(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {history, cloudRestore, network} = useServices();
  const today = useToday();
  const titleVariant = useIsNarrowScreen() ? 'heading' : 'title';
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);
  const month = selectedMonth ?? getMonth(today);
  const query = useHistoryQuery(useCallback(() => history.loadMonth(month), [history, month]));
  const calendar = query.value;

  const hasNoTrips = calendar?.lastDate === null;
  const isIncomplete = history.summarizer.hasFailed;
  if (query.hasFailed || (hasNoTrips && isIncomplete)) {
    return (
      <Screen title={t('history.calendar.title')} isTab>
        <ErrorState
          message={isIncomplete ? t('history.calendar.incompleteMessage') : undefined}
          onRetry={query.retry}
        />
      </Screen>
    );
  }
  if (hasNoTrips && cloudRestore.state === 'failed') {
    return (
      <Screen title={t('history.calendar.title')} isTab>
        <ErrorState
          isOffline={!network.isOnline}
          message={t('history.calendar.cloudUnreachable')}
          onRetry={() => void cloudRestore.restoreAll()}
        />
      </Screen>
    );
  }
  if (hasNoTrips && !calendar.hasPendingTrips && cloudRestore.state !== 'restoring') {
    return (
      <Screen title={t('history.calendar.title')} isTab>
        <EmptyState
          title={t('history.calendar.emptyTitle')}
          message={t('history.calendar.emptyMessage')}
        />
      </Screen>
    );
  }

  const title = (
    <Text variant={titleVariant} role="none">
      {formatDate(formatters, month, 'month')}{' '}
      <Text variant={titleVariant} color="textTertiary" role="none">
        {month.slice(0, 4)}
      </Text>
    </Text>
  );
  const hasEarlierMonth = month > getMonth(calendar?.firstDate ?? month);
  const hasLaterMonth = month < getMonth(today) || month < getMonth(calendar?.lastDate ?? month);
  const actions = (
    <>
      <IconButton
        icon={ChevronLeft}
        accessibilityLabel={t('history.calendar.previousMonth')}
        isDisabled={!hasEarlierMonth}
        onPress={() => setSelectedMonth(addMonths(month, -1))}
      />
      <IconButton
        icon={ChevronRight}
        accessibilityLabel={t('history.calendar.nextMonth')}
        isDisabled={!hasLaterMonth}
        onPress={() => setSelectedMonth(addMonths(month, 1))}
      />
    </>
  );
  return (
    <Screen title={title} isTab actions={actions}>
      <MonthView month={month} today={today} days={calendar?.days ?? []} />
      {isIncomplete && (
        <Banner
          tone="warning"
          icon={CircleAlert}
          title={t('history.calendar.incompleteTitle')}
          message={t('history.calendar.incompleteMessage')}
          action={{label: t('common.retry'), onPress: query.retry}}
        />
      )}
      {calendar === null || hasNoTrips ? (
        <SkeletonList />
      ) : (
        <MonthSummary calendar={calendar} today={today} onSelectMonth={setSelectedMonth} />
      )}
    </Screen>
  );
});
