import {makeAutoObservable, runInAction} from 'mobx';

import {Backoff} from '../../../concurrency/Backoff';
import type {CameraConfiguration} from '../../../platform/camera';
import type {Clock} from '../../../platform/clock';
import type {Unsubscribe} from '../../../platform/subscription';
import {getNextHeatStep, HEAT_STEPS, type HeatStep} from './cameraPlan';

/** The platforms report no temperature, so one heat step is undone after this long. */
const COOL_DOWN_MS = 10 * 60_000;

type TimerName = 'restart' | 'audio' | 'heat';

/** What has gone wrong with the camera during a trip, and when each part is tried again. */
export class CameraFaults {
  heatStep: HeatStep = 'none';
  isAudioInterrupted = false;
  hasCabinFailed = false;
  /** True from a failure until video is written again. */
  hasRoadFailed = false;
  isAwaitingRestart = false;
  private readonly restartBackoff = new Backoff(1_000, 30_000);
  /** A closed session cannot report the end of a call, and each attempt costs a gap in the video. */
  private readonly audioBackoff = new Backoff(30_000, 120_000);
  private readonly timers = new Map<TimerName, Unsubscribe>();

  constructor(private readonly clock: Pick<Clock, 'setTimeout'>) {
    makeAutoObservable<this, 'clock' | 'timers'>(this, {clock: false, timers: false});
  }

  /** With two cameras the cause is unknown, so the road camera is first tried alone, at once. */
  reportFailure(configuration: CameraConfiguration): void {
    if (configuration.hasCabinCamera) {
      this.hasCabinFailed = true;
      return;
    }
    this.hasRoadFailed = true;
    this.isAwaitingRestart = true;
    this.startTimer('restart', this.restartBackoff.takeNextDelayMs(), () => {
      this.isAwaitingRestart = false;
    });
  }

  reportAudioInterruption(): void {
    this.isAudioInterrupted = true;
    this.startTimer('audio', this.audioBackoff.takeNextDelayMs(), () => {
      this.isAudioInterrupted = false;
    });
  }

  reportOverheating(configuration: CameraConfiguration): void {
    this.setHeatStep(getNextHeatStep(configuration));
  }

  /** Only a session that outlasts a segment resets the delays: a faulty camera may well start. */
  reportSegmentStarted(configuration: CameraConfiguration, segmentIndex: number): void {
    this.hasRoadFailed = false;
    if (segmentIndex > 0) {
      this.restartBackoff.reset();
      if (configuration.hasAudio) {
        this.audioBackoff.reset();
      }
    }
  }

  /** Leaving the foreground also raises camera errors, which say nothing about the next session. */
  clearFailures(): void {
    this.isAudioInterrupted = false;
    this.hasCabinFailed = false;
    this.hasRoadFailed = false;
    this.isAwaitingRestart = false;
    this.restartBackoff.reset();
  }

  cancelTimers(): void {
    this.timers.forEach(cancelTimer => cancelTimer());
  }

  private setHeatStep(heatStep: HeatStep): void {
    this.heatStep = heatStep;
    const previousStep = HEAT_STEPS[HEAT_STEPS.indexOf(heatStep) - 1];
    if (previousStep) {
      this.startTimer('heat', COOL_DOWN_MS, () => this.setHeatStep(previousStep));
    }
  }

  private startTimer(name: TimerName, delayMs: number, callback: () => void): void {
    this.timers.get(name)?.();
    this.timers.set(
      name,
      this.clock.setTimeout(() => runInAction(callback), delayMs),
    );
  }
}
