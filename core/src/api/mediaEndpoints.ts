import {z} from 'zod';

import {CAMERA_ROLES} from '../cameraRole';
import type {Endpoint} from './endpoint';
import {
  coordinatesSchema,
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './fields';

const MAX_DURATION_S = 3600;

/** Photos are JPEG; the other kinds are MP4. */
export const MEDIA_KINDS = ['event_clip', 'photo', 'light_copy'] as const;

const mediaKindSchema = z.enum(MEDIA_KINDS);

/** `mediaId` is the id of the event, the day photo or the video segment. */
export const mediaParamsSchema = z.object({kind: mediaKindSchema, mediaId: idSchema});

const mediaDeclarationSchema = z.object({
  tripId: idSchema,
  camera: z.enum(CAMERA_ROLES),
  /** When the photo was taken or the video starts. */
  timestamp: timestampSchema,
  /** `null` for a photo. */
  durationS: z.number().min(0).max(MAX_DURATION_S).nullable(),
  position: coordinatesSchema.nullable(),
  sizeBytes: z.int().min(1),
  /** Hexadecimal. */
  sha256: z
    .string()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
});

const cloudMediaSchema = mediaDeclarationSchema.extend({
  id: idSchema,
  kind: mediaKindSchema,
  receivedAt: timestampSchema,
  expiresAt: timestampSchema,
  /** A signed GET URL, valid for `API_LIMITS.signedUrlLifetimeMs`. It supports `Range`. */
  url: z.string(),
});

const mediaUploadSchema = z.discriminatedUnion('state', [
  /** The declared bytes are already stored. */
  z.object({state: z.literal('complete'), expiresAt: timestampSchema}),
  z.object({
    state: z.literal('pending'),
    expiresAt: timestampSchema,
    /** A signed tus 1.0.0 URL for HEAD and PATCH. */
    uploadUrl: z.string(),
    /** Where the next PATCH starts; always less than `sizeBytes`. */
    offsetBytes: z.int(),
  }),
]);

export type MediaKind = z.infer<typeof mediaKindSchema>;
export type MediaDeclaration = z.infer<typeof mediaDeclarationSchema>;
export type CloudMedia = z.infer<typeof cloudMediaSchema>;
export type MediaUpload = z.infer<typeof mediaUploadSchema>;

export const mediaEndpoints = {
  createMediaUpload: {
    method: 'PUT',
    path: '/v1/media/:kind/:mediaId',
    summary: 'Start or resume an upload. A stored file is replaced only once the new one is whole.',
    access: 'session',
    requiresConsent: true,
    params: mediaParamsSchema,
    body: mediaDeclarationSchema,
    response: mediaUploadSchema,
  },
  getMedia: {
    method: 'GET',
    path: '/v1/media/:kind/:mediaId',
    summary: 'Get a stored file with a fresh signed URL.',
    access: 'session',
    params: mediaParamsSchema,
    response: cloudMediaSchema,
  },
  listMedia: {
    method: 'GET',
    path: '/v1/media/:kind',
    summary: 'List the stored files of a kind, optionally of one trip.',
    access: 'session',
    params: z.object({kind: mediaKindSchema}),
    query: pageQuerySchema.extend({tripId: idSchema.optional()}),
    response: createPageSchema(cloudMediaSchema),
  },
  deleteMedia: {
    method: 'DELETE',
    path: '/v1/media/:kind/:mediaId',
    summary: 'Delete a file, or cancel its upload.',
    access: 'session',
    params: mediaParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
