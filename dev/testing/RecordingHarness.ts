import type {Coordinates, TrackPoint} from '@dashcam/core/tracks/trackPoint';

import {createServices, type Services} from '../../src/app/createServices';
import type {ActiveTrip} from '../../src/features/recording/ActiveTrip';
import type {Trip, VideoSegment} from '../../src/features/recording/entities';
import {readTrackPoints} from '../../src/features/recording/readTrackPoints';
import {selectSegments} from '../../src/features/recording/segmentQueries';
import {TRIP_COLUMNS} from '../../src/features/recording/tripQueries';
import type {LocationFix} from '../../src/platform/location';
import {
  createFakePlatform,
  type FakePlatform,
  type FakePlatformOptions,
  relaunchFakePlatform,
} from '../fakes/createFakePlatform';
import {createSyntheticVideoSource} from '../fakes/syntheticVideoSource';
import {offsetCoordinates} from '../simulator/displacement';
import {createTestPoint} from './createTestTrack';

/** The app's real services on a fake phone that drives east. */
export class RecordingHarness {
  position: Coordinates = createTestPoint();

  private constructor(
    readonly platform: FakePlatform,
    readonly services: Services,
  ) {}

  static async create(options: FakePlatformOptions = {}): Promise<RecordingHarness> {
    const platform = await createFakePlatform({
      videoSource: createSyntheticVideoSource(),
      ...options,
    });
    return new RecordingHarness(platform, await createServices(platform));
  }

  get activeTrip(): ActiveTrip {
    const {activeTrip} = this.services.recorder;
    if (!activeTrip) {
      throw new Error('No trip is running');
    }
    return activeTrip;
  }

  /** Kills the app. `whileClosed` changes the phone before the next launch. */
  async relaunch(whileClosed?: (platform: FakePlatform) => void): Promise<RecordingHarness> {
    const platform = await relaunchFakePlatform(this.platform);
    whileClosed?.(platform);
    return new RecordingHarness(platform, await createServices(platform));
  }

  async startTrip(): Promise<void> {
    await this.services.recorder.startTrip();
    await this.platform.clock.advance(0);
  }

  /** Runs timers without delivering a fix. */
  advanceSeconds(durationS: number): Promise<void> {
    return this.platform.clock.advance(durationS * 1000);
  }

  /** A fix at the current time and position, at 10 m/s. */
  createFix(overrides: Partial<LocationFix> = {}): LocationFix {
    const {latitude, longitude} = this.position;
    const point = createTestPoint({
      latitude,
      longitude,
      timestamp: this.platform.clock.getTimestamp(),
    });
    return {...point, altitudeDatum: 'sea_level', ...overrides};
  }

  /** Delivers one fix at the end of each second. */
  async drive(durationS: number, overrides: Partial<LocationFix> = {}): Promise<void> {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      await this.platform.clock.advance(1000);
      this.position = offsetCoordinates(this.position, {
        eastM: overrides.speedMps ?? 10,
        northM: 0,
      });
      await this.platform.location.emitFixes([this.createFix(overrides)]);
    }
  }

  async readLastTrip(): Promise<Trip> {
    const [trip] = await this.services.database.executeQuery<Trip>(
      `SELECT ${TRIP_COLUMNS} FROM trips ORDER BY started_at DESC LIMIT 1`,
    );
    if (!trip) {
      throw new Error('No trip is stored');
    }
    return trip;
  }

  /** The last trip's stored points. */
  async readPoints(): Promise<TrackPoint[]> {
    const {id: tripId} = await this.readLastTrip();
    const range = {tripId, fromTimestamp: 0, toTimestamp: Number.MAX_SAFE_INTEGER};
    return readTrackPoints(this.services.database, range);
  }

  /** Every segment that has started, oldest first. */
  readSegments(): Promise<VideoSegment[]> {
    return selectSegments(
      this.services.database,
      "WHERE state <> 'prepared' ORDER BY started_at, camera DESC",
    );
  }
}
