import {reloadAppAsync} from 'expo';
import {AppState} from 'react-native';

import type {AppLifecycle} from '../platform/appLifecycle';

export const nativeAppLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    let wasForeground = nativeAppLifecycle.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },

  restartApp: () => reloadAppAsync(),
};
