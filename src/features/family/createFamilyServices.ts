import {reaction} from 'mobx';

import type {Platform} from '../../platform/platform';
import type {RecordingNotifier} from '../recording/RecordingNotifier';
import type {TripRecorder} from '../recording/TripRecorder';
import type {SyncNotifier} from '../sync/SyncNotifier';
import type {FamilyDependencies} from './familyDependencies';
import {FollowingStore} from './FollowingStore';
import {PositionSender} from './PositionSender';
import {ViewerStore} from './ViewerStore';

export interface FamilyServices {
  viewers: ViewerStore;
  following: FollowingStore;
  refreshLists: () => void;
}

interface FamilyServicesDependencies extends Omit<FamilyDependencies, 'clock'> {
  platform: Pick<Platform, 'appLifecycle' | 'clock'>;
  recorder: TripRecorder;
  recordingNotifier: RecordingNotifier;
  syncNotifier: SyncNotifier;
}

export function createFamilyServices(dependencies: FamilyServicesDependencies): FamilyServices {
  const {api, account, platform, recorder, recordingNotifier, syncNotifier} = dependencies;
  const {appLifecycle, clock} = platform;
  const viewers = new ViewerStore({api, account, clock});
  const following = new FollowingStore({api, clock});
  const sender = new PositionSender({api, viewers, recorder});

  recordingNotifier.subscribe('tripStarted', ({trip}) => {
    viewers.setTripAccountId(trip.accountId);
    if (viewers.isSharingTrip) {
      void viewers.refreshViewers();
    }
  });
  syncNotifier.subscribe('adoptionCommitted', async ({accountId, tripIds}) => {
    if (tripIds.some(tripId => tripId === recorder.trip?.id)) {
      viewers.setTripAccountId(accountId);
    }
  });
  recordingNotifier.subscribe('pointAccepted', ({trip, point}) => sender.handlePoint(trip, point));
  recordingNotifier.subscribe('tripEnded', () => sender.handleTripEnd());

  // Timers stop in the background, so the response could outlive its lifetime there.
  appLifecycle.subscribe(isForeground => {
    if (!isForeground) {
      following.clearPeople();
    }
  });
  reaction(
    () => account.hasSession && account.accountId,
    () => {
      viewers.clearViewers();
      following.clearPeople();
    },
  );

  function refreshLists(): void {
    if (account.hasSession) {
      void following.refreshPeople();
      void viewers.refreshViewers();
    }
  }

  return {viewers, following, refreshLists};
}
