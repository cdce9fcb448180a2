import type {CameraRole} from '@dashcam/core/cameraRole';

import {logFailure} from '../../../concurrency/logFailure';
import {withTimeout} from '../../../concurrency/withTimeout';
import type {
  CameraConfiguration,
  CameraProvider,
  CameraSession,
  CameraSessionEvent,
} from '../../../platform/camera';
import type {CameraFaults} from './CameraFaults';
import {SegmentLoop, type SegmentLoopDependencies} from './SegmentLoop';

const OPEN_TIMEOUT_MS = 10_000;
const CLOSE_TIMEOUT_MS = 5_000;
/** A recorder's error can precede the interruption that explains it. */
const INTERRUPTION_TIMEOUT_MS = 250;

export interface CaptureRunDependencies extends SegmentLoopDependencies {
  camera: Pick<CameraProvider, 'openSession'>;
  faults: CameraFaults;
}

/** `interrupted`: a recorder has stopped, and the cause is not known yet. */
type CaptureState = 'starting' | 'writing' | 'interrupted' | 'failed' | 'closed';

/** One camera session with one configuration, from opening to its first fault or its closing. */
export class CaptureRun {
  state: CaptureState = 'starting';
  private session: CameraSession | null = null;
  private loops: SegmentLoop[] = [];

  constructor(
    private readonly dependencies: CaptureRunDependencies,
    readonly configuration: CameraConfiguration,
    private readonly onStateChanged: () => void,
  ) {}

  /** Never rejects: a failure changes `state`. */
  async open(): Promise<void> {
    const {camera, clock} = this.dependencies;
    const opening = camera.openSession(this.configuration, event => this.handleEvent(event));
    try {
      this.session = await withTimeout(clock, opening, OPEN_TIMEOUT_MS, 'openSession');
    } catch (error) {
      // A session that opens after the timeout must not keep the camera.
      opening.then(lateSession => lateSession.close()).catch(() => undefined);
      this.handleFailure(error);
      return;
    }
    if (this.state === 'starting') {
      this.startLoops(this.session);
    }
  }

  async rollOver(): Promise<void> {
    await Promise.all(this.loops.map(loop => loop.rollOver()));
  }

  /** Closes the current files, then the session. Never rejects. */
  async close(): Promise<void> {
    this.setState('closed');
    await Promise.all(this.loops.map(loop => loop.stop()));
    if (this.session) {
      const closing = this.session.close();
      await logFailure(
        'Closing the camera',
        withTimeout(this.dependencies.clock, closing, CLOSE_TIMEOUT_MS, 'CameraSession.close'),
      );
    }
  }

  private get isRunning(): boolean {
    return this.state === 'starting' || this.state === 'writing';
  }

  private startLoops(session: CameraSession): void {
    const {hasAudio, hasCabinCamera} = this.configuration;
    const cameras: CameraRole[] = hasCabinCamera ? ['road', 'cabin'] : ['road'];
    this.loops = cameras.map(
      camera =>
        new SegmentLoop(this.dependencies, {
          session,
          camera,
          hasAudio: hasAudio && camera === 'road',
          onSegmentStarted: segmentIndex => {
            if (camera === 'road' && this.isRunning) {
              this.dependencies.faults.reportSegmentStarted(this.configuration, segmentIndex);
              this.setState('writing');
            }
          },
          onFailure: error => this.handleRecorderFailure(error),
        }),
    );
  }

  private handleEvent(event: CameraSessionEvent): void {
    if (event.type === 'resumed') {
      return;
    }
    const {faults} = this.dependencies;
    if (event.type === 'error') {
      this.handleFailure(event.error);
    } else if (event.reason === 'overheated') {
      this.failRun(() => faults.reportOverheating(this.configuration));
    } else if (event.reason === 'audio_in_use' && this.configuration.hasAudio) {
      this.failRun(() => faults.reportAudioInterruption());
    } else if (event.reason === 'unavailable') {
      this.handleFailure(new Error('The camera session was interrupted'));
    }
  }

  private handleRecorderFailure(error: unknown): void {
    if (this.isRunning) {
      this.setState('interrupted');
      this.dependencies.clock.setTimeout(() => this.handleFailure(error), INTERRUPTION_TIMEOUT_MS);
    }
  }

  private handleFailure(error: unknown): void {
    this.failRun(() => {
      console.warn('The camera failed', error);
      this.dependencies.faults.reportFailure(this.configuration);
    });
  }

  /** Only the first fault counts: the later ones follow from it. */
  private failRun(reportFault: () => void): void {
    if (this.state !== 'failed' && this.state !== 'closed') {
      reportFault();
      this.setState('failed');
    }
  }

  private setState(state: CaptureState): void {
    this.state = state;
    this.onStateChanged();
  }
}
