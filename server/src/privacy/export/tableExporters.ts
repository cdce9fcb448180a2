import {API_LIMITS} from '@dashcam/core/api/limits';
import type {MediaDeclaration} from '@dashcam/core/api/mediaEndpoints';
import {sql} from 'kysely';

import type {Schema} from '../../database/schema';
import {listSnapshots} from '../../obd/snapshotQueries';
import {
  createJsonEntry,
  createJsonExporter,
  type ExportEntry,
  type ExportRequest,
  readPages,
  type TableExporter,
} from './exportEntry';
import {exportGrants, exportInvites, exportLivePosition} from './familyExporters';
import {exportEvents, exportMedia, exportRoutes, exportTrips} from './recordingExporters';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

async function* exportSnapshots({database, account}: ExportRequest): AsyncGenerator<ExportEntry> {
  const snapshots = readPages<{id: string}>(lastSnapshot =>
    listSnapshots(database, account.id, lastSnapshot?.id),
  );
  yield createJsonEntry('engine-snapshots.json', snapshots);
}

/** For a table of an account's rows that is keyed by `id` and `kind`. */
function createRecordListExporter(
  name: string,
  table: 'tombstones' | 'mediaUploads',
  extraColumns: (keyof MediaDeclaration)[] = [],
): TableExporter {
  return async function* ({database, account, timestamp}) {
    const rows = readPages<{id: string; kind: string}>(lastRow =>
      database
        .selectFrom(table)
        .select(['id', 'kind', 'expiresAt', ...extraColumns])
        .where('userId', '=', account.id)
        .where('expiresAt', '>', timestamp)
        .where(sql<boolean>`(id, kind) > (${lastRow?.id ?? NIL_UUID}, ${lastRow?.kind ?? ''})`)
        .orderBy('id')
        .orderBy('kind')
        .limit(API_LIMITS.pageSize)
        .execute(),
    );
    yield createJsonEntry(name, rows);
  };
}

/**
 * Every table with user data, in the archive's order. An exporter names its columns, so that no
 * credential or other person's data leaves with them. A test compares this with the schema.
 */
export const TABLE_EXPORTERS = {
  users: createJsonExporter('account.json', async ({account}) => [account]),
  consentRecords: createJsonExporter('consents.json', ({database, account}) =>
    database
      .selectFrom('consentRecords')
      .select(['timestamp', 'consentVersion'])
      .where('userId', '=', account.id)
      .orderBy('id')
      .execute(),
  ),
  sessions: createJsonExporter('sessions.json', ({database, account, timestamp}) =>
    database
      .selectFrom('sessions')
      .select(['createdAt', 'expiresAt'])
      .where('userId', '=', account.id)
      .where('expiresAt', '>', timestamp)
      .execute(),
  ),
  // A link's id is a credential, and an archive may be passed on.
  shareLinks: createJsonExporter('share-links.json', ({database, account, timestamp}) =>
    database
      .selectFrom('shareLinks')
      .select(['fromTimestamp', 'toTimestamp', 'hidesEnds', 'timeZone', 'createdAt', 'expiresAt'])
      .where('userId', '=', account.id)
      .where('expiresAt', '>', timestamp)
      .execute(),
  ),
  // A subscription's id is a credential.
  subscriptions: createJsonExporter('subscriptions.json', ({database, account}) =>
    database
      .selectFrom('subscriptions')
      .select(['store', 'productId', 'nextProductId', 'status', 'expiresAt', 'willRenew'])
      .where('userId', '=', account.id)
      .execute(),
  ),
  storeNotifications: createJsonExporter('store-notifications.json', ({database, account}) =>
    database
      .selectFrom('storeNotifications')
      .select(['store', 'id', 'expiresAt'])
      .where('userId', '=', account.id)
      .execute(),
  ),
  familyGrants: exportGrants,
  familyInvites: exportInvites,
  livePositions: exportLivePosition,
  tombstones: createRecordListExporter('deleted-records.json', 'tombstones'),
  mediaUploads: createRecordListExporter('unfinished-uploads.json', 'mediaUploads', [
    'tripId',
    'camera',
    'timestamp',
    'durationS',
    'position',
    'sizeBytes',
  ]),
  obdSnapshots: exportSnapshots,
  events: exportEvents,
  trips: exportTrips,
  routeChunks: exportRoutes,
  media: exportMedia,
} satisfies Partial<Record<keyof Schema, TableExporter>>;

export async function* listExportEntries(request: ExportRequest): AsyncGenerator<ExportEntry> {
  for (const exportTable of Object.values(TABLE_EXPORTERS)) {
    yield* exportTable(request);
  }
}
