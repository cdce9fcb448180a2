import {BYTES_PER_GB} from '@dashcam/core/units';

import type {VideoQuality} from '../../platform/camera';

export const SEGMENT_DURATION_S = 60;

export const VIDEO_BITRATE_BPS: Record<VideoQuality, number> = {
  '1080p': 8_000_000,
  '720p': 4_000_000,
};

/** Loop storage leaves this much of the device free, whatever the cap. */
const DEVICE_RESERVE_BYTES = BYTES_PER_GB;

const PHOTO_SHARE_OF_CAP = 0.1;

/** What the app's local files take. */
export interface StorageUsage {
  loopVideoBytes: number;
  protectedVideoBytes: number;
  photoBytes: number;
  eventClipBytes: number;
}

export interface StorageSnapshot {
  usage: StorageUsage;
  capBytes: number;
  /** Free space on the device. */
  freeBytes: number;
}

/** `all_protected` lowers the quality to 720p; `device_full` stops the video. */
export type StorageStatus = 'ok' | 'all_protected' | 'device_full';

/** The size of one camera's video. */
export function getVideoBytes(quality: VideoQuality, durationS: number): number {
  return (VIDEO_BITRATE_BPS[quality] / 8) * durationS;
}

function getSegmentBytes(quality: VideoQuality): number {
  return getVideoBytes(quality, SEGMENT_DURATION_S);
}

export function getUsedBytes(usage: StorageUsage): number {
  return usage.loopVideoBytes + usage.protectedVideoBytes + usage.photoBytes + usage.eventClipBytes;
}

/** What can be recorded before the loop overwrites. Negative when that much must be deleted. */
export function getRemainingBytes({usage, capBytes, freeBytes}: StorageSnapshot): number {
  // Deletion runs between segments, so the reserve needs room for both cameras' next segment.
  const deviceBytes = freeBytes - DEVICE_RESERVE_BYTES - 2 * getSegmentBytes('1080p');
  return Math.min(capBytes - getUsedBytes(usage), deviceBytes);
}

export function getExcessPhotoBytes({usage, capBytes}: StorageSnapshot): number {
  return usage.photoBytes - capBytes * PHOTO_SHARE_OF_CAP;
}

/**
 * Counts loop video as available space. Recording and loop deletion therefore leave the status
 * unchanged, and the camera does not alternate between two configurations.
 */
export function getStorageStatus(snapshot: StorageSnapshot): StorageStatus {
  const {loopVideoBytes} = snapshot.usage;
  if (snapshot.freeBytes + loopVideoBytes < DEVICE_RESERVE_BYTES + getSegmentBytes('720p')) {
    return 'device_full';
  }
  const loopCapacityBytes = getRemainingBytes(snapshot) + loopVideoBytes;
  return loopCapacityBytes < getSegmentBytes('1080p') ? 'all_protected' : 'ok';
}
