import {randomUUID} from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import {getCalendars, getLocales, Weekday} from 'expo-localization';
import {Platform} from 'react-native';

import type {AppLifecycle} from '../platform/appLifecycle';
import type {Device, HapticPattern} from '../platform/device';
import {KeepAwake} from './KeepAwake';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  start: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  stop: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export class NativeDevice implements Device {
  readonly manufacturer =
    Platform.OS === 'android' ? Platform.constants.Manufacturer.toLowerCase() : 'apple';
  readonly hasBackgroundAccelerometer = Platform.OS === 'ios';
  private readonly keepAwake: KeepAwake;

  constructor(appLifecycle: AppLifecycle) {
    this.keepAwake = new KeepAwake(appLifecycle);
  }

  getLocales(): string[] {
    return getLocales().map(locale => locale.languageTag);
  }

  /** expo-localization numbers the days from Sunday, and ISO 8601 from Monday. */
  getFirstWeekday(): number {
    const weekday = getCalendars()[0].firstWeekday ?? Weekday.SUNDAY;
    return weekday === Weekday.SUNDAY ? 7 : weekday - 1;
  }

  setKeepAwake(isEnabled: boolean): Promise<void> {
    return this.keepAwake.setEnabled(isEnabled);
  }

  playHaptic(pattern: HapticPattern): void {
    void HAPTIC_PLAYERS[pattern]();
  }

  createUuid(): string {
    return randomUUID();
  }
}
