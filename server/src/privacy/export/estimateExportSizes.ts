import type {ExportScope} from '@dashcam/core/api/privacyEndpoints';
import {sql} from 'kysely';

import type {Database} from '../../database/database';

/** Compressed GPX is about twice the size of the stored chunks. */
const GPX_BYTES_PER_STORED_BYTE = 2;
/** An allowance for the compressed JSON files. */
const RECORD_SIZE_BYTES = 1_000_000;

export async function estimateExportSizes(
  database: Database,
  userId: string,
  timestamp: number,
): Promise<Record<ExportScope, number>> {
  const {routeBytes} = await database
    .selectFrom('trips')
    .select(sql<number>`coalesce(sum(size_bytes), 0)::bigint`.as('routeBytes'))
    .where('userId', '=', userId)
    .where('expiresAt', '>', timestamp)
    .executeTakeFirstOrThrow();
  const mediaSizes = await database
    .selectFrom('media')
    .select(['kind', sql<number>`sum(size_bytes)::bigint`.as('sizeBytes')])
    .where('userId', '=', userId)
    .where('expiresAt', '>', timestamp)
    .groupBy('kind')
    .execute();
  const mediaBytes = mediaSizes.reduce((sum, {sizeBytes}) => sum + sizeBytes, 0);
  const lightCopyBytes = mediaSizes.find(({kind}) => kind === 'light_copy')?.sizeBytes ?? 0;
  const totalBytes = RECORD_SIZE_BYTES + routeBytes * GPX_BYTES_PER_STORED_BYTE + mediaBytes;
  return {everything: totalBytes, without_light_copies: totalBytes - lightCopyBytes};
}
