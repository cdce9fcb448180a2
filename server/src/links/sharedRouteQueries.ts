import type {RouteChunk} from '@dashcam/core/api/tripRoute';
import type {VehicleType} from '@dashcam/core/vehicleType';

import type {Database} from '../database/database';
import {selectPeriodTrips} from '../tracks/tripQueries';
import type {LinkRow} from './linkQueries';

export interface LinkTripRow {
  key: number;
  vehicleType: VehicleType;
  startedAt: number;
  sizeBytes: number;
}

/** The trips that overlap the link's period, in order of start. */
export function listLinkTrips(
  database: Database,
  link: LinkRow,
  timestamp: number,
): Promise<LinkTripRow[]> {
  return selectPeriodTrips(database, link.userId, link, timestamp)
    .select(['key', 'vehicleType', 'startedAt', 'sizeBytes'])
    .orderBy('startedAt')
    .orderBy('key')
    .execute();
}

/** One statement, so that the last chunk is never older than the period's chunks. */
export function findPeriodAndEndChunks(
  database: Database,
  tripKey: number,
  link: LinkRow,
  timestamp: number,
): Promise<RouteChunk[]> {
  const chunks = database
    .selectFrom('routeChunks')
    .where('tripKey', '=', tripKey)
    .where('expiresAt', '>', timestamp);
  const lastNumber = chunks.select('sequenceNumber').orderBy('sequenceNumber', 'desc').limit(1);
  return chunks
    .select(['sequenceNumber', 'data'])
    .where(builder =>
      builder.or([
        builder('sequenceNumber', '=', 0),
        builder('sequenceNumber', '=', lastNumber),
        builder.and([
          builder('lastTimestamp', '>=', link.fromTimestamp),
          builder('firstTimestamp', '<=', link.toTimestamp),
        ]),
      ]),
    )
    .orderBy('sequenceNumber')
    .execute();
}
