import type {Account} from '@dashcam/core/api/accountEndpoints';

import {deleteEmailRows} from '../auth/signInCodes';
import type {ServerContext} from '../context';
import {deleteQueuedFiles} from '../media/fileDeletions';

/**
 * Foreign keys cascade from `users` to every row of the account, and a trigger queues its
 * directory. If the process dies after the commit, the job runner removes the directory.
 */
export async function deleteAccount(context: ServerContext, account: Account): Promise<void> {
  await context.database.transaction().execute(async transaction => {
    await transaction.deleteFrom('users').where('id', '=', account.id).execute();
    await deleteEmailRows(transaction, context.config.secret, account.email);
  });
  await deleteQueuedFiles(context, account.id);
}
