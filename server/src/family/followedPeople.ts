import type {FollowedPerson, TripStatus} from '@dashcam/core/api/familyEndpoints';
import {MINUTE_MS} from '@dashcam/core/durations';
import {getEntitlement, hasFeature} from '@dashcam/core/plans/entitlement';
import {hasBackupConsent} from '@dashcam/core/privacy/consent';

import type {Session} from '../auth/authentication';
import {createSignedUrl} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import {type FollowedOwnerRow, listFollowedOwners, type SharingState} from './followingQueries';

/** Outlasts a long tunnel. After it, the phone may be off and its trip over. */
const POSITION_TIMEOUT_MS = 15 * MINUTE_MS;
/** A photo keeps its URL for this long, so that a viewer does not download it on every poll. */
const PHOTO_URL_PERIOD_MS = 5 * MINUTE_MS;

export function isSharingAllowed(owner: SharingState, timestamp: number): boolean {
  return hasBackupConsent(owner) && hasFeature(getEntitlement(owner, timestamp).tier, 'familyLive');
}

function getTripStatus(
  {updateTimestamp, position, tripEndedAt}: FollowedOwnerRow,
  timestamp: number,
): TripStatus {
  if (updateTimestamp === null) {
    return {state: 'idle'};
  }
  if (position === null) {
    return {state: 'ended', timestamp: updateTimestamp};
  }
  if (tripEndedAt !== null) {
    return {state: 'ended', timestamp: Math.min(tripEndedAt, timestamp)};
  }
  return timestamp - updateTimestamp < POSITION_TIMEOUT_MS
    ? {state: 'active', timestamp: updateTimestamp, position}
    : {state: 'timed_out', timestamp: updateTimestamp};
}

/** Everything that a viewer may know about the owners whom they follow. */
export async function listFollowedPeople(
  context: ServerContext,
  {account, sessionId}: Session,
  timestamp: number,
): Promise<FollowedPerson[]> {
  const owners = await listFollowedOwners(context.preparedDatabase, account.id, timestamp);
  const urlIssuedAt = timestamp - (timestamp % PHOTO_URL_PERIOD_MS);

  return owners.map(owner => {
    const {grantId, displayName, createdAt} = owner;
    if (!isSharingAllowed(owner, timestamp)) {
      return {grantId, displayName, createdAt, tripStatus: {state: 'paused'}, photos: []};
    }
    const photos = owner.photos.map(photo => {
      const path = `/v1/family/grants/${grantId}/photos/${photo.id}`;
      return {...photo, url: createSignedUrl(context, path, sessionId, urlIssuedAt)};
    });
    return {grantId, displayName, createdAt, tripStatus: getTripStatus(owner, timestamp), photos};
  });
}
