import {reaction} from 'mobx';

import {createServices, type Services} from '../../../src/app/createServices';
import {createFakePlatform, type FakePlatform} from '../../fakes/createFakePlatform';
import {SampleDataLoader} from '../../sampleData/SampleDataLoader';
import {type DriveControls, DriveSimulator} from '../../simulator/DriveSimulator';
import * as incidents from '../../simulator/incidents';
import {VEHICLE_PROFILES} from '../../simulator/vehicleProfiles';
import {ConditionsStore} from '../phoneConditions';
import {drawScene} from '../scene/drawScene';
import {advanceWorldTimeTo} from '../worldTime';
import {applyConditions} from './applyConditions';
import {ClockDriver} from './ClockDriver';
import {BrowserVideoProcessor} from './media/BrowserVideoProcessor';
import {type CameraPainter, createSceneVideoSource} from './media/sceneVideoSource';
import {PhoneDisk} from './PhoneDisk';
import {createCameraPreview} from './views/CameraPreview';
import {DateTimePicker} from './views/DateTimePicker';
import {createMapView} from './views/MapView';
import {VideoView} from './views/VideoView';

declare global {
  interface Window {
    /** Set in the phone's page once it has started. The panel and the tests reach it here. */
    phone?: SimulatedPhone;
  }
}

type BrowserPlatform = Omit<FakePlatform, 'videoProcessor'> & {
  videoProcessor: BrowserVideoProcessor;
};

const FULL_FRAME_RATE = 15;

/** One page load of a phone: the fakes, the vehicle that feeds them, and the app's services. */
export class SimulatedPhone {
  readonly platform: BrowserPlatform;
  readonly drive: DriveSimulator;
  /** For callers in another page, which cannot import this page's modules. */
  readonly incidents = incidents;

  private launchedServices: Services | null = null;

  private constructor(
    readonly conditions: ConditionsStore,
    readonly clockDriver: ClockDriver,
    private readonly disk: PhoneDisk,
    fakePlatform: FakePlatform,
  ) {
    const {camera, clock, fileSystem, httpClient} = fakePlatform;
    const paintCamera: CameraPainter = (context, cameraRole, monotonicMs) => {
      const timestamp = clock.getTimestamp() - clock.getMonotonicMs() + monotonicMs;
      drawScene(context, cameraRole, this.drive.getPose(monotonicMs), timestamp);
    };
    camera.videoSource = createSceneVideoSource(clock, paintCamera, () => this.getFrameRate());
    httpClient.fetchResponse = async (url, options) => {
      await clockDriver.synchronizeServerClock();
      return fetch(url, options);
    };
    this.platform = {
      ...fakePlatform,
      videoProcessor: new BrowserVideoProcessor(fileSystem, clock),
      CameraPreview: createCameraPreview(clockDriver, camera, paintCamera),
      DateTimePicker,
      MapView: createMapView(clockDriver, () => !conditions.values.isMapFailing),
      VideoView,
    };
    fakePlatform.appLifecycle.onRestart = () => void this.relaunchApp();
    fakePlatform.bluetooth.vehicle.getSpeedKmh = () => this.drive.speedMps * 3.6;
    applyConditions(conditions, fakePlatform);
    this.drive = new DriveSimulator(fakePlatform, () => this.getDriveControls());
    this.drive.distanceM = Number(sessionStorage.getItem(this.distanceKey));
    addEventListener('pagehide', () =>
      sessionStorage.setItem(this.distanceKey, String(this.drive.distanceM)),
    );

    // A page load is the app's process, and the system restarts an app when its language changes.
    reaction(
      () => `${conditions.values.appState === 'killed'} ${conditions.values.locale}`,
      () => void this.relaunchApp(),
    );
  }

  static async start(phoneId: string): Promise<SimulatedPhone> {
    const conditions = new ConditionsStore(phoneId);
    const clockDriver = new ClockDriver(() => conditions.values.timeScale);
    const {clock} = clockDriver;
    const disk = await PhoneDisk.open(phoneId, clock);
    const {fileSystem, secureStore, sqlite} = disk;
    const platform = await createFakePlatform({
      serverUrl: location.origin,
      clock,
      fileSystem,
      secureStore,
      sqlite,
    });
    const phone = new SimulatedPhone(conditions, clockDriver, disk, platform);
    await clockDriver.startClock();
    await phone.drive.emitFix();
    return phone;
  }

  get services(): Services {
    if (!this.launchedServices) {
      throw new Error('The app is not running');
    }
    return this.launchedServices;
  }

  async launchApp(): Promise<Services> {
    this.launchedServices = await createServices(this.platform);
    return this.launchedServices;
  }

  /** Ends the process without warning and reloads the page. */
  async relaunchApp(): Promise<void> {
    this.platform.clock.cancelAllTimers();
    advanceWorldTimeTo(this.platform.clock.getTimestamp());
    await this.disk.close();
    location.reload();
  }

  /** Like a reinstallation: the database, the files and the secure store are erased. */
  async eraseApp(): Promise<void> {
    await this.disk.erase();
    await this.relaunchApp();
  }

  loadSampleData(): Promise<void> {
    const loader = new SampleDataLoader(this.services, (path, blob, sizeBytes) =>
      this.disk.linkFile(path, blob, sizeBytes),
    );
    return loader.loadSampleData();
  }

  getDriveControls(): DriveControls {
    const {route, motion, speedKmh, hasTraffic, hasGpsSignal} = this.conditions.values;
    const vehicleType =
      route === 'auto' ? (this.launchedServices?.settings.values.vehicleType ?? 'car') : route;
    const isMoving =
      motion === 'always' || (motion === 'during_trip' && this.platform.location.isTracking);
    const cruiseSpeedKmh = speedKmh ?? VEHICLE_PROFILES[vehicleType].cruiseSpeedKmh;
    return {vehicleType, speedKmh: isMoving ? cruiseSpeedKmh : 0, hasTraffic, hasGpsSignal};
  }

  private get distanceKey(): string {
    return `distanceM:${this.conditions.phoneId}`;
  }

  /** Faster time records fewer frames, which keeps the encoder's real load about constant. */
  private getFrameRate(): number {
    const {timeScale} = this.conditions.values;
    return timeScale === 0 ? 1 : Math.max(1, FULL_FRAME_RATE / timeScale);
  }
}
