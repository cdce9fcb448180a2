import {z} from 'zod';

import {TRACK_POINT_RANGES} from '../tracks/trackPoint';
import {VEHICLE_TYPES} from '../vehicleType';
import type {Endpoint} from './endpoint';
import {coordinatesSchema, idSchema, timestampSchema} from './fields';

/** Without 0, O, 1, I and L, which people confuse. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 9;

/** "abc def-234" parses to "ABCDEF234". */
export const inviteCodeSchema = z
  .string()
  .overwrite(code => code.replace(/[\s\p{Pd}]/gu, ''))
  .toUpperCase()
  .length(INVITE_CODE_LENGTH);

const inviteSchema = z.object({code: z.string(), expiresAt: timestampSchema});

/** A grant, with the name of the person at its other end. */
const memberSchema = z.object({
  grantId: idSchema,
  displayName: z.string(),
  createdAt: timestampSchema,
});

const viewerListSchema = z.object({
  viewers: z.array(memberSchema),
  /** Whether someone can still become a viewer with a code that was already issued. */
  hasOpenInvite: z.boolean(),
  serverTimestamp: timestampSchema,
});

const livePositionSchema = coordinatesSchema.extend({
  speedMps: z.number().min(0).max(TRACK_POINT_RANGES.speedMps.max).nullable(),
  vehicleType: z.enum(VEHICLE_TYPES),
});

/** `timestamp` is on the server's clock, so that a phone with a wrong date shows the right age. */
const liveUpdateSchema = z.object({tripId: idSchema, timestamp: timestampSchema});

const tripStatusSchema = z.discriminatedUnion('state', [
  z.object({state: z.literal('active'), timestamp: timestampSchema, position: livePositionSchema}),
  /** `timed_out`: the phone stopped sending at `timestamp` without ending its trip. */
  z.object({state: z.enum(['ended', 'timed_out']), timestamp: timestampSchema}),
  /** `paused`: the owner has no Pro, or has withdrawn consent. */
  z.object({state: z.enum(['idle', 'paused'])}),
]);

const followedPersonSchema = memberSchema.extend({
  tripStatus: tripStatusSchema,
  /** Newest first. They carry no position, which would add up to a past route. */
  photos: z.array(z.object({id: idSchema, timestamp: timestampSchema, url: z.string()})),
});

export type Invite = z.infer<typeof inviteSchema>;
export type Viewer = z.infer<typeof memberSchema>;
export type ViewerList = z.infer<typeof viewerListSchema>;
export type LivePosition = z.infer<typeof livePositionSchema>;
export type TripStatus = z.infer<typeof tripStatusSchema>;
export type FollowedPerson = z.infer<typeof followedPersonSchema>;

export const familyEndpoints = {
  createInvite: {
    method: 'POST',
    path: '/v1/family/invites',
    summary: 'Issue a single-use code that lasts 24 hours. Needs Pro and a display name.',
    access: 'session',
    response: inviteSchema,
  },
  cancelInvites: {
    method: 'DELETE',
    path: '/v1/family/invites',
    summary: 'Cancel every unused code of this account.',
    access: 'session',
  },
  acceptInvite: {
    method: 'POST',
    path: '/v1/family/grants',
    summary: 'Use a code to follow the account that issued it. Needs a display name.',
    access: 'session',
    body: z.object({code: inviteCodeSchema}),
  },
  deleteGrant: {
    method: 'DELETE',
    path: '/v1/family/grants/:grantId',
    summary: 'Remove a viewer, or stop following an owner.',
    access: 'session',
    params: z.object({grantId: idSchema}),
  },
  listViewers: {
    method: 'GET',
    path: '/v1/family/viewers',
    summary: 'List the people who can see this account.',
    access: 'session',
    response: viewerListSchema,
  },
  listFollowedPeople: {
    method: 'GET',
    path: '/v1/family/following',
    summary: 'List the people whom this account follows, with position and latest photos.',
    access: 'session',
    response: z.object({people: z.array(followedPersonSchema), serverTimestamp: timestampSchema}),
  },
  updateLivePosition: {
    method: 'PUT',
    path: '/v1/family/position',
    summary: 'Replace the live position with a newer one, and list its viewers. Needs Pro.',
    access: 'session',
    requiresConsent: true,
    body: liveUpdateSchema.extend({position: livePositionSchema}),
    response: viewerListSchema,
  },
  endLiveTrip: {
    method: 'PUT',
    path: '/v1/family/trip-end',
    summary: 'Erase the live position. Later positions of the same trip are ignored.',
    access: 'session',
    body: liveUpdateSchema,
  },
} as const satisfies Record<string, Endpoint>;
