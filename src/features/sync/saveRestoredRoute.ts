import type {RouteChunk, TripRoute} from '@dashcam/core/api/tripRoute';
import {decodeTrackChunk} from '@dashcam/core/tracks/trackChunk';
import {TrackStatisticsAccumulator} from '@dashcam/core/tracks/trackStatistics';

import type {QueryExecutor} from '../../database/Database';
import {forEachTrackPage} from '../history/forEachTrackPage';
import type {TrackChunk, Trip} from '../recording/entities';
import {insertTrackChunk} from '../recording/trackQueries';
import {saveTrip} from '../recording/tripQueries';

/**
 * Merges a cloud route into the local tables. The trip is stored as ended even while another phone
 * is recording it, because launch recovery takes any other state for an interrupted trip.
 */
export async function saveRestoredRoute(
  transaction: QueryExecutor,
  accountId: string,
  {trip: cloudTrip, chunks}: TripRoute,
): Promise<void> {
  const trip: Trip = {
    ...cloudTrip,
    accountId,
    state: 'ended',
    distanceM: 0,
    maxSpeedMps: 0,
    elevationGainM: 0,
  };
  await saveTrip(transaction, trip);
  for (const chunk of chunks) {
    await insertTrackChunk(transaction, createTrackChunk(trip.id, chunk));
  }
  // An earlier restore may hold chunks that have since expired in the cloud.
  const accumulator = new TrackStatisticsAccumulator();
  let lastTimestamp = trip.startedAt;
  await forEachTrackPage(transaction, {tripId: trip.id}, points => {
    points.forEach(point => accumulator.addPoint(point));
    lastTimestamp = points.at(-1)?.timestamp ?? lastTimestamp;
  });
  const endedAt = trip.endedAt ?? lastTimestamp;
  await saveTrip(transaction, {...trip, ...accumulator.getStatistics(), endedAt});
}

function createTrackChunk(tripId: string, {sequenceNumber, data}: RouteChunk): TrackChunk {
  const timestamps = decodeTrackChunk(data).map(point => point.timestamp);
  return {
    tripId,
    sequenceNumber,
    fromTimestamp: Math.min(...timestamps),
    toTimestamp: Math.max(...timestamps),
    pointCount: timestamps.length,
    // `data` is a view of the whole response, and a SQLite binding may store its whole buffer.
    data: data.slice(),
  };
}
