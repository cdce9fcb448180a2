import {readdirSync, readFileSync} from 'node:fs';

import plist from '@expo/plist';

import {getAndroidPermissions, IOS_PERMISSIONS} from './permissions/systemPermissions';

const manifest = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8');
const infoPlist = plist.parse(readFileSync('ios/DashcamGPS/Info.plist', 'utf8'));
const xcodeProject = readFileSync('ios/DashcamGPS.xcodeproj/project.pbxproj', 'utf8');

const declaredPermissions = [...manifest.matchAll(/<uses-permission android:name="(.+?)"[^>]*>/g)]
  .filter(([element]) => !element.includes('tools:node="remove"'))
  .map(([, name]) => name);

function readUsageStrings(language) {
  const text = readFileSync(`ios/DashcamGPS/${language}.lproj/InfoPlist.strings`, 'utf8');
  const entries = [...text.matchAll(/^"(.+)" = "(.+)";$/gm)].map(match => match.slice(1));
  return Object.fromEntries(entries);
}

function getShortName(permission) {
  return permission.split('.').at(-1);
}

const CAPABILITIES = [
  {name: 'camera', android: ['CAMERA'], ios: ['NSCameraUsageDescription']},
  {name: 'microphone', android: ['RECORD_AUDIO'], ios: ['NSMicrophoneUsageDescription']},
  {
    name: 'location',
    android: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'],
    ios: ['NSLocationWhenInUseUsageDescription'],
  },
  {
    name: 'background location',
    android: [
      'ACCESS_BACKGROUND_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'RECEIVE_BOOT_COMPLETED',
    ],
    ios: ['NSLocationAlwaysAndWhenInUseUsageDescription'],
  },
  {name: 'sensors', android: ['HIGH_SAMPLING_RATE_SENSORS'], ios: ['NSMotionUsageDescription']},
  {
    name: 'Bluetooth LE',
    android: ['BLUETOOTH', 'BLUETOOTH_ADMIN', 'BLUETOOTH_CONNECT', 'BLUETOOTH_SCAN'],
    ios: ['NSBluetoothAlwaysUsageDescription', 'NSBluetoothPeripheralUsageDescription'],
  },
  {
    name: 'saving from the share sheet',
    android: [],
    ios: ['NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'],
  },
  {name: 'notifications', android: ['POST_NOTIFICATIONS'], ios: []},
  {name: 'haptics', android: ['VIBRATE'], ios: []},
  {name: 'network', android: ['ACCESS_NETWORK_STATE', 'INTERNET'], ios: []},
  {name: 'billing', android: ['BILLING'], ios: []},
];

describe('Android project', () => {
  it('declares the permissions of every capability and no other', () => {
    const expected = CAPABILITIES.flatMap(capability => capability.android);

    expect(declaredPermissions.map(getShortName).sort()).toEqual(expected.sort());
  });

  it.each([24, 29, 36])('declares every permission that is requested at API level %i', apiLevel => {
    const requestedPermissions = Object.values(getAndroidPermissions(apiLevel)).flat();

    expect(declaredPermissions).toEqual(expect.arrayContaining(requestedPermissions));
  });

  it('refuses plain HTTP', () => {
    expect(manifest).toContain('android:usesCleartextTraffic="false"');
  });

  it('keeps the app data out of backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it('assigns the debug key to no build type', () => {
    expect(readFileSync('android/app/build.gradle', 'utf8')).not.toContain('signingConfigs.debug');
  });
});

describe('iOS project', () => {
  const english = readUsageStrings('en');
  const portuguese = readUsageStrings('pt-BR');
  const usageKeys = CAPABILITIES.flatMap(capability => capability.ios);
  const fontFileNames = readdirSync('assets/fonts').filter(name => name.endsWith('.ttf'));

  it('has the usage strings of every capability and no other', () => {
    const actual = Object.keys(infoPlist).filter(key => key.endsWith('UsageDescription'));

    expect(actual.sort()).toEqual([...usageKeys].sort());
  });

  it.each(usageKeys)('has the same English text for %s in both files', key => {
    expect(english[key]).toBe(infoPlist[key]);
  });

  it.each(usageKeys)('translates %s into Portuguese', key => {
    expect(portuguese[key]).toEqual(expect.any(String));
    expect(portuguese[key]).not.toBe(english[key]);
  });

  it('compiles a handler for every permission that is requested', () => {
    const [, handlerList] = /setup_permissions\((.*?)\)/s.exec(readFileSync('ios/Podfile', 'utf8'));
    const actual = handlerList.toUpperCase().match(/\w+/g);
    const expected = Object.values(IOS_PERMISSIONS)
      .flat()
      .map(permission => getShortName(permission).replaceAll('_', ''));

    expect(actual.sort()).toEqual(expected.sort());
  });

  it('keeps the documents directory out of backups', () => {
    const appDelegate = readFileSync('ios/DashcamGPS/AppDelegate.swift', 'utf8');

    expect(appDelegate).toMatch(/^\s+excludeDocumentsFromBackup\(\)$/m);
    expect(appDelegate).toContain('isExcludedFromBackup = true');
  });

  it('declares in its privacy manifest what the server stores, and no tracking', () => {
    const privacyManifest = plist.parse(
      readFileSync('ios/DashcamGPS/PrivacyInfo.xcprivacy', 'utf8'),
    );
    const expected = [
      'AudioData',
      'EmailAddress',
      'Name',
      'OtherDataTypes',
      'PhotosorVideos',
      'PreciseLocation',
      'PurchaseHistory',
      'UserID',
    ].map(name => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
    }));

    expect(privacyManifest).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: expected,
    });
  });

  it('runs in the background for location only', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['location']);
  });

  it('refuses plain HTTP to the internet', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  it('registers every font', () => {
    expect(infoPlist.UIAppFonts).toEqual(fontFileNames);
  });

  it.each([...fontFileNames, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])(
    'copies %s into the app',
    fileName => {
      expect(xcodeProject).toContain(`/* ${fileName} in Resources */,`);
    },
  );
});
