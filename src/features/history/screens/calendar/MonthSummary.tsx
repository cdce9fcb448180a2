import {useNavigation} from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import RouteIcon from 'lucide-react-native/icons/route';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFormatters} from '../../../../i18n/useFormatters';
import {Card, ListCard} from '../../../../ui/Card';
import {Chip} from '../../../../ui/Chip';
import {ListRow} from '../../../../ui/ListRow';
import {Section} from '../../../../ui/Section';
import {Stat, StatRow} from '../../../../ui/Stat';
import {Thumbnail} from '../../../../ui/Thumbnail';
import {usePhotoUri} from '../../../cloudCopies/usePhotoUri';
import type {CalendarMonth, RecentDay} from '../../calendar/calendarQueries';
import {getMonth, parseDate} from '../../calendar/monthGrid';
import {formatDate} from '../../formatDate';
import {joinFacts} from '../../joinFacts';
import {useIsNarrowScreen} from '../useIsNarrowScreen';

interface MonthSummaryProps {
  calendar: CalendarMonth;
  today: string;
  onSelectMonth: (month: string) => void;
}

/** The month's totals and its latest days, or the way to the last trip when it has none. */
export function MonthSummary({calendar, today, onSelectMonth}: MonthSummaryProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  if (calendar.days.length === 0) {
    const lastDate = calendar.lastDate ?? today;
    const date = formatters.formatTimestamp(parseDate(lastDate).toMillis(), 'date', 'UTC');
    return (
      <ListCard>
        <ListRow
          icon={CalendarOff}
          title={t('history.calendar.emptyMonth')}
          subtitle={t('history.calendar.showLastTrip', {date})}
          onPress={() => onSelectMonth(getMonth(lastDate))}
        />
      </ListCard>
    );
  }
  const isCurrentMonth = calendar.month === getMonth(today);
  return (
    <>
      <Card>
        <StatRow>
          <Stat
            label={t(isCurrentMonth ? 'history.calendar.thisMonth' : 'history.day.distance')}
            {...formatters.formatDistance(calendar.distanceM)}
          />
          <Stat
            label={t('history.calendar.moving')}
            {...formatters.formatDuration(calendar.movingTimeS)}
          />
          <Stat
            label={t('history.calendar.trips')}
            value={formatters.formatNumber(calendar.tripCount)}
          />
        </StatRow>
      </Card>
      <Section title={t('history.calendar.recentDays')}>
        <ListCard>
          {calendar.recentDays.map(day => (
            <RecentDayRow key={day.date} day={day} today={today} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function RecentDayRow({day, today}: {day: RecentDay; today: string}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const {uri: photoUri} = usePhotoUri(day.photo);
  const isNarrow = useIsNarrowScreen();
  const ageInDays = parseDate(today).diff(parseDate(day.date), 'days').days;
  const relativeName = [t('common.today'), t('common.yesterday')][ageInDays];
  return (
    <ListRow
      leading={
        <Thumbnail
          uri={photoUri}
          width={isNarrow ? 52 : 72}
          aspectRatio={isNarrow ? 1 : 4 / 3}
          fallbackIcon={RouteIcon}
        >
          {day.eventCount > 0 && (
            // A screen reader should hear the date first; the month's grid announces the count.
            <View aria-hidden>
              <Chip
                tone="event"
                icon={Zap}
                label={t('history.eventCount', {count: day.eventCount})}
                isIconOnly
              />
            </View>
          )}
        </Thumbnail>
      }
      title={relativeName ?? formatDate(formatters, day.date, 'weekdayDayMonth')}
      subtitle={joinFacts([
        t('history.tripCount', {count: day.tripCount}),
        formatters.formatDistance(day.distanceM).text,
        formatters.formatDuration(day.movingTimeS).text,
      ])}
      onPress={() => navigation.navigate('DayDetail', {date: day.date})}
    />
  );
}
