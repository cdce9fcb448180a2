import type {Account} from '@dashcam/core/api/accountEndpoints';

import {computeEmailHash} from '../auth/keyedHash';
import type {ServerContext} from '../context';
import {deleteQueuedFiles} from '../media/fileDeletions';

/**
 * Foreign keys cascade from `users` to every row of the account, and a trigger queues its
 * directory. If the process dies after the commit, the job runner removes the directory.
 */
export async function deleteAccount(context: ServerContext, account: Account): Promise<void> {
  const emailHash = computeEmailHash(context.config.secret, account.email);
  await context.database.transaction().execute(async transaction => {
    await transaction.deleteFrom('users').where('id', '=', account.id).execute();
    await transaction.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
    await transaction.deleteFrom('rateLimits').where('subject', '=', emailHash).execute();
  });
  await deleteQueuedFiles(context, account.id);
}
