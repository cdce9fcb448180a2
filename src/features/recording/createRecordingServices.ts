import {hasFeature} from '@dashcam/core/plans/entitlement';

import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import {logFailure} from '../../concurrency/logFailure';
import {withTimeout} from '../../concurrency/withTimeout';
import type {Database} from '../../database/Database';
import type {Localization} from '../../i18n/Localization';
import type {TrackingNotification} from '../../platform/location';
import type {Platform} from '../../platform/platform';
import type {NoticeQueue} from '../../ui/notices/NoticeQueue';
import type {AccountStore} from '../account/AccountStore';
import type {PermissionsStore} from '../permissions/PermissionsStore';
import type {SettingsStore} from '../settings/SettingsStore';
import {StorageStore} from '../storage/StorageStore';
import {DualCameraAccess} from './camera/DualCameraAccess';
import type {Trip, VideoSegment} from './entities';
import {PhotoExtractor} from './PhotoExtractor';
import type {RecordingNotifier} from './RecordingNotifier';
import {TouchLock} from './TouchLock';
import {TripRecorder} from './TripRecorder';
import {TripRecovery} from './TripRecovery';
import {TripReportStore} from './TripReportStore';

const PHOTO_TIMEOUT_MS = 10_000;

export interface RecordingServices {
  recorder: TripRecorder;
  recovery: TripRecovery;
  storage: StorageStore;
  touchLock: TouchLock;
  tripReports: TripReportStore;
}

interface RecordingDependencies {
  platform: Platform;
  database: Database;
  settings: SettingsStore;
  localization: Localization;
  notices: NoticeQueue;
  permissions: PermissionsStore;
  recordingNotifier: RecordingNotifier;
  timers: BackgroundTimers;
  account: Pick<AccountStore, 'accountId' | 'entitlement'>;
}

export function createRecordingServices({
  platform,
  recordingNotifier: notifier,
  timers: backgroundTimers,
  account,
  ...services
}: RecordingDependencies): RecordingServices {
  const base = {...platform, ...services, notifier, backgroundTimers};
  const touchLock = new TouchLock(platform.clock);
  const tripReports = new TripReportStore(services);
  const dualCamera = new DualCameraAccess({
    ...base,
    hasProPlan: () => hasFeature(account.entitlement.tier, 'dualCamera'),
  });
  const storage = new StorageStore({...base, dualCamera});
  const photoExtractor = new PhotoExtractor(base);
  void logFailure('Detecting dual camera', dualCamera.detectSupport());

  async function publishSegment(trip: Trip, segment: VideoSegment): Promise<void> {
    await notifier.notifyListeners('segmentFinished', {trip, segment});
    const extraction = photoExtractor.extractPhoto(trip, segment);
    await logFailure(
      'Saving a day photo',
      withTimeout(platform.clock, extraction, PHOTO_TIMEOUT_MS, 'extractPhoto'),
    );
  }

  function getTrackingNotification(): TrackingNotification {
    const {t} = services.localization;
    return {
      title: t('recording.notification.title'),
      body: platform.device.hasBackgroundAccelerometer
        ? t('recording.notification.body')
        : t('recording.notification.bodyWithoutAccelerometer'),
    };
  }

  const dependencies = {
    ...base,
    storage,
    touchLock,
    tripReports,
    dualCamera,
    publishSegment,
    getTrackingNotification,
    getAccountId: () => account.accountId,
  };
  return {
    recorder: new TripRecorder(dependencies),
    recovery: new TripRecovery(dependencies),
    storage,
    touchLock,
    tripReports,
  };
}
