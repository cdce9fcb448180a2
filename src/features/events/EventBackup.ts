import {eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {getClipDurationS} from '@dashcam/core/events/clipSpans';

import type {Database, QueryExecutor} from '../../database/Database';
import type {SyncServices} from '../sync/createSyncServices';
import {hasErrorCode} from '../sync/requestErrors';
import type {UploadContext, UploadKind} from '../sync/uploadJob';
import {enqueueEventUploads} from './enqueueEventUploads';
import * as queries from './eventBackupQueries';
import {findEvent, findEventRecord, selectEvents} from './eventQueries';
import type {EventStore} from './EventStore';
import {restoreEvents} from './restoreEvents';

interface EventBackupDependencies extends Pick<
  SyncServices,
  'api' | 'cloudRestore' | 'mediaUploader' | 'syncNotifier' | 'uploadQueue'
> {
  database: Database;
  events: Pick<EventStore, 'publishChange'>;
}

/** Keeps the account's events in the cloud and on this phone in step. */
export class EventBackup {
  constructor(private readonly dependencies: EventBackupDependencies) {}

  registerHandlers(): void {
    const {api, cloudRestore, events, syncNotifier} = this.dependencies;
    this.registerJob('event_record', (eventId, context) => this.uploadRecord(eventId, context));
    this.registerJob('event_clip', (eventId, context) => this.uploadClip(eventId, context));
    this.registerJob('event_deletion', async (eventId, {signal}) => {
      await api.callEndpoint(eventEndpoints.deleteEvent, {params: {eventId}, signal});
    });
    cloudRestore.registerRestorer(
      async context => {
        await restoreEvents(this.dependencies, context);
        events.publishChange();
      },
      {isUrgent: true},
    );
    syncNotifier.subscribe('guestTripsAdopted', async ({transaction, accountId}) => {
      await this.adoptGuestEvents(transaction, accountId);
      events.publishChange();
    });
    syncNotifier.subscribe('accountDeleted', async ({transaction, accountId}) => {
      await queries.detachAccountEvents(transaction, accountId);
      events.publishChange();
    });
  }

  private registerJob(
    kind: UploadKind,
    runJob: (eventId: string, context: UploadContext) => Promise<void>,
  ): void {
    const {database, events, uploadQueue} = this.dependencies;
    uploadQueue.registerHandler(kind, {
      network: 'any',
      runJob: async ({entityId}, context) => {
        try {
          await runJob(entityId, context);
        } catch (error) {
          if (!hasErrorCode(error, 'record_deleted', 'record_expired')) {
            throw error;
          }
          await queries.clearCloudCopy(database, entityId);
        }
        events.publishChange();
      },
    });
  }

  private async uploadRecord(eventId: string, {signal}: UploadContext): Promise<void> {
    const {api, database} = this.dependencies;
    const record = await findEventRecord(database, eventId);
    if (record) {
      const receipt = await api.callEndpoint(eventEndpoints.uploadEvent, {body: record, signal});
      await queries.saveReceipt(database, eventId, receipt);
    }
  }

  private async uploadClip(eventId: string, context: UploadContext): Promise<void> {
    const {database, mediaUploader} = this.dependencies;
    const event = await findEvent(database, eventId);
    const spans = (await findEventRecord(database, eventId))?.clipSpans;
    if (!event?.clipPath || !spans?.[0]) {
      return;
    }
    const {clipPath, latitude, longitude, tripId} = event;
    await mediaUploader.uploadMedia(
      {
        kind: 'event_clip',
        mediaId: eventId,
        path: clipPath,
        tripId,
        camera: 'road',
        timestamp: spans[0].timestamp,
        durationS: getClipDurationS(spans),
        position: latitude === null || longitude === null ? null : {latitude, longitude},
      },
      context,
    );
    await queries.markClipUploaded(database, eventId);
  }

  private async adoptGuestEvents(transaction: QueryExecutor, accountId: string): Promise<void> {
    const guestEvents = await selectEvents(transaction, 'WHERE account_id IS NULL');
    for (const {id} of guestEvents) {
      await queries.saveEventOwner(transaction, id, accountId);
      await enqueueEventUploads(transaction, this.dependencies.uploadQueue, id);
    }
  }
}
