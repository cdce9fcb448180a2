import {EVENT_RETENTION_DAYS} from '@dashcam/core/plans/retention';
import {DateTime} from 'luxon';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Text} from '../../../ui/Text';
import {MAX_CONTENT_WIDTH, SPACING} from '../../../ui/theme/tokens';
import {useIsTouchLocked} from '../../../ui/touchLock';
import {formatDate} from '../../history/formatDate';
import type {ListedEvent} from '../EventStore';
import {EventCard} from './EventCard';
import {type EventDay, groupEventsByDay} from './groupEventsByDay';

interface EventListProps {
  events: readonly ListedEvent[];
  header: ReactElement;
  onSelect: (eventId: string) => void;
}

export const EventList = observer(function EventList({
  events,
  header,
  onSelect,
}: EventListProps): ReactElement {
  const {t} = useTranslation();
  const {account} = useServices();
  const insets = useSafeAreaInsets();
  const isTouchLocked = useIsTouchLocked();
  const days = useMemo(() => groupEventsByDay(events), [events]);
  return (
    <SectionList<ListedEvent, EventDay<ListedEvent>>
      sections={days}
      scrollEnabled={!isTouchLocked}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, {paddingBottom: insets.bottom + SPACING.lg}]}
      ListHeaderComponent={header}
      renderSectionHeader={({section}) => <DayHeading day={section} />}
      renderItem={({item}) => <EventCard event={item} onPress={() => onSelect(item.id)} />}
      ListFooterComponent={
        <Text variant="caption" color="textTertiary" align="center" style={styles.footnote}>
          {account.accountId === null
            ? t('events.retention.guest')
            : t('events.retention.account', {dayCount: EVENT_RETENTION_DAYS})}
        </Text>
      }
    />
  );
});

function DayHeading({day}: {day: EventDay<ListedEvent>}): ReactElement {
  const {t} = useTranslation();
  const {clock} = useServices().platform;
  const formatters = useFormatters();
  const today = DateTime.fromMillis(clock.getTimestamp(), {zone: clock.getTimeZone()});

  function getTitle(): string {
    if (day.key === today.toISODate()) {
      return t('common.today');
    }
    if (day.key === today.minus({days: 1}).toISODate()) {
      return t('common.yesterday');
    }
    const format = day.key.startsWith(String(today.year)) ? 'weekdayDayMonth' : 'date';
    return formatDate(formatters, day.key, format);
  }

  return (
    <Text variant="subhead" color="textSecondary" role="heading" style={styles.heading}>
      {getTitle()}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  heading: {paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm},
  footnote: {paddingHorizontal: SPACING.xxl, paddingTop: SPACING.md},
});
