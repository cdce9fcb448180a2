import {randomUUID} from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';
import {getLocales} from 'expo-localization';
import {Platform} from 'react-native';

import type {Device, HapticPattern} from '../platform/device';

const KEEP_AWAKE_TAG = 'trip';

const HAPTIC_PLAYERS: Record<HapticPattern, () => Promise<void>> = {
  start: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  stop: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export const nativeDevice: Device = {
  manufacturer: Platform.OS === 'android' ? Platform.constants.Manufacturer.toLowerCase() : 'apple',
  hasBackgroundAccelerometer: Platform.OS === 'ios',
  getLocales: () => getLocales().map(locale => locale.languageTag),
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
  playHaptic: pattern => void HAPTIC_PLAYERS[pattern](),
  createUuid: () => randomUUID(),
};
