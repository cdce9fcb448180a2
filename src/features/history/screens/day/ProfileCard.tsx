import {ProfileChartLayout, type ProfileMetric} from '@dashcam/core/tracks/ProfileChartLayout';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFormatters} from '../../../../i18n/useFormatters';
import {Card} from '../../../../ui/Card';
import {SliderArea} from '../../../../ui/SliderArea';
import {Row} from '../../../../ui/Stack';
import {Text} from '../../../../ui/Text';
import {createStyles} from '../../../../ui/theme/theme';
import {RADII, SPACING} from '../../../../ui/theme/tokens';
import type {DayCursor} from '../../day/DayCursor';
import type {Day} from '../../day/dayQueries';
import {joinFacts} from '../../joinFacts';
import {CursorVideoButton} from './CursorVideoButton';
import {CHART_HEIGHT, PLOT_MARGINS, ProfilePlot} from './ProfilePlot';

const ADJUSTMENT_STEP_COUNT = 20;
const DOT_SIZE = 14;

interface ProfileCardProps {
  day: Day;
  metric: ProfileMetric;
  cursor: DayCursor;
}

/** The day's altitude or speed over distance. A tap, a drag or a screen reader moves the cursor. */
export const ProfileCard = observer(function ProfileCard({
  day,
  metric,
  cursor,
}: ProfileCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const [width, setWidth] = useState(0);

  const {left, top} = PLOT_MARGINS;
  const right = Math.max(left, width - PLOT_MARGINS.right);
  const layout = useMemo(
    () =>
      new ProfileChartLayout({
        routes: day.trips.map(trip => trip.route),
        metric,
        units: formatters.getUnits(day.vehicleType),
        plot: {left, top, right, bottom: CHART_HEIGHT - PLOT_MARGINS.bottom},
      }),
    [day, metric, formatters, left, top, right],
  );

  const routeIndex = day.trips.findIndex(trip => trip.tripId === cursor.position?.tripId);
  const trip = day.trips[routeIndex];
  const vertex = trip && cursor.position?.vertex;
  const position = vertex && layout.getPosition({routeIndex, vertex});
  const hasVideo = day.trips.some(({timeline}) => timeline.some(item => item.kind === 'video'));
  const [mainFact, ...otherFacts] = vertex
    ? [
        metric === 'altitudeM' && formatters.formatAltitude(vertex.altitudeM).text,
        formatters.formatSpeed(vertex.speedMps, trip.vehicleType).text,
        formatters.formatTimestamp(vertex.timestamp, 'time', trip.timeZone),
      ].filter(Boolean)
    : [];

  const moveCursor = (x: number): void => {
    const found = layout.findCursor(x);
    const tripId = found && day.trips[found.routeIndex]?.tripId;
    if (tripId) {
      cursor.moveTo({tripId, vertex: found.vertex});
    }
  };
  /** Steps on until the cursor has moved, which takes several steps across a signal gap. */
  const adjustCursor = (direction: number): void => {
    const stepWidth = (direction * (right - left)) / ADJUSTMENT_STEP_COUNT;
    for (let stepCount = 1; stepCount <= ADJUSTMENT_STEP_COUNT; stepCount++) {
      moveCursor(position ? position.x + stepCount * stepWidth : left);
      if (cursor.position?.vertex.timestamp !== vertex?.timestamp) {
        break;
      }
    }
    void cursor.settle();
  };

  return (
    <Card style={styles.card}>
      <Row justify="space-between" isWrapping>
        <Text variant="subhead">{t(`history.profile.${metric}`)}</Text>
        <Text
          testID="profile-readout"
          variant="caption"
          color="textSecondary"
          style={styles.readout}
        >
          {mainFact && <Text variant="captionStrong">{mainFact}</Text>}
          {mainFact ? ` · ${joinFacts(otherFacts)}` : t('history.profile.hint')}
        </Text>
      </Row>
      <SliderArea
        accessibilityLabel={t('history.profile.label', {metric: t(`history.profile.${metric}`)})}
        valueText={joinFacts([mainFact, ...otherFacts])}
        height={CHART_HEIGHT}
        onWidthChange={setWidth}
        onDrag={moveCursor}
        onDragEnd={() => void cursor.settle()}
        onAdjust={adjustCursor}
      >
        {width > 0 && (
          <ProfilePlot
            layout={layout}
            width={width}
            distanceSymbol={formatters.getUnits(day.vehicleType).distance.symbol}
          />
        )}
        {position && <View style={[styles.cursorLine, {left: position.x}]} />}
        {position && position.y !== null && (
          <View style={[styles.cursorDot, {left: position.x, top: position.y}]} />
        )}
      </SliderArea>
      {vertex && hasVideo && <CursorVideoButton trip={trip} timestamp={vertex.timestamp} />}
    </Card>
  );
});

const useStyles = createStyles(colors => ({
  card: {gap: SPACING.sm, paddingVertical: SPACING.md},
  readout: {fontVariant: ['tabular-nums']},
  cursorLine: {
    position: 'absolute',
    top: PLOT_MARGINS.top,
    bottom: PLOT_MARGINS.bottom,
    width: 1,
    backgroundColor: colors.textTertiary,
  },
  cursorDot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADII.pill,
    borderWidth: 2.5,
    borderColor: colors.onFill,
    backgroundColor: colors.marker,
    boxShadow: `0 1px 4px ${colors.shadow}`,
  },
}));
