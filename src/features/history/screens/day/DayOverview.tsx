import {selectProfileMetric} from '@dashcam/core/tracks/ProfileChartLayout';
import {useNavigation} from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../../app/servicesContext';
import {useFormatters} from '../../../../i18n/useFormatters';
import {Button} from '../../../../ui/Button';
import {Row, Stack} from '../../../../ui/Stack';
import {Stat, StatRow} from '../../../../ui/Stat';
import {Text} from '../../../../ui/Text';
import {SPACING} from '../../../../ui/theme/tokens';
import type {DayCursor} from '../../day/DayCursor';
import type {Day} from '../../day/dayQueries';
import {listSlides} from '../../dayPlay/slides';
import {formatDate} from '../../formatDate';
import {joinFacts} from '../../joinFacts';
import {ProfileCard} from './ProfileCard';

/** The day's title, totals and profile. */
export function DayOverview({day, cursor}: {day: Day; cursor: DayCursor}): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const {geocoder} = useServices();
  const {date, trips, vehicleType} = day;
  const routes = trips.map(trip => trip.route);
  const start = routes.find(route => route.length > 0)?.[0];
  const metric = selectProfileMetric(routes);
  const durationS = trips.reduce((sum, trip) => sum + (trip.endedAt - trip.startedAt) / 1000, 0);

  return (
    <Stack gap="lg" style={styles.overview}>
      <Row gap="md" isWrapping>
        <Stack style={styles.title}>
          <Text variant="heading">{formatDate(formatters, date, 'shortWeekdayDayMonth')}</Text>
          <Text variant="caption" color="textSecondary">
            {joinFacts([
              start && geocoder.lookup(start.latitude, start.longitude),
              t('history.tripCount', {count: trips.length}),
            ])}
          </Text>
        </Stack>
        {listSlides(day).length > 0 && (
          <Button
            label={t('history.dayPlay.title')}
            icon={Play}
            size="small"
            onPress={() => navigation.navigate('DayPlay', {date})}
          />
        )}
      </Row>
      <StatRow>
        <Stat
          label={t('history.day.distance')}
          {...formatters.formatDistance(day.distanceM, vehicleType)}
        />
        <Stat label={t('history.day.time')} {...formatters.formatDuration(durationS)} />
        <Stat
          label={t('history.day.topSpeed')}
          {...formatters.formatSpeed(start ? day.maxSpeedMps : null, vehicleType)}
        />
        {metric === 'altitudeM' && (
          <Stat label={t('history.day.climb')} {...formatters.formatAltitude(day.elevationGainM)} />
        )}
      </StatRow>
      {metric && <ProfileCard day={day} metric={metric} cursor={cursor} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  overview: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg},
  title: {flexGrow: 1, flexBasis: 130},
});
