import type {VehicleType} from '@dashcam/core/vehicleType';
import {action, makeObservable, observableRef} from 'mobx';

import type {StoreAccount, StoreBehavior} from '../billing/FakeBillingProvider';
import type {CameraFault} from '../fakes/FakeCameraProvider';
import {createPermissionStatuses, type PermissionStatuses} from '../fakes/FakePermissionProvider';
import {DEFAULT_OBD_CONDITIONS, type ObdConditions} from '../obd/obdConditions';

/** The state of one simulated phone and its surroundings. It outlives the app's process. */
export interface PhoneConditions extends ObdConditions {
  /** `auto` follows the vehicle that is selected in the app. */
  route: VehicleType | 'auto';
  motion: 'during_trip' | 'always' | 'parked';
  /** `null` is the vehicle's usual speed. */
  speedKmh: number | null;
  hasTraffic: boolean;
  hasGpsSignal: boolean;
  /** Simulated seconds per real second. At 0 only `advanceTime` moves the clock. */
  timeScale: number;

  appState: 'foreground' | 'background' | 'killed';
  system: 'ios' | 'android';
  screenSize: 'small' | 'regular' | 'large';
  isLandscape: boolean;
  theme: 'dark' | 'light';
  locale: string;
  textScale: number;

  permissions: PermissionStatuses;
  isLocationEnabled: boolean;
  batteryPercent: number;
  isPluggedIn: boolean;
  /** The device space that the app's files can use. */
  capacityBytes: number;
  cameraFault: CameraFault | null;
  isDualCameraSupported: boolean;

  network: 'wifi' | 'cellular' | 'flaky' | 'offline';
  isMapFailing: boolean;

  storeBehavior: StoreBehavior;
  storeAccount: StoreAccount;
}

export const DEFAULT_CONDITIONS: PhoneConditions = {
  ...DEFAULT_OBD_CONDITIONS,
  route: 'auto',
  motion: 'during_trip',
  speedKmh: null,
  hasTraffic: true,
  hasGpsSignal: true,
  timeScale: 1,

  appState: 'foreground',
  system: 'ios',
  screenSize: 'regular',
  isLandscape: false,
  theme: 'dark',
  locale: 'en-US',
  textScale: 1,

  permissions: createPermissionStatuses('requestable'),
  isLocationEnabled: true,
  batteryPercent: 82,
  isPluggedIn: true,
  capacityBytes: 64e9,
  cameraFault: null,
  isDualCameraSupported: true,

  network: 'wifi',
  isMapFailing: false,

  storeBehavior: 'approve',
  storeAccount: {subscription: null, isFinished: true},
};

/** Width and height in points, in portrait. */
export const SCREEN_SIZES = {small: [320, 568], regular: [390, 844], large: [430, 932]} as const;

export function getConditionsKey(phoneId: string): string {
  return `conditions:${phoneId}`;
}

/** Observable conditions, shared between the panel and the phone's frame through `localStorage`. */
export class ConditionsStore {
  values: Readonly<PhoneConditions>;

  constructor(readonly phoneId: string) {
    this.values = this.readStoredValues();
    makeObservable<this, 'reloadValues'>(this, {values: observableRef, reloadValues: action});
    addEventListener('storage', ({key}) => {
      if (key === getConditionsKey(phoneId)) {
        this.reloadValues();
      }
    });
  }

  updateConditions(changes: Partial<PhoneConditions>): void {
    const values = {...this.readStoredValues(), ...changes};
    localStorage.setItem(getConditionsKey(this.phoneId), JSON.stringify(values));
    this.reloadValues();
  }

  private reloadValues(): void {
    this.values = this.readStoredValues();
  }

  private readStoredValues(): PhoneConditions {
    const json = localStorage.getItem(getConditionsKey(this.phoneId)) ?? '{}';
    return {...DEFAULT_CONDITIONS, ...(JSON.parse(json) as Partial<PhoneConditions>)};
  }
}
