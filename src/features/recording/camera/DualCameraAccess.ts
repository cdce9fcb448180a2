import {makeAutoObservable, runInAction} from 'mobx';

import type {CameraProvider} from '../../../platform/camera';
import type {SettingsStore} from '../../settings/SettingsStore';

interface DualCameraAccessDependencies {
  camera: Pick<CameraProvider, 'supportsDualCamera'>;
  settings: Pick<SettingsStore, 'values'>;
  /** An observable expression. */
  hasProPlan: () => boolean;
}

export class DualCameraAccess {
  private isSupported = false;

  constructor(private readonly dependencies: DualCameraAccessDependencies) {
    makeAutoObservable<this, 'dependencies'>(this, {dependencies: false});
  }

  /** Whether Settings shows the toggle. */
  get isOffered(): boolean {
    return this.isSupported && this.dependencies.hasProPlan();
  }

  get isEnabled(): boolean {
    return this.isOffered && this.dependencies.settings.values.isDualCameraEnabled;
  }

  async detectSupport(): Promise<void> {
    const isSupported = await this.dependencies.camera.supportsDualCamera();
    runInAction(() => {
      this.isSupported = isSupported;
    });
  }
}
