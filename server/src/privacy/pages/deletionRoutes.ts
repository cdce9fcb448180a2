import {emailSchema, signInCodeSchema} from '@dashcam/core/api/accountEndpoints';
import type {Language} from '@dashcam/core/language';
import {PAGE_PATHS} from '@dashcam/core/privacy/pagePaths';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';

import {findAccountByEmail} from '../../account/accountQueries';
import {deleteAccount} from '../../account/deleteAccount';
import {enforceAddressLimit} from '../../auth/addressLimits';
import {consumeSignInCode, sendSignInCode} from '../../auth/signInCodes';
import type {ServerContext} from '../../context';
import {ApiError} from '../../http/ApiError';
import {getPageLanguage} from '../../pages/sendPage';
import {type DeletionFailure, type DeletionState, renderDeletionPage} from './deletionPage';
import {sendDocumentPage} from './sendDocumentPage';

const FORM_CONTENT_TYPE = 'application/x-www-form-urlencoded';
const MAX_FORM_BYTES = 2000;
const API_FAILURES = ['email_rejected', 'invalid_code', 'code_expired', 'rate_limited'] as const;

/** Without `code`, the form asks for one. */
interface DeletionForm {
  email?: string;
  code?: string;
  isConfirmed?: string;
}

interface Submission {
  form: DeletionForm;
  language: Language;
  address: string;
}

/** The form again, with what was entered. It goes back a step when a new code is needed. */
function createFailedState(form: DeletionForm, failure: DeletionFailure): DeletionState {
  const {email = '', code, isConfirmed} = form;
  const step = code === undefined || failure === 'code_expired' ? 'email' : 'code';
  return {step, email, code, isConfirmed: isConfirmed !== undefined, failure};
}

/** Only the reader of the email learns whether it has an account, and none is ever created. */
async function submitForm(
  context: ServerContext,
  {form, language, address}: Submission,
): Promise<DeletionState> {
  const email = emailSchema.safeParse(form.email).data;
  if (email === undefined) {
    return {step: 'email', email: form.email ?? '', failure: 'invalid_email'};
  }
  if (form.code === undefined) {
    await enforceAddressLimit(context, 'address_codes', address);
    await sendSignInCode(context, email, language, 'account_deletion');
    return {step: 'code', email};
  }

  const code = signInCodeSchema.safeParse(form.code).data;
  if (code === undefined || form.isConfirmed === undefined) {
    return createFailedState(form, code ? 'unconfirmed' : 'invalid_code');
  }
  await enforceAddressLimit(context, 'address_attempts', address);
  await consumeSignInCode(context, email, code, 'account_deletion');
  const account = await findAccountByEmail(context.database, email);
  if (account === undefined) {
    return {outcome: 'no_account'};
  }
  await deleteAccount(context, account);
  return {outcome: 'deleted'};
}

function getFailure(error: unknown): DeletionFailure {
  const errorCode = error instanceof ApiError ? error.code : null;
  return API_FAILURES.find(failure => failure === errorCode) ?? 'service_unavailable';
}

/** The deletion page that Google Play requires. It is a plain form, with no script or cookie. */
export function registerDeletionRoutes(server: FastifyInstance, context: ServerContext): void {
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(
    FORM_CONTENT_TYPE,
    {parseAs: 'string', bodyLimit: MAX_FORM_BYTES},
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
  );

  function sendState(
    request: FastifyRequest,
    reply: FastifyReply,
    state: DeletionState,
  ): FastifyReply {
    const language = getPageLanguage(request);
    const page = renderDeletionPage(language, state);
    return sendDocumentPage(reply, context.webAssets, {name: 'accountDeletion', language, ...page});
  }

  server.get(
    PAGE_PATHS.accountDeletion,
    {exposeHeadRoute: true, schema: {summary: 'The page that deletes an account without the app.'}},
    (request, reply) => sendState(request, reply, {step: 'email', email: ''}),
  );

  server.post<{Body: DeletionForm | undefined}>(
    PAGE_PATHS.accountDeletion,
    {schema: {summary: "Submit the deletion page's form: an email, then also its code."}},
    async (request, reply) => {
      const form = request.body ?? {};
      const submission = {form, language: getPageLanguage(request), address: request.ip};
      const state = await submitForm(context, submission).catch((error: unknown): DeletionState => {
        const failure = getFailure(error);
        if (failure === 'service_unavailable') {
          request.log.error({err: error}, failure);
        }
        return createFailedState(form, failure);
      });
      return sendState(request, reply, state);
    },
  );
}
