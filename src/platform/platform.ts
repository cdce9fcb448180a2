import type {ComponentType} from 'react';

import type {Accelerometer} from './accelerometer';
import type {AppLifecycle} from './appLifecycle';
import type {BatteryMonitor} from './battery';
import type {BillingProvider} from './billing';
import type {BluetoothProvider} from './bluetooth';
import type {CameraPreviewProps, CameraProvider} from './camera';
import type {Clock} from './clock';
import type {DateTimePickerProps} from './dateTimePicker';
import type {Device} from './device';
import type {FileSystem} from './fileSystem';
import type {HttpClient} from './httpClient';
import type {LocationProvider} from './location';
import type {MapTileSource, MapViewProps} from './mapView';
import type {NetworkMonitor} from './network';
import type {PermissionProvider} from './permissions';
import type {SecureStore} from './secureStore';
import type {ShareSheet} from './shareSheet';
import type {SqliteConnection} from './sqlite';
import type {VideoProcessor} from './videoProcessor';
import type {VideoViewProps} from './videoView';

/** Everything that the app needs from the device. Each entry point builds one and passes it in. */
export interface Platform {
  /** The server's origin, without a trailing slash. */
  serverUrl: string;
  mapTileSource: MapTileSource;

  accelerometer: Accelerometer;
  appLifecycle: AppLifecycle;
  battery: BatteryMonitor;
  billing: BillingProvider;
  bluetooth: BluetoothProvider;
  camera: CameraProvider;
  clock: Clock;
  device: Device;
  fileSystem: FileSystem;
  httpClient: HttpClient;
  location: LocationProvider;
  network: NetworkMonitor;
  permissions: PermissionProvider;
  secureStore: SecureStore;
  shareSheet: ShareSheet;
  sqlite: SqliteConnection;
  videoProcessor: VideoProcessor;

  CameraPreview: ComponentType<CameraPreviewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  VideoView: ComponentType<VideoViewProps>;
}
