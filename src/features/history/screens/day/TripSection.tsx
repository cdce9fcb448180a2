import {useNavigation} from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Zap from 'lucide-react-native/icons/zap';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../../app/servicesContext';
import {useFormatters} from '../../../../i18n/useFormatters';
import {ListCard} from '../../../../ui/Card';
import {IconButton} from '../../../../ui/IconButton';
import {IconTile} from '../../../../ui/IconTile';
import {ListRow} from '../../../../ui/ListRow';
import {Row, Stack} from '../../../../ui/Stack';
import {StatusDot} from '../../../../ui/StatusDot';
import {Text} from '../../../../ui/Text';
import {SPACING} from '../../../../ui/theme/tokens';
import {VEHICLE_ICONS} from '../../../../ui/vehicleIcons';
import {formatPeakG} from '../../../events/formatPeakG';
import {describePlace} from '../../../places/describePlace';
import type {PlayerTarget} from '../../../player/playerItem';
import type {DayCursor} from '../../day/DayCursor';
import type {DayTrip} from '../../day/dayQueries';
import {joinFacts} from '../../joinFacts';
import {TimelineStrip} from './TimelineStrip';

interface TripSectionProps {
  trip: DayTrip;
  cursor: DayCursor;
  onOpenOptions: () => void;
}

/** One trip of the day: its heading, its videos and its important moments. */
export function TripSection({trip, cursor, onOpenOptions}: TripSectionProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const {geocoder} = useServices();
  const formatTime = (timestamp: number): string =>
    formatters.formatTimestamp(timestamp, 'time', trip.timeZone);
  const period = {start: formatTime(trip.startedAt), end: formatTime(trip.endedAt)};
  const isRunning = trip.tripEndedAt === null;
  const videoCount = trip.timeline.filter(item => item.kind === 'video').length;

  /** Moves the cursor too, so that the day shows where the user was on their return. */
  function openPlayer(target: PlayerTarget, timestamp: number): void {
    void cursor.selectTimestamp(trip, timestamp);
    navigation.navigate('Player', target);
  }

  return (
    <Stack gap="md" style={styles.section}>
      <Row gap="md" style={styles.inset}>
        <IconTile icon={VEHICLE_ICONS[trip.vehicleType]} />
        <Stack isFlexible>
          <Text variant="bodyStrong" role="heading">
            {t(isRunning ? 'history.trip.runningPeriod' : 'history.trip.period', period)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinFacts([
              formatters.formatDistance(trip.distanceM, trip.vehicleType).text,
              videoCount > 0 && t('history.trip.videoCount', {count: videoCount}),
              trip.tripStartedAt < trip.startedAt && t('history.trip.fromPreviousDay'),
              (trip.tripEndedAt ?? 0) > trip.endedAt && t('history.trip.intoNextDay'),
            ])}
          </Text>
        </Stack>
        {isRunning ? (
          <StatusDot color="recordFill" />
        ) : (
          <IconButton
            icon={Ellipsis}
            accessibilityLabel={t('history.trip.options', period)}
            onPress={onOpenOptions}
          />
        )}
      </Row>
      <TimelineStrip
        trip={trip}
        cursor={cursor}
        onPressVideo={({segment, startedAt, endedAt}) =>
          openPlayer({segmentId: segment.id}, (startedAt + endedAt) / 2)
        }
      />
      {trip.events.length > 0 && (
        <ListCard style={styles.inset}>
          {trip.events.map(event => (
            <ListRow
              key={event.id}
              icon={Zap}
              iconTone="warning"
              title={t(`events.kinds.${event.kind}`)}
              subtitle={joinFacts([formatTime(event.timestamp), describePlace(geocoder, event)])}
              trailing={
                event.peakG !== null && (
                  <Text variant="figureSmall" color="warningText">
                    {formatPeakG(formatters, event.peakG).text}
                  </Text>
                )
              }
              onPress={() => openPlayer({eventId: event.id}, event.timestamp)}
            />
          ))}
        </ListCard>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: {paddingTop: 20},
  inset: {marginHorizontal: SPACING.lg},
});
