import type {Platform} from '../../src/platform/platform';
import {FakeBillingProvider} from '../billing/FakeBillingProvider';
import {FakeBluetoothProvider} from '../obd/FakeBluetoothProvider';
import {FakeAccelerometer} from './FakeAccelerometer';
import {FakeAppLifecycle} from './FakeAppLifecycle';
import {FakeBatteryMonitor} from './FakeBatteryMonitor';
import {FakeCameraProvider} from './FakeCameraProvider';
import {FakeClock} from './FakeClock';
import {FakeDevice, type OperatingSystem} from './FakeDevice';
import {FakeFileSystem} from './FakeFileSystem';
import {FakeHttpClient} from './FakeHttpClient';
import {FakeLocationProvider} from './FakeLocationProvider';
import {FakeNetworkMonitor} from './FakeNetworkMonitor';
import {FakePermissionProvider} from './FakePermissionProvider';
import {FakeSecureStore} from './FakeSecureStore';
import {FakeShareSheet} from './FakeShareSheet';
import {FakeVideoProcessor} from './FakeVideoProcessor';
import {type Latencies, NO_LATENCIES} from './latencies';
import {SqlJsConnection} from './SqlJsConnection';
import {createBlankVideoSource, type VideoSource} from './videoSource';

export interface FakePlatform extends Platform {
  accelerometer: FakeAccelerometer;
  appLifecycle: FakeAppLifecycle;
  battery: FakeBatteryMonitor;
  billing: FakeBillingProvider;
  bluetooth: FakeBluetoothProvider;
  camera: FakeCameraProvider;
  clock: FakeClock;
  device: FakeDevice;
  fileSystem: FakeFileSystem;
  httpClient: FakeHttpClient;
  latencies: Latencies;
  location: FakeLocationProvider;
  network: FakeNetworkMonitor;
  permissions: FakePermissionProvider;
  secureStore: FakeSecureStore;
  shareSheet: FakeShareSheet;
  sqlite: SqlJsConnection;
  videoProcessor: FakeVideoProcessor;
}

export interface FakePlatformOptions {
  serverUrl?: string;
  operatingSystem?: OperatingSystem;
  latencies?: Latencies;
  clock?: FakeClock;
  fileSystem?: FakeFileSystem;
  secureStore?: FakeSecureStore;
  sqlite?: SqlJsConnection;
  videoSource?: VideoSource;
}

/** A phone in the foreground, on Wi-Fi, with every permission granted and views that draw nothing. */
export async function createFakePlatform(options: FakePlatformOptions = {}): Promise<FakePlatform> {
  const {
    serverUrl = 'http://server.invalid',
    operatingSystem = 'ios',
    latencies = NO_LATENCIES,
    clock = new FakeClock(),
    fileSystem = new FakeFileSystem(),
    secureStore = new FakeSecureStore(),
    sqlite = await SqlJsConnection.open(),
    videoSource = createBlankVideoSource(),
  } = options;
  const appLifecycle = new FakeAppLifecycle();
  const device = new FakeDevice();
  const network = new FakeNetworkMonitor();
  const permissions = new FakePermissionProvider();
  const hardware = {appLifecycle, clock, device, fileSystem, latencies, permissions};
  device.setOperatingSystem(operatingSystem);
  clock.areAppTimersSuspended = () =>
    device.operatingSystem === 'android' && !appLifecycle.isForeground();
  return {
    serverUrl,
    mapTileSource: {
      tileJsonUrl: `${serverUrl}/basemap/tiles.json`,
      glyphsUrl: null,
      fontName: 'Inter-Medium',
      attribution: '© OpenStreetMap contributors',
    },

    accelerometer: new FakeAccelerometer(device, appLifecycle),
    appLifecycle,
    battery: new FakeBatteryMonitor(),
    billing: new FakeBillingProvider(clock),
    bluetooth: new FakeBluetoothProvider(clock),
    camera: new FakeCameraProvider(hardware, videoSource),
    clock,
    device,
    fileSystem,
    httpClient: new FakeHttpClient(clock, network, fileSystem),
    latencies,
    location: new FakeLocationProvider(permissions, appLifecycle),
    network,
    permissions,
    secureStore,
    shareSheet: new FakeShareSheet(fileSystem),
    sqlite,
    videoProcessor: new FakeVideoProcessor(hardware),

    CameraPreview: () => null,
    DateTimePicker: () => null,
    MapView: () => null,
    VideoView: () => null,
  };
}

/**
 * Kills the process that runs on `platform` and returns the platform of the next launch. Files,
 * committed rows, the secure store, purchases, the date, the permissions and the connection carry over.
 */
export async function relaunchFakePlatform(platform: FakePlatform): Promise<FakePlatform> {
  const {clock, fileSystem} = platform;
  clock.cancelAllTimers();
  const databaseFile = platform.sqlite.kill();
  const nextPlatform = await createFakePlatform({
    serverUrl: platform.serverUrl,
    operatingSystem: platform.device.operatingSystem,
    latencies: platform.latencies,
    clock: new FakeClock({timestamp: clock.getTimestamp(), timeZone: clock.timeZone}),
    fileSystem: new FakeFileSystem(new Map(fileSystem.files)),
    secureStore: new FakeSecureStore(new Map(platform.secureStore.items)),
    sqlite: await SqlJsConnection.open(databaseFile),
    videoSource: platform.camera.videoSource,
  });
  nextPlatform.billing.account = platform.billing.account;
  nextPlatform.fileSystem.capacityBytes = fileSystem.capacityBytes;
  nextPlatform.httpClient.fetchResponse = platform.httpClient.fetchResponse;
  nextPlatform.location.lastKnownFix = platform.location.lastKnownFix;
  nextPlatform.location.notification = platform.location.notification;
  nextPlatform.network.connectionType = platform.network.connectionType;
  nextPlatform.permissions.statuses = {...platform.permissions.statuses};
  return nextPlatform;
}
