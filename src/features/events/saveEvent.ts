import {isCrashKind} from '@dashcam/core/events/eventKind';
import {type EventRecord, MAX_ROUTE_POINT_COUNT} from '@dashcam/core/events/eventRecord';
import {findNearestPoint} from '@dashcam/core/tracks/findNearestPoint';

import type {QueryExecutor} from '../../database/Database';
import {readTrackPoints} from '../recording/readTrackPoints';
import {protectSegmentsInRange} from '../recording/segmentQueries';
import {pinSegments, unpinSegments} from '../storage/pinQueries';
import type {UploadQueue} from '../sync/UploadQueue';
import {enqueueEventUploads} from './enqueueEventUploads';
import {saveEventRecord} from './eventQueries';
import {getClipRange} from './tripEvent';

const ROUTE_LEAD_MS = 60_000;
/** An older fix does not tell the speed at the event. */
const MAX_SPEED_AGE_MS = 3000;

/**
 * Stores the next revision of `record` with the route logged so far, and queues its upload. Its
 * segments stay pinned while its clip is pending, and are protected for good after a crash.
 */
export async function saveEvent(
  transaction: QueryExecutor,
  uploadQueue: Pick<UploadQueue, 'enqueueJob'>,
  record: EventRecord,
  {isClipPending}: {isClipPending: boolean},
): Promise<void> {
  const recordWithRoute = await addRoute(transaction, record);
  await saveEventRecord(
    transaction,
    {...recordWithRoute, revision: record.revision + 1},
    {isClipPending},
  );
  await enqueueEventUploads(transaction, uploadQueue, record.id);

  const range = getClipRange(record);
  await (isClipPending
    ? pinSegments(transaction, record.id, range)
    : unpinSegments(transaction, record.id));
  if (isCrashKind(record.kind)) {
    await protectSegmentsInRange(transaction, range);
  }
}

async function addRoute(database: QueryExecutor, record: EventRecord): Promise<EventRecord> {
  const {timestamp} = record;
  const range = {...getClipRange(record), fromTimestamp: timestamp - ROUTE_LEAD_MS};
  const route = (await readTrackPoints(database, range)).slice(-MAX_ROUTE_POINT_COUNT);
  const nearestPoint = findNearestPoint(route, timestamp);
  if (!nearestPoint) {
    return record;
  }
  const previousPoint = route.filter(point => point.timestamp < timestamp).at(-1);
  const hasRecentPoint = previousPoint && timestamp - previousPoint.timestamp <= MAX_SPEED_AGE_MS;
  return {
    ...record,
    route,
    latitude: nearestPoint.latitude,
    longitude: nearestPoint.longitude,
    speedMps: hasRecentPoint ? previousPoint.speedMps : null,
  };
}
