import type {VehicleType} from '@dashcam/core/vehicleType';
import {action, computed, makeObservable, observable, reaction, runInAction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import {startInterval} from '../../concurrency/startInterval';
import {writeWithRetry} from '../../concurrency/writeWithRetry';
import type {Database} from '../../database/Database';
import type {VideoOrientation} from '../../platform/camera';
import type {Clock} from '../../platform/clock';
import type {TrackingNotification} from '../../platform/location';
import type {Platform} from '../../platform/platform';
import type {Unsubscribe} from '../../platform/subscription';
import type {PermissionsStore} from '../permissions/PermissionsStore';
import type {SettingsStore} from '../settings/SettingsStore';
import type {StorageStore} from '../storage/StorageStore';
import {BatteryGuard} from './camera/BatteryGuard';
import type {DualCameraAccess} from './camera/DualCameraAccess';
import {TripVideo, type VideoWarning} from './camera/TripVideo';
import type {Trip, VideoSegment} from './entities';
import type {RecordingNotifier} from './RecordingNotifier';
import {BackgroundGapMeter} from './route/BackgroundGapMeter';
import {LocationTracker} from './route/LocationTracker';
import {RouteLogger} from './route/RouteLogger';
import {Telemetry} from './route/Telemetry';
import type {TouchLock} from './TouchLock';
import type {TripClock} from './TripClock';
import {saveTrip} from './tripQueries';
import type {TripReport} from './TripReportStore';

const CONDITION_CHECK_INTERVAL_MS = 15_000;
const PAUSE_BANNER_DURATION_MS = 15_000;
/** An event's 10 s of pre-roll, with a margin for the time that detection takes. */
const PRE_ROLL_RETENTION_MS = 30_000;

export type TripWarning = VideoWarning | 'camera_paused' | 'location_off' | 'route_unsaved';

export interface ActiveTripDependencies extends Pick<
  Platform,
  'appLifecycle' | 'battery' | 'camera' | 'clock' | 'device' | 'fileSystem' | 'location'
> {
  backgroundTimers: Pick<Clock, 'setTimeout'>;
  database: Database;
  dualCamera: DualCameraAccess;
  notifier: RecordingNotifier;
  permissions: PermissionsStore;
  settings: Pick<SettingsStore, 'values'>;
  storage: StorageStore;
  touchLock: TouchLock;
  getTrackingNotification: () => TrackingNotification;
  publishSegment: (trip: Trip, segment: VideoSegment) => Promise<void>;
}

/** One trip from Start to Stop. Its route and its video run independently of each other. */
export class ActiveTrip {
  readonly telemetry: Telemetry;
  readonly video: TripVideo;
  private isForeground = true;
  private isPauseBannerVisible = false;
  private readonly batteryGuard: BatteryGuard;
  private readonly gapMeter = new BackgroundGapMeter();
  private readonly routeLogger: RouteLogger;
  private readonly locationTracker: LocationTracker;
  private subscriptions: Unsubscribe[] = [];
  private cancelBannerTimer: Unsubscribe | null = null;

  constructor(
    private readonly dependencies: ActiveTripDependencies,
    private readonly initialTrip: Trip,
    readonly tripClock: TripClock,
    orientation: VideoOrientation,
  ) {
    this.telemetry = new Telemetry(dependencies.clock);
    this.batteryGuard = new BatteryGuard(dependencies.battery);
    makeObservable<this, 'isForeground' | 'isPauseBannerVisible' | 'setForeground'>(this, {
      isForeground: observable,
      isPauseBannerVisible: observable,
      trip: computed,
      warnings: computed,
      setForeground: action,
    });
    this.routeLogger = new RouteLogger({
      ...dependencies,
      tripClock,
      gapMeter: this.gapMeter,
      telemetry: this.telemetry,
      getTrip: () => this.trip,
    });
    this.locationTracker = new LocationTracker({
      ...dependencies,
      onFixes: fixes => this.routeLogger.handleFixes(fixes),
    });
    this.video = new TripVideo({
      ...dependencies,
      tripClock,
      orientation,
      tripId: initialTrip.id,
      batteryGuard: this.batteryGuard,
      isForeground: () => this.isForeground,
      onSegmentFinished: async segment => {
        await dependencies.publishSegment(this.trip, segment);
        void this.reclaimSpace();
      },
    });
  }

  /** With its state and totals as of now. */
  get trip(): Trip {
    const {distanceM, maxSpeedMps, elevationGainM} = this.telemetry.readings;
    const state = this.isForeground ? 'recording' : 'paused';
    return {...this.initialTrip, state, distanceM, maxSpeedMps, elevationGainM};
  }

  get vehicleType(): VehicleType {
    return this.initialTrip.vehicleType;
  }

  /** In order of priority. The route's come first, since the status chip reports lost video too. */
  get warnings(): TripWarning[] {
    const warnings: (TripWarning | false)[] = [
      this.isPauseBannerVisible && 'camera_paused',
      this.locationTracker.isUnavailable && 'location_off',
      this.routeLogger.hasUnsavedPoints && 'route_unsaved',
      ...this.video.warnings,
    ];
    return warnings.filter(warning => warning !== false);
  }

  getElapsedS(): number {
    return Math.floor((this.tripClock.getTimestamp() - this.initialTrip.startedAt) / 1000);
  }

  async start(): Promise<void> {
    const {appLifecycle, battery, clock, device} = this.dependencies;
    this.subscriptions = [
      appLifecycle.subscribe(isForeground => this.setForeground(isForeground)),
      battery.subscribe(status => this.batteryGuard.updateStatus(status)),
      startInterval(clock, () => void this.checkConditions(), CONDITION_CHECK_INTERVAL_MS),
    ];
    this.setForeground(appLifecycle.isForeground());
    await this.batteryGuard.refreshStatus();
    this.video.controller.start();
    void this.reclaimSpace();
    this.subscriptions.push(
      reaction(
        () => this.video.status === 'route_only',
        hasLostVideo => hasLostVideo && device.playHaptic('warning'),
      ),
    );
    await this.locationTracker.ensureTracking();
  }

  async stop(): Promise<TripReport> {
    const {clock, database} = this.dependencies;
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelBannerTimer?.();
    await Promise.all([this.routeLogger.close(), this.video.controller.stop()]);
    await this.locationTracker.stop();
    this.telemetry.stop();

    const lastPointTimestamp = this.telemetry.latestPoint?.timestamp ?? 0;
    const endedAt = Math.max(this.tripClock.getTimestamp(), lastPointTimestamp);
    const trip: Trip = {...this.trip, state: 'ended', endedAt};
    const isSaved = await writeWithRetry(clock, async () => {
      await this.routeLogger.sealRoute();
      await saveTrip(database, trip);
    });
    if (!isSaved) {
      return {type: 'unsaved', trip};
    }
    const gapMs = this.gapMeter.getGapMs(endedAt);
    return gapMs > 0 ? {type: 'background_gap', trip, gapMs} : {type: 'saved', trip};
  }

  private setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) {
      return;
    }
    this.isForeground = isForeground;
    this.tripClock.setForeground(isForeground);
    this.gapMeter.setForeground(isForeground, this.tripClock.getTimestamp());
    void logFailure('Saving the trip state', saveTrip(this.dependencies.database, this.trip));
    if (isForeground) {
      this.video.faults.clearFailures();
      this.showPauseBanner();
      void this.checkConditions();
    }
  }

  private showPauseBanner(): void {
    this.isPauseBannerVisible = this.video.configuration !== null;
    this.cancelBannerTimer?.();
    this.cancelBannerTimer = this.dependencies.clock.setTimeout(() => {
      runInAction(() => {
        this.isPauseBannerVisible = false;
      });
    }, PAUSE_BANNER_DURATION_MS);
  }

  /** Polls what changes without an event: battery, free space and location services. */
  private async checkConditions(): Promise<void> {
    await this.batteryGuard.refreshStatus();
    await this.reclaimSpace();
    await this.routeLogger.flushPoints();
    if (this.isForeground) {
      await this.locationTracker.ensureTracking();
    }
  }

  private reclaimSpace(): Promise<void> {
    const toTimestamp = this.tripClock.getTimestamp();
    const fromTimestamp = toTimestamp - PRE_ROLL_RETENTION_MS;
    const preRoll = {tripId: this.initialTrip.id, fromTimestamp, toTimestamp};
    return logFailure('Loop deletion', this.dependencies.storage.reclaimSpace(preRoll));
  }
}
