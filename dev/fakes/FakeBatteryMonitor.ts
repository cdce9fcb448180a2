import type {BatteryMonitor, BatteryStatus} from '../../src/platform/battery';
import type {Unsubscribe} from '../../src/platform/subscription';
import {Emitter} from './Emitter';

export class FakeBatteryMonitor implements BatteryMonitor {
  /** Assigning it changes the status without an event, as Android does between coarse levels. */
  status: BatteryStatus = {level: 0.8, isPluggedIn: true};

  private readonly changes = new Emitter<BatteryStatus>();

  async getStatus(): Promise<BatteryStatus> {
    return this.status;
  }

  subscribe(listener: (status: BatteryStatus) => void): Unsubscribe {
    return this.changes.subscribe(listener);
  }

  setStatus(status: BatteryStatus): void {
    this.status = status;
    this.changes.emit(status);
  }
}
