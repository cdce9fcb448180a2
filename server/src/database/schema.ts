import type {Subscription} from '@dashcam/core/api/billingEndpoints';
import type {LivePosition} from '@dashcam/core/api/familyEndpoints';
import type {LinkSettings} from '@dashcam/core/api/linkEndpoints';
import type {MediaDeclaration, MediaKind} from '@dashcam/core/api/mediaEndpoints';
import type {CloudTrip, RouteChunk} from '@dashcam/core/api/tripRoute';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import type {Fault, ObdSnapshot} from '@dashcam/core/obd/obdSnapshot';
import type {Plan, PlanPeriod} from '@dashcam/core/plans/entitlement';
import type {Store} from '@dashcam/core/plans/products';
import type {VehicleType} from '@dashcam/core/vehicleType';
import type {Generated, JSONColumnType} from 'kysely';

// Timestamps are milliseconds since the Unix epoch, from the injected Clock.

interface UserTable {
  id: Generated<string>;
  email: string;
  displayName: string | null;
  vehicleType: VehicleType;
  createdAt: number;
  trialEndsAt: number;
  plan: Generated<Plan>;
  planPeriod: PlanPeriod | null;
  planExpiresAt: number | null;
  consentVersion: number | null;
}

interface ConsentRecordTable {
  id: Generated<number>;
  userId: string;
  /** `null` records a withdrawal. */
  consentVersion: number | null;
  timestamp: number;
}

interface SessionTable {
  id: Generated<string>;
  userId: string;
  tokenHash: string;
  createdAt: number;
  /** Moves forward while the session is in use. */
  expiresAt: number;
}

interface SignInCodeTable {
  emailHash: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: number;
}

interface RateLimitTable {
  /** A user id, or the keyed hash of an email or network address. */
  subject: string;
  name: string;
  userId: string | null;
  requestCount: number;
  /** The end of the current window. */
  expiresAt: number;
}

export interface TombstoneTable {
  userId: string;
  id: string;
  kind: 'trip' | 'event' | MediaKind;
  expiresAt: number;
}

interface TripTable extends CloudTrip {
  /** What chunks refer to: 4 bytes in place of two UUIDs. */
  key: Generated<number>;
  userId: string;
  /** The span of the chunks; `null` without any. */
  firstTimestamp: number | null;
  lastTimestamp: number | null;
  sizeBytes: Generated<number>;
  expiresAt: number;
}

export interface RouteChunkTable extends RouteChunk {
  tripKey: number;
  firstTimestamp: number;
  lastTimestamp: number;
  expiresAt: number;
}

interface EventTable {
  userId: string;
  id: string;
  revision: number;
  record: EventRecord;
  receivedAt: number;
  expiresAt: number;
}

export interface MediaColumns extends MediaDeclaration {
  userId: string;
  kind: MediaKind;
  id: string;
  uploadId: string;
  storageKey: string;
  expiresAt: number;
}

export interface MediaTable extends MediaColumns {
  receivedAt: number;
}

export interface MediaUploadTable extends MediaColumns {
  /** Where the bytes are until they have been verified. */
  partialKey: string;
  /** The bytes that are durable on the volume. */
  offsetBytes: Generated<number>;
  updatedAt: number;
  lockToken: string | null;
  /** By PostgreSQL's clock, which all processes share. */
  lockExpiresAt: Date | null;
  isReleaseRequested: Generated<boolean>;
}

interface FileDeletionTable {
  id: Generated<number>;
  ownerId: string;
  storageKey: string;
}

interface ObdSnapshotTable extends Omit<ObdSnapshot, 'faults'> {
  userId: string;
  faults: JSONColumnType<Fault[]>;
}

export interface ShareLinkTable extends LinkSettings {
  /** The secret in the link's URL. */
  id: string;
  /** The subject of the link's signed URLs. */
  key: Generated<string>;
  userId: string;
  createdAt: number;
  expiresAt: number;
}

interface FamilyInviteTable {
  codeHash: string;
  userId: string;
  expiresAt: number;
}

interface FamilyGrantTable {
  id: Generated<string>;
  /** The owner. */
  userId: string;
  viewerUserId: string;
  createdAt: number;
}

interface LivePositionTable {
  userId: string;
  tripId: string;
  timestamp: number;
  /** `null` once the trip has ended. */
  position: LivePosition | null;
  expiresAt: number;
}

interface SubscriptionTable extends Subscription {
  id: string;
  userId: string;
  previousId: string | null;
  /** Drawn before the store was asked, so a slow answer cannot overwrite a later one. */
  fetchNumber: number;
  /** When to ask the store again without a notification. `null` once it has ended. */
  refreshAt: number | null;
}

/** The notifications that have been applied. */
interface StoreNotificationTable {
  store: Store;
  id: string;
  userId: string;
  expiresAt: number;
}

export interface Schema {
  users: UserTable;
  consentRecords: ConsentRecordTable;
  sessions: SessionTable;
  signInCodes: SignInCodeTable;
  rateLimits: RateLimitTable;
  tombstones: TombstoneTable;
  trips: TripTable;
  routeChunks: RouteChunkTable;
  events: EventTable;
  media: MediaTable;
  mediaUploads: MediaUploadTable;
  fileDeletions: FileDeletionTable;
  obdSnapshots: ObdSnapshotTable;
  familyInvites: FamilyInviteTable;
  familyGrants: FamilyGrantTable;
  livePositions: LivePositionTable;
  shareLinks: ShareLinkTable;
  subscriptions: SubscriptionTable;
  storeNotifications: StoreNotificationTable;
}
