import type {QueryExecutor} from '../../database/Database';
import type {SqlValue} from '../../platform/sqlite';
import type {TripRange, VideoSegment} from './entities';

type SegmentRow = Omit<VideoSegment, 'hasAudio' | 'isProtected'> & {
  hasAudio: number;
  isProtected: number;
};

/** Takes `tripId`, `toTimestamp` and `fromTimestamp`. An unfinished segment has no end yet. */
const OVERLAP_CONDITION = `trip_id = ? AND state <> 'prepared' AND started_at <= ?
  AND (state = 'writing' OR started_at + duration_s * 1000 >= ?)`;

/** `clauses` is constant SQL that follows `FROM video_segments`; values go in `parameters`. */
export async function selectSegments(
  database: QueryExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<VideoSegment[]> {
  const rows = await database.executeQuery<SegmentRow>(
    `SELECT id, trip_id AS tripId, camera, state, started_at AS startedAt, duration_s AS durationS,
      local_path AS localPath, size_bytes AS sizeBytes, has_audio AS hasAudio,
      is_protected AS isProtected
    FROM video_segments ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    hasAudio: row.hasAudio === 1,
    isProtected: row.isProtected === 1,
  }));
}

/** Inserts `segment`, or updates the one with its id. An update never changes `isProtected`. */
export async function saveSegment(database: QueryExecutor, segment: VideoSegment): Promise<void> {
  await database.executeQuery(
    `INSERT INTO video_segments (id, trip_id, camera, state, started_at, duration_s, local_path,
      size_bytes, has_audio, is_protected) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (id) DO UPDATE SET state = excluded.state, started_at = excluded.started_at,
      duration_s = excluded.duration_s, local_path = excluded.local_path,
      size_bytes = excluded.size_bytes`,
    [
      segment.id,
      segment.tripId,
      segment.camera,
      segment.state,
      segment.startedAt,
      segment.durationS,
      segment.localPath,
      segment.sizeBytes,
      Number(segment.hasAudio),
      Number(segment.isProtected),
    ],
  );
}

export async function findSegment(
  database: QueryExecutor,
  segmentId: string,
): Promise<VideoSegment | null> {
  const [segment] = await selectSegments(database, 'WHERE id = ?', [segmentId]);
  return segment ?? null;
}

/** The started segments of both cameras that overlap `range`, oldest first. */
export function listSegmentsInRange(
  database: QueryExecutor,
  range: TripRange,
): Promise<VideoSegment[]> {
  return selectSegments(database, `WHERE ${OVERLAP_CONDITION} ORDER BY started_at`, [
    range.tripId,
    range.toTimestamp,
    range.fromTimestamp,
  ]);
}

/** A prepared segment cannot have started before the end of the camera's previous one. */
export async function readEarliestStart(
  database: QueryExecutor,
  {tripId, camera, startedAt}: Pick<VideoSegment, 'tripId' | 'camera' | 'startedAt'>,
): Promise<number> {
  const [row] = await database.executeQuery<{endedAt: number | null}>(
    `SELECT MAX(started_at + duration_s * 1000) AS endedAt FROM video_segments
    WHERE trip_id = ? AND camera = ?`,
    [tripId, camera],
  );
  return Math.round(Math.max(startedAt, row?.endedAt ?? 0));
}

/** Affects only segments that have started, so call it again once the range is over. */
export async function protectSegmentsInRange(
  database: QueryExecutor,
  range: TripRange,
): Promise<void> {
  await database.executeQuery(
    `UPDATE video_segments SET is_protected = 1 WHERE local_path IS NOT NULL AND ${OVERLAP_CONDITION}`,
    [range.tripId, range.toTimestamp, range.fromTimestamp],
  );
}

/** Leaves out a segment that has no file on this phone. */
export async function saveSegmentProtection(
  database: QueryExecutor,
  segmentIds: readonly string[],
  isProtected: boolean,
): Promise<void> {
  await database.executeQuery(
    `UPDATE video_segments SET is_protected = ?
    WHERE local_path IS NOT NULL AND id IN (${segmentIds.map(() => '?').join(', ')})`,
    [Number(isProtected), ...segmentIds],
  );
}

export async function deleteSegmentRow(database: QueryExecutor, segmentId: string): Promise<void> {
  await database.executeQuery('DELETE FROM video_segments WHERE id = ?', [segmentId]);
}
