import {eventEndpoints, type EventReceipt} from '@dashcam/core/api/eventEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {getEventExpiry} from '@dashcam/core/plans/retention';
import type {FastifyInstance} from 'fastify';

import {runWithAccountLock} from '../account/accountQueries';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {createPage} from '../http/createPage';
import {registerEndpoint} from '../http/registerEndpoint';
import {deleteMediaRows} from '../media/mediaQueries';
import {assertNotDeleted, deleteRecord} from '../retention/tombstones';
import {deleteEvent, findEventReceipt, listEvents, upsertEvent} from './eventQueries';
import {assertEventQuota} from './eventQuota';

function storeEvent(
  {database, clock}: ServerContext,
  userId: string,
  record: EventRecord,
): Promise<EventReceipt> {
  const timestamp = clock.getTimestamp();
  return runWithAccountLock(database, userId, async transaction => {
    await assertNotDeleted(transaction, {userId, kind: 'event', id: record.id});
    const storedReceipt = await findEventReceipt(transaction, userId, record.id);
    if (storedReceipt === undefined) {
      await assertEventQuota(transaction, userId, record.kind, timestamp);
    }
    const receipt = storedReceipt ?? {receivedAt: timestamp, expiresAt: getEventExpiry(timestamp)};
    if (receipt.expiresAt <= timestamp) {
      throw new ApiError('record_expired', `event (${record.id}) expired at ${receipt.expiresAt}`);
    }
    await upsertEvent(transaction, userId, record, receipt);
    return receipt;
  });
}

export function registerEventRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, clock} = context;

  registerEndpoint(server, context, eventEndpoints.uploadEvent, ({account, body}) =>
    storeEvent(context, account.id, body),
  );

  registerEndpoint(server, context, eventEndpoints.listEvents, async ({account, query}) => {
    const events = await listEvents(database, account.id, query.cursor, clock.getTimestamp());
    return createPage(events, API_LIMITS.eventPageSize, event => event.record.id);
  });

  registerEndpoint(server, context, eventEndpoints.deleteEvent, ({account, params: {eventId}}) => {
    const userId = account.id;
    return deleteRecord(context, {userId, kind: 'event', id: eventId}, async transaction => {
      await deleteEvent(transaction, userId, eventId);
      await deleteMediaRows(transaction, {userId, kind: 'event_clip', id: eventId});
    });
  });
}
