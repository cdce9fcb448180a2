import {API_LIMITS} from '@dashcam/core/api/limits';
import {obdEndpoints} from '@dashcam/core/api/obdEndpoints';
import type {FastifyInstance} from 'fastify';

import {runWithAccountLock} from '../account/accountQueries';
import type {ServerContext} from '../context';
import {createPage} from '../http/createPage';
import {registerEndpoint} from '../http/registerEndpoint';
import {deleteExcessSnapshots, listSnapshots, upsertSnapshot} from './snapshotQueries';

export function registerSnapshotRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database} = context;

  registerEndpoint(server, context, obdEndpoints.uploadSnapshot, ({account, body}) =>
    runWithAccountLock(database, account.id, async transaction => {
      await upsertSnapshot(transaction, account.id, body);
      await deleteExcessSnapshots(transaction, account.id);
    }),
  );

  registerEndpoint(server, context, obdEndpoints.listSnapshots, async ({account, query}) => {
    const snapshots = await listSnapshots(database, account.id, query.cursor);
    return createPage(snapshots, API_LIMITS.pageSize, snapshot => snapshot.id);
  });
}
