import {randomUUID} from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import {getLocales} from 'expo-localization';
import {Platform} from 'react-native';

import type {AppLifecycle} from '../platform/appLifecycle';
import type {Device, HapticPattern} from '../platform/device';
import {KeepAwake} from './KeepAwake';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  start: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  stop: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createNativeDevice(appLifecycle: AppLifecycle): Device {
  const keepAwake = new KeepAwake(appLifecycle);
  return {
    manufacturer:
      Platform.OS === 'android' ? Platform.constants.Manufacturer.toLowerCase() : 'apple',
    hasBackgroundAccelerometer: Platform.OS === 'ios',
    getLocales: () => getLocales().map(locale => locale.languageTag),
    setKeepAwake: isEnabled => keepAwake.setEnabled(isEnabled),
    playHaptic: pattern => void HAPTIC_PLAYERS[pattern](),
    createUuid: () => randomUUID(),
  };
}
