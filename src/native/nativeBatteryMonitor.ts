import * as Battery from 'expo-battery';

import type {BatteryMonitor, BatteryStatus} from '../platform/battery';

export const nativeBatteryMonitor: BatteryMonitor = {
  getStatus,

  subscribe(listener) {
    const reportStatus = (): void => void getStatus().then(listener);
    const subscriptions = [
      Battery.addBatteryLevelListener(reportStatus),
      Battery.addBatteryStateListener(reportStatus),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  },
};

async function getStatus(): Promise<BatteryStatus> {
  const {batteryLevel, batteryState} = await Battery.getPowerStateAsync();
  return {
    level: batteryLevel >= 0 ? batteryLevel : null,
    // A hot or charge-limited phone is plugged in without charging.
    isPluggedIn:
      batteryState !== Battery.BatteryState.UNPLUGGED &&
      batteryState !== Battery.BatteryState.UNKNOWN,
  };
}
