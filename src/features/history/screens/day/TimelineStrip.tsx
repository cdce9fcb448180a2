import {computed, reaction} from 'mobx';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useMemo, useRef} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';

import {SPACING} from '../../../../ui/theme/tokens';
import {useReduceMotion} from '../../../../ui/useReduceMotion';
import type {DayCursor} from '../../day/DayCursor';
import type {DayTrip} from '../../day/dayQueries';
import {findItemIndex, type TimelineItem, type VideoItem} from '../../day/tripTimeline';
import {MissingVideoTile, TILE_WIDTH, VideoTile} from './TimelineTile';

const ITEM_WIDTH = TILE_WIDTH + SPACING.sm;

interface TimelineStripProps {
  trip: DayTrip;
  cursor: DayCursor;
  onPressVideo: (item: VideoItem) => void;
}

/** A trip's videos in order of time. It scrolls to the moment picked on the profile. */
export const TimelineStrip = observer(function TimelineStrip({
  trip,
  cursor,
  onPressVideo,
}: TimelineStripProps): ReactElement {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const isMotionReduced = useReduceMotion();
  // Computed, so that a drag renders the strip only when it enters another video.
  const currentIndex = useMemo(
    () => computed(() => findCursorIndex(trip, cursor.position)),
    [trip, cursor],
  ).get();

  useEffect(
    () =>
      reaction(
        () => findCursorIndex(trip, cursor.settledPosition),
        index => {
          if (index >= 0) {
            const offset = Math.max(0, index - 1) * ITEM_WIDTH;
            listRef.current?.scrollToOffset({offset, animated: !isMotionReduced});
          }
        },
      ),
    [trip, cursor, isMotionReduced],
  );

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={trip.timeline}
      extraData={currentIndex}
      keyExtractor={item => `${item.kind}-${item.startedAt}`}
      getItemLayout={(_, index) => ({
        index,
        length: ITEM_WIDTH,
        offset: SPACING.lg + index * ITEM_WIDTH,
      })}
      initialNumToRender={4}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({item, index}) => (
        <View style={styles.item}>
          {item.kind === 'video' ? (
            <VideoTile
              item={item}
              timeZone={trip.timeZone}
              isCurrent={index === currentIndex}
              onPress={() => onPressVideo(item)}
            />
          ) : (
            <MissingVideoTile item={item} timeZone={trip.timeZone} />
          )}
        </View>
      )}
    />
  );
});

/** -1 when `position` is on another trip. */
function findCursorIndex({tripId, timeline}: DayTrip, position: DayCursor['position']): number {
  return position?.tripId === tripId ? findItemIndex(timeline, position.vertex.timestamp) : -1;
}

const styles = StyleSheet.create({
  content: {paddingLeft: SPACING.lg, paddingRight: SPACING.sm},
  item: {width: ITEM_WIDTH},
});
