import type {QueryExecutor} from '../../database/Database';

/** A listener that is given a `transaction` must use it, and rolls it back by rejecting. */
interface SyncNotifications {
  /** The trips already belong to `accountId`. Listeners enqueue the uploads of their records. */
  guestTripsAdopted: {transaction: QueryExecutor; accountId: string; tripIds: string[]};
  /** Follows the commit of `guestTripsAdopted`, for state that a rollback could not undo. */
  adoptionCommitted: {accountId: string; tripIds: string[]};
  /** The account's trips become guest trips next. Listeners clear what refers to the cloud. */
  accountDeleted: {transaction: QueryExecutor; accountId: string};
  /** The trips and their chunks are committed. */
  tripsRestored: {tripIds: string[]};
  /** Another phone deleted these trips, and the removal of their local copies is committed. */
  restoredTripsDeleted: {tripIds: string[]};
}

type NotificationName = keyof SyncNotifications;

type Listener<Name extends NotificationName> = (payload: SyncNotifications[Name]) => Promise<void>;

/** Tells other features when trips change owner, or follow a change in the cloud. */
export class SyncNotifier {
  private readonly listeners: {[Name in NotificationName]: Listener<Name>[]} = {
    guestTripsAdopted: [],
    adoptionCommitted: [],
    accountDeleted: [],
    tripsRestored: [],
    restoredTripsDeleted: [],
  };

  subscribe<Name extends NotificationName>(name: Name, listener: Listener<Name>): void {
    this.listeners[name].push(listener);
  }

  async notifyListeners<Name extends NotificationName>(
    name: Name,
    payload: SyncNotifications[Name],
  ): Promise<void> {
    for (const listener of this.listeners[name]) {
      await listener(payload);
    }
  }
}
