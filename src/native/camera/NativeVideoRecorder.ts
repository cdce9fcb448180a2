import type {Recorder} from 'react-native-vision-camera';

import type {VideoRecorder} from '../../platform/camera';

export class NativeVideoRecorder implements VideoRecorder {
  private isActive = false;

  /** `activeRecorders` keeps the recorder reachable: CameraX aborts a garbage-collected one. */
  constructor(
    private readonly recorder: Recorder,
    private readonly activeRecorders: Set<Recorder>,
  ) {}

  async start(onFinished: (error: Error | null) => void): Promise<void> {
    const finishRecording = (error: Error | null): void => {
      this.markInactive();
      onFinished(error);
    };
    this.isActive = true;
    this.activeRecorders.add(this.recorder);
    try {
      await this.recorder.startRecording(() => finishRecording(null), finishRecording);
    } catch (error) {
      this.markInactive();
      throw error;
    }
  }

  async stop(): Promise<void> {
    // On iOS the recorders of one camera share an output, so a late stop would end the next file.
    if (!this.isActive) {
      return;
    }
    this.isActive = false;
    try {
      await this.recorder.stopRecording();
    } catch (error) {
      // Android rejects when the recording has just ended by itself; `onFinished` then follows.
      if (this.recorder.isRecording) {
        throw error;
      }
    }
  }

  private markInactive(): void {
    this.isActive = false;
    this.activeRecorders.delete(this.recorder);
  }
}
