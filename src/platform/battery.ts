import type {Unsubscribe} from './subscription';

export interface BatteryStatus {
  /** From 0 to 1; `null` when the device does not report it. */
  level: number | null;
  isPluggedIn: boolean;
}

export interface BatteryMonitor {
  getStatus(): Promise<BatteryStatus>;
  /** Android reports only coarse level changes, so callers also poll `getStatus`. */
  subscribe(listener: (status: BatteryStatus) => void): Unsubscribe;
}
