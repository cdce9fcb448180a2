import type {Database} from '../../database/Database';
import type {Device} from '../../platform/device';
import type {FileSystem} from '../../platform/fileSystem';
import type {VideoProcessor} from '../../platform/videoProcessor';
import {PHOTO_DIRECTORY} from '../storage/mediaDirectories';
import type {DayPhoto, Trip, VideoSegment} from './entities';
import {insertPhoto, readLastPhotoTimestamp} from './photoQueries';
import {readTrackPoints} from './readTrackPoints';
import type {RecordingNotifier} from './RecordingNotifier';

/** Events and restarts cut segments short, and not each of those needs a photo. */
const MIN_PHOTO_INTERVAL_MS = 30_000;
/** A late frame is the freshest one for people who follow the trip. */
const OFFSET_FROM_END_S = 1;
const MAX_POSITION_AGE_MS = 30_000;

interface PhotoExtractorDependencies {
  database: Database;
  device: Pick<Device, 'createUuid'>;
  fileSystem: Pick<FileSystem, 'getSizeBytes' | 'deleteFile'>;
  notifier: RecordingNotifier;
  videoProcessor: Pick<VideoProcessor, 'extractFrame'>;
}

/** Takes each minute's day photo from a finished segment. Cabin frames never become photos. */
export class PhotoExtractor {
  constructor(private readonly dependencies: PhotoExtractorDependencies) {}

  async extractPhoto(trip: Trip, segment: VideoSegment): Promise<void> {
    const {database, device, fileSystem, notifier, videoProcessor} = this.dependencies;
    if (segment.camera !== 'road' || segment.state !== 'complete' || !segment.localPath) {
      return;
    }
    const offsetS = Math.max(0, segment.durationS - OFFSET_FROM_END_S);
    const timestamp = Math.round(segment.startedAt + offsetS * 1000);
    const lastTimestamp = await readLastPhotoTimestamp(database, trip.id);
    if (lastTimestamp !== null && timestamp - lastTimestamp < MIN_PHOTO_INTERVAL_MS) {
      return;
    }
    const points = await readTrackPoints(database, {
      tripId: trip.id,
      fromTimestamp: timestamp - MAX_POSITION_AGE_MS,
      toTimestamp: timestamp,
    });
    const id = device.createUuid();
    const localPath = `${PHOTO_DIRECTORY}/${id}.jpg`;
    try {
      await videoProcessor.extractFrame(segment.localPath, offsetS, localPath);
      const photo: DayPhoto = {
        id,
        tripId: trip.id,
        timestamp,
        latitude: points.at(-1)?.latitude ?? null,
        longitude: points.at(-1)?.longitude ?? null,
        localPath,
        sizeBytes: (await fileSystem.getSizeBytes(localPath)) ?? 0,
      };
      await insertPhoto(database, photo);
      await notifier.notifyListeners('photoSaved', {trip, photo});
    } catch (error) {
      await fileSystem.deleteFile(localPath);
      throw error;
    }
  }
}
