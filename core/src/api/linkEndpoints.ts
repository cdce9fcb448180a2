import {FixedOffsetZone, IANAZone} from 'luxon';
import {z} from 'zod';

import {LINK_EXPIRIES, LINK_ID_LENGTH} from '../links/linkRules';
import {UNIT_SYSTEMS} from '../units';
import type {Endpoint} from './endpoint';
import {timestampSchema, timeZoneSchema} from './fields';

export const linkIdSchema = z.string().regex(new RegExp(`^[A-Za-z0-9]{${LINK_ID_LENGTH}}$`));

const linkParamsSchema = z.object({linkId: linkIdSchema});

/** `Info.normalizeZone` would keep every name, valid or not, in a cache that never shrinks. */
function isKnownTimeZone(name: string): boolean {
  return FixedOffsetZone.parseSpecifier(name) !== null || IANAZone.isValidZone(name);
}

/** What a link shows, and how. Both ends of the period are inclusive. */
const linkSettingsSchema = z.object({
  fromTimestamp: timestampSchema,
  toTimestamp: timestampSchema,
  hidesEnds: z.boolean(),
  /** The owner's zone and units, so that the page reads as the app's preview does. */
  timeZone: timeZoneSchema.refine(isKnownTimeZone, 'Expected a known time zone'),
  unitSystem: z.enum(UNIT_SYSTEMS),
});

const shareLinkSchema = linkSettingsSchema.extend({
  id: linkIdSchema,
  /** The share page. */
  url: z.string(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});

const routePartSchema = z.object({
  /** A short-lived signed URL of a `SharedTrip` list. */
  url: z.string(),
  /** Unique to the part, and changes whenever its content may have. */
  revision: z.string(),
});

const linkStatusSchema = linkSettingsSchema.extend({
  expiresAt: timestampSchema,
  serverTimestamp: timestampSchema,
  /** In order of time. Together they are the whole route. */
  routeParts: z.array(routePartSchema),
});

export type LinkSettings = z.infer<typeof linkSettingsSchema>;
export type ShareLink = z.infer<typeof shareLinkSchema>;
export type LinkStatus = z.infer<typeof linkStatusSchema>;

export const linkEndpoints = {
  createLink: {
    method: 'POST',
    path: '/v1/links',
    summary: 'Create a share link for a period. Needs Essential or Pro.',
    access: 'session',
    body: linkSettingsSchema.extend({expiry: z.enum(LINK_EXPIRIES)}),
    response: shareLinkSchema,
  },
  listLinks: {
    method: 'GET',
    path: '/v1/links',
    summary: 'List the active links, newest first.',
    access: 'session',
    response: z.array(shareLinkSchema),
  },
  cancelLink: {
    method: 'DELETE',
    path: '/v1/links/:linkId',
    summary: 'Cancel a link. Succeeds also when the link is already gone.',
    access: 'session',
    params: linkParamsSchema,
  },
  getLinkStatus: {
    method: 'GET',
    path: '/v1/links/:linkId/status',
    summary: 'Get what the holder of an active link may see. Any other link is `not_found`.',
    access: 'public',
    params: linkParamsSchema,
    response: linkStatusSchema,
  },
} as const satisfies Record<string, Endpoint>;
