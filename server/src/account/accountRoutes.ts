import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import type {FastifyInstance} from 'fastify';

import type {ServerContext} from '../context';
import {registerEndpoint} from '../http/registerEndpoint';
import {updateAccount} from './accountQueries';
import {deleteAccount} from './deleteAccount';

export function registerAccountRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, clock} = context;

  registerEndpoint(server, context, accountEndpoints.getAccount, async ({account}) => ({
    account,
    serverTimestamp: clock.getTimestamp(),
  }));

  registerEndpoint(server, context, accountEndpoints.updateAccount, async ({account, body}) => ({
    account:
      Object.keys(body).length === 0 ? account : await updateAccount(database, account.id, body),
    serverTimestamp: clock.getTimestamp(),
  }));

  registerEndpoint(server, context, accountEndpoints.deleteAccount, ({account}) =>
    deleteAccount(context, account),
  );
}
