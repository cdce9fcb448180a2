import {reaction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import type {Platform} from '../../platform/platform';
import type {SyncServices} from './createSyncServices';

/** Refreshes from the cloud now, and on each reconnection and return to the foreground. */
export function startSync(platform: Pick<Platform, 'appLifecycle'>, services: SyncServices): void {
  const {account, accountManager, cloudRestore, network, routeBackup, uploadQueue} = services;
  const refreshFromCloud = async (): Promise<void> => {
    void accountManager.revokeRetiredTokens();
    if (await account.refreshAccount()) {
      await cloudRestore.restoreIfStale();
    }
  };
  const enqueueIncompleteRoutes = (): void => {
    void logFailure('Enqueueing incomplete routes', routeBackup.enqueueIncompleteRoutes());
  };

  enqueueIncompleteRoutes();
  void refreshFromCloud();
  platform.appLifecycle.subscribe(isForeground => {
    if (isForeground) {
      enqueueIncompleteRoutes();
      uploadQueue.restartCycle();
      void refreshFromCloud();
    }
  });
  reaction(
    () => network.isOnline,
    isOnline => isOnline && void refreshFromCloud(),
  );
  reaction(
    () => account.profile,
    (profile, previousProfile) => {
      if (
        profile &&
        profile.id === previousProfile?.id &&
        profile.email !== previousProfile.email
      ) {
        void logFailure('Saving the changed email', accountManager.saveAccountEmail(profile));
      }
    },
  );
  reaction(
    () => account.entitlement,
    (entitlement, previousEntitlement) => {
      if (previousEntitlement.tier === 'free' && entitlement.tier !== 'free') {
        // The server rejected photos and light copies while there was no plan.
        uploadQueue.retryAllJobs();
      } else if (account.serverTimestamp >= (previousEntitlement.expiresAt ?? Infinity)) {
        // The store may have renewed the plan since the last refresh.
        void account.refreshAccount();
      }
    },
  );
}
