import type {CameraRole} from '@dashcam/core/cameraRole';

import type {CameraConfiguration} from '../../src/platform/camera';

interface VideoEncoderRequest {
  camera: CameraRole;
  configuration: CameraConfiguration;
  /** Appends to the output file. Throws when the device is full. */
  writeBytes: (bytes: Uint8Array) => void;
}

/** Produces the bytes of one recording. Calls never overlap. */
export interface VideoFileEncoder {
  encodeUntil(elapsedS: number): Promise<void>;
  finalize(): Promise<void>;
}

/** What the fake camera records. */
export interface VideoSource {
  /** Whether files are padded to the size that the configured bitrate gives on a phone. */
  readonly isPaddedToBitrate: boolean;
  createEncoder(request: VideoEncoderRequest): Promise<VideoFileEncoder>;
}

/** Files of zeros that grow at the configured bitrate. They are not playable. */
export function createBlankVideoSource(): VideoSource {
  return {
    isPaddedToBitrate: true,
    createEncoder: async () => ({
      encodeUntil: async () => undefined,
      finalize: async () => undefined,
    }),
  };
}
