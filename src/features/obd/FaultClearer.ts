import type {ObdSnapshot} from '@dashcam/core/obd/obdSnapshot';

import {waitForDelay} from '../../concurrency/waitForDelay';
import type {Clock} from '../../platform/clock';
import type {Device} from '../../platform/device';
import type {EngineMonitor} from './EngineMonitor';
import {ObdError, ResponseCode} from './protocol/ObdError';
import type {VehicleSession} from './protocol/VehicleSession';
import type {SnapshotStore} from './SnapshotStore';

const PENDING_RETRY_DELAY_MS = 2000;
const MAX_CLEAR_ATTEMPTS = 3;

export type ClearFailure = 'moving' | 'save_failed' | 'engine_running' | 'refused' | 'no_reply';

interface FaultClearerDependencies {
  clock: Clock;
  device: Pick<Device, 'createUuid'>;
  engine: EngineMonitor;
  snapshots: Pick<SnapshotStore, 'saveSnapshot'>;
}

/** Clears the vehicle's fault codes, and never before they are saved. */
export class FaultClearer {
  constructor(private readonly dependencies: FaultClearerDependencies) {}

  async clearFaults(): Promise<'cleared' | ClearFailure> {
    try {
      return await this.dependencies.engine.runExclusively(session => this.saveAndClear(session));
    } catch (error) {
      return getClearFailure(error);
    }
  }

  private async saveAndClear(session: VehicleSession): Promise<'cleared' | ClearFailure> {
    const {clock, device, engine, snapshots} = this.dependencies;
    // Read again: a code may have appeared, or the vehicle moved off, since the last poll.
    await engine.refreshFaults(session);
    await engine.refreshReadings(session, ['speedKmh']);
    if ((engine.readings.speedKmh ?? 0) > 0) {
      return 'moving';
    }

    const snapshot: ObdSnapshot = {
      id: device.createUuid(),
      timestamp: clock.getTimestamp(),
      faults: engine.faults ?? [],
      readings: {...engine.readings},
      clearedAt: null,
    };
    try {
      await snapshots.saveSnapshot(snapshot);
    } catch {
      return 'save_failed';
    }

    await this.sendClearCommand(session);
    // The codes are cleared whatever happens now, and the next poll repeats a failed read.
    await Promise.allSettled([
      snapshots.saveSnapshot({...snapshot, clearedAt: clock.getTimestamp()}),
      engine.refreshFaults(session),
    ]);
    return 'cleared';
  }

  /** Older adapters stop listening at "response pending", so the confirmation is asked for again. */
  private async sendClearCommand(session: VehicleSession, attemptCount = 1): Promise<void> {
    try {
      await session.clearFaults();
    } catch (error) {
      const isPending = getResponseCode(error) === ResponseCode.responsePending;
      if (!isPending || attemptCount === MAX_CLEAR_ATTEMPTS) {
        throw error;
      }
      await waitForDelay(this.dependencies.clock, PENDING_RETRY_DELAY_MS);
      await this.sendClearCommand(session, attemptCount + 1);
    }
  }
}

function getResponseCode(error: unknown): number | undefined {
  return error instanceof ObdError ? error.failure.responseCode : undefined;
}

function getClearFailure(error: unknown): ClearFailure {
  const responseCode = getResponseCode(error);
  if (responseCode === undefined) {
    return 'no_reply';
  }
  return responseCode === ResponseCode.conditionsNotCorrect ? 'engine_running' : 'refused';
}
