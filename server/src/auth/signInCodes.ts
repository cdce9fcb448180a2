import {API_LIMITS} from '@dashcam/core/api/limits';
import {HOUR_MS} from '@dashcam/core/durations';
import type {Language} from '@dashcam/core/language';

import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {ApiError} from '../http/ApiError';
import {generateRandomString} from './generateRandomString';
import {areHashesEqual, computeEmailHash, computeKeyedHash} from './keyedHash';
import {enforceRateLimit, type RateLimit} from './rateLimit';
import {type CodePurpose, createSignInMail} from './signInMail';

const {signInCodeLength, signInCodeLifetimeMs, maxSignInAttempts} = API_LIMITS;

/** With five attempts a code, they allow 100 guesses a day among a million codes. */
const EMAIL_LIMITS: RateLimit[] = [
  {name: 'email_codes_per_quarter_hour', maxCount: 5, windowMs: HOUR_MS / 4},
  {name: 'email_codes_per_day', maxCount: 20, windowMs: 24 * HOUR_MS},
];

function computeCodeHash(
  secret: string,
  email: string,
  code: string,
  purpose: CodePurpose,
): string {
  return computeKeyedHash(secret, 'code', `${purpose}\n${email}\n${code}`);
}

function createCodeExpiredError(): ApiError {
  return new ApiError('code_expired', 'email has no code that is unused, unexpired and unblocked');
}

/** Replaces any earlier code of `email`. It never reads `users`, so it cannot reveal an account. */
export async function sendSignInCode(
  context: ServerContext,
  email: string,
  language: Language,
  purpose: CodePurpose,
): Promise<void> {
  const {database, config, clock, mailer} = context;
  const emailHash = computeEmailHash(config.secret, email);
  for (const limit of EMAIL_LIMITS) {
    await enforceRateLimit(context, limit, {email});
  }

  const code = generateRandomString('0123456789', signInCodeLength);
  const values = {
    codeHash: computeCodeHash(config.secret, email, code, purpose),
    attemptCount: 0,
    expiresAt: clock.getTimestamp() + signInCodeLifetimeMs,
  };
  await database
    .insertInto('signInCodes')
    .values({emailHash, ...values})
    .onConflict(conflict => conflict.column('emailHash').doUpdateSet(values))
    .execute();
  await mailer.sendMail(createSignInMail(email, language, code, purpose));
}

/**
 * Proves that the caller reads the mail of `email`. A code passes once, and only for its `purpose`.
 * @throws ApiError `invalid_code` or `code_expired`.
 */
export async function consumeSignInCode(
  {database, config, clock}: ServerContext,
  email: string,
  code: string,
  purpose: CodePurpose,
): Promise<void> {
  const emailHash = computeEmailHash(config.secret, email);
  // One statement both checks and takes an attempt, so concurrent guesses cannot exceed the limit.
  const attempt = await database
    .updateTable('signInCodes')
    .set(builder => ({attemptCount: builder('attemptCount', '+', 1)}))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', maxSignInAttempts)
    .where('expiresAt', '>', clock.getTimestamp())
    .returning(['codeHash', 'attemptCount'])
    .executeTakeFirst();
  if (attempt === undefined) {
    throw createCodeExpiredError();
  }
  if (!areHashesEqual(attempt.codeHash, computeCodeHash(config.secret, email, code, purpose))) {
    throw attempt.attemptCount < maxSignInAttempts
      ? new ApiError('invalid_code', 'code does not match')
      : createCodeExpiredError();
  }

  const {numDeletedRows} = await database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', attempt.codeHash)
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) {
    throw createCodeExpiredError();
  }
}

/** Deletes the code and the counters of `email`, which no foreign key ties to its account. */
export async function deleteEmailRows(
  database: Database,
  secret: string,
  email: string,
): Promise<void> {
  const emailHash = computeEmailHash(secret, email);
  await database.deleteFrom('signInCodes').where('emailHash', '=', emailHash).execute();
  await database.deleteFrom('rateLimits').where('subject', '=', emailHash).execute();
}
