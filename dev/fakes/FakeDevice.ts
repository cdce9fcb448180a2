import type {Device, HapticPattern} from '../../src/platform/device';

export type OperatingSystem = 'ios' | 'android';

export class FakeDevice implements Device {
  operatingSystem: OperatingSystem = 'ios';
  manufacturer = 'apple';
  hasBackgroundAccelerometer = true;
  locales = ['en-US'];
  /** ISO numbering: 7 is Sunday. */
  firstWeekday = 7;
  isKeptAwake = false;
  readonly playedHaptics: HapticPattern[] = [];

  setOperatingSystem(operatingSystem: OperatingSystem): void {
    this.operatingSystem = operatingSystem;
    this.manufacturer = operatingSystem === 'ios' ? 'apple' : 'xiaomi';
    this.hasBackgroundAccelerometer = operatingSystem === 'ios';
  }

  getLocales(): string[] {
    return this.locales;
  }

  getFirstWeekday(): number {
    return this.firstWeekday;
  }

  async setKeepAwake(isEnabled: boolean): Promise<void> {
    this.isKeptAwake = isEnabled;
  }

  playHaptic(pattern: HapticPattern): void {
    this.playedHaptics.push(pattern);
  }

  createUuid(): string {
    return crypto.randomUUID();
  }
}
