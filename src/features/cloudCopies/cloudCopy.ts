import {hasFeature} from '@dashcam/core/plans/entitlement';
import {getRecordingExpiry} from '@dashcam/core/plans/retention';

import type {AccountStore} from '../account/AccountStore';

export const CLOUD_COPY_KINDS = ['photo', 'light_copy'] as const;

export type CloudCopyKind = (typeof CLOUD_COPY_KINDS)[number];

/** Holds each light copy from its transcode until its upload. */
export const LIGHT_COPY_DIRECTORY = 'light-copies';

export interface CloudCopyKey {
  kind: CloudCopyKind;
  /** The id of the day photo or of the segment. */
  mediaId: string;
}

export interface CloudCopy extends CloudCopyKey {
  tripId: string;
  /**
   * - `transcoding`: a transcode is running, or the last one failed.
   * - `queued`: it has an upload job.
   * - `stored`: the cloud has it until `expiresAt`.
   * - `removed`: it was deleted or refused, and is neither uploaded nor restored again.
   */
  state: 'transcoding' | 'queued' | 'stored' | 'removed';
  expiresAt: number;
}

/** Which recordings get a cloud copy now. */
export interface CopyPolicy {
  accountId: string;
  retentionMs: number;
  /** A recording from before this time would already have expired. */
  minTimestamp: number;
}

export type CopyAccount = Pick<AccountStore, 'accountId' | 'entitlement' | 'serverTimestamp'>;

/** `null` for a guest, and for a plan without cloud copies. */
export function getCopyPolicy(account: CopyAccount): CopyPolicy | null {
  const {accountId, entitlement, serverTimestamp} = account;
  if (accountId === null || !hasFeature(entitlement.tier, 'cloudCopies')) {
    return null;
  }
  const retentionMs =
    getRecordingExpiry(entitlement.tier, serverTimestamp, serverTimestamp) - serverTimestamp;
  return {accountId, retentionMs, minTimestamp: serverTimestamp - retentionMs};
}

export function getLightCopyPath(segmentId: string): string {
  return `${LIGHT_COPY_DIRECTORY}/${segmentId}.mp4`;
}
