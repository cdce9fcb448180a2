import {setImmediate} from 'node:timers/promises';

import type {LinkScope} from '@dashcam/core/links/linkRules';
import type {SharedTrip} from '@dashcam/core/links/sharedTrip';
import {TripTrimmer} from '@dashcam/core/links/TripTrimmer';
import {decodeTrackChunk} from '@dashcam/core/tracks/trackChunk';

import type {LinkChunk, LinkTripRow} from './sharedRouteQueries';

/**
 * Returns what a link shows of a trip, or `null` for nothing. It yields to the event loop after each
 * chunk, so a long trip delays no upload.
 */
export async function trimTrip(
  {vehicleType, lastTimestamp}: Pick<LinkTripRow, 'vehicleType' | 'lastTimestamp'>,
  chunks: readonly LinkChunk[],
  scope: LinkScope,
): Promise<SharedTrip | null> {
  const [first] = chunks;
  const last = chunks.at(-1);
  if (!first || !last) {
    return null;
  }
  // The first chunk may not have arrived, and after a downgrade the last one is purged early.
  const areEndsKnown = first.sequenceNumber === 0 && last.lastTimestamp >= lastTimestamp;
  if (scope.hidesEnds && !areEndsKnown) {
    return null;
  }
  const trimmer = new TripTrimmer(vehicleType, {first: first.data, last: last.data}, scope);
  for (const {data} of chunks.filter(chunk => !chunk.isExpired)) {
    trimmer.addPoints(decodeTrackChunk(data));
    await setImmediate();
  }
  return trimmer.getSharedTrip();
}
