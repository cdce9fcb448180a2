import type {TripEvent} from '../../events/tripEvent';
import type {DayPhoto, VideoSegment} from '../../recording/entities';

/** Shorter pauses are the camera starting, or switching files. */
const MIN_GAP_DURATION_MS = 15_000;

export interface Period {
  startedAt: number;
  endedAt: number;
}

export interface VideoItem extends Period {
  kind: 'video';
  segment: VideoSegment;
  photo: DayPhoto | null;
  event: TripEvent | null;
}

/** A stretch without video: none was recorded (`gap`), or its files are gone. */
export interface MissingVideoItem extends Period {
  kind: 'gap' | 'overwritten' | 'deleted';
}

export type TimelineItem = VideoItem | MissingVideoItem;

interface TripMedia {
  /** The road camera's started segments. All three lists are in order of time. */
  segments: readonly VideoSegment[];
  photos: readonly DayPhoto[];
  events: readonly TripEvent[];
}

/** Accounts for all of `period`: each video, and each stretch without one as a single item. */
export function buildTripTimeline(
  period: Period,
  {segments, photos, events}: TripMedia,
): TimelineItem[] {
  const items: TimelineItem[] = [];
  const addGapUntil = (endedAt: number): void => {
    const startedAt = items.at(-1)?.endedAt ?? period.startedAt;
    if (endedAt - startedAt >= MIN_GAP_DURATION_MS) {
      items.push({kind: 'gap', startedAt, endedAt});
    }
  };
  let photoIndex = 0;

  for (const segment of segments) {
    const {state, startedAt} = segment;
    const endedAt = state === 'writing' ? period.endedAt : startedAt + segment.durationS * 1000;
    addGapUntil(startedAt);
    const previous = items.at(-1);
    if (previous?.kind === state) {
      previous.endedAt = endedAt;
    } else if (state === 'overwritten' || state === 'deleted') {
      items.push({kind: state, startedAt, endedAt});
    } else {
      while ((photos[photoIndex]?.timestamp ?? Infinity) < startedAt) {
        photoIndex++;
      }
      const photo = photos[photoIndex];
      items.push({
        kind: 'video',
        startedAt,
        endedAt,
        segment,
        photo: photo && photo.timestamp < endedAt ? photo : null,
        event: events.find(({timestamp}) => timestamp >= startedAt && timestamp < endedAt) ?? null,
      });
    }
  }
  addGapUntil(period.endedAt);
  return items;
}

/** The item that holds `timestamp`, or else the next one, or else the last; -1 without any item. */
export function findItemIndex(timeline: readonly TimelineItem[], timestamp: number): number {
  const index = timeline.findIndex(item => timestamp < item.endedAt);
  return index === -1 ? timeline.length - 1 : index;
}
