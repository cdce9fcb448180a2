import type {UploadStatus} from '../sync/uploadJob';
import type {TripEvent} from './tripEvent';

/**
 * - `local`: not in the cloud and not going there: a guest's event, or one that has expired.
 * - `saving`: the clip is not ready yet.
 * - `paused`: the account may not upload, because its session was revoked.
 * - `turned_off`: the account has withdrawn its consent to cloud backup.
 * - `done_without_clip`: there was no video, or the phone that recorded it did not upload it.
 */
export type EventUploadState =
  | 'local'
  | 'saving'
  | 'pending'
  | 'offline'
  | 'paused'
  | 'turned_off'
  | 'uploading'
  | 'failed'
  | 'done'
  | 'done_without_clip';

interface UploadConditions {
  /** Of the event's unfinished record and clip jobs. */
  jobStatuses: readonly UploadStatus[];
  isUploading: boolean;
  isOnline: boolean;
  canUpload: boolean;
  hasSession: boolean;
  serverTimestamp: number;
}

export function getUploadState(event: TripEvent, conditions: UploadConditions): EventUploadState {
  const {jobStatuses, serverTimestamp} = conditions;
  if (conditions.isUploading) {
    return 'uploading';
  }
  if (jobStatuses.length > 0) {
    return getWaitingState(conditions);
  }
  if (event.isClipPending) {
    return 'saving';
  }
  if (!isInCloud(event, serverTimestamp)) {
    return 'local';
  }
  return event.hasCloudClip ? 'done' : 'done_without_clip';
}

export function isInCloud({expiresAt}: TripEvent, serverTimestamp: number): boolean {
  return expiresAt !== null && expiresAt > serverTimestamp;
}

function getWaitingState(conditions: UploadConditions): EventUploadState {
  const {canUpload, hasSession, isOnline, jobStatuses} = conditions;
  if (!canUpload) {
    return hasSession ? 'turned_off' : 'paused';
  }
  if (!isOnline) {
    return 'offline';
  }
  return jobStatuses.every(status => status.state === 'pending') ? 'pending' : 'failed';
}
