import {type EventRecord, eventRecordSchema} from '@dashcam/core/events/eventRecord';

import type {QueryExecutor} from '../../database/Database';
import type {FileEntry} from '../../platform/fileSystem';
import type {SqlValue} from '../../platform/sqlite';
import type {TripEvent} from './tripEvent';

type BooleanField = 'isClipPending' | 'hasCloudClip' | 'isRestored';

type EventRow = Omit<TripEvent, BooleanField> & Record<BooleanField, number>;

/** The current account's events and those recorded as a guest. Takes `accountId`. */
export const VISIBLE_EVENT_CONDITION =
  '(trip_events.account_id IS NULL OR trip_events.account_id = ?)';

/** `clauses` is constant SQL that follows `FROM trip_events`; values go in `parameters`. */
export async function selectEvents(
  database: QueryExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<TripEvent[]> {
  const rows = await database.executeQuery<EventRow>(
    `SELECT id, trip_id AS tripId, account_id AS accountId, kind, timestamp, time_zone AS timeZone,
      latitude, longitude, peak_g AS peakG, is_clip_pending AS isClipPending, clip_path AS clipPath,
      thumbnail_path AS thumbnailPath, received_at AS receivedAt, expires_at AS expiresAt,
      has_cloud_clip AS hasCloudClip, is_restored AS isRestored
    FROM trip_events ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    isClipPending: row.isClipPending === 1,
    hasCloudClip: row.hasCloudClip === 1,
    isRestored: row.isRestored === 1,
  }));
}

export async function findEvent(
  database: QueryExecutor,
  eventId: string,
): Promise<TripEvent | null> {
  const [event] = await selectEvents(database, 'WHERE id = ?', [eventId]);
  return event ?? null;
}

/** Oldest first. */
export function listTripEvents(database: QueryExecutor, tripId: string): Promise<TripEvent[]> {
  return selectEvents(database, 'WHERE trip_id = ? ORDER BY timestamp', [tripId]);
}

export async function findEventRecord(
  database: QueryExecutor,
  eventId: string,
): Promise<EventRecord | null> {
  const [row] = await database.executeQuery<{json: string}>(
    'SELECT record_json AS json FROM trip_events WHERE id = ?',
    [eventId],
  );
  return row ? eventRecordSchema.parse(JSON.parse(row.json)) : null;
}

/** Inserts the event with its trip's owner, or replaces the record of the event with its id. */
export async function saveEventRecord(
  database: QueryExecutor,
  record: EventRecord,
  {isClipPending = false} = {},
): Promise<void> {
  await database.executeQuery(
    `INSERT INTO trip_events (id, trip_id, account_id, kind, timestamp, time_zone, latitude,
      longitude, peak_g, is_clip_pending, record_json)
    VALUES (?, ?, (SELECT account_id FROM trips WHERE id = ?), ?, ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (id) DO UPDATE SET kind = excluded.kind, timestamp = excluded.timestamp,
      latitude = excluded.latitude, longitude = excluded.longitude, peak_g = excluded.peak_g,
      is_clip_pending = excluded.is_clip_pending, record_json = excluded.record_json`,
    [
      record.id,
      record.tripId,
      record.tripId,
      record.kind,
      record.timestamp,
      record.timeZone,
      record.latitude,
      record.longitude,
      record.peakG,
      Number(isClipPending),
      JSON.stringify(record),
    ],
  );
}

export async function saveClipFile(
  database: QueryExecutor,
  eventId: string,
  {path, sizeBytes}: FileEntry,
): Promise<void> {
  await database.executeQuery(
    'UPDATE trip_events SET clip_path = ?, clip_size_bytes = ? WHERE id = ?',
    [path, sizeBytes, eventId],
  );
}

export async function saveThumbnailPath(
  database: QueryExecutor,
  eventId: string,
  path: string,
): Promise<void> {
  await database.executeQuery('UPDATE trip_events SET thumbnail_path = ? WHERE id = ?', [
    path,
    eventId,
  ]);
}

export async function sumClipBytes(database: QueryExecutor): Promise<number> {
  const [row] = await database.executeQuery<{sizeBytes: number}>(
    'SELECT total(clip_size_bytes) AS sizeBytes FROM trip_events',
  );
  return row?.sizeBytes ?? 0;
}

export async function deleteEventRow(database: QueryExecutor, eventId: string): Promise<void> {
  await database.executeQuery('DELETE FROM trip_events WHERE id = ?', [eventId]);
}
