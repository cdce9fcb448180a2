import {encodeTrackChunk, TRACK_CHUNK_POINT_COUNT} from '@dashcam/core/tracks/trackChunk';

import type {Database} from '../../src/database/Database';
import {openDatabase} from '../../src/database/openDatabase';
import {VISIBLE_TRIP_CONDITION} from '../../src/features/account/tripVisibility';
import type {TrackChunk, Trip} from '../../src/features/recording/entities';
import {RecordingNotifier} from '../../src/features/recording/RecordingNotifier';
import {insertTrackChunk} from '../../src/features/recording/trackQueries';
import {saveTrip, TRIP_COLUMNS} from '../../src/features/recording/tripQueries';
import {SettingsStore} from '../../src/features/settings/SettingsStore';
import {createSyncServices, type SyncServices} from '../../src/features/sync/createSyncServices';
import {startSync} from '../../src/features/sync/startSync';
import {createFakePlatform, type FakePlatform} from '../fakes/createFakePlatform';
import {createTestTrack} from './createTestTrack';
import {StubApi, TEST_EMAIL} from './StubApi';

const CHUNK_DURATION_MS = TRACK_CHUNK_POINT_COUNT * 1000;

/** The account and sync services on a fake platform. Trips are written as rows, with no recorder. */
export class SyncTestPhone {
  private constructor(
    readonly platform: FakePlatform,
    readonly database: Database,
    readonly services: SyncServices,
    readonly recorder: {isTripActive: boolean},
    readonly recordingNotifier: RecordingNotifier,
  ) {}

  static async launch(platform: FakePlatform): Promise<SyncTestPhone> {
    const database = await openDatabase(platform.sqlite);
    const recordingNotifier = new RecordingNotifier();
    const recorder = {isTripActive: false};
    const services = await createSyncServices({
      platform,
      database,
      settings: await SettingsStore.load(database),
      recordingNotifier,
      isTripActive: () => recorder.isTripActive,
    });
    startSync(platform, services);
    await platform.clock.settle();
    return new SyncTestPhone(platform, database, services, recorder, recordingNotifier);
  }

  async signIn(email = TEST_EMAIL, code = '123456'): Promise<void> {
    await this.services.accountManager.signIn(email, code);
    await this.platform.clock.settle();
  }

  /** A trip of the current user that started `minutesAgo` and has no route yet. */
  async startTrip(minutesAgo = 600): Promise<Trip> {
    const trip: Trip = {
      id: this.platform.device.createUuid(),
      accountId: this.services.account.accountId,
      vehicleType: 'car',
      state: 'recording',
      startedAt: this.platform.clock.getTimestamp() - minutesAgo * 60_000,
      endedAt: null,
      timeZone: 'America/Sao_Paulo',
      utcOffsetMinutes: -180,
      distanceM: 0,
      maxSpeedMps: 0,
      elevationGainM: 0,
    };
    await saveTrip(this.database, trip);
    return trip;
  }

  /** Commits a minute of route without the notification, as when a kill falls between the two. */
  async storeChunk(trip: Trip, sequenceNumber: number): Promise<TrackChunk> {
    const startedAt = trip.startedAt + sequenceNumber * CHUNK_DURATION_MS;
    const chunk = {
      tripId: trip.id,
      sequenceNumber,
      fromTimestamp: startedAt,
      toTimestamp: startedAt + CHUNK_DURATION_MS - 1000,
      pointCount: TRACK_CHUNK_POINT_COUNT,
      data: encodeTrackChunk(createTestTrack({pointCount: TRACK_CHUNK_POINT_COUNT, startedAt})),
    };
    await insertTrackChunk(this.database, chunk);
    return chunk;
  }

  async sealChunk(trip: Trip, sequenceNumber: number): Promise<void> {
    const chunk = await this.storeChunk(trip, sequenceNumber);
    await this.recordingNotifier.notifyListeners('chunkSealed', {trip, chunk});
    await this.platform.clock.settle();
  }

  async recordTrip(chunkCount = 1, minutesAgo?: number): Promise<Trip> {
    const runningTrip = await this.startTrip(minutesAgo);
    for (let sequenceNumber = 0; sequenceNumber < chunkCount; sequenceNumber++) {
      await this.storeChunk(runningTrip, sequenceNumber);
    }
    const endedAt = runningTrip.startedAt + chunkCount * CHUNK_DURATION_MS;
    const trip: Trip = {...runningTrip, state: 'ended', endedAt};
    await saveTrip(this.database, trip);
    await this.recordingNotifier.notifyListeners('tripEnded', {trip, isRecovered: false});
    await this.platform.clock.settle();
    return trip;
  }

  listVisibleTrips(): Promise<Trip[]> {
    return this.database.executeQuery<Trip>(
      `SELECT ${TRIP_COLUMNS} FROM trips WHERE ${VISIBLE_TRIP_CONDITION} ORDER BY started_at`,
      [this.services.account.accountId],
    );
  }

  /** The requests with `method` that reached the server and whose URL contains `path`. */
  countRequests({method, path}: {method: string; path: string}): number {
    return this.platform.httpClient.requests.filter(
      request => request.method === method && request.url.includes(path),
    ).length;
  }
}

/** A guest's phone whose requests are answered by `stubApi`. */
export async function launchStubbedPhone(): Promise<{phone: SyncTestPhone; stubApi: StubApi}> {
  const platform = await createFakePlatform();
  const stubApi = new StubApi(platform);
  return {phone: await SyncTestPhone.launch(platform), stubApi};
}
