import {isCrashKind} from '@dashcam/core/events/eventKind';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {decodeTrackChunk} from '@dashcam/core/tracks/trackChunk';

import type {Services} from '../../src/app/createServices';
import {getClipPath} from '../../src/features/events/eventFiles';
import {findEventRecord, selectEvents} from '../../src/features/events/eventQueries';
import {getClipRange} from '../../src/features/events/tripEvent';
import type {TrackChunk} from '../../src/features/recording/entities';
import {probeVideo} from '../../src/features/video/probeVideo';
import type {FakeFileSystem} from '../fakes/FakeFileSystem';
import {compareKeys} from './compareKeys';
import {type EvidenceLedger, type Footage, getPointKey} from './EvidenceLedger';

/** A loop file's row outlives it when a fault follows the deletion; the next deletion clears it. */
const FILE_QUERY = `SELECT * FROM (
  SELECT local_path AS path, is_protected AS isRequired FROM video_segments
  UNION ALL SELECT local_path, 0 FROM day_photos
  UNION ALL SELECT 'light-copies/' || media_id || '.mp4', state = 'queued' FROM cloud_copies
    WHERE kind = 'light_copy' AND state IN ('transcoding', 'queued')
  UNION ALL SELECT clip_path, 1 FROM trip_events
  UNION ALL SELECT thumbnail_path, 1 FROM trip_events
) WHERE path IS NOT NULL`;

const UNFINISHED_WORK_QUERY = `
  SELECT 'trip ' || id AS work FROM trips WHERE state <> 'ended'
  UNION ALL SELECT DISTINCT 'tail of trip ' || trip_id FROM track_tail_points
  UNION ALL SELECT 'segment ' || id FROM video_segments WHERE state IN ('prepared', 'writing')
  UNION ALL SELECT 'pin ' || id FROM segment_pins
  UNION ALL SELECT 'clip of event ' || id FROM trip_events WHERE is_clip_pending
  UNION ALL SELECT printf('%s job %s (%s, %s)', kind, entity_id, state, error_code) FROM upload_jobs`;

/** The phone at the end of a shift. */
export interface ShiftOutcome {
  services: Services;
  fileSystem: FakeFileSystem;
  ledger: EvidenceLedger;
}

/** Returns one message for each piece of evidence that is lost, duplicated, orphaned or unfinished. */
export async function findPhoneViolations(outcome: ShiftOutcome): Promise<string[]> {
  return [
    ...(await checkPoints(outcome)),
    ...(await checkEvents(outcome)),
    ...(await checkFootage(outcome)),
    ...(await checkFiles(outcome)),
    ...(await checkUnfinishedWork(outcome)),
  ];
}

export async function listEventRecords({database}: Services): Promise<EventRecord[]> {
  const events = await selectEvents(database, 'ORDER BY timestamp');
  const records = await Promise.all(events.map(({id}) => findEventRecord(database, id)));
  return records.filter(record => record !== null);
}

async function checkPoints({services, ledger}: ShiftOutcome): Promise<string[]> {
  const chunks = await services.database.executeQuery<Pick<TrackChunk, 'tripId' | 'data'>>(
    'SELECT trip_id AS tripId, data FROM track_chunks',
  );
  const actualKeys = chunks.flatMap(({tripId, data}) =>
    decodeTrackChunk(data).map(point => getPointKey(tripId, point.timestamp)),
  );
  return compareKeys('point', await ledger.listExpectedKeys(services, 'point'), actualKeys);
}

async function checkEvents({services, ledger}: ShiftOutcome): Promise<string[]> {
  const isKept = (id: string): boolean => !ledger.deletedEventIds.has(id);
  const records = await listEventRecords(services);
  const expectedIds = await ledger.listExpectedKeys(services, 'event');
  const moments = records.map(record => getPointKey(record.tripId, record.timestamp));
  return [
    ...compareKeys('event', expectedIds.filter(isKept), records.map(({id}) => id).filter(isKept)),
    ...compareKeys('event at', [...new Set(moments)], moments),
  ];
}

async function checkFootage(outcome: ShiftOutcome): Promise<string[]> {
  const {services, fileSystem, ledger} = outcome;
  const footage = await ledger.listFootage();
  const protectedPaths = new Set(await ledger.listExpectedKeys(services, 'protected_file'));
  const violations: string[] = [];
  for (const record of await listEventRecords(services)) {
    const {tripId, fromTimestamp, toTimestamp} = getClipRange(record);
    const eventFootage = footage.filter(
      file =>
        file.tripId === tripId &&
        file.fromTimestamp < toTimestamp &&
        file.toTimestamp > fromTimestamp,
    );
    if (isCrashKind(record.kind)) {
      eventFootage.forEach(file => protectedPaths.add(file.path));
    }
    violations.push(...(await checkClip(outcome, record, eventFootage)));
  }
  const lostFootage = footage.filter(
    ({path}) => protectedPaths.has(path) && !fileSystem.files.has(path),
  );
  return [...violations, ...lostFootage.map(({path}) => `protected segment ${path} is missing`)];
}

/** The clip must be playable and hold every second that the camera recorded in its window. */
async function checkClip(
  {fileSystem}: ShiftOutcome,
  record: EventRecord,
  eventFootage: Footage[],
): Promise<string[]> {
  const window = getClipRange(record);
  const expectedMs = eventFootage.reduce(
    (totalMs, file) =>
      totalMs +
      Math.min(file.toTimestamp, window.toTimestamp) -
      Math.max(file.fromTimestamp, window.fromTimestamp),
    0,
  );
  const probe = await probeVideo(fileSystem, getClipPath(record.id));
  const actualMs = probe.status === 'playable' ? Math.round(probe.durationS * 1000) : 0;
  return actualMs < Math.round(expectedMs)
    ? [`clip ${record.id} has ${actualMs} ms of the ${expectedMs} ms recorded`]
    : [];
}

async function checkFiles({services, fileSystem}: ShiftOutcome): Promise<string[]> {
  const rows = await services.database.executeQuery<{path: string; isRequired: number}>(FILE_QUERY);
  const expectedPaths = rows
    .filter(row => row.isRequired || fileSystem.files.has(row.path))
    .map(row => row.path);
  return compareKeys('file', expectedPaths, [...fileSystem.files.keys()]);
}

async function checkUnfinishedWork({services}: ShiftOutcome): Promise<string[]> {
  const rows = await services.database.executeQuery<{work: string}>(UNFINISHED_WORK_QUERY);
  return rows.map(row => `${row.work} is unfinished`);
}
