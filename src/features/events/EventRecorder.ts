import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {
  canMergeTrigger,
  type EventTrigger,
  getClipWindow,
  MERGE_WINDOW_MS,
  mergeTrigger,
} from '@dashcam/core/events/eventTrigger';
import {makeObservable, observableRef, runInAction} from 'mobx';

import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import {SerialQueue} from '../../concurrency/SerialQueue';
import {writeWithRetry} from '../../concurrency/writeWithRetry';
import type {Database} from '../../database/Database';
import type {Platform} from '../../platform/platform';
import type {Unsubscribe} from '../../platform/subscription';
import type {Trip} from '../recording/entities';
import type {RecordingNotifier} from '../recording/RecordingNotifier';
import type {TripRecorder} from '../recording/TripRecorder';
import type {SettingsStore} from '../settings/SettingsStore';
import type {StorageStore} from '../storage/StorageStore';
import type {UploadQueue} from '../sync/UploadQueue';
import type {ClipBuilder} from './ClipBuilder';
import {findEvent} from './eventQueries';
import type {EventStore} from './EventStore';
import {saveEvent} from './saveEvent';
import {getClipRange} from './tripEvent';
import {TripSensors} from './TripSensors';

interface EventRecorderDependencies {
  platform: Pick<Platform, 'accelerometer' | 'appLifecycle' | 'device'>;
  database: Database;
  settings: Pick<SettingsStore, 'values'>;
  recorder: Pick<TripRecorder, 'getTimestamp' | 'finalizeSegmentsAt'>;
  recordingNotifier: RecordingNotifier;
  storage: Pick<StorageStore, 'retainSegments'>;
  timers: BackgroundTimers;
  uploadQueue: Pick<UploadQueue, 'enqueueJob'>;
  events: Pick<EventStore, 'publishChange'>;
  clipBuilder: Pick<ClipBuilder, 'buildClip'>;
}

/** An event whose post-roll is being recorded. Its `revision` is 0 until it has been stored. */
interface OpenEvent {
  record: EventRecord;
  sensors: TripSensors;
  /** Increases with each trigger, so that only the last trigger's post-roll closes the event. */
  triggerCount: number;
  /** Call it once the stored event pins its segments. */
  releaseSegments: Unsubscribe;
}

interface EventNotice extends Pick<EventRecord, 'id' | 'kind' | 'peakG'> {
  isSaved: boolean;
}

/** Turns a trip's triggers into stored events, and hands each to the clip builder when it is over. */
export class EventRecorder {
  /** The latest event, until its post-roll is over. */
  notice: EventNotice | null = null;

  private sensors: TripSensors | null = null;
  private latestEvent: OpenEvent | null = null;
  private readonly operations = new SerialQueue();

  constructor(private readonly dependencies: EventRecorderDependencies) {
    makeObservable(this, {notice: observableRef});
    const {platform, recordingNotifier} = dependencies;
    recordingNotifier.subscribe('tripStarted', ({trip}) => this.startSensors(trip));
    recordingNotifier.subscribe('fixReceived', ({fix}) => {
      this.sensors?.addFix(fix);
      return this.waitForWrites();
    });
    recordingNotifier.subscribe('tripEnded', () => {
      this.sensors?.stop();
      this.sensors = null;
      return this.waitForWrites();
    });
    platform.appLifecycle.subscribe(() => this.sensors?.flushShock());
  }

  /** Does nothing outside a trip. */
  saveMoment(): void {
    this.sensors?.reportManualTrigger();
  }

  private startSensors(trip: Trip): void {
    const {platform, recorder, settings} = this.dependencies;
    const sensors: TripSensors = new TripSensors(trip, {
      accelerometer: platform.accelerometer,
      settings,
      getTimestamp: () => recorder.getTimestamp(),
      onTrigger: trigger => void this.recordTrigger(sensors, trigger),
    });
    this.sensors = sensors;
    this.latestEvent = null;
  }

  private async recordTrigger(sensors: TripSensors, trigger: EventTrigger): Promise<void> {
    const {recorder} = this.dependencies;
    const event = this.mergeOrOpenEvent(sensors, trigger);
    const triggerCount = ++event.triggerCount;
    // The segment also stays open for the merge window, so no later trigger falls in a rollover gap.
    const segmentsFinalized = recorder.finalizeSegmentsAt(
      Math.max(getClipWindow(event.record).toTimestamp, event.record.timestamp + MERGE_WINDOW_MS),
    );
    captureTrace(event);
    // The write that closes the event makes up for a failure of this one.
    const isSaved = await this.storeEvent(event).then(
      () => true,
      (error: unknown) => {
        console.warn(`Storing event (${event.record.id}) failed`, error);
        return false;
      },
    );
    const {id, kind, peakG} = event.record;
    runInAction(() => (this.notice = {id, kind, peakG, isSaved}));

    await segmentsFinalized;
    if (event.triggerCount === triggerCount) {
      await this.closeEvent(event);
    }
  }

  /** While the disk is full, the event stays in memory and its write is repeated. */
  private async closeEvent(event: OpenEvent): Promise<void> {
    const {clipBuilder, timers} = this.dependencies;
    const {id} = event.record;
    this.latestEvent = this.latestEvent === event ? null : this.latestEvent;
    captureTrace(event);
    await writeWithRetry(timers, async () => {
      await this.storeEvent(event);
      event.releaseSegments();
      void clipBuilder.buildClip(id);
    });
    runInAction(() => (this.notice = this.notice?.id === id ? null : this.notice));
  }

  private mergeOrOpenEvent(sensors: TripSensors, trigger: EventTrigger): OpenEvent {
    const {platform, storage} = this.dependencies;
    const event = this.latestEvent;
    if (event && canMergeTrigger(event.record, trigger)) {
      event.record = {...event.record, ...mergeTrigger(event.record, trigger)};
      return event;
    }
    platform.device.playHaptic('warning');
    const record = createRecord(platform.device.createUuid(), sensors.trip, trigger);
    const releaseSegments = storage.retainSegments(getClipRange(record));
    this.latestEvent = {record, sensors, triggerCount: 0, releaseSegments};
    return this.latestEvent;
  }

  private storeEvent(event: OpenEvent): Promise<void> {
    const {database, events, uploadQueue} = this.dependencies;
    return this.operations.enqueueOperation(async () => {
      const {record} = event;
      await database.runTransaction(async transaction => {
        const isDeleted = record.revision > 0 && !(await findEvent(transaction, record.id));
        if (!isDeleted) {
          await saveEvent(transaction, uploadQueue, record);
        }
      });
      event.record = {...event.record, revision: record.revision + 1};
      events.publishChange();
    });
  }

  /** The OS may suspend the process once the recorder's listeners have resolved. */
  private waitForWrites(): Promise<void> {
    return this.operations.enqueueOperation(() => Promise.resolve());
  }
}

/** The sensors keep only a few minutes of samples, which a repeated write could outlast. */
function captureTrace(event: OpenEvent): void {
  const {fromTimestamp, toTimestamp} = getClipWindow(event.record);
  const accelerationTrace = event.sensors.readTrace(fromTimestamp, toTimestamp);
  event.record = {...event.record, accelerationTrace};
}

function createRecord(id: string, trip: Trip, trigger: EventTrigger): EventRecord {
  return {
    ...trigger,
    id,
    tripId: trip.id,
    revision: 0,
    vehicleType: trip.vehicleType,
    lastTriggerTimestamp: trigger.timestamp,
    timeZone: trip.timeZone,
    latitude: null,
    longitude: null,
    speedMps: null,
    accelerationTrace: {startTimestamp: trigger.timestamp, intervalMs: 1, magnitudesG: []},
    route: [],
    clipSpans: null,
  };
}
