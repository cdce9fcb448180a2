import type {CameraRole} from '@dashcam/core/cameraRole';
import type {StyleProp, ViewStyle} from 'react-native';

export type VideoQuality = '1080p' | '720p';

/** Where the top edge of the device points. */
export type VideoOrientation = 'up' | 'right' | 'down' | 'left';

export interface CameraConfiguration {
  hasCabinCamera: boolean;
  /** Sound is recorded with the road camera only. */
  hasAudio: boolean;
  quality: VideoQuality;
  bitrateBps: number;
  orientation: VideoOrientation;
}

export type CameraSessionEvent =
  | {type: 'error'; error: Error}
  | {type: 'interrupted'; reason: 'audio_in_use' | 'overheated' | 'unavailable'}
  | {type: 'resumed'};

/** Writes one video file. A camera runs one recorder at a time. */
export interface VideoRecorder {
  /**
   * Resolves when frames are being written; on Android it may never settle if the camera is lost.
   * `onFinished` runs once, when the file is closed for any reason. The file may be playable even
   * when `error` is set.
   */
  start(onFinished: (error: Error | null) => void): Promise<void>;
  /** Requests the end of the recording. The file is complete only after `onFinished`. */
  stop(): Promise<void>;
}

export interface CameraSession {
  /** `path` is a `FileSystem` path. The recorder stops by itself after `maxDurationS`. */
  createRecorder(camera: CameraRole, path: string, maxDurationS: number): Promise<VideoRecorder>;
  close(): Promise<void>;
}

export interface CameraProvider {
  readonly videoFileExtension: 'mov' | 'mp4';
  supportsDualCamera(): Promise<boolean>;
  getOrientation(): Promise<VideoOrientation>;
  /** One session is open at a time. To change the configuration, close it and open another. */
  openSession(
    configuration: CameraConfiguration,
    onEvent: (event: CameraSessionEvent) => void,
  ): Promise<CameraSession>;
}

/** The preview shows the open session's stream, and black while none is open. */
export interface CameraPreviewProps {
  camera: CameraRole;
  style?: StyleProp<ViewStyle>;
}
