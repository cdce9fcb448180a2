import {accountsMigration} from './accounts';
import {consentsMigration} from './consents';
import {eventsMigration} from './events';
import {familyMigration} from './family';
import {mediaMigration} from './media';
import {obdSnapshotsMigration} from './obdSnapshots';
import {shareLinksMigration} from './shareLinks';
import {subscriptionsMigration} from './subscriptions';
import {tripsMigration} from './trips';

/**
 * SQL by name, applied in order of name. A table with user data references `users` with
 * `on delete cascade`, directly or through another table: account deletion relies on it.
 */
export const MIGRATIONS: Record<string, string> = {
  '001_accounts': accountsMigration,
  '002_trips': tripsMigration,
  '003_events': eventsMigration,
  '004_media': mediaMigration,
  '005_obd_snapshots': obdSnapshotsMigration,
  '006_share_links': shareLinksMigration,
  '007_consents': consentsMigration,
  '008_family': familyMigration,
  '009_subscriptions': subscriptionsMigration,
};
