import type {Recorder} from 'react-native-vision-camera';

import type {VideoRecorder} from '../../platform/camera';

export class NativeVideoRecorder implements VideoRecorder {
  private state: 'idle' | 'recording' | 'stopping' | 'finished' = 'idle';

  /** `activeRecorders` keeps the recorder reachable: CameraX aborts a garbage-collected one. */
  constructor(
    private readonly recorder: Recorder,
    private readonly activeRecorders: Set<Recorder>,
  ) {}

  async start(onFinished: (error: Error | null) => void): Promise<void> {
    const finishRecording = (error: Error | null): void => {
      this.releaseRecorder();
      onFinished(error);
    };
    this.state = 'recording';
    this.activeRecorders.add(this.recorder);
    try {
      await this.recorder.startRecording(() => finishRecording(null), finishRecording);
    } catch (error) {
      this.releaseRecorder();
      throw error;
    }
  }

  async stop(): Promise<void> {
    // On iOS the recorders of one camera share an output, so a late stop would end the next file.
    if (this.state !== 'recording') {
      return;
    }
    this.state = 'stopping';
    try {
      await this.recorder.stopRecording();
    } catch (error) {
      // Android rejects when the recording has just ended by itself, and also calls `onFinished`.
      if (this.state === 'stopping' && this.recorder.isRecording) {
        throw error;
      }
    }
  }

  /**
   * On Android each recorder owns a thread and holds the callbacks of `start`, which hold the
   * recorder. No garbage collector sees that cycle, so without `dispose` each segment leaks a thread.
   */
  private releaseRecorder(): void {
    this.state = 'finished';
    if (this.activeRecorders.delete(this.recorder)) {
      this.recorder.dispose();
    }
  }
}
