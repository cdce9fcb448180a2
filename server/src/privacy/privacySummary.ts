import type {PrivacySummary} from '@dashcam/core/api/privacyEndpoints';

import type {Session} from '../auth/authentication';
import {countOtherSessions} from '../auth/sessionQueries';
import type {Database} from '../database/database';
import {listViewers} from '../family/grantQueries';
import {listActiveLinks} from '../links/linkQueries';
import {findConsentChangeTimestamp} from './consent';
import {estimateExportSizes} from './export/estimateExportSizes';

export async function readPrivacySummary(
  database: Database,
  {account, sessionId}: Session,
  timestamp: number,
): Promise<PrivacySummary> {
  const userId = account.id;
  const {viewers} = await listViewers(database, userId, timestamp);
  return {
    consentChangedAt: await findConsentChangeTimestamp(database, userId),
    viewerNames: viewers.map(viewer => viewer.displayName),
    activeLinkCount: (await listActiveLinks(database, userId, timestamp)).length,
    otherSessionCount: await countOtherSessions(database, {userId, sessionId}, timestamp),
    exportSizesBytes: await estimateExportSizes(database, userId, timestamp),
  };
}
