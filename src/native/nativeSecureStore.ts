import * as Keychain from 'expo-secure-store';

import type {SecureStore} from '../platform/secureStore';

/** Uploads need the session token while the phone is locked. It never moves to another phone. */
const OPTIONS = {keychainAccessible: Keychain.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY};

export const nativeSecureStore: SecureStore = {
  getItem: key => Keychain.getItemAsync(key, OPTIONS),
  setItem: (key, value) => Keychain.setItemAsync(key, value, OPTIONS),
  deleteItem: key => Keychain.deleteItemAsync(key, OPTIONS),
};
