import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useServices} from '../../../../app/servicesContext';
import {useFormatters} from '../../../../i18n/useFormatters';
import {Text} from '../../../../ui/Text';
import {type ColorName, createStyles, useColors} from '../../../../ui/theme/theme';
import {MIN_TOUCH_TARGET, RADII, SPACING} from '../../../../ui/theme/tokens';
import {Touchable} from '../../../../ui/Touchable';
import type {CalendarDay} from '../../calendar/calendarQueries';
import {getMonth, listMonthWeeks} from '../../calendar/monthGrid';
import {formatDate} from '../../formatDate';

interface MonthViewProps {
  month: string;
  today: string;
  days: readonly CalendarDay[];
}

/** The month's grid, in the phone's week. A day with trips has a dot and opens Day Detail. */
export function MonthView({month, today, days}: MonthViewProps): ReactElement {
  const styles = useStyles();
  const formatters = useFormatters();
  const firstWeekday = useServices().platform.device.getFirstWeekday();
  const weeks = useMemo(() => listMonthWeeks(month, firstWeekday), [month, firstWeekday]);
  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map(date => (
          <Text
            key={date}
            variant="label"
            color="textSecondary"
            align="center"
            style={styles.weekday}
          >
            {formatDate(formatters, date, 'weekdayInitial')}
          </Text>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week[0]} style={styles.week}>
          {week.map(date =>
            getMonth(date) === month ? (
              <DayCell
                key={date}
                date={date}
                today={today}
                day={days.find(day => day.date === date)}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

interface DayCellProps {
  date: string;
  today: string;
  day: CalendarDay | undefined;
}

function DayCell({date, today, day}: DayCellProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const isToday = date === today;
  const numberColor: ColorName = date > today ? 'textTertiary' : 'textPrimary';
  const tripDotColor = isToday ? colors.onFill : colors.accentText;
  const dotColor = day && day.eventCount > 0 ? colors.warningFill : tripDotColor;

  const content = (
    <View style={[styles.day, isToday && styles.today]}>
      <Text
        variant={day || isToday ? 'bodyStrong' : 'body'}
        color={isToday ? 'onFill' : numberColor}
        maxFontSizeMultiplier={1.4}
        style={styles.number}
      >
        {Number(date.slice(-2))}
      </Text>
      <View style={[styles.dot, day && {backgroundColor: dotColor}]} />
    </View>
  );
  if (!day) {
    return <View style={styles.cell}>{content}</View>;
  }
  const label = [
    formatDate(formatters, date, 'weekdayDayMonth'),
    t('history.tripCount', {count: day.tripCount}),
    day.eventCount > 0 && t('history.eventCount', {count: day.eventCount}),
  ];
  return (
    <Touchable
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('DayDetail', {date})}
      style={styles.cell}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  // Seven 44 pt targets need more than a 320 pt screen leaves between its margins.
  grid: {marginHorizontal: -10},
  week: {flexDirection: 'row'},
  weekday: {flex: 1, paddingBottom: SPACING.xs},
  // Yoga adds minWidth to a flex share, so plain cells need that of a Touchable.
  cell: {flex: 1, minWidth: MIN_TOUCH_TARGET, alignItems: 'center'},
  day: {
    width: 44,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingTop: SPACING.xs,
    borderRadius: RADII.button,
  },
  today: {backgroundColor: colors.accentFill},
  number: {lineHeight: 21},
  dot: {width: 6, height: 6, borderRadius: RADII.pill},
}));
