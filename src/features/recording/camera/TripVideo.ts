import {computed, makeObservable} from 'mobx';

import type {CameraConfiguration, CameraProvider, VideoOrientation} from '../../../platform/camera';
import type {Clock} from '../../../platform/clock';
import type {PermissionsStore} from '../../permissions/PermissionsStore';
import type {SettingsStore} from '../../settings/SettingsStore';
import type {StorageStore} from '../../storage/StorageStore';
import type {BatteryGuard} from './BatteryGuard';
import {CameraController} from './CameraController';
import {CameraFaults} from './CameraFaults';
import {
  type CameraConditions,
  getRouteOnlyReason,
  type RouteOnlyReason,
  selectConfiguration,
} from './cameraPlan';
import type {DualCameraAccess} from './DualCameraAccess';
import {RolloverHold} from './RolloverHold';
import {SegmentCatalog, type SegmentCatalogDependencies} from './SegmentCatalog';

export type VideoWarning =
  | RouteOnlyReason
  | 'camera_failed'
  | 'all_protected'
  | 'heat_reduced'
  | 'cabin_failed'
  | 'audio_interrupted';

/** `recording` means that video is being written at this moment. */
export type VideoStatus = 'recording' | 'starting' | 'route_only';

interface TripVideoDependencies extends SegmentCatalogDependencies {
  camera: CameraProvider;
  /** Also fire while Android suspends timers. */
  backgroundTimers: Pick<Clock, 'setTimeout'>;
  batteryGuard: Pick<BatteryGuard, 'isBatteryLow'>;
  permissions: Pick<PermissionsStore, 'isGranted'>;
  dualCamera: Pick<DualCameraAccess, 'isEnabled'>;
  settings: Pick<SettingsStore, 'values'>;
  storage: Pick<StorageStore, 'status'>;
  /** Held for the whole trip, so that its segments can be joined. */
  orientation: VideoOrientation;
  /** An observable expression. */
  isForeground: () => boolean;
}

/** A trip's video: the configuration that present conditions allow, and what to tell the driver. */
export class TripVideo {
  readonly faults: CameraFaults;
  readonly controller: CameraController;

  constructor(private readonly dependencies: TripVideoDependencies) {
    this.faults = new CameraFaults(dependencies.clock);
    this.controller = new CameraController({
      ...dependencies,
      faults: this.faults,
      catalog: new SegmentCatalog(dependencies),
      hold: new RolloverHold(dependencies.backgroundTimers, dependencies.tripClock),
      getConfiguration: () => (dependencies.isForeground() ? this.configuration : null),
    });
    makeObservable<this, 'conditions'>(this, {
      conditions: computed,
      configuration: computed,
      status: computed,
      cameraCount: computed,
      warnings: computed,
    });
  }

  /** `null` in route-only mode. */
  get configuration(): CameraConfiguration | null {
    return selectConfiguration(this.conditions);
  }

  get status(): VideoStatus {
    if (this.controller.writingConfiguration) {
      return 'recording';
    }
    return this.configuration && !this.faults.hasRoadFailed ? 'starting' : 'route_only';
  }

  /** The cameras that are recording or starting. */
  get cameraCount(): 0 | 1 | 2 {
    if (this.status === 'route_only') {
      return 0;
    }
    return this.configuration?.hasCabinCamera ? 2 : 1;
  }

  /** The most serious first. */
  get warnings(): VideoWarning[] {
    const routeOnlyReason = getRouteOnlyReason(this.conditions);
    if (routeOnlyReason) {
      return [routeOnlyReason];
    }
    const {hasRoadFailed, heatStep, hasCabinFailed, isAudioInterrupted} = this.faults;
    if (hasRoadFailed) {
      return ['camera_failed'];
    }
    const warnings: (VideoWarning | false)[] = [
      this.conditions.storageStatus === 'all_protected' && 'all_protected',
      heatStep !== 'none' && 'heat_reduced',
      hasCabinFailed && this.dependencies.dualCamera.isEnabled && 'cabin_failed',
      isAudioInterrupted && 'audio_interrupted',
    ];
    return warnings.filter(warning => warning !== false);
  }

  private get conditions(): CameraConditions {
    const {batteryGuard, dualCamera, orientation, permissions, settings, storage} =
      this.dependencies;
    return {
      isCameraGranted: permissions.isGranted('camera'),
      isBatteryLow: batteryGuard.isBatteryLow,
      storageStatus: storage.status,
      heatStep: this.faults.heatStep,
      canRecordAudio:
        settings.values.isMicrophoneEnabled &&
        permissions.isGranted('microphone') &&
        !this.faults.isAudioInterrupted,
      canRecordCabin: dualCamera.isEnabled && !this.faults.hasCabinFailed,
      preferredQuality: settings.values.videoQuality,
      orientation,
    };
  }
}
