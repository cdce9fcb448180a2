import {z} from 'zod';

import {accountEndpoints, consentVersionSchema, signInCodeSchema} from './accountEndpoints';
import type {Endpoint} from './endpoint';
import {timestampSchema} from './fields';

/** Light copies are most of an account's bytes, and can exceed a phone's free space. */
export const exportScopeSchema = z.enum(['everything', 'without_light_copies']);

const privacySummarySchema = z.object({
  /** When consent was last given or withdrawn. */
  consentChangedAt: timestampSchema.nullable(),
  /** The display names of the people who may follow the account. */
  viewerNames: z.array(z.string()),
  activeLinkCount: z.int(),
  otherSessionCount: z.int(),
  /** An estimate of the archive's size. */
  exportSizesBytes: z.record(exportScopeSchema, z.int()),
});

export type ExportScope = z.infer<typeof exportScopeSchema>;
export type PrivacySummary = z.infer<typeof privacySummarySchema>;

export const privacyEndpoints = {
  getPrivacySummary: {
    method: 'GET',
    path: '/v1/account/privacy',
    summary: 'Get who has access to the account, and the size of its data.',
    access: 'session',
    response: privacySummarySchema,
  },
  updateConsent: {
    method: 'PUT',
    path: '/v1/account/consent',
    summary: 'Consent to cloud backup, or withdraw the consent with `null`.',
    access: 'session',
    body: z.object({consentVersion: consentVersionSchema.nullable()}),
    response: accountEndpoints.getAccount.response,
  },
  requestEmailChangeCode: {
    method: 'POST',
    path: '/v1/account/email-codes',
    summary: 'Email a code to a new address. The reply is the same whether or not it is in use.',
    access: 'session',
    body: accountEndpoints.requestSignInCode.body,
  },
  changeEmail: {
    method: 'PUT',
    path: '/v1/account/email',
    summary: 'Move the account to the address that received the code, and tell the earlier one.',
    access: 'session',
    body: accountEndpoints.requestSignInCode.body.extend({code: signInCodeSchema}),
    response: accountEndpoints.getAccount.response,
  },
  signOutOtherSessions: {
    method: 'DELETE',
    path: '/v1/sessions/others',
    summary: "Revoke every token of the account except the caller's.",
    access: 'session',
  },
  createExportUrl: {
    method: 'POST',
    path: '/v1/exports',
    summary: "Get a signed URL that streams the account's data as a ZIP.",
    access: 'session',
    body: z.object({scope: exportScopeSchema}),
    response: z.object({url: z.string()}),
  },
} as const satisfies Record<string, Endpoint>;
