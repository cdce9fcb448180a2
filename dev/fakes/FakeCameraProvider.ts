import type {CameraRole} from '@dashcam/core/cameraRole';

import type {
  CameraConfiguration,
  CameraProvider,
  CameraSession,
  CameraSessionEvent,
  VideoOrientation,
} from '../../src/platform/camera';
import type {FakeAppLifecycle} from './FakeAppLifecycle';
import type {FakeClock} from './FakeClock';
import type {FakeDevice} from './FakeDevice';
import type {FakeFileSystem} from './FakeFileSystem';
import type {FakePermissionProvider} from './FakePermissionProvider';
import {FakeVideoRecorder} from './FakeVideoRecorder';
import type {Latencies} from './latencies';
import type {VideoSource} from './videoSource';

/**
 * - `failed`: the session reports an error, and no session opens.
 * - `stalled`: files stop growing, `stop` has no effect and `start` never settles, all silently.
 * - `audio_in_use`: a phone call, which interrupts only a session that records sound.
 * - `overheated` and `unavailable`: the system interrupts the session until the fault is cleared.
 */
export type CameraFault = 'failed' | 'stalled' | 'audio_in_use' | 'overheated' | 'unavailable';

interface OpenSession {
  configuration: CameraConfiguration;
  onEvent: (event: CameraSessionEvent) => void;
  recorders: Map<CameraRole, FakeVideoRecorder>;
  isInterrupted: boolean;
}

interface FakeCameraDependencies {
  appLifecycle: FakeAppLifecycle;
  clock: FakeClock;
  device: FakeDevice;
  fileSystem: FakeFileSystem;
  latencies: Latencies;
  permissions: FakePermissionProvider;
}

export class FakeCameraProvider implements CameraProvider {
  readonly videoFileExtension = 'mp4';
  isDualCameraSupported = true;
  orientation: VideoOrientation = 'up';
  /** The configuration of every session opened so far. */
  readonly openedConfigurations: CameraConfiguration[] = [];

  private fault: CameraFault | null = null;
  private session: OpenSession | null = null;

  constructor(
    private readonly dependencies: FakeCameraDependencies,
    public videoSource: VideoSource,
  ) {
    dependencies.appLifecycle.subscribe(() => this.applyFault());
  }

  /** `null` while no session is open. */
  get configuration(): CameraConfiguration | null {
    return this.session?.configuration ?? null;
  }

  get isStreaming(): boolean {
    return this.session !== null && !this.session.isInterrupted && this.fault !== 'failed';
  }

  /** The paths of the files that are being written. */
  get recordingPaths(): string[] {
    return [...(this.session?.recorders.values() ?? [])]
      .filter(recorder => recorder.isRecording)
      .map(recorder => recorder.options.path);
  }

  async supportsDualCamera(): Promise<boolean> {
    return this.isDualCameraSupported;
  }

  async getOrientation(): Promise<VideoOrientation> {
    return this.orientation;
  }

  async openSession(
    configuration: CameraConfiguration,
    onEvent: (event: CameraSessionEvent) => void,
  ): Promise<CameraSession> {
    const {clock, latencies} = this.dependencies;
    await clock.waitForSystem(latencies.openCameraMs);
    this.validateConfiguration(configuration);
    const session: OpenSession = {
      configuration,
      onEvent,
      recorders: new Map(),
      isInterrupted: false,
    };
    this.session = session;
    this.openedConfigurations.push(configuration);
    clock.setSystemTimeout(() => this.applyFault(), 0);
    return {
      createRecorder: async (camera, path, maxDurationS) =>
        this.createRecorder(session, camera, path, maxDurationS),
      close: async () => {
        finishRecorders(session, null);
        if (this.session === session) {
          this.session = null;
        }
      },
    };
  }

  /** The fault lasts until it is replaced; `null` clears it. */
  setFault(fault: CameraFault | null): void {
    if (fault !== this.fault) {
      this.fault = fault;
      this.applyFault();
    }
  }

  private applyFault(): void {
    const {session} = this;
    if (!session) {
      return;
    }
    const reason = this.getInterruptionReason(session);
    if (this.fault === 'failed') {
      const error = new Error('The camera device encountered a fatal error');
      session.onEvent({type: 'error', error});
      finishRecorders(session, error);
    } else if (reason && !session.isInterrupted) {
      session.isInterrupted = true;
      session.onEvent({type: 'interrupted', reason});
      finishRecorders(session, new Error(`The recording was interrupted (${reason})`));
    } else if (!reason && session.isInterrupted) {
      session.isInterrupted = false;
      session.onEvent({type: 'resumed'});
    }
  }

  private getInterruptionReason({
    configuration,
  }: OpenSession): Exclude<CameraFault, 'failed' | 'stalled'> | null {
    const {appLifecycle, device} = this.dependencies;
    // iOS takes the camera at once, even before the app learns that it is in the background.
    if (device.operatingSystem === 'ios' && !appLifecycle.isForeground()) {
      return 'unavailable';
    }
    const {fault} = this;
    if (fault === 'audio_in_use') {
      return configuration.hasAudio ? fault : null;
    }
    return fault === 'overheated' || fault === 'unavailable' ? fault : null;
  }

  private validateConfiguration({hasAudio, hasCabinCamera}: CameraConfiguration): void {
    const {permissions} = this.dependencies;
    if (this.session) {
      throw new Error('A camera session is already open');
    }
    if (this.fault === 'failed') {
      throw new Error('The camera device could not be opened');
    }
    if (!permissions.isGranted('camera')) {
      throw new Error('openSession requires the camera permission');
    }
    if (hasAudio && !permissions.isGranted('microphone')) {
      throw new Error('hasAudio (true) requires the microphone permission');
    }
    if (hasCabinCamera && !this.isDualCameraSupported) {
      throw new Error('hasCabinCamera (true) requires multi-camera support');
    }
  }

  private createRecorder(
    session: OpenSession,
    camera: CameraRole,
    path: string,
    maxDurationS: number,
  ): FakeVideoRecorder {
    if (camera === 'cabin' && !session.configuration.hasCabinCamera) {
      throw new Error('camera (cabin) is not part of the session');
    }
    const recorder: FakeVideoRecorder = new FakeVideoRecorder({
      ...this.dependencies,
      videoSource: this.videoSource,
      configuration: session.configuration,
      camera,
      path,
      maxDurationS,
      isStalled: () => this.fault === 'stalled',
      requireAvailableCamera: () => {
        const isBlocked = this.fault === 'failed' || this.getInterruptionReason(session) !== null;
        if (this.session !== session || isBlocked) {
          throw new Error('The camera session is not running');
        }
        if (session.recorders.get(camera)?.isRecording) {
          throw new Error(`camera (${camera}) is already recording`);
        }
        session.recorders.set(camera, recorder);
      },
    });
    return recorder;
  }
}

function finishRecorders(session: OpenSession, error: Error | null): void {
  session.recorders.forEach(recorder => recorder.finish(error));
}
