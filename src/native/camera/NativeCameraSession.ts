import type {CameraRole} from '@dashcam/core/cameraRole';
import type {
  CameraSession as VisionCameraSession,
  CameraVideoOutput,
  InterruptionReason,
  ListenerSubscription,
  Recorder,
} from 'react-native-vision-camera';

import type {CameraSession, CameraSessionEvent, VideoRecorder} from '../../platform/camera';
import {getAbsolutePath, getStorageFile} from '../files/storagePaths';
import type {CameraStream} from './cameraStream';
import {NativeVideoRecorder} from './NativeVideoRecorder';
import type {PreviewOutputStore} from './PreviewOutputStore';

export class NativeCameraSession implements CameraSession {
  private readonly activeRecorders = new Set<Recorder>();
  private subscriptions: ListenerSubscription[] = [];
  private isClosed = false;

  constructor(
    private readonly session: VisionCameraSession,
    private readonly streams: CameraStream[],
    private readonly previews: PreviewOutputStore,
  ) {}

  async start(onEvent: (event: CameraSessionEvent) => void): Promise<void> {
    const {session, streams} = this;
    // First, because on Android a view that attaches to a running camera restarts its stream.
    this.previews.setOutputs(
      Object.fromEntries(streams.map(stream => [stream.role, stream.previewOutput])),
    );
    await session.configure(
      streams.map(stream => stream.connection),
      {allowBackgroundAudioPlayback: true, allowHapticsAndSystemSoundsPlayback: true},
    );
    await Promise.all(streams.map(stream => selectH264Codec(stream.videoOutput)));
    // After `configure`, during which Android replays the last error of an earlier session.
    this.subscriptions = [
      session.addOnErrorListener(error => onEvent({type: 'error', error})),
      session.addOnInterruptionStartedListener(reason => onEvent(toInterruptionEvent(reason))),
      session.addOnInterruptionEndedListener(() => onEvent({type: 'resumed'})),
    ];
    await session.start();
  }

  async createRecorder(
    camera: CameraRole,
    path: string,
    maxDurationS: number,
  ): Promise<VideoRecorder> {
    const stream = this.streams.find(({role}) => role === camera);
    if (stream === undefined) {
      throw new Error(`camera (${camera}) is not part of the open session`);
    }
    const recorder = await stream.videoOutput.createRecorder({
      filePath: getAbsolutePath(getStorageFile(path)),
      maxDuration: maxDurationS,
    });
    return new NativeVideoRecorder(recorder, this.activeRecorders);
  }

  async close(): Promise<void> {
    if (this.isClosed) {
      return;
    }
    this.isClosed = true;
    this.subscriptions.forEach(subscription => subscription.remove());
    this.previews.setOutputs({});
    try {
      await this.session.stop();
    } finally {
      this.session.dispose();
    }
  }
}

/**
 * iOS defaults to HEVC, which many computers cannot play, and lists codecs only for a connected
 * output. It rejects H.264 for a 10-bit camera format. Android lists none and records H.264.
 */
async function selectH264Codec(videoOutput: CameraVideoOutput): Promise<void> {
  if (videoOutput.getSupportedVideoCodecs().includes('h264')) {
    await videoOutput.setOutputSettings({codec: 'h264'});
  }
}

function toInterruptionEvent(reason: InterruptionReason): CameraSessionEvent {
  switch (reason) {
    case 'audio-device-in-use-by-another-client':
      return {type: 'interrupted', reason: 'audio_in_use'};
    case 'video-device-not-available-due-to-system-pressure':
      return {type: 'interrupted', reason: 'overheated'};
    default:
      return {type: 'interrupted', reason: 'unavailable'};
  }
}
