import type {Fault} from '@dashcam/core/obd/obdSnapshot';
import {makeAutoObservable} from 'mobx';

import type {Clock} from '../../platform/clock';
import type {Device} from '../../platform/device';
import type {Unsubscribe} from '../../platform/subscription';

const WARNING_DURATION_MS = 30_000;

/** Announces each fault code once per trip, with a warning that goes away by itself. */
export class NewFaultWarning {
  code: string | null = null;

  private readonly announcedCodes = new Set<string>();
  private cancelDismissal: Unsubscribe | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly device: Pick<Device, 'playHaptic'>,
  ) {
    makeAutoObservable<this, 'clock' | 'device' | 'announcedCodes' | 'cancelDismissal'>(this, {
      announcedCodes: false,
      cancelDismissal: false,
      clock: false,
      device: false,
    });
  }

  announceNewFaults(faults: readonly Fault[]): void {
    const newFaults = faults.filter(({code}) => !this.announcedCodes.has(code));
    newFaults.forEach(({code}) => this.announcedCodes.add(code));
    if (newFaults[0]) {
      this.dismissWarning();
      this.code = newFaults[0].code;
      this.cancelDismissal = this.clock.setTimeout(
        () => this.dismissWarning(),
        WARNING_DURATION_MS,
      );
      this.device.playHaptic('warning');
    }
  }

  resetWarnings(): void {
    this.announcedCodes.clear();
    this.dismissWarning();
  }

  private dismissWarning(): void {
    this.cancelDismissal?.();
    this.code = null;
  }
}
