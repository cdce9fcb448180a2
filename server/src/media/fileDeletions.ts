import type {ServerContext} from '../context';
import type {Database} from '../database/database';

const BATCH_SIZE = 500;

/** Returns the number of entries handled. They leave the queue only once their files are gone. */
function deleteBatch({database, mediaVolume}: ServerContext, ownerId?: string): Promise<number> {
  return database.transaction().execute(async transaction => {
    const queue = transaction.selectFrom('fileDeletions').select('id');
    const batchIds = (ownerId === undefined ? queue : queue.where('ownerId', '=', ownerId))
      .limit(BATCH_SIZE)
      .forUpdate()
      .skipLocked();
    const entries = await transaction
      .deleteFrom('fileDeletions')
      .where('id', 'in', batchIds)
      .returning(builder => [
        'storageKey',
        builder
          .exists(
            builder
              .selectFrom('media')
              .whereRef('media.storageKey', '=', 'fileDeletions.storageKey'),
          )
          .as('isInUse'),
      ])
      .execute();
    const unusedEntries = entries.filter(entry => !entry.isInUse);
    await Promise.all(unusedEntries.map(entry => mediaVolume.removePath(entry.storageKey)));
    return entries.length;
  });
}

/** Removes the files that triggers queued when their rows were deleted: one owner's, or all. */
export async function deleteQueuedFiles(context: ServerContext, ownerId?: string): Promise<void> {
  let entryCount: number;
  do {
    entryCount = await deleteBatch(context, ownerId);
  } while (entryCount === BATCH_SIZE);
}

/** Call it before a file is put at one of `storageKeys`. It waits for a running removal. */
export async function cancelFileDeletions(
  transaction: Database,
  storageKeys: string[],
): Promise<void> {
  await transaction.deleteFrom('fileDeletions').where('storageKey', 'in', storageKeys).execute();
}
