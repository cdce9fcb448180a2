import type {ViewerList} from '@dashcam/core/api/familyEndpoints';
import {type RawBuilder, sql} from 'kysely';

import {runWithAccountLock} from '../account/accountQueries';
import type {Database} from '../database/database';

type ViewerListRow = Omit<ViewerList, 'serverTimestamp'>;

export async function countGrants(
  database: Database,
  filter: {userId: string} | {viewerUserId: string},
): Promise<number> {
  const {grantCount} = await database
    .selectFrom('familyGrants')
    .select(builder => builder.fn.countAll<number>().as('grantCount'))
    .where(builder => builder.and(filter))
    .executeTakeFirstOrThrow();
  return grantCount;
}

export async function deleteInvites(database: Database, ownerId: string): Promise<void> {
  await database.deleteFrom('familyInvites').where('userId', '=', ownerId).execute();
}

/**
 * Does nothing unless `userId` is the grant's owner or its viewer. A removal by the owner also
 * cancels the open invites, with one of which the viewer could come back.
 */
export function deleteGrant(database: Database, grantId: string, userId: string): Promise<void> {
  return runWithAccountLock(database, userId, async transaction => {
    const grant = await transaction
      .deleteFrom('familyGrants')
      .where('id', '=', grantId)
      .where(builder => builder.or({userId, viewerUserId: userId}))
      .returning('userId')
      .executeTakeFirst();
    if (grant?.userId === userId) {
      await deleteInvites(transaction, userId);
    }
  });
}

/** `withClause` lets a write share this statement's round trip. */
export async function listViewers(
  database: Database,
  ownerId: string,
  serverTimestamp: number,
  withClause: RawBuilder<unknown> = sql``,
): Promise<ViewerList> {
  const {rows} = await sql<ViewerListRow>`
    ${withClause}
    select
      (select coalesce(json_agg(viewer order by "createdAt", "grantId"), '[]') from (
        select grants.id as "grantId", display_name as "displayName",
          grants.created_at as "createdAt"
        from family_grants as grants join users on users.id = viewer_user_id
        where user_id = ${ownerId}
      ) as viewer) as viewers,
      exists(
        select from family_invites where user_id = ${ownerId} and expires_at > ${serverTimestamp}
      ) as has_open_invite`.execute(database);
  return {...(rows[0] as ViewerListRow), serverTimestamp};
}
