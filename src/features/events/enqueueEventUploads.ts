import type {QueryExecutor} from '../../database/Database';
import type {UploadQueue} from '../sync/UploadQueue';
import {findEvent} from './eventQueries';

/** Queues the event's record, and its clip once there is one. A guest's event stays on the phone. */
export async function enqueueEventUploads(
  transaction: QueryExecutor,
  uploadQueue: Pick<UploadQueue, 'enqueueJob'>,
  eventId: string,
): Promise<void> {
  const event = await findEvent(transaction, eventId);
  if (!event?.accountId) {
    return;
  }
  const job = {accountId: event.accountId, entityId: eventId};
  await uploadQueue.enqueueJob(transaction, {...job, kind: 'event_record'});
  if (event.clipPath !== null) {
    await uploadQueue.enqueueJob(transaction, {...job, kind: 'event_clip'});
  }
}
