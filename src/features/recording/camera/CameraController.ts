import {action, compareStructural, makeObservable, observableRef, reaction} from 'mobx';

import {SerialQueue} from '../../../concurrency/SerialQueue';
import type {CameraConfiguration} from '../../../platform/camera';
import type {Unsubscribe} from '../../../platform/subscription';
import {CaptureRun, type CaptureRunDependencies} from './CaptureRun';
import type {RolloverHold} from './RolloverHold';

interface CameraControllerDependencies extends CaptureRunDependencies {
  hold: RolloverHold;
  /** An observable expression. `null` means that no video is to be recorded now. */
  getConfiguration: () => CameraConfiguration | null;
}

/** Opens, replaces and closes camera sessions, so that the open one has the required configuration. */
export class CameraController {
  /** The configuration with which road video is being written, or `null` when none is. */
  writingConfiguration: CameraConfiguration | null = null;
  private run: CaptureRun | null = null;
  private isStopped = false;
  private readonly updates = new SerialQueue();
  private stopReaction: Unsubscribe | null = null;

  constructor(private readonly dependencies: CameraControllerDependencies) {
    makeObservable<this, 'handleRunStateChange'>(this, {
      writingConfiguration: observableRef,
      handleRunStateChange: action,
    });
  }

  start(): void {
    this.stopReaction = reaction(
      () => this.getRequiredConfiguration(),
      () => void this.queueUpdate(),
      {equals: compareStructural, fireImmediately: true},
    );
  }

  /** Resolves when the last segments are finalized. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.stopReaction?.();
    await this.queueUpdate();
    this.dependencies.faults.cancelTimers();
    this.dependencies.hold.release();
    await this.dependencies.catalog.waitForFinalizations();
  }

  /** Postpones the rollover until `timestamp`, then resolves when the segments are finalized. */
  async finalizeSegmentsAt(timestamp: number): Promise<void> {
    await this.dependencies.hold.holdUntil(timestamp);
    const rollover = this.run?.rollOver();
    // Applies a change of configuration that the hold postponed.
    await Promise.all([rollover, this.queueUpdate()]);
    await this.dependencies.catalog.waitForFinalizations();
  }

  private getRequiredConfiguration(): CameraConfiguration | null {
    const {faults, getConfiguration} = this.dependencies;
    return this.isStopped || faults.isAwaitingRestart ? null : getConfiguration();
  }

  private queueUpdate(): Promise<void> {
    return this.updates.enqueueOperation(() => this.updateRun());
  }

  private async updateRun(): Promise<void> {
    if (this.run && this.isRunObsolete(this.run)) {
      await this.run.close();
      this.run = null;
    }
    const configuration = this.getRequiredConfiguration();
    if (configuration && !this.run) {
      this.run = new CaptureRun(this.dependencies, configuration, () =>
        this.handleRunStateChange(),
      );
      await this.run.open();
    }
  }

  private isRunObsolete(run: CaptureRun): boolean {
    const configuration = this.getRequiredConfiguration();
    if (run.state === 'failed' || !configuration) {
      return true;
    }
    return !this.dependencies.hold.isActive && !compareStructural(configuration, run.configuration);
  }

  private handleRunStateChange(): void {
    this.writingConfiguration = this.run?.state === 'writing' ? this.run.configuration : null;
    if (this.run?.state === 'failed') {
      void this.queueUpdate();
    }
  }
}
