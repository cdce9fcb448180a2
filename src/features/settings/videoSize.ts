import {VIDEO_BITRATE_BPS} from '../storage/storageBudget';
import type {Settings} from './settings';

const HOUR_S = 3600;

export function getVideoBytesPerHour(videoQuality: Settings['videoQuality']): number {
  return (VIDEO_BITRATE_BPS[videoQuality] / 8) * HOUR_S;
}

export function getVideoDurationS(
  sizeBytes: number,
  videoQuality: Settings['videoQuality'],
): number {
  return (sizeBytes / getVideoBytesPerHour(videoQuality)) * HOUR_S;
}
