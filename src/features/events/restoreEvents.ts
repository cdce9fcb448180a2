import {type CloudEvent, eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {type CloudMedia, mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {alignClipSpans} from '@dashcam/core/events/clipSpans';

import type {Database, QueryExecutor} from '../../database/Database';
import {DOWNLOAD_TIMEOUT_MS, type RestoreContext} from '../sync/CloudRestore';
import type {SyncServices} from '../sync/createSyncServices';
import {fetchAllPages} from '../sync/fetchAllPages';
import {clearCloudCopy, saveRestoredEvent} from './eventBackupQueries';
import {deleteEventRow, findEvent, selectEvents} from './eventQueries';
import type {TripEvent} from './tripEvent';

interface RestoreDependencies extends Pick<SyncServices, 'api' | 'uploadQueue'> {
  database: Database;
}

/** Copies the cloud's events that other phones recorded, and forgets those it no longer has. */
export async function restoreEvents(
  {api, database, uploadQueue}: RestoreDependencies,
  {accountId, signal}: RestoreContext,
): Promise<void> {
  // Read before the download, so an upload or deletion during it is not taken for the cloud's state.
  const knownEvents = await selectEvents(database, 'WHERE account_id = ?', [accountId]);
  const pendingDeletions = await uploadQueue.readJobStatuses('event_deletion');
  const cloudEvents = await fetchCloudEvents(api, signal);
  const keptEvents = cloudEvents.filter(({record}) => !pendingDeletions.has(record.id));
  await database.runTransaction(async transaction => {
    if (!signal.aborted) {
      await saveCloudEvents(transaction, accountId, keptEvents, knownEvents);
      await forgetMissingEvents(transaction, cloudEvents, knownEvents);
    }
  });
}

async function fetchCloudEvents(
  api: SyncServices['api'],
  signal: AbortSignal,
): Promise<CloudEvent[]> {
  const options = {signal, timeoutMs: DOWNLOAD_TIMEOUT_MS};
  const [events, clips] = await Promise.all([
    fetchAllPages(cursor =>
      api.callEndpoint(eventEndpoints.listEvents, {...options, query: {cursor}}),
    ),
    fetchAllPages(cursor =>
      api.callEndpoint(mediaEndpoints.listMedia, {
        ...options,
        params: {kind: 'event_clip'},
        query: {cursor},
      }),
    ),
  ]);
  const clipsById = new Map(clips.map(clip => [clip.id, clip]));
  return events.map(event => alignWithClip(event, clipsById.get(event.record.id)));
}

/** A phone that stops between two uploads leaves the record of one cut with the file of another. */
function alignWithClip(event: CloudEvent, clip: CloudMedia | undefined): CloudEvent {
  if (!clip?.durationS) {
    return event;
  }
  const {timestamp, durationS} = clip;
  const clipSpans = alignClipSpans(event.record.clipSpans ?? [], {timestamp, durationS});
  return {...event, record: {...event.record, clipSpans}};
}

async function saveCloudEvents(
  transaction: QueryExecutor,
  accountId: string,
  cloudEvents: CloudEvent[],
  knownEvents: TripEvent[],
): Promise<void> {
  const knownIds = new Set(knownEvents.map(event => event.id));
  for (const cloudEvent of cloudEvents) {
    const {id} = cloudEvent.record;
    const localEvent = await findEvent(transaction, id);
    if (localEvent ? localEvent.isRestored : !knownIds.has(id)) {
      await saveRestoredEvent(transaction, accountId, cloudEvent);
    }
  }
}

/** Events that expired or were deleted on another phone. This phone's own recordings stay. */
async function forgetMissingEvents(
  transaction: QueryExecutor,
  cloudEvents: CloudEvent[],
  knownEvents: TripEvent[],
): Promise<void> {
  const cloudIds = new Set(cloudEvents.map(({record}) => record.id));
  for (const {id, expiresAt, isRestored} of knownEvents) {
    if (expiresAt !== null && !cloudIds.has(id)) {
      await (isRestored ? deleteEventRow : clearCloudCopy)(transaction, id);
    }
  }
}
