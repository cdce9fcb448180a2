import {activateKeepAwakeAsync, deactivateKeepAwake} from 'expo-keep-awake';

import type {AppLifecycle} from '../platform/appLifecycle';

const KEEP_AWAKE_TAG = 'trip';

/**
 * Android keeps this setting on the activity's window, which may be destroyed and recreated while a
 * trip goes on in the background, so it is applied again on each return to the foreground.
 */
export class KeepAwake {
  private isEnabled = false;

  constructor(private readonly appLifecycle: AppLifecycle) {
    appLifecycle.subscribe(() => void this.applySetting());
  }

  setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
    return this.applySetting();
  }

  private async applySetting(): Promise<void> {
    if (!this.appLifecycle.isForeground()) {
      return;
    }
    // The library ignores an activation while it still holds the tag from the earlier window.
    await deactivateKeepAwake(KEEP_AWAKE_TAG);
    if (this.isEnabled) {
      await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    }
  }
}
