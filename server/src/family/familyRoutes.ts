import {familyEndpoints} from '@dashcam/core/api/familyEndpoints';
import type {FastifyInstance} from 'fastify';

import {assertFeature} from '../account/assertFeature';
import type {ServerContext} from '../context';
import {registerEndpoint} from '../http/registerEndpoint';
import {listFollowedPeople} from './followedPeople';
import {deleteGrant, deleteInvites, listViewers} from './grantQueries';
import {acceptInvite, createInvite} from './invites';
import {saveLiveUpdate} from './livePositions';

export function registerFamilyRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, preparedDatabase, clock} = context;

  registerEndpoint(server, context, familyEndpoints.createInvite, ({account}) =>
    createInvite(context, account),
  );

  registerEndpoint(server, context, familyEndpoints.cancelInvites, ({account}) =>
    deleteInvites(database, account.id),
  );

  registerEndpoint(server, context, familyEndpoints.acceptInvite, ({account, body}) =>
    acceptInvite(context, account, body.code),
  );

  registerEndpoint(server, context, familyEndpoints.deleteGrant, ({account, params}) =>
    deleteGrant(database, params.grantId, account.id),
  );

  registerEndpoint(server, context, familyEndpoints.listViewers, ({account}) =>
    listViewers(preparedDatabase, account.id, clock.getTimestamp()),
  );

  registerEndpoint(server, context, familyEndpoints.listFollowedPeople, async session => {
    const serverTimestamp = clock.getTimestamp();
    return {people: await listFollowedPeople(context, session, serverTimestamp), serverTimestamp};
  });

  registerEndpoint(server, context, familyEndpoints.updateLivePosition, ({account, body}) => {
    assertFeature(account, 'familyLive', clock.getTimestamp());
    return saveLiveUpdate(context, account.id, body);
  });

  registerEndpoint(server, context, familyEndpoints.endLiveTrip, ({account, body}) =>
    saveLiveUpdate(context, account.id, {...body, position: null}),
  );
}
