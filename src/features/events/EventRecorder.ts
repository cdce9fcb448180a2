import {canDamagePhone} from '@dashcam/core/events/eventKind';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {
  canMergeTrigger,
  type EventTrigger,
  getClipWindow,
  mergeTrigger,
} from '@dashcam/core/events/eventTrigger';
import {makeObservable, observableRef, runInAction} from 'mobx';

import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import {logFailure} from '../../concurrency/logFailure';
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
import {findEventRecord} from './eventQueries';
import type {EventStore} from './EventStore';
import {saveEvent} from './saveEvent';
import {getClipRange} from './tripEvent';
import {TripSensors} from './TripSensors';

/** Keeps the next segment out of the event, which would otherwise protect and export it too. */
const ROLLOVER_MARGIN_MS = 250;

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
  clipBuilder: Pick<ClipBuilder, 'openEvent' | 'buildEarlyClip' | 'buildClip'>;
}

/** The stored record has the current `revision` and `clipSpans`, which the clip builder changes. */
interface RecordedEvent {
  record: EventRecord;
  sensors: TripSensors;
  /** Increases with each trigger, so that only the last trigger's post-roll closes the event. */
  triggerCount: number;
  isStored: boolean;
  hasRequestedEarlyClip: boolean;
  /** Call it once the stored event pins its segments, which a full disk delays. */
  releaseSegments: Unsubscribe | null;
}

interface EventNotice extends Pick<EventRecord, 'id' | 'kind' | 'peakG'> {
  isSaved: boolean;
}

/** Turns a trip's triggers into stored events, and hands each to the clip builder when it is over. */
export class EventRecorder {
  /** The latest event, until its post-roll is over. */
  notice: EventNotice | null = null;

  private sensors: TripSensors | null = null;
  private latestEvent: RecordedEvent | null = null;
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

  /** A trigger that merges after the post-roll reopens the event, whose clip is then built again. */
  private async recordTrigger(sensors: TripSensors, trigger: EventTrigger): Promise<void> {
    const {clipBuilder, recorder, storage} = this.dependencies;
    const event = this.mergeOrCreateEvent(sensors, trigger);
    const triggerCount = ++event.triggerCount;
    const range = getClipRange(event.record);
    event.releaseSegments ??= storage.retainSegments(range);
    const segmentsFinalized = recorder.finalizeSegmentsAt(range.toTimestamp + ROLLOVER_MARGIN_MS);
    clipBuilder.openEvent(event.record.id);
    captureTrace(event);
    await this.announceEvent(event);
    this.requestEarlyClip(event, trigger);

    await segmentsFinalized;
    if (event.triggerCount === triggerCount) {
      await this.closeEvent(event);
    }
  }

  /** While the disk is full, the event stays in memory and its write is repeated. */
  private async closeEvent(event: RecordedEvent): Promise<void> {
    const {clipBuilder, timers} = this.dependencies;
    const {triggerCount} = event;
    const {id} = event.record;
    const isReopened = (): boolean => event.triggerCount > triggerCount;
    captureTrace(event);
    runInAction(() => (this.notice = this.notice?.id === id ? null : this.notice));
    await writeWithRetry(timers, async () => {
      if (!isReopened()) {
        await this.storeEvent(event);
      }
      if (!isReopened()) {
        event.releaseSegments?.();
        event.releaseSegments = null;
        void clipBuilder.buildClip(id);
      }
    });
  }

  private mergeOrCreateEvent(sensors: TripSensors, trigger: EventTrigger): RecordedEvent {
    const {device} = this.dependencies.platform;
    const event = this.latestEvent;
    if (event && canMergeTrigger(event.record, trigger)) {
      event.record = {...event.record, ...mergeTrigger(event.record, trigger)};
      return event;
    }
    device.playHaptic('warning');
    this.latestEvent = {
      record: createRecord(device.createUuid(), sensors.trip, trigger),
      sensors,
      triggerCount: 0,
      isStored: false,
      hasRequestedEarlyClip: false,
      releaseSegments: null,
    };
    return this.latestEvent;
  }

  /** Stores the event and shows the outcome. The write after the post-roll makes up for a failure. */
  private async announceEvent(event: RecordedEvent): Promise<void> {
    await logFailure(`Storing event (${event.record.id})`, this.storeEvent(event));
    const {id, kind, peakG} = event.record;
    runInAction(() => (this.notice = {id, kind, peakG, isSaved: event.isStored}));
  }

  private requestEarlyClip(event: RecordedEvent, {kind, timestamp}: EventTrigger): void {
    if (canDamagePhone(kind) && !event.hasRequestedEarlyClip) {
      event.hasRequestedEarlyClip = true;
      const build = this.dependencies.clipBuilder.buildEarlyClip(event.record, timestamp);
      void logFailure(`Building the early clip of event (${event.record.id})`, build);
    }
  }

  private storeEvent(event: RecordedEvent): Promise<void> {
    const {database, events, uploadQueue} = this.dependencies;
    return this.operations.enqueueOperation(async () => {
      await database.runTransaction(async transaction => {
        const storedRecord = await findEventRecord(transaction, event.record.id);
        const isDeleted = event.isStored && !storedRecord;
        if (!isDeleted) {
          const {revision, clipSpans} = storedRecord ?? event.record;
          const record = {...event.record, revision, clipSpans};
          await saveEvent(transaction, uploadQueue, record, {isClipPending: true});
        }
      });
      event.isStored = true;
      events.publishChange();
    });
  }

  /** The OS may suspend the process once the recorder's listeners have resolved. */
  private waitForWrites(): Promise<void> {
    return this.operations.enqueueOperation(() => Promise.resolve());
  }
}

/** The sensors keep only a few minutes of samples, which a repeated write could outlast. */
function captureTrace(event: RecordedEvent): void {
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
