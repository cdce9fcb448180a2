import {setImmediate} from 'node:timers/promises';

import type {SharedTrip} from '@dashcam/core/links/sharedTrip';
import {type LinkScope, type StoredTrip, TripTrimmer} from '@dashcam/core/links/trimTrip';

/** `trimTrip` that yields to the event loop after each chunk, so a long trip delays no upload. */
export async function trimTripAsync(
  trip: StoredTrip,
  scope: LinkScope,
): Promise<SharedTrip | null> {
  const trimmer = new TripTrimmer(trip, scope);
  for (const chunk of trip.chunks) {
    trimmer.addChunk(chunk);
    await setImmediate();
  }
  return trimmer.getSharedTrip();
}
