import {BYTES_PER_GB} from '@dashcam/core/units';

import type {AppProcess} from './AppProcess';
import type {PhoneFault} from './shiftPlan';

const DISK_CAPACITY_BYTES = 64 * BYTES_PER_GB;
/** Room for a minute of video, but less than loop storage leaves free. */
const LOW_FREE_BYTES = 1.1 * BYTES_PER_GB;

type LastingFault = Extract<PhoneFault, {durationS: number}>;

/** Strikes between two of the app's durable operations, and keeps lasting faults in force. */
export class FaultInjector {
  private scheduledFaults: {fault: PhoneFault; dueOperationCount: number}[] = [];
  private operationCount = 0;
  private readonly remainingSByType = new Map<LastingFault['type'], number>();

  constructor(private readonly onFault: (type: PhoneFault['type']) => void) {}

  /** The count carries over a kill, so a fault can strike during the recovery from another. */
  scheduleFault(fault: PhoneFault, operationCount: number): void {
    this.scheduledFaults.push({fault, dueOperationCount: this.operationCount + operationCount});
  }

  handleOperation(appProcess: AppProcess): void {
    const dueFault = this.scheduledFaults.find(
      ({dueOperationCount}) => dueOperationCount <= this.operationCount,
    );
    this.operationCount++;
    if (dueFault) {
      this.scheduledFaults = this.scheduledFaults.filter(other => other !== dueFault);
      this.injectFault(appProcess, dueFault.fault);
    }
  }

  passSecond(appProcess: AppProcess): void {
    this.remainingSByType.forEach((remainingS, type) =>
      this.remainingSByType.set(type, remainingS - 1),
    );
    this.applyLastingFaults(appProcess);
  }

  clearFaults(appProcess: AppProcess): void {
    this.scheduledFaults = [];
    this.remainingSByType.clear();
    this.applyLastingFaults(appProcess);
  }

  applyLastingFaults({platform: {fileSystem, network, sqlite}}: AppProcess): void {
    const isActive = (type: LastingFault['type']): boolean =>
      (this.remainingSByType.get(type) ?? 0) > 0;
    sqlite.isDiskFull = isActive('full_disk');
    fileSystem.capacityBytes = sqlite.isDiskFull ? 0 : DISK_CAPACITY_BYTES;
    if (isActive('low_disk') && !sqlite.isDiskFull) {
      fileSystem.setFreeBytes(LOW_FREE_BYTES);
    }
    const onlineType = isActive('cellular') ? 'metered' : 'unmetered';
    network.setConnectionType(isActive('offline') ? 'offline' : onlineType);
  }

  private injectFault(appProcess: AppProcess, fault: PhoneFault): void {
    this.onFault(fault.type);
    if (fault.type === 'kill') {
      appProcess.kill();
    } else if (fault.type === 'clock_change') {
      appProcess.platform.clock.jumpWallClock(fault.offsetMs);
    } else {
      this.remainingSByType.set(fault.type, fault.durationS);
      this.applyLastingFaults(appProcess);
    }
  }
}
