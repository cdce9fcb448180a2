import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import type {FastifyInstance} from 'fastify';

import {findOrCreateAccount} from '../account/accountQueries';
import type {ServerContext} from '../context';
import {registerEndpoint} from '../http/registerEndpoint';
import {recordSignInConsent} from '../privacy/consent';
import {enforceAddressLimit} from './addressLimits';
import {createSession, deleteSession} from './sessionQueries';
import {consumeSignInCode, sendSignInCode} from './signInCodes';

export function registerAuthRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, clock} = context;

  registerEndpoint(server, context, accountEndpoints.requestSignInCode, async ({body, address}) => {
    await enforceAddressLimit(context, 'address_codes', address);
    await sendSignInCode(context, body.email, body.language, 'sign_in');
  });

  registerEndpoint(server, context, accountEndpoints.verifySignInCode, async ({body, address}) => {
    await enforceAddressLimit(context, 'address_attempts', address);
    await consumeSignInCode(context, body.email, body.code, 'sign_in');
    const serverTimestamp = clock.getTimestamp();
    return database.transaction().execute(async transaction => {
      const account = await recordSignInConsent(
        transaction,
        await findOrCreateAccount(transaction, body, serverTimestamp),
        body.consentVersion,
        serverTimestamp,
      );
      const token = await createSession(transaction, account.id, serverTimestamp);
      return {token, account, serverTimestamp};
    });
  });

  registerEndpoint(server, context, accountEndpoints.signOut, ({sessionId}) =>
    deleteSession(database, sessionId),
  );
}
