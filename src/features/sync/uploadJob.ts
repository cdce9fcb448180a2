/** Highest priority first. */
export const UPLOAD_KINDS = [
  'event_record',
  'event_clip',
  'route',
  'obd_snapshot',
  'trip_deletion',
  'event_deletion',
  'media_deletion',
  'photo',
  'light_copy',
] as const;

export type UploadKind = (typeof UPLOAD_KINDS)[number];

/** A job holds no payload: its handler reads the entity's current rows when it runs. */
export interface UploadJob {
  accountId: string;
  kind: UploadKind;
  entityId: string;
}

export interface UploadContext {
  /** Aborts when the network, the account or a cancellation ends the job. Pass it to each request. */
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface UploadHandler {
  /** `unmetered` also allows a metered network while the "Wi-Fi only" setting is off. */
  network: 'any' | 'unmetered';
  /** Must be idempotent. Resolving removes the job; see `classifyFailure` for rejections. */
  runJob(job: UploadJob, context: UploadContext): Promise<void>;
}

export interface UploadStatus {
  /**
   * `failed` has used its retries and restarts with the next cycle. `rejected` was refused for
   * good, and only a manual retry restarts it.
   */
  state: 'pending' | 'failed' | 'rejected';
  failureCount: number;
  errorCode: string | null;
}

/** Deletions send no user data, so they run even while the account may not upload. */
export function isDeletionKind(kind: UploadKind): boolean {
  return kind.endsWith('_deletion');
}
