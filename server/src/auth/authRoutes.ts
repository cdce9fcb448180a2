import {accountEndpoints} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import type {FastifyInstance} from 'fastify';

import {findOrCreateAccount} from '../account/accountQueries';
import type {ServerContext} from '../context';
import {registerEndpoint} from '../http/registerEndpoint';
import {enforceRateLimit, getAddressSubject, HOUR_MS} from './rateLimit';
import {createSession, deleteSession} from './sessionQueries';
import {consumeSignInCode, sendSignInCode} from './signInCodes';

export function registerAuthRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, config, clock} = context;
  const codeLimit = {
    name: 'address_codes',
    maxCount: config.addressSignInsPerHour,
    windowMs: HOUR_MS,
  };
  const attemptLimit = {
    name: 'address_attempts',
    maxCount: config.addressSignInsPerHour * API_LIMITS.maxSignInAttempts,
    windowMs: HOUR_MS,
  };

  registerEndpoint(server, context, accountEndpoints.requestSignInCode, async ({body, address}) => {
    await enforceRateLimit(context, codeLimit, getAddressSubject(config.secret, address));
    await sendSignInCode(context, body.email, body.language);
  });

  registerEndpoint(server, context, accountEndpoints.verifySignInCode, async ({body, address}) => {
    await enforceRateLimit(context, attemptLimit, getAddressSubject(config.secret, address));
    await consumeSignInCode(context, body.email, body.code);
    const serverTimestamp = clock.getTimestamp();
    return database.transaction().execute(async transaction => {
      const account = await findOrCreateAccount(transaction, body, serverTimestamp);
      const token = await createSession(transaction, account.id, serverTimestamp);
      return {token, account, serverTimestamp};
    });
  });

  registerEndpoint(server, context, accountEndpoints.signOut, ({sessionId}) =>
    deleteSession(database, sessionId),
  );
}
