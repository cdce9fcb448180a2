import type {PrivacySummary} from '@dashcam/core/api/privacyEndpoints';

import type {Session} from '../auth/authentication';
import type {Database} from '../database/database';
import {listViewers} from '../family/grantQueries';
import {listActiveLinks} from '../links/linkQueries';
import {findConsentChangeTimestamp} from './consent';
import {estimateExportSizes} from './export/estimateExportSizes';

async function countOtherSessions(database: Database, session: Session): Promise<number> {
  const {sessionCount} = await database
    .selectFrom('sessions')
    .select(builder => builder.fn.countAll<number>().as('sessionCount'))
    .where('userId', '=', session.account.id)
    .where('id', '!=', session.sessionId)
    .executeTakeFirstOrThrow();
  return sessionCount;
}

export async function readPrivacySummary(
  database: Database,
  session: Session,
  timestamp: number,
): Promise<PrivacySummary> {
  const userId = session.account.id;
  const {viewers} = await listViewers(database, userId, timestamp);
  return {
    consentChangedAt: await findConsentChangeTimestamp(database, userId),
    viewerNames: viewers.map(viewer => viewer.displayName),
    activeLinkCount: (await listActiveLinks(database, userId, timestamp)).length,
    otherSessionCount: await countOtherSessions(database, session),
    exportSizesBytes: await estimateExportSizes(database, userId, timestamp),
  };
}
