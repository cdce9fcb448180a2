import {setImmediate} from 'node:timers/promises';

import type {LinkScope} from '@dashcam/core/links/linkRules';
import type {SharedTrip} from '@dashcam/core/links/sharedTrip';
import {TripTrimmer} from '@dashcam/core/links/TripTrimmer';
import {decodeTrackChunk} from '@dashcam/core/tracks/trackChunk';
import type {VehicleType} from '@dashcam/core/vehicleType';

import type {LinkChunk} from './sharedRouteQueries';

/**
 * Returns what a link shows of a trip, or `null` for nothing. It yields to the event loop after each
 * chunk, so a long trip delays no upload.
 */
export async function trimTrip(
  vehicleType: VehicleType,
  chunks: readonly LinkChunk[],
  scope: LinkScope,
): Promise<SharedTrip | null> {
  const [first] = chunks;
  const last = chunks.at(-1);
  // Until the first chunk arrives, any point could be near the start.
  if (!first || !last || (scope.hidesEnds && first.sequenceNumber !== 0)) {
    return null;
  }
  const trimmer = new TripTrimmer(vehicleType, {first: first.data, last: last.data}, scope);
  for (const {data} of chunks.filter(chunk => !chunk.isExpired)) {
    trimmer.addPoints(decodeTrackChunk(data));
    await setImmediate();
  }
  return trimmer.getSharedTrip();
}
