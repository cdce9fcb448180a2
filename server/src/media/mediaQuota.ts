import {API_LIMITS} from '@dashcam/core/api/limits';
import {sql} from 'kysely';

import type {Database} from '../database/database';
import type {MediaColumns} from '../database/schema';
import {readEventKind} from '../events/eventQueries';
import {getQuotaShare} from '../events/eventQuota';
import {ApiError} from '../http/ApiError';

const {mediaQuotaBytes, maxFilesPerMediaKind} = API_LIMITS;

type NewMedia = Pick<MediaColumns, 'userId' | 'kind' | 'id' | 'timestamp' | 'sizeBytes'>;

interface Usage {
  fileCount: number;
  sizeBytes: number;
}

/** Stored files and pending uploads of the kind, without the file that `media` replaces. */
async function getUsage(database: Database, media: NewMedia, timestamp: number): Promise<Usage> {
  const condition = sql`
    user_id = ${media.userId} and kind = ${media.kind} and id != ${media.id}
    and expires_at > ${timestamp}`;
  const {rows} = await sql<Usage>`
    select count(*) as file_count, coalesce(sum(size_bytes), 0)::bigint as size_bytes
    from (
      select size_bytes from media where ${condition}
      union all
      select size_bytes from media_uploads where ${condition}
    ) as files`.execute(database);
  return rows[0] as Usage;
}

async function getQuotaBytes(database: Database, {userId, kind, id}: NewMedia): Promise<number> {
  const share =
    kind === 'event_clip' ? getQuotaShare(await readEventKind(database, userId, id)) : 1;
  return mediaQuotaBytes[kind] * share;
}

/** Deletes the fewest copies older than `media` that free `excessBytes`. Returns the bytes freed. */
async function deleteOldestCopies(
  database: Database,
  media: NewMedia,
  excessBytes: number,
  timestamp: number,
): Promise<number> {
  const {rows} = await sql<{sizeBytes: number}>`
    delete from media where storage_key in (
      select storage_key from (
        select storage_key, sum(size_bytes) over (order by timestamp, id) - size_bytes as older_bytes
        from media
        where user_id = ${media.userId} and kind = ${media.kind} and id != ${media.id}
          and timestamp < ${media.timestamp} and expires_at > ${timestamp}
      ) as copies
      where older_bytes < ${excessBytes}
    )
    returning size_bytes`.execute(database);
  return rows.reduce((total, row) => total + row.sizeBytes, 0);
}

/**
 * Makes sure that `media` fits its kind's quota; the oldest light copies make room for a newer one.
 * Call it under the account's lock, whose rollback restores them if that is not enough.
 * @throws ApiError `quota_exceeded`.
 */
export async function reserveQuota(
  transaction: Database,
  media: NewMedia,
  timestamp: number,
): Promise<void> {
  const {kind} = media;
  const usage = await getUsage(transaction, media, timestamp);
  if (usage.fileCount >= maxFilesPerMediaKind) {
    throw new ApiError('quota_exceeded', `${kind} count must be at most ${maxFilesPerMediaKind}`);
  }
  const quotaBytes = await getQuotaBytes(transaction, media);
  let excessBytes = usage.sizeBytes + media.sizeBytes - quotaBytes;
  if (excessBytes > 0 && kind === 'light_copy') {
    excessBytes -= await deleteOldestCopies(transaction, media, excessBytes, timestamp);
  }
  if (excessBytes > 0) {
    throw new ApiError('quota_exceeded', `${kind} must total at most ${quotaBytes} bytes`);
  }
}
