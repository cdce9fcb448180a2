import type {Coordinates} from '@dashcam/core/tracks/trackPoint';

import type {TripEvent} from '../events/tripEvent';

/** Leaves out the events that happened without a fix. */
export function listEventPositions(events: readonly TripEvent[]): Coordinates[] {
  return events.flatMap(({latitude, longitude}) =>
    latitude === null || longitude === null ? [] : [{latitude, longitude}],
  );
}
