import {randomUUID} from 'node:crypto';

import type {Account} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import type {MediaDeclaration, MediaKind, MediaUpload} from '@dashcam/core/api/mediaEndpoints';
import {getEntitlement} from '@dashcam/core/plans/entitlement';
import {getRecordingExpiry} from '@dashcam/core/plans/retention';

import {runWithAccountLock} from '../account/accountQueries';
import {assertFeature} from '../account/assertFeature';
import type {Session} from '../auth/authentication';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import {findEventReceipt} from '../events/eventQueries';
import {ApiError} from '../http/ApiError';
import {assertNotDeleted} from '../retention/tombstones';
import {findMedia, type MediaKey} from './mediaQueries';
import {reserveQuota} from './mediaQuota';
import {ACCOUNTS_DIRECTORY} from './MediaVolume';
import {deleteUpload, findUpload, insertUpload} from './uploadQueries';
import {createUploadUrl} from './uploadRoutes';

const STORAGE_NAMES: Record<MediaKind, {directory: string; extension: string}> = {
  event_clip: {directory: 'events', extension: 'mp4'},
  photo: {directory: 'photos', extension: 'jpg'},
  light_copy: {directory: 'lite', extension: 'mp4'},
};

function getStorageKey({userId, kind, id}: MediaKey): string {
  const {directory, extension} = STORAGE_NAMES[kind];
  return `${ACCOUNTS_DIRECTORY}/${userId}/${directory}/${id}.${extension}`;
}

function hasSameContent(first: MediaDeclaration, second: MediaDeclaration): boolean {
  return first.sha256 === second.sha256 && first.sizeBytes === second.sizeBytes;
}

/** Checks that the account may store a new file at `key`, and returns the file's expiry. */
async function authorizeUpload(
  transaction: Database,
  account: Account,
  key: MediaKey,
  declaration: MediaDeclaration,
  timestamp: number,
): Promise<number> {
  const {userId, kind, id} = key;
  await assertNotDeleted(transaction, key);
  if (kind === 'event_clip') {
    await assertNotDeleted(transaction, {userId, kind: 'event', id});
    const receipt = await findEventReceipt(transaction, userId, id);
    if (receipt === undefined) {
      throw new ApiError('not_found', `event (${id}) must be uploaded before its clip`);
    }
    return receipt.expiresAt;
  }
  await assertNotDeleted(transaction, {userId, kind: 'trip', id: declaration.tripId});
  assertFeature(account, 'cloudCopies', timestamp);
  const {tier} = getEntitlement(account, timestamp);
  return getRecordingExpiry(tier, declaration.timestamp, timestamp);
}

/** Idempotent: declaring the same content again resumes its upload with a fresh URL. */
export async function createUpload(
  context: ServerContext,
  {account, sessionId}: Session,
  key: MediaKey,
  declaration: MediaDeclaration,
): Promise<MediaUpload> {
  const {database, mediaVolume, clock} = context;
  const {sizeBytes} = declaration;
  const maxSizeBytes = API_LIMITS.maxMediaBytes[key.kind];
  if (sizeBytes > maxSizeBytes) {
    throw new ApiError(
      'payload_too_large',
      `sizeBytes (${sizeBytes}) must be at most ${maxSizeBytes}`,
    );
  }
  const timestamp = clock.getTimestamp();

  return runWithAccountLock(database, account.id, async transaction => {
    let upload = await findUpload(transaction, key);
    if (upload && !hasSameContent(upload, declaration)) {
      await deleteUpload(transaction, upload.uploadId);
      upload = undefined;
    }
    const stored = await findMedia(transaction, key, timestamp);
    if (stored && hasSameContent(stored, declaration)) {
      return {state: 'complete', expiresAt: stored.expiresAt};
    }

    const newExpiry = await authorizeUpload(transaction, account, key, declaration, timestamp);
    const expiresAt = (upload ?? stored)?.expiresAt ?? newExpiry;
    if (expiresAt <= timestamp) {
      throw new ApiError('record_expired', `${key.kind} (${key.id}) expired at ${expiresAt}`);
    }
    const remainingBytes = sizeBytes - (upload?.offsetBytes ?? 0);
    if (!(await mediaVolume.hasSpace(remainingBytes, {canUseReserve: key.kind === 'event_clip'}))) {
      throw new ApiError('storage_full', 'The media volume is full');
    }

    if (upload === undefined) {
      await reserveQuota(transaction, {...key, ...declaration}, timestamp);
      const uploadId = randomUUID();
      const storageKey = getStorageKey(key);
      upload = await insertUpload(transaction, {
        ...key,
        ...declaration,
        uploadId,
        storageKey,
        partialKey: `${storageKey}.${uploadId}.part`,
        expiresAt,
        updatedAt: timestamp,
      });
    }
    const uploadUrl = createUploadUrl(context, upload.uploadId, sessionId);
    return {state: 'pending', expiresAt, uploadUrl, offsetBytes: upload.offsetBytes};
  });
}
