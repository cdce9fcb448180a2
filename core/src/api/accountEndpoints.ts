import {z} from 'zod';

import {LANGUAGES} from '../language';
import {PLAN_PERIODS, PLANS} from '../plans/entitlement';
import {VEHICLE_TYPES} from '../vehicleType';
import type {Endpoint} from './endpoint';
import {idSchema, timestampSchema} from './fields';
import {API_LIMITS} from './limits';

/** " Name@Example.COM " parses to "name@example.com". */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, 'Invalid email address');

/** "123 456" and "123-456" parse to "123456". */
export const signInCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .length(API_LIMITS.signInCodeLength)
  .regex(/^\d+$/);

export const displayNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(API_LIMITS.maxDisplayNameLength)
  .regex(/^\P{Cc}*$/u, 'Must not contain control characters');

/** A value of `CONSENT_VERSION`. */
export const consentVersionSchema = z.int().min(1).max(32_767);

/** Each field is a column of the server's `users` table. */
export const accountSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string().nullable(),
  vehicleType: z.enum(VEHICLE_TYPES),
  createdAt: timestampSchema,
  trialEndsAt: timestampSchema,
  plan: z.enum(PLANS),
  planPeriod: z.enum(PLAN_PERIODS).nullable(),
  planExpiresAt: timestampSchema.nullable(),
  /** Of the consent to cloud backup; `null` without one. */
  consentVersion: consentVersionSchema.nullable(),
});

/** The server's time, not the phone's, decides the entitlement. */
const accountResponseSchema = z.object({account: accountSchema, serverTimestamp: timestampSchema});

export type Account = z.infer<typeof accountSchema>;

export const accountEndpoints = {
  requestSignInCode: {
    method: 'POST',
    path: '/v1/sign-in-codes',
    summary: 'Email a sign-in code. The reply is the same whether or not the account exists.',
    access: 'public',
    body: z.object({email: emailSchema, language: z.enum(LANGUAGES)}),
  },
  verifySignInCode: {
    method: 'POST',
    path: '/v1/sessions',
    summary: 'Exchange a sign-in code for a token. The first sign-in creates the account.',
    access: 'public',
    body: z.object({
      email: emailSchema,
      code: signInCodeSchema,
      /** Used only when the account is created. */
      vehicleType: z.enum(VEHICLE_TYPES),
      /** Of the consent statement that the user saw. Without it, no consent is recorded. */
      consentVersion: consentVersionSchema.optional(),
    }),
    response: accountResponseSchema.extend({token: z.string()}),
  },
  signOut: {
    method: 'DELETE',
    path: '/v1/sessions/current',
    summary: 'Revoke the token and the signed URLs issued to it.',
    access: 'session',
  },
  getAccount: {
    method: 'GET',
    path: '/v1/account',
    summary: 'Get the account and the server time.',
    access: 'session',
    response: accountResponseSchema,
  },
  updateAccount: {
    method: 'PATCH',
    path: '/v1/account',
    summary: 'Change the display name or the vehicle type.',
    access: 'session',
    body: z.object({displayName: displayNameSchema, vehicleType: z.enum(VEHICLE_TYPES)}).partial(),
    response: accountResponseSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/account',
    summary: 'Delete the account with all of its rows and files.',
    access: 'session',
  },
} as const satisfies Record<string, Endpoint>;
