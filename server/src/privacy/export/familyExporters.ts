import {sql} from 'kysely';

import {createJsonExporter} from './exportEntry';

/** Of the other person, only the display name that the app shows. */
export const exportGrants = createJsonExporter('family.json', async ({database, account}) => {
  const {rows} = await sql<object>`
    select
      case when grants.user_id = ${account.id} then 'follows_me' else 'followed_by_me' end as role,
      users.display_name,
      grants.created_at
    from family_grants as grants
    join users on users.id in (grants.user_id, grants.viewer_user_id) and users.id <> ${account.id}
    where ${account.id} in (grants.user_id, grants.viewer_user_id)
    order by grants.created_at`.execute(database);
  return rows;
});

export const exportInvites = createJsonExporter('family-invites.json', request =>
  request.database
    .selectFrom('familyInvites')
    .select('expiresAt')
    .where('userId', '=', request.account.id)
    .where('expiresAt', '>', request.timestamp)
    .execute(),
);

export const exportLivePosition = createJsonExporter('live-position.json', request =>
  request.database
    .selectFrom('livePositions')
    .select(['tripId', 'timestamp', 'position'])
    .where('userId', '=', request.account.id)
    .where('expiresAt', '>', request.timestamp)
    .execute(),
);
