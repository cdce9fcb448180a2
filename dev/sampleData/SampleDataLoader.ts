import type {CameraRole} from '@dashcam/core/cameraRole';
import {isCrashKind} from '@dashcam/core/events/eventKind';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import {DateTime} from 'luxon';

import type {Services} from '../../src/app/createServices';
import type {QueryExecutor} from '../../src/database/Database';
import {
  saveClipFile,
  saveEventRecord,
  saveThumbnailPath,
} from '../../src/features/events/eventQueries';
import type {Trip, VideoSegment} from '../../src/features/recording/entities';
import {insertPhoto} from '../../src/features/recording/photoQueries';
import {saveSegment} from '../../src/features/recording/segmentQueries';
import {findTrip} from '../../src/features/recording/tripQueries';
import {PHOTO_DIRECTORY, SEGMENT_DIRECTORY} from '../../src/features/storage/mediaDirectories';
import {VEHICLE_PROFILES} from '../simulator/vehicleProfiles';
import {createTestEventRecord} from '../testing/createTestEventRecord';
import {createTestSegment, saveTestTrip} from '../testing/saveTestTrip';
import {selectPalette} from '../web/scene/palettes';
import {createSampleTrack, getEventOffsetS} from './createSampleTrack';
import {CLIP_DURATION_S, encodeFootage, type Footage} from './encodeFootage';
import {SAMPLE_TRIPS, type SampleEvent, type SampleTrip} from './sampleTrips';

/** The sizes of a phone's files at 720p, and a storage cap that holds them all. */
const SEGMENT_SIZE_BYTES = 30e6;
const PHOTO_SIZE_BYTES = 120e3;
const CLIP_SIZE_BYTES = 3e6;
const MIN_STORAGE_CAP_GB = 32;

/** Creates a file that holds `blob`, padded to `sizeBytes`. Many files share one blob. */
type FileLinker = (path: string, blob: Blob, sizeBytes: number) => void;

interface TripContext {
  transaction: QueryExecutor;
  sample: SampleTrip;
  trip: Trip;
  points: TrackPoint[];
}

/** Stores `SAMPLE_TRIPS` as guest trips, which upload nothing until they are adopted. */
export class SampleDataLoader {
  private readonly footageByScene = new Map<string, Promise<Footage>>();

  constructor(
    private readonly services: Services,
    private readonly linkFile: FileLinker,
  ) {}

  /** Skips the trips that an earlier call stored. */
  async loadSampleData(): Promise<void> {
    const {database, events, history, settings, storage} = this.services;
    const storageCapGb = Math.max(settings.values.storageCapGb, MIN_STORAGE_CAP_GB);
    await settings.updateSettings({storageCapGb});
    for (const [index, sample] of SAMPLE_TRIPS.entries()) {
      const tripId = `5a3b1e00-0000-4000-8000-${String(index).padStart(12, '0')}`;
      if (!(await findTrip(database, tripId))) {
        await database.runTransaction(transaction => this.saveTrip(transaction, tripId, sample));
      }
    }
    events.publishChange();
    await history.summarizer.refreshSummaries();
    await storage.refreshUsage();
  }

  private async saveTrip(
    transaction: QueryExecutor,
    id: string,
    sample: SampleTrip,
  ): Promise<void> {
    const {clock} = this.services.platform;
    const {vehicleType, daysAgo, startTime, minuteCount} = sample;
    const timeZone = clock.getTimeZone();
    const date = DateTime.fromMillis(clock.getTimestamp(), {zone: timeZone}).minus({days: daysAgo});
    const start = DateTime.fromISO(`${date.toISODate()}T${startTime}`, {zone: timeZone});
    const course = VEHICLE_PROFILES[vehicleType].createCourse();
    const points = createSampleTrack(sample, course, start.toMillis());
    const trip = await saveTestTrip(transaction, points, {
      id,
      vehicleType,
      timeZone,
      utcOffsetMinutes: start.offset,
      endedAt: start.plus({minutes: minuteCount}).toMillis(),
    });
    const context = {transaction, sample, trip, points};
    for (let minute = 0; minute < minuteCount; minute++) {
      if (!sample.backgroundMinutes?.includes(minute)) {
        await this.saveVideo(context, minute, 'road');
        await this.savePhoto(context, minute);
        if (sample.hasCabinCamera) {
          await this.saveVideo(context, minute, 'cabin');
        }
      }
    }
    for (const event of sample.events ?? []) {
      await this.saveEvent(context, event);
    }
  }

  private async saveVideo(context: TripContext, minute: number, camera: CameraRole): Promise<void> {
    const {transaction, sample, trip} = context;
    const id = crypto.randomUUID();
    const state = minute === sample.damagedMinute ? 'damaged' : 'complete';
    const segment: VideoSegment = createTestSegment(trip, minute, {
      id,
      camera,
      state: sample.isOverwritten ? 'overwritten' : state,
      localPath: sample.isOverwritten ? null : `${SEGMENT_DIRECTORY}/${id}.mp4`,
      sizeBytes: SEGMENT_SIZE_BYTES,
      hasAudio: false,
      isProtected: (sample.events ?? []).some(
        event => event.minute === minute && isCrashKind(event.kind),
      ),
    });
    await saveSegment(transaction, segment);
    if (segment.localPath !== null) {
      const footage = await this.getFootage(trip, camera, segment.startedAt);
      const blob = state === 'damaged' ? new Blob() : footage.segment;
      this.linkFile(segment.localPath, blob, SEGMENT_SIZE_BYTES);
    }
  }

  private async savePhoto({transaction, trip, points}: TripContext, minute: number): Promise<void> {
    const point = points[minute * 60 + 59];
    if (point) {
      const id = crypto.randomUUID();
      const localPath = `${PHOTO_DIRECTORY}/${id}.jpg`;
      const photo = {...point, id, tripId: trip.id, localPath, sizeBytes: PHOTO_SIZE_BYTES};
      await insertPhoto(transaction, photo);
      await this.linkPhoto(localPath, trip, point.timestamp);
    }
  }

  private async saveEvent(
    {transaction, trip, points}: TripContext,
    event: SampleEvent,
  ): Promise<void> {
    const offsetS = getEventOffsetS(event);
    const point = points[offsetS];
    if (!point) {
      throw new Error(`minute (${event.minute}) is past the end of the trip`);
    }
    const {timestamp, latitude, longitude, speedMps} = point;
    const {id: tripId, vehicleType, timeZone} = trip;
    const id = crypto.randomUUID();
    const clipStartedAt = timestamp - (CLIP_DURATION_S / 2) * 1000;
    const record = createTestEventRecord({
      ...{id, tripId, vehicleType, timeZone, timestamp, latitude, longitude, speedMps},
      kind: event.kind,
      peakG: event.peakG,
      route: points.slice(Math.max(0, offsetS - 60), offsetS + 11),
      clipSpans: [{offsetS: 0, durationS: CLIP_DURATION_S, timestamp: clipStartedAt}],
    });
    const clipFile = {path: `events/${id}.mp4`, sizeBytes: CLIP_SIZE_BYTES};
    const thumbnailPath = `events/${id}.jpg`;
    await saveEventRecord(transaction, record);
    await saveClipFile(transaction, id, clipFile);
    await saveThumbnailPath(transaction, id, thumbnailPath);
    const {clip} = await this.getFootage(trip, 'road', timestamp);
    this.linkFile(clipFile.path, clip, CLIP_SIZE_BYTES);
    await this.linkPhoto(thumbnailPath, trip, timestamp);
  }

  private async linkPhoto(path: string, trip: Trip, timestamp: number): Promise<void> {
    const {photos} = await this.getFootage(trip, 'road', timestamp);
    const photo = photos[Math.floor(timestamp / 60_000) % photos.length];
    this.linkFile(path, photo ?? new Blob(), PHOTO_SIZE_BYTES);
  }

  private getFootage(trip: Trip, camera: CameraRole, timestamp: number): Promise<Footage> {
    const {terrain} = VEHICLE_PROFILES[trip.vehicleType];
    const scene = [camera, terrain, selectPalette(new Date(timestamp).getHours()).sky].join();
    const footage = this.footageByScene.get(scene) ?? encodeFootage(camera, terrain, timestamp);
    this.footageByScene.set(scene, footage);
    return footage;
  }
}
