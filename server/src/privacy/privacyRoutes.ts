import {privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';
import {HOUR_MS} from '@dashcam/core/durations';
import type {FastifyInstance} from 'fastify';

import {readAccount, runWithAccountLock} from '../account/accountQueries';
import {enforceRateLimit, type RateLimit} from '../auth/rateLimit';
import {deleteOtherSessions} from '../auth/sessionQueries';
import {sendSignInCode} from '../auth/signInCodes';
import type {ServerContext} from '../context';
import {registerEndpoint} from '../http/registerEndpoint';
import {recordConsent} from './consent';
import {changeEmail, sendEmailChangeNotice} from './emailChange';
import {readPrivacySummary} from './privacySummary';

const CONSENT_CHANGE_LIMIT: RateLimit = {name: 'consent_changes', maxCount: 60, windowMs: HOUR_MS};
/** Keeps one account from mailing many addresses, or from using up their attempts. */
const EMAIL_CHANGE_LIMIT: RateLimit = {name: 'email_changes', maxCount: 20, windowMs: HOUR_MS};

export function registerPrivacyRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, clock} = context;

  registerEndpoint(server, context, privacyEndpoints.getPrivacySummary, session =>
    readPrivacySummary(database, session, clock.getTimestamp()),
  );

  registerEndpoint(server, context, privacyEndpoints.updateConsent, async ({account, body}) => {
    // Only granting is limited: a withdrawal always passes, and adds one record per grant.
    if (body.consentVersion !== null) {
      await enforceRateLimit(context, CONSENT_CHANGE_LIMIT, {userId: account.id});
    }
    const serverTimestamp = clock.getTimestamp();
    return runWithAccountLock(database, account.id, async transaction => {
      // Another phone may have changed the consent since this request was authenticated.
      const current = await readAccount(transaction, account.id);
      return {
        account: await recordConsent(transaction, current, body.consentVersion, serverTimestamp),
        serverTimestamp,
      };
    });
  });

  registerEndpoint(server, context, privacyEndpoints.requestEmailChangeCode, async input => {
    const {account, body} = input;
    await enforceRateLimit(context, EMAIL_CHANGE_LIMIT, {userId: account.id});
    await sendSignInCode(context, body.email, body.language, 'email_change');
  });

  registerEndpoint(server, context, privacyEndpoints.changeEmail, async ({account, body}) => {
    await enforceRateLimit(context, EMAIL_CHANGE_LIMIT, {userId: account.id});
    const changedAccount = await changeEmail(context, account, body);
    if (changedAccount.email !== account.email) {
      // The earlier address may no longer exist, which must not fail or delay the change.
      sendEmailChangeNotice(context, account.email, body.language).catch((error: unknown) =>
        server.log.warn({err: error}, 'email change notice failed'),
      );
    }
    return {account: changedAccount, serverTimestamp: clock.getTimestamp()};
  });

  registerEndpoint(server, context, privacyEndpoints.signOutOtherSessions, ({account, sessionId}) =>
    deleteOtherSessions(database, account.id, sessionId),
  );
}
