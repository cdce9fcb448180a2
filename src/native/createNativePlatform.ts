import {Platform as OperatingSystem} from 'react-native';

import type {MapTileSource} from '../platform/mapView';
import type {Platform} from '../platform/platform';
import {NativeBillingProvider} from './billing/NativeBillingProvider';
import {NativeBluetoothProvider} from './bluetooth/NativeBluetoothProvider';
import {NativeCameraProvider} from './camera/NativeCameraProvider';
import {PreviewOutputStore} from './camera/PreviewOutputStore';
import {NativeFileSystem} from './files/NativeFileSystem';
import {NativeSqliteConnection} from './files/NativeSqliteConnection';
import {NativeVideoProcessor} from './files/NativeVideoProcessor';
import {NativeLocationProvider} from './location/NativeLocationProvider';
import {NativeAccelerometer} from './NativeAccelerometer';
import {nativeAppLifecycle} from './nativeAppLifecycle';
import {nativeBatteryMonitor} from './nativeBatteryMonitor';
import {nativeClock} from './nativeClock';
import {NativeDevice} from './NativeDevice';
import {nativeSecureStore} from './nativeSecureStore';
import {nativeShareSheet} from './nativeShareSheet';
import {NativeHttpClient} from './network/NativeHttpClient';
import {NativeNetworkMonitor} from './network/NativeNetworkMonitor';
import {NativePermissionProvider} from './permissions/NativePermissionProvider';
import {AndroidDateTimePicker} from './views/AndroidDateTimePicker';
import {createCameraPreview} from './views/createCameraPreview';
import {createVideoView} from './views/createVideoView';
import {IosDateTimePicker} from './views/IosDateTimePicker';
import {NativeMapView} from './views/NativeMapView';

/** `babel.config.js` replaces this name with the result of `scripts/buildConfiguration.js`. */
declare const BUILD_CONFIGURATION: {serverUrl: string; mapTileSource: MapTileSource};

export function createNativePlatform(): Platform {
  const previews = new PreviewOutputStore();
  return {
    ...BUILD_CONFIGURATION,

    accelerometer: new NativeAccelerometer(nativeAppLifecycle),
    appLifecycle: nativeAppLifecycle,
    battery: nativeBatteryMonitor,
    billing: new NativeBillingProvider(OperatingSystem.OS === 'ios' ? 'app_store' : 'play_store'),
    bluetooth: new NativeBluetoothProvider(),
    camera: new NativeCameraProvider(previews),
    clock: nativeClock,
    device: new NativeDevice(nativeAppLifecycle),
    fileSystem: new NativeFileSystem(),
    httpClient: new NativeHttpClient(),
    location: new NativeLocationProvider(),
    network: new NativeNetworkMonitor(),
    permissions: new NativePermissionProvider(),
    secureStore: nativeSecureStore,
    shareSheet: nativeShareSheet,
    sqlite: new NativeSqliteConnection(),
    videoProcessor: new NativeVideoProcessor(),

    CameraPreview: createCameraPreview(previews),
    DateTimePicker: OperatingSystem.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    MapView: NativeMapView,
    VideoView: createVideoView(previews),
  };
}
