import type {CameraRole} from '@dashcam/core/cameraRole';
import {
  type CameraPreviewOutput,
  type CameraSessionConnection,
  type CameraVideoOutput,
  CommonResolutions,
  type Size,
  VisionCamera,
} from 'react-native-vision-camera';

import type {CameraConfiguration, VideoQuality} from '../../platform/camera';

const FRAME_RATE_FPS = 30;

const RESOLUTIONS: Record<VideoQuality, Size> = {
  '1080p': CommonResolutions.FHD_16_9,
  '720p': CommonResolutions.HD_16_9,
};

/** One camera with its outputs. */
export interface CameraStream {
  role: CameraRole;
  videoOutput: CameraVideoOutput;
  previewOutput: CameraPreviewOutput;
  connection: CameraSessionConnection;
}

export function createCameraStream(
  role: CameraRole,
  input: CameraSessionConnection['input'],
  configuration: CameraConfiguration,
): CameraStream {
  // iOS keeps its default `.mov` container, whose fragments survive a killed process.
  const videoOutput = VisionCamera.createVideoOutput({
    targetResolution: RESOLUTIONS[configuration.quality],
    targetBitRate: configuration.bitrateBps,
    enableAudio: role === 'road' && configuration.hasAudio,
  });
  videoOutput.outputOrientation = configuration.orientation;
  const previewOutput = VisionCamera.createPreviewOutput();
  const connection: CameraSessionConnection = {
    input,
    outputs: [
      // A mirrored recording would reverse number plates and signs.
      {output: videoOutput, mirrorMode: 'off'},
      {output: previewOutput, mirrorMode: 'auto'},
    ],
    constraints: [{resolutionBias: videoOutput}, {fps: FRAME_RATE_FPS}],
  };
  return {role, videoOutput, previewOutput, connection};
}
