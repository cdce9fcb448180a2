import type {Database} from '../../database/Database';
import type {FileSystem} from '../../platform/fileSystem';
import {findSegment} from '../recording/segmentQueries';
import type {MediaFile, MediaUploader} from '../sync/MediaUploader';
import {hasErrorCode} from '../sync/requestErrors';
import type {UploadContext} from '../sync/uploadJob';
import {findPhoto} from './backlogQueries';
import {type CloudCopy, type CloudCopyKey, getLightCopyPath} from './cloudCopy';
import {findCloudCopy, updateCloudCopy} from './cloudCopyQueries';

interface UploadDependencies {
  platform: {fileSystem: Pick<FileSystem, 'deleteFile' | 'getSizeBytes'>};
  database: Database;
  mediaUploader: Pick<MediaUploader, 'uploadMedia'>;
}

/** Runs the upload job of a photo or of a light copy. */
export async function uploadCloudCopy(
  {platform: {fileSystem}, database, mediaUploader}: UploadDependencies,
  key: CloudCopyKey,
  context: UploadContext,
): Promise<void> {
  const copy = await findCloudCopy(database, key);
  if (copy?.state !== 'queued') {
    return;
  }
  const file = await (copy.kind === 'photo' ? describePhoto : describeLightCopy)(database, copy);
  let result: CloudCopy = {...copy, state: 'removed'};
  if (file && (await fileSystem.getSizeBytes(file.path))) {
    try {
      result = {...copy, state: 'stored', ...(await mediaUploader.uploadMedia(file, context))};
    } catch (error) {
      if (!hasErrorCode(error, 'record_deleted', 'record_expired')) {
        throw error;
      }
    }
  }
  await updateCloudCopy(database, result, 'queued');
  if (copy.kind === 'light_copy') {
    await fileSystem.deleteFile(getLightCopyPath(copy.mediaId));
  }
}

async function describePhoto(database: Database, copy: CloudCopy): Promise<MediaFile | null> {
  const photo = await findPhoto(database, copy.mediaId);
  if (!photo?.localPath) {
    return null;
  }
  const {localPath, timestamp, latitude, longitude} = photo;
  const position = latitude === null || longitude === null ? null : {latitude, longitude};
  return {...copy, path: localPath, camera: 'road', timestamp, durationS: null, position};
}

async function describeLightCopy(database: Database, copy: CloudCopy): Promise<MediaFile | null> {
  const segment = await findSegment(database, copy.mediaId);
  return (
    segment && {
      ...copy,
      path: getLightCopyPath(segment.id),
      camera: segment.camera,
      timestamp: Math.round(segment.startedAt),
      durationS: segment.durationS,
      position: null,
    }
  );
}
