import {HOUR_S} from '@dashcam/core/units';

import type {VideoQuality} from '../../platform/camera';
import {VIDEO_BITRATE_BPS} from './storageBudget';

export function getVideoBytesPerHour(videoQuality: VideoQuality): number {
  return (VIDEO_BITRATE_BPS[videoQuality] / 8) * HOUR_S;
}

export function getVideoDurationS(sizeBytes: number, videoQuality: VideoQuality): number {
  return (sizeBytes / getVideoBytesPerHour(videoQuality)) * HOUR_S;
}
