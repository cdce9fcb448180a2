import {existsSync} from 'node:fs';

import type {ServerContext} from '../context';
import {ACCOUNTS_DIRECTORY} from './MediaVolume';

/**
 * On an empty mount point, uploads would land on the wrong disk and deletions would remove nothing.
 * @throws Error when the database lists files and the volume has never held any.
 */
export async function assertVolumeMounted({database, mediaVolume}: ServerContext): Promise<void> {
  const media = await database.selectFrom('media').select('id').limit(1).executeTakeFirst();
  const directory = mediaVolume.getPath(ACCOUNTS_DIRECTORY);
  if (media !== undefined && !existsSync(directory)) {
    throw new Error(
      `The database lists stored files, but MEDIA_DIRECTORY has no ${directory}. ` +
        'Mount or restore the volume. If its files are lost, run `delete from media`.',
    );
  }
}
