import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';

import type {Lock, Locker, RequestRelease} from '@tus/server';
import {sql} from 'kysely';

import type {Database} from '../database/database';
import {ApiError} from '../http/ApiError';

const LEASE_EXPIRY = sql<Date>`now() + interval '5 seconds'`;
const RENEWAL_INTERVAL_MS = 1000;
const RETRY_INTERVAL_MS = 200;
/** Longer than a lease, so that the lock of a killed process is always taken over. */
const ACQUIRE_TIMEOUT_MS = 10_000;

/**
 * A lease in the upload's row. It holds no connection between renewals, so any number of slow
 * uploads leave the pool free, and it outlasts a restart of PostgreSQL.
 */
class UploadLease implements Lock {
  private readonly token = randomUUID();
  private readonly unlockController = new AbortController();

  constructor(
    private readonly database: Database,
    private readonly uploadId: string,
  ) {}

  /**
   * A phone that lost its network leaves a request open that holds the lock. The next request
   * therefore asks the holder to stop, through the row, and `requestRelease` ends that request.
   */
  async lock(signal: AbortSignal, requestRelease: RequestRelease): Promise<void> {
    const deadline = performance.now() + ACQUIRE_TIMEOUT_MS;
    while (!(await this.tryAcquire())) {
      if (signal.aborted || performance.now() > deadline) {
        throw new ApiError('offset_mismatch', 'Another request is writing to this upload');
      }
      await delay(RETRY_INTERVAL_MS);
    }
    void this.renewUntilUnlocked(requestRelease);
  }

  async unlock(): Promise<void> {
    this.unlockController.abort();
    await this.database
      .updateTable('mediaUploads')
      .set({lockToken: null, lockExpiresAt: null})
      .where('uploadId', '=', this.uploadId)
      .where('lockToken', '=', this.token)
      .execute();
  }

  private async renewUntilUnlocked(requestRelease: RequestRelease): Promise<void> {
    const {signal} = this.unlockController;
    // Unlocking rejects the delay, which ends the loop.
    while (await delay(RENEWAL_INTERVAL_MS, true, {signal}).catch(() => false)) {
      if (!(await this.renew().catch(() => false))) {
        await requestRelease();
      }
    }
  }

  /** Succeeds too when the row is gone: a finished or deleted upload has nothing to protect. */
  private async tryAcquire(): Promise<boolean> {
    const isHeld = sql<boolean>`coalesce(lock_expires_at > now(), false)`;
    const row = await this.database
      .updateTable('mediaUploads')
      .set({
        lockToken: sql`case when ${isHeld} then lock_token else ${this.token} end`,
        lockExpiresAt: sql`case when ${isHeld} then lock_expires_at else ${LEASE_EXPIRY} end`,
        isReleaseRequested: isHeld,
      })
      .where('uploadId', '=', this.uploadId)
      .returning('lockToken')
      .executeTakeFirst();
    return row === undefined || row.lockToken === this.token;
  }

  /** Returns `false` when the holder must stop: the lease is lost or another request waits. */
  private async renew(): Promise<boolean> {
    const row = await this.database
      .updateTable('mediaUploads')
      .set({lockExpiresAt: LEASE_EXPIRY})
      .where('uploadId', '=', this.uploadId)
      .where('lockToken', '=', this.token)
      .returning('isReleaseRequested')
      .executeTakeFirst();
    return row?.isReleaseRequested === false;
  }
}

/** Lets one request at a time, in any process, work on an upload. */
export class PostgresLocker implements Locker {
  constructor(private readonly database: Database) {}

  newLock(uploadId: string): Lock {
    return new UploadLease(this.database, uploadId);
  }
}
