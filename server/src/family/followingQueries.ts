import type {Account} from '@dashcam/core/api/accountEndpoints';
import type {LivePosition} from '@dashcam/core/api/familyEndpoints';
import type {PlanState} from '@dashcam/core/plans/entitlement';
import {type RawBuilder, sql} from 'kysely';

import type {Database} from '../database/database';

const LATEST_PHOTO_COUNT = 4;

const SHARING_COLUMNS = sql`
  users.plan, users.plan_expires_at, users.trial_ends_at, users.consent_version`;

/** The fields of an owner that decide whether their grants are in effect. */
export type SharingState = PlanState & Pick<Account, 'consentVersion'>;

export interface FollowedOwnerRow extends SharingState {
  grantId: string;
  displayName: string;
  createdAt: number;
  /** `null` without a live update since the grant. */
  updateTimestamp: number | null;
  position: LivePosition | null;
  /** From the route backup, which is retried until it arrives, unlike a live update. */
  tripEndedAt: number | null;
  photos: {id: string; timestamp: number}[];
}

/**
 * The condition under which the viewer of `grants` may see a row of `media`. `received_at` keeps
 * out an earlier photo from a phone whose clock is ahead.
 */
function buildPhotoCondition(timestamp: number): RawBuilder<unknown> {
  return sql`
    media.user_id = grants.user_id and media.kind = 'photo' and media.camera = 'road'
    and media.timestamp >= grants.created_at and media.received_at >= grants.created_at
    and media.expires_at > ${timestamp}`;
}

/** The caller must check each owner's `SharingState`. */
export async function listFollowedOwners(
  database: Database,
  viewerId: string,
  timestamp: number,
): Promise<FollowedOwnerRow[]> {
  const {rows} = await sql<FollowedOwnerRow>`
    select grants.id as grant_id, grants.created_at,
      users.display_name, ${SHARING_COLUMNS},
      live.timestamp as update_timestamp, live.position, trips.ended_at as trip_ended_at,
      (select coalesce(json_agg(photo order by photo.timestamp desc), '[]') from (
        select media.id, media.timestamp from media where ${buildPhotoCondition(timestamp)}
        order by media.timestamp desc limit ${LATEST_PHOTO_COUNT}
      ) as photo) as photos
    from family_grants as grants
    join users on users.id = grants.user_id
    left join live_positions as live on live.user_id = grants.user_id
      and live.timestamp >= grants.created_at and live.expires_at > ${timestamp}
    left join trips on trips.user_id = live.user_id and trips.id = live.trip_id
    where grants.viewer_user_id = ${viewerId}
    order by grants.created_at, grants.id`.execute(database);
  return rows;
}

/** The photo's file with its owner's `SharingState`, which the caller must check. */
export async function findSharedPhoto(
  database: Database,
  {viewerId, grantId, photoId}: {viewerId: string; grantId: string; photoId: string},
  timestamp: number,
): Promise<(SharingState & {storageKey: string}) | undefined> {
  const {rows} = await sql<SharingState & {storageKey: string}>`
    select media.storage_key, ${SHARING_COLUMNS}
    from family_grants as grants
    join users on users.id = grants.user_id
    join media on media.id = ${photoId} and ${buildPhotoCondition(timestamp)}
    where grants.id = ${grantId} and grants.viewer_user_id = ${viewerId}`.execute(database);
  return rows[0];
}
