const MB = 1_000_000;
const GB = 1_000_000_000;

/** What the server accepts. Each value is above the needs of 14 hours of driving every day. */
export const API_LIMITS = {
  maxBodyBytes: 512_000,
  maxChunksPerRequest: 120,
  maxPointsPerRequest: 14_400,
  maxRoutePeriodDays: 31,
  maxDisplayNameLength: 60,
  /** Items in one page of `listTrips` or `listMedia`. */
  pageSize: 1000,
  eventPageSize: 25,
  /** An event clip may be the unscaled 1080p one. */
  maxMediaBytes: {event_clip: 300 * MB, photo: 5 * MB, light_copy: 50 * MB},
  maxTripsPerAccount: 5000,
  maxEventsPerAccount: 5000,
  maxSnapshotsPerAccount: 1000,
  maxTombstonesPerAccount: 10_000,
  maxFilesPerMediaKind: 40_000,
  /** Of the event count and the clip quota. Minor events leave the rest free for a crash. */
  minorEventQuotaShare: 0.8,
  routeQuotaBytes: 100 * MB,
  /** At the quota, the oldest light copies make room; the other kinds are refused. */
  mediaQuotaBytes: {event_clip: 20 * GB, photo: 5 * GB, light_copy: 30 * GB},
  signedUrlLifetimeMs: 15 * 60_000,
  signInCodeLength: 6,
  signInCodeLifetimeMs: 10 * 60_000,
  maxSignInAttempts: 5,
} as const;
