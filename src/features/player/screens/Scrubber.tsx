import {observer} from 'mobx-react-lite';
import {memo, type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useFormatters} from '../../../i18n/useFormatters';
import {SliderArea} from '../../../ui/SliderArea';
import {Row, Stack} from '../../../ui/Stack';
import {Text} from '../../../ui/Text';
import {createStyles} from '../../../ui/theme/theme';
import {RADII} from '../../../ui/theme/tokens';
import {formatPeakG} from '../../events/formatPeakG';
import {joinFacts} from '../../history/joinFacts';
import type {PlayerItem} from '../playerItem';
import type {PlayerStore} from '../PlayerStore';
import {buildScrubberBars, type ScrubberBar} from '../scrubberBars';

const TRACK_HEIGHT = 60;
const BAR_PITCH = 6.5;
const BAR_WIDTH = 3.5;
const MIN_BAR_HEIGHT = 6;
/** Speed fills every bar, so it is drawn lower than a shock. */
const MAX_BAR_HEIGHTS = {event: 52, segment: 30};
const ADJUSTMENT_STEP_S = 2;

/** The g-force of an event or the speed of a segment, along which the user drags the clock. */
export const Scrubber = observer(function Scrubber({
  player,
  item,
}: {
  player: PlayerStore;
  item: PlayerItem;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const formatters = useFormatters();
  const [width, setWidth] = useState(0);
  const {playback, video} = player;
  const {positionS, durationS} = playback;
  const barCount = Math.floor(width / BAR_PITCH);
  const bars = useMemo(
    () => (video ? buildScrubberBars(item, video.spans, barCount) : []),
    [item, video, barCount],
  );
  const fraction = durationS > 0 ? positionS / durationS : 0;
  const [event] = item.events;

  const renderTime = (timeS: number): ReactElement => (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.time}>
      {formatters.formatElapsedTime(timeS)}
    </Text>
  );

  return (
    <Stack gap="xs">
      <SliderArea
        accessibilityLabel={t('player.position')}
        valueText={formatters.formatElapsedTime(positionS)}
        height={TRACK_HEIGHT}
        onWidthChange={setWidth}
        onDrag={x => playback.scrubTo((x / width) * durationS)}
        onDragEnd={player.endScrub}
        onAdjust={direction => playback.seekTo(positionS + direction * ADJUSTMENT_STEP_S)}
      >
        <Bars
          bars={bars}
          playedCount={Math.round(fraction * barCount)}
          maxHeight={MAX_BAR_HEIGHTS[item.kind]}
        />
        <View style={[styles.playhead, {left: fraction * width}]} />
      </SliderArea>
      <Row justify="space-between">
        {renderTime(positionS)}
        {event && (
          <Text variant="caption" color="warningText" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {joinFacts([
              t(`events.kinds.${event.kind}`),
              event.peakG !== null && formatPeakG(formatters, event.peakG).text,
            ])}
          </Text>
        )}
        {renderTime(Math.round(durationS))}
      </Row>
    </Stack>
  );
});

interface BarsProps {
  bars: ScrubberBar[];
  playedCount: number;
  maxHeight: number;
}

const Bars = memo(function Bars({bars, playedCount, maxHeight}: BarsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {bars.map(({level, isHighlighted}, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index < playedCount && styles.playedBar,
            isHighlighted && styles.highlightedBar,
            {height: MIN_BAR_HEIGHT + level * (maxHeight - MIN_BAR_HEIGHT)},
          ]}
        />
      ))}
    </View>
  );
});

const useStyles = createStyles(colors => ({
  bars: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {width: BAR_WIDTH, borderRadius: RADII.pill, backgroundColor: colors.outline},
  playedBar: {backgroundColor: colors.marker},
  highlightedBar: {backgroundColor: colors.warningFill},
  playhead: {
    position: 'absolute',
    width: 3,
    height: TRACK_HEIGHT,
    marginLeft: -1.5,
    borderRadius: RADII.pill,
    backgroundColor: colors.textPrimary,
  },
  time: {flexShrink: 0, fontVariant: ['tabular-nums']},
}));
