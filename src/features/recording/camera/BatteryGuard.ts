import {action, makeObservable, observable} from 'mobx';

import {logFailure} from '../../../concurrency/logFailure';
import type {BatteryMonitor, BatteryStatus} from '../../../platform/battery';

const LOW_BATTERY_PERCENT = 5;

/** Tells when the video must be closed, before the battery dies in the middle of a file. */
export class BatteryGuard {
  isBatteryLow = false;

  constructor(private readonly battery: Pick<BatteryMonitor, 'getStatus'>) {
    makeObservable(this, {isBatteryLow: observable, updateStatus: action});
  }

  /** Never rejects. */
  refreshStatus(): Promise<void> {
    const update = this.battery.getStatus().then(status => this.updateStatus(status));
    return logFailure('Reading the battery status', update);
  }

  updateStatus({level, isPluggedIn}: BatteryStatus): void {
    // The level is a 32-bit float on the phone, where 5% reads as slightly more than 0.05.
    const percent = Math.round((level ?? 1) * 100);
    this.isBatteryLow = !isPluggedIn && percent <= LOW_BATTERY_PERCENT;
  }
}
