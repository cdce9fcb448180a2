import {compareStructural, reaction} from 'mobx';
import {Appearance} from 'react-native';

import type {ConnectionType} from '../../../src/platform/network';
import {connectFakeStore} from '../../billing/connectFakeStore';
import type {FakePlatform} from '../../fakes/createFakePlatform';
import {createFlakyFaultSelector} from '../../fakes/FakeHttpClient';
import {followObdConditions} from '../../obd/obdConditions';
import type {ConditionsStore, PhoneConditions} from '../phoneConditions';
import {applyTextScale} from './textScale';

const CONNECTION_TYPES: Record<PhoneConditions['network'], ConnectionType> = {
  wifi: 'unmetered',
  cellular: 'metered',
  flaky: 'metered',
  offline: 'offline',
};

const UPLOAD_BYTES_PER_SECOND = {wifi: 4e6, cellular: 6e5, flaky: 1.5e5, offline: null};

/** Applies each condition to the fakes now, and again whenever it changes. */
export function applyConditions(conditions: ConditionsStore, platform: FakePlatform): void {
  const followCondition = <Name extends keyof PhoneConditions>(
    name: Name,
    applyValue: (value: PhoneConditions[Name]) => unknown,
  ): void => {
    reaction(() => conditions.values[name], applyValue, {
      fireImmediately: true,
      equals: compareStructural,
    });
  };
  const {appLifecycle, battery, camera, device, fileSystem, httpClient, location} = platform;

  followCondition('permissions', statuses => (platform.permissions.statuses = {...statuses}));
  followCondition('isLocationEnabled', isEnabled => (location.isEnabled = isEnabled));
  followCondition('appState', appState => appLifecycle.setForeground(appState === 'foreground'));
  followCondition('system', system => device.setOperatingSystem(system));
  followCondition('locale', locale => (device.locales = [locale]));
  followCondition('theme', theme => Appearance.setColorScheme(theme));
  followCondition('textScale', applyTextScale);

  followCondition('batteryPercent', percent =>
    battery.setStatus({...battery.status, level: percent / 100}),
  );
  followCondition('isPluggedIn', isPluggedIn =>
    battery.setStatus({...battery.status, isPluggedIn}),
  );
  followCondition('capacityBytes', capacityBytes => (fileSystem.capacityBytes = capacityBytes));
  followCondition('cameraFault', fault => camera.setFault(fault));
  followCondition(
    'isDualCameraSupported',
    isSupported => (camera.isDualCameraSupported = isSupported),
  );
  followObdConditions(followCondition, platform.bluetooth);
  connectFakeStore(conditions, platform.billing);

  followCondition('network', network => {
    httpClient.selectFault = network === 'flaky' ? createFlakyFaultSelector() : () => null;
    httpClient.uploadBytesPerSecond = UPLOAD_BYTES_PER_SECOND[network];
    platform.network.setConnectionType(CONNECTION_TYPES[network]);
  });

  const applyOrientation = (): void => {
    camera.orientation = innerWidth > innerHeight ? 'left' : 'up';
  };
  applyOrientation();
  addEventListener('resize', applyOrientation);
}
