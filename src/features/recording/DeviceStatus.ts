import {makeAutoObservable, runInAction} from 'mobx';

import type {BatteryMonitor, BatteryStatus} from '../../platform/battery';
import type {PermissionProvider} from '../../platform/permissions';

const MIN_BATTERY_LEVEL = 0.05;

interface Dependencies {
  battery: Pick<BatteryMonitor, 'getStatus'>;
  permissions: Pick<PermissionProvider, 'getStatus'>;
}

/** The permissions and battery state that decide what a trip can record. */
export class DeviceStatus {
  isCameraGranted = true;
  isMicrophoneGranted = false;
  isBatteryLow = false;

  constructor(private readonly dependencies: Dependencies) {
    makeAutoObservable<this, 'dependencies'>(this, {dependencies: false});
  }

  async refreshStatus(): Promise<void> {
    const {battery, permissions} = this.dependencies;
    const cameraStatus = await permissions.getStatus('camera');
    const microphoneStatus = await permissions.getStatus('microphone');
    runInAction(() => {
      this.isCameraGranted = cameraStatus === 'granted';
      this.isMicrophoneGranted = microphoneStatus === 'granted';
    });
    this.updateBattery(await battery.getStatus());
  }

  updateBattery({level, isPluggedIn}: BatteryStatus): void {
    // The level is a 32-bit float on the phone, where 5% reads as slightly more than 0.05.
    this.isBatteryLow = !isPluggedIn && level !== null && level < MIN_BATTERY_LEVEL + 0.001;
  }
}
