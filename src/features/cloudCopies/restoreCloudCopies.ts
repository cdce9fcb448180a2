import {type CloudMedia, mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {DAY_MS} from '@dashcam/core/durations';
import {RECORDING_RETENTION_DAYS} from '@dashcam/core/plans/retention';

import type {Database, QueryExecutor} from '../../database/Database';
import {insertPhoto} from '../recording/photoQueries';
import {findSegment, saveSegment} from '../recording/segmentQueries';
import {findTrip} from '../recording/tripQueries';
import type {ApiClient} from '../sync/ApiClient';
import {DOWNLOAD_TIMEOUT_MS, type RestoreContext} from '../sync/CloudRestore';
import {fetchAllPages} from '../sync/fetchAllPages';
import {hasRestoredTrip} from './backlogQueries';
import {CLOUD_COPY_KINDS, type CloudCopyKind} from './cloudCopy';
import {findCloudCopy, saveCloudCopy, selectCloudCopies, updateCloudCopy} from './cloudCopyQueries';

const MAX_RETENTION_MS = RECORDING_RETENTION_DAYS.pro * DAY_MS;

interface RestoreDependencies {
  database: Database;
  api: Pick<ApiClient, 'callEndpoint'>;
  account: {readonly serverTimestamp: number};
}

/**
 * Adds rows, without files, for the photos and light copies that other phones uploaded. The lists
 * are long, so a phone that recorded all of its trips itself does not fetch them.
 */
export async function restoreCloudCopies(
  dependencies: RestoreDependencies,
  context: RestoreContext,
): Promise<void> {
  const minTimestamp = dependencies.account.serverTimestamp - MAX_RETENTION_MS;
  if (await hasRestoredTrip(dependencies.database, {accountId: context.accountId, minTimestamp})) {
    for (const kind of CLOUD_COPY_KINDS) {
      await restoreKind(dependencies, kind, context);
    }
  }
}

async function restoreKind(
  {api, database}: RestoreDependencies,
  kind: CloudCopyKind,
  {accountId, signal}: RestoreContext,
): Promise<void> {
  // Read before the download, so that a copy uploaded during it is not taken for a deleted one.
  const knownCopies = await selectCloudCopies(
    database,
    `WHERE kind = ? AND state = 'stored'
      AND trip_id IN (SELECT id FROM trips WHERE account_id = ?)`,
    [kind, accountId],
  );
  const cloudMedia = await fetchAllPages(cursor =>
    api.callEndpoint(mediaEndpoints.listMedia, {
      params: {kind},
      query: {cursor},
      signal,
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
    }),
  );
  const knownIds = new Set(knownCopies.map(copy => copy.mediaId));
  const cloudIds = new Set(cloudMedia.map(media => media.id));

  for (const copy of knownCopies.filter(({mediaId}) => !cloudIds.has(mediaId))) {
    await updateCloudCopy(database, {...copy, state: 'removed'}, 'stored');
  }
  // One transaction for each trip, so that a running trip's writes wait for no more than that.
  const newMedia = cloudMedia.filter(media => !knownIds.has(media.id));
  for (const tripId of new Set(newMedia.map(media => media.tripId))) {
    await database.runTransaction(async transaction => {
      if (!signal.aborted && (await findTrip(transaction, tripId))?.accountId === accountId) {
        for (const media of newMedia.filter(item => item.tripId === tripId)) {
          await saveRestoredMedia(transaction, kind, media);
        }
      }
    });
  }
}

async function saveRestoredMedia(
  transaction: QueryExecutor,
  kind: CloudCopyKind,
  {id, tripId, camera, timestamp, durationS, position, expiresAt}: CloudMedia,
): Promise<void> {
  if (await findCloudCopy(transaction, {kind, mediaId: id})) {
    return;
  }
  await saveCloudCopy(transaction, {kind, mediaId: id, tripId, state: 'stored', expiresAt});
  const media = {id, tripId, localPath: null, sizeBytes: 0};
  if (kind === 'photo') {
    const {latitude = null, longitude = null} = position ?? {};
    await insertPhoto(transaction, {...media, timestamp, latitude, longitude});
  } else if (!(await findSegment(transaction, id))) {
    await saveSegment(transaction, {
      ...media,
      camera,
      state: 'complete',
      startedAt: timestamp,
      durationS: durationS ?? 0,
      hasAudio: camera === 'road',
      isProtected: false,
    });
  }
}
