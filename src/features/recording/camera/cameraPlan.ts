import type {CameraConfiguration, VideoOrientation, VideoQuality} from '../../../platform/camera';
import {type StorageStatus, VIDEO_BITRATE_BPS} from '../../storage/storageBudget';

/** What the camera gives up against heat, in order. Each step includes the ones before it. */
export const HEAT_STEPS = ['none', 'no_cabin', '720p', 'no_video'] as const;

export type HeatStep = (typeof HEAT_STEPS)[number];

/** Why a trip records the route only. */
export type RouteOnlyReason = 'camera_denied' | 'device_full' | 'battery_low' | 'overheated';

export interface CameraConditions {
  isCameraGranted: boolean;
  isBatteryLow: boolean;
  storageStatus: StorageStatus;
  heatStep: HeatStep;
  /** The setting is on, the permission is granted and no call holds the microphone. */
  canRecordAudio: boolean;
  /** The device, the plan and the setting allow it, and the cabin camera has not failed. */
  canRecordCabin: boolean;
  preferredQuality: VideoQuality;
  orientation: VideoOrientation;
}

export function getRouteOnlyReason(conditions: CameraConditions): RouteOnlyReason | null {
  if (!conditions.isCameraGranted) {
    return 'camera_denied';
  }
  if (conditions.storageStatus === 'device_full') {
    return 'device_full';
  }
  if (conditions.isBatteryLow) {
    return 'battery_low';
  }
  return conditions.heatStep === 'no_video' ? 'overheated' : null;
}

/** `null` means route only. */
export function selectConfiguration(conditions: CameraConditions): CameraConfiguration | null {
  if (getRouteOnlyReason(conditions)) {
    return null;
  }
  const isReduced = conditions.heatStep === '720p' || conditions.storageStatus === 'all_protected';
  const quality = isReduced ? '720p' : conditions.preferredQuality;
  return {
    hasCabinCamera: conditions.canRecordCabin && conditions.heatStep === 'none',
    hasAudio: conditions.canRecordAudio,
    quality,
    bitrateBps: VIDEO_BITRATE_BPS[quality],
    orientation: conditions.orientation,
  };
}

/** The first step that lowers the load of `configuration`. */
export function getNextHeatStep(configuration: CameraConfiguration): HeatStep {
  if (configuration.hasCabinCamera) {
    return 'no_cabin';
  }
  return configuration.quality === '1080p' ? '720p' : 'no_video';
}
