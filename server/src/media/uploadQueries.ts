import type {Insertable, Selectable} from 'kysely';

import type {Database} from '../database/database';
import type {MediaUploadTable} from '../database/schema';
import type {MediaKey} from './mediaQueries';

const MEDIA_COLUMNS = [
  'userId',
  'kind',
  'id',
  'uploadId',
  'storageKey',
  'tripId',
  'camera',
  'timestamp',
  'durationS',
  'position',
  'sizeBytes',
  'sha256',
  'expiresAt',
] as const;

export type UploadRow = Selectable<MediaUploadTable>;

type UploadFilter = MediaKey | {uploadId: string};

/** Inside a transaction, the row cannot be deleted until the transaction ends. */
export function findUpload(
  database: Database,
  filter: UploadFilter,
): Promise<UploadRow | undefined> {
  return database
    .selectFrom('mediaUploads')
    .selectAll()
    .where(builder => builder.and(filter))
    .forKeyShare()
    .executeTakeFirst();
}

export function insertUpload(
  database: Database,
  upload: Insertable<MediaUploadTable>,
): Promise<UploadRow> {
  return database
    .insertInto('mediaUploads')
    .values(upload)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Returns `false` when the upload no longer exists. */
export async function updateUploadOffset(
  database: Database,
  uploadId: string,
  offsetBytes: number,
  updatedAt: number,
): Promise<boolean> {
  const {numUpdatedRows} = await database
    .updateTable('mediaUploads')
    .set({offsetBytes, updatedAt})
    .where('uploadId', '=', uploadId)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

/** A trigger queues the partial file for removal. */
export async function deleteUpload(database: Database, uploadId: string): Promise<void> {
  await database.deleteFrom('mediaUploads').where('uploadId', '=', uploadId).execute();
}

/** Replaces any stored row of the same file. Returns `false` when the upload no longer exists. */
export async function moveUploadToMedia(
  transaction: Database,
  uploadId: string,
  receivedAt: number,
): Promise<boolean> {
  const columns = await transaction
    .deleteFrom('mediaUploads')
    .where('uploadId', '=', uploadId)
    .returning(MEDIA_COLUMNS)
    .executeTakeFirst();
  if (columns === undefined) {
    return false;
  }
  const media = {...columns, receivedAt};
  await transaction
    .insertInto('media')
    .values(media)
    .onConflict(conflict => conflict.columns(['userId', 'kind', 'id']).doUpdateSet(media))
    .execute();
  return true;
}
