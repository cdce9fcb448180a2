import {getForegroundPermissionsAsync} from 'expo-location';
import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';

import {NativePermissionProvider} from './NativePermissionProvider';

jest.mock('expo-location', () => ({getForegroundPermissionsAsync: jest.fn()}));
jest.mock('react-native', () => ({Platform: {OS: 'ios'}}));
jest.mock('react-native-permissions', () => ({
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
}));

function createProvider({operatingSystem, status, answer = status}) {
  Platform.OS = operatingSystem;
  checkMultiple.mockResolvedValue({permission: status});
  requestMultiple.mockResolvedValue({permission: answer});
  return new NativePermissionProvider();
}

describe('on iOS', () => {
  it('reports Bluetooth as granted while the radio is off', async () => {
    const provider = createProvider({
      operatingSystem: 'ios',
      status: 'granted',
      answer: 'unavailable',
    });

    expect(await provider.requestPermission('bluetooth')).toBe('granted');
  });

  it('reports approximate location as blocked', async () => {
    const provider = createProvider({operatingSystem: 'ios', status: 'granted'});
    getForegroundPermissionsAsync.mockResolvedValue({ios: {accuracy: 'reduced'}});

    expect(await provider.getStatus('location')).toBe('blocked');
  });
});

describe('on Android', () => {
  async function createProviderWithBlockedCamera() {
    const provider = createProvider({
      operatingSystem: 'android',
      status: 'denied',
      answer: 'blocked',
    });
    await provider.requestPermission('camera');
    return provider;
  }

  it('remembers that a request was blocked', async () => {
    const provider = await createProviderWithBlockedCamera();

    expect(await provider.getStatus('camera')).toBe('blocked');
  });

  it('reports a blocked permission as granted once the system settings grant it', async () => {
    const provider = await createProviderWithBlockedCamera();
    checkMultiple.mockResolvedValue({permission: 'granted'});

    expect(await provider.getStatus('camera')).toBe('granted');
  });
});
