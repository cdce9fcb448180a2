import {HOUR_S} from '@dashcam/core/units';

import {VIDEO_BITRATE_BPS} from '../storage/storageBudget';
import type {Settings} from './settings';

export function getVideoBytesPerHour(videoQuality: Settings['videoQuality']): number {
  return (VIDEO_BITRATE_BPS[videoQuality] / 8) * HOUR_S;
}

export function getVideoDurationS(
  sizeBytes: number,
  videoQuality: Settings['videoQuality'],
): number {
  return (sizeBytes / getVideoBytesPerHour(videoQuality)) * HOUR_S;
}
