import type {RouteChunk} from '@dashcam/core/api/tripRoute';
import type {VehicleType} from '@dashcam/core/vehicleType';
import type {NotNull} from 'kysely';

import type {Database} from '../database/database';
import {selectPeriodTrips} from '../tracks/tripQueries';
import type {LinkRow} from './linkQueries';

export interface LinkTripRow {
  key: number;
  vehicleType: VehicleType;
  startedAt: number;
  /** Of the newest point that ever arrived, even if its chunk has been purged. */
  lastTimestamp: number;
  sizeBytes: number;
}

export interface LinkChunk extends RouteChunk {
  lastTimestamp: number;
  /** An expired chunk only locates a hidden end, and is not shown. */
  isExpired: boolean;
}

/** The trips that overlap the link's period, in order of start. */
export function listLinkTrips(
  database: Database,
  link: LinkRow,
  timestamp: number,
): Promise<LinkTripRow[]> {
  return selectPeriodTrips(database, link.userId, link, timestamp)
    .select(['key', 'vehicleType', 'startedAt', 'lastTimestamp', 'sizeBytes'])
    .$narrowType<{lastTimestamp: NotNull}>()
    .orderBy('startedAt')
    .orderBy('key')
    .execute();
}

/**
 * In order: the trip's first and last chunk, and those that overlap the period. It is one statement,
 * so that the last chunk is never older than the period's.
 */
export function listLinkChunks(
  database: Database,
  tripKey: number,
  link: LinkRow,
  timestamp: number,
): Promise<LinkChunk[]> {
  const chunks = database.selectFrom('routeChunks').where('tripKey', '=', tripKey);
  const lastNumber = chunks.select('sequenceNumber').orderBy('sequenceNumber', 'desc').limit(1);
  return chunks
    .select(['sequenceNumber', 'data', 'lastTimestamp'])
    .select(builder => builder('expiresAt', '<=', timestamp).$castTo<boolean>().as('isExpired'))
    .where(builder =>
      builder.or([
        builder('sequenceNumber', '=', 0),
        builder('sequenceNumber', '=', lastNumber),
        builder.and([
          builder('expiresAt', '>', timestamp),
          builder('lastTimestamp', '>=', link.fromTimestamp),
          builder('firstTimestamp', '<=', link.toTimestamp),
        ]),
      ]),
    )
    .orderBy('sequenceNumber')
    .execute();
}
