import {API_LIMITS} from '@dashcam/core/api/limits';

import type {Database} from '../database/database';
import type {MediaColumns, MediaTable} from '../database/schema';

export type MediaKey = Pick<MediaColumns, 'userId' | 'kind' | 'id'>;

/** An account's files of one kind, narrowed to one file or one trip. */
type MediaFilter = Pick<MediaColumns, 'userId' | 'kind'> &
  Partial<Pick<MediaColumns, 'id' | 'tripId'>>;

export function findMedia(
  database: Database,
  filter: MediaKey | {uploadId: string},
  timestamp: number,
): Promise<MediaTable | undefined> {
  return database
    .selectFrom('media')
    .selectAll()
    .where(builder => builder.and(filter))
    .where('expiresAt', '>', timestamp)
    .executeTakeFirst();
}

/** Returns one page: the files whose id is greater than `cursor`. */
export function listMedia(
  database: Database,
  filter: MediaFilter,
  cursor: string | undefined,
  timestamp: number,
): Promise<MediaTable[]> {
  const media = database.selectFrom('media').where(builder => builder.and(filter));
  return (cursor === undefined ? media : media.where('id', '>', cursor))
    .selectAll()
    .where('expiresAt', '>', timestamp)
    .orderBy('id')
    .limit(API_LIMITS.pageSize)
    .execute();
}

/** Deletes stored files and pending uploads. Triggers queue their bytes for `deleteQueuedFiles`. */
export async function deleteMediaRows(database: Database, filter: MediaFilter): Promise<void> {
  for (const table of ['mediaUploads', 'media'] as const) {
    await database
      .deleteFrom(table)
      .where(builder => builder.and(filter))
      .execute();
  }
}
