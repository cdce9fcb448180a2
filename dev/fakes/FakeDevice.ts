import type {Device, HapticPattern} from '../../src/platform/device';

export class FakeDevice implements Device {
  manufacturer = 'apple';
  hasBackgroundAccelerometer = true;
  locales = ['en-US'];
  /** ISO numbering: 7 is Sunday. */
  firstWeekday = 7;
  isKeptAwake = false;
  readonly playedHaptics: HapticPattern[] = [];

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
