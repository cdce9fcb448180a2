import type {Device, HapticPattern} from '../../src/platform/device';

export class FakeDevice implements Device {
  manufacturer = 'apple';
  hasBackgroundAccelerometer = true;
  locales = ['en-US'];
  isKeptAwake = false;
  readonly playedHaptics: HapticPattern[] = [];

  getLocales(): string[] {
    return this.locales;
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
