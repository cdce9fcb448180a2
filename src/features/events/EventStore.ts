import {canDamagePhone, EVENT_KINDS} from '@dashcam/core/events/eventKind';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {action, makeObservable, observable} from 'mobx';

import type {Database} from '../../database/Database';
import {deleteExports} from '../../files/exportFiles';
import type {FileSystem} from '../../platform/fileSystem';
import {unpinSegments} from '../storage/pinQueries';
import type {SyncServices} from '../sync/createSyncServices';
import type {UploadStatus} from '../sync/uploadJob';
import {getClipPath, getThumbnailPath} from './eventFiles';
import {
  deleteEventRow,
  findEvent,
  findEventRecord,
  selectEvents,
  VISIBLE_EVENT_CONDITION,
} from './eventQueries';
import type {TripEvent} from './tripEvent';
import {type EventUploadState, getUploadState, isInCloud} from './uploadState';

const EVENT_UPLOAD_KINDS = ['event_record', 'event_clip'] as const;

interface EventStoreDependencies extends Pick<SyncServices, 'account' | 'network' | 'uploadQueue'> {
  database: Database;
  fileSystem: FileSystem;
}

export interface ListedEvent extends TripEvent {
  /** Of its unfinished record and clip jobs. */
  jobStatuses: UploadStatus[];
}

export interface EventDetails {
  event: TripEvent;
  record: EventRecord;
}

/** What screens read and do with stored events. */
export class EventStore {
  /** Increases whenever an event is added, changed or deleted. */
  revision = 0;

  constructor(private readonly dependencies: EventStoreDependencies) {
    makeObservable(this, {revision: observable, publishChange: action});
  }

  publishChange(): void {
    this.revision++;
  }

  /** The current user's events, newest first. Observable: `useQuery` reloads it after a change. */
  async listEvents(): Promise<ListedEvent[]> {
    const {account, database, uploadQueue} = this.dependencies;
    void [this.revision, uploadQueue.revision];
    const [events, ...statusMaps] = await Promise.all([
      selectEvents(database, `WHERE ${VISIBLE_EVENT_CONDITION} ORDER BY timestamp DESC`, [
        account.accountId,
      ]),
      ...EVENT_UPLOAD_KINDS.map(kind => uploadQueue.readJobStatuses(kind)),
    ]);
    return events
      .filter(event => !event.isRestored || isInCloud(event, account.serverTimestamp))
      .map(event => ({
        ...event,
        jobStatuses: statusMaps.flatMap(statuses => statuses.get(event.id) ?? []),
      }));
  }

  /** The current user's most severe possible crash since `fromTimestamp`. Observable. */
  async findRecentCrash(fromTimestamp: number): Promise<TripEvent | null> {
    const {account, database} = this.dependencies;
    void this.revision;
    const events = await selectEvents(
      database,
      `WHERE ${VISIBLE_EVENT_CONDITION} AND timestamp >= ? ORDER BY timestamp DESC`,
      [account.accountId, fromTimestamp],
    );
    const [crash] = EVENT_KINDS.filter(canDamagePhone).flatMap(kind =>
      events.filter(event => event.kind === kind),
    );
    return crash ?? null;
  }

  /** Observable. */
  async findEventDetails(eventId: string): Promise<EventDetails | null> {
    const {database} = this.dependencies;
    void this.revision;
    const event = await findEvent(database, eventId);
    const record = await findEventRecord(database, eventId);
    return event && record && {event, record};
  }

  /** On this phone or in the cloud. Observable. */
  hasClip(event: TripEvent): boolean {
    return event.clipPath !== null || this.hasCloudClip(event);
  }

  /** Observable. */
  hasCloudClip(event: TripEvent): boolean {
    return event.hasCloudClip && isInCloud(event, this.dependencies.account.serverTimestamp);
  }

  /** Observable. */
  getUploadState(event: ListedEvent): EventUploadState {
    const {account, network} = this.dependencies;
    return getUploadState(event, {
      jobStatuses: event.jobStatuses,
      isUploading: this.getUploadProgress(event.id) !== null,
      isOnline: network.isOnline,
      canUpload: account.canUpload,
      hasSession: account.hasSession,
      serverTimestamp: account.serverTimestamp,
    });
  }

  /** Observable. From 0 to 1 while the clip is uploading, otherwise `null`. */
  getUploadProgress(eventId: string): number | null {
    return this.dependencies.uploadQueue.getProgress('event_clip', eventId);
  }

  async retryUpload(eventId: string): Promise<void> {
    for (const kind of EVENT_UPLOAD_KINDS) {
      await this.dependencies.uploadQueue.retryJob(kind, eventId);
    }
  }

  /** Deletes the event here and, once online, in the cloud. Its segments keep their protection. */
  async deleteEvent(eventId: string): Promise<void> {
    const {database, fileSystem, uploadQueue} = this.dependencies;
    await database.runTransaction(async transaction => {
      const event = await findEvent(transaction, eventId);
      if (!event) {
        return;
      }
      await deleteEventRow(transaction, eventId);
      await unpinSegments(transaction, eventId);
      for (const kind of EVENT_UPLOAD_KINDS) {
        await uploadQueue.cancelJob(transaction, kind, eventId);
      }
      const {accountId} = event;
      if (accountId !== null) {
        await uploadQueue.enqueueJob(transaction, {
          accountId,
          kind: 'event_deletion',
          entityId: eventId,
        });
      }
    });
    this.publishChange();
    // After the commit, so that no event remains without its clip. A launch deletes leftovers.
    for (const path of [getClipPath(eventId), getThumbnailPath(eventId)]) {
      await fileSystem.deleteFile(path);
    }
    await deleteExports(fileSystem);
  }
}
