import type {CloudEvent, EventReceipt} from '@dashcam/core/api/eventEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import type {EventKind} from '@dashcam/core/events/eventKind';
import type {EventRecord} from '@dashcam/core/events/eventRecord';
import {sql} from 'kysely';

import type {Database} from '../database/database';

/** Also finds an expired event that has not been purged. */
export function findEventReceipt(
  database: Database,
  userId: string,
  eventId: string,
): Promise<EventReceipt | undefined> {
  return database
    .selectFrom('events')
    .select(['receivedAt', 'expiresAt'])
    .where('userId', '=', userId)
    .where('id', '=', eventId)
    .executeTakeFirst();
}

/** Rejects when the event is not stored. */
export async function readEventKind(
  database: Database,
  userId: string,
  eventId: string,
): Promise<EventKind> {
  const {kind} = await database
    .selectFrom('events')
    .select(sql<EventKind>`record ->> 'kind'`.as('kind'))
    .where('userId', '=', userId)
    .where('id', '=', eventId)
    .executeTakeFirstOrThrow();
  return kind;
}

export async function countEvents(
  database: Database,
  userId: string,
  timestamp: number,
): Promise<number> {
  const {eventCount} = await database
    .selectFrom('events')
    .select(builder => builder.fn.countAll<number>().as('eventCount'))
    .where('userId', '=', userId)
    .where('expiresAt', '>', timestamp)
    .executeTakeFirstOrThrow();
  return eventCount;
}

/** A stored event keeps its receipt, and takes `record` only if its revision is higher. */
export async function upsertEvent(
  database: Database,
  userId: string,
  record: EventRecord,
  receipt: EventReceipt,
): Promise<void> {
  const {id, revision} = record;
  await database
    .insertInto('events')
    .values({userId, id, revision, record, ...receipt})
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'id'])
        .doUpdateSet(builder => ({revision, record: builder.ref('excluded.record')}))
        .where('events.revision', '<', revision),
    )
    .execute();
}

/** Returns one page: the events whose id is greater than `cursor`. */
export async function listEvents(
  database: Database,
  userId: string,
  cursor: string | undefined,
  timestamp: number,
): Promise<CloudEvent[]> {
  const events = database.selectFrom('events').where('userId', '=', userId);
  return (cursor === undefined ? events : events.where('id', '>', cursor))
    .select(['record', 'receivedAt', 'expiresAt'])
    .select(builder =>
      builder
        .exists(
          builder
            .selectFrom('media')
            .where('media.userId', '=', userId)
            .where('media.kind', '=', 'event_clip')
            .whereRef('media.id', '=', 'events.id'),
        )
        .$castTo<boolean>()
        .as('hasClip'),
    )
    .where('expiresAt', '>', timestamp)
    .orderBy('id')
    .limit(API_LIMITS.eventPageSize)
    .execute();
}

export async function deleteEvent(
  database: Database,
  userId: string,
  eventId: string,
): Promise<void> {
  await database
    .deleteFrom('events')
    .where('userId', '=', userId)
    .where('id', '=', eventId)
    .execute();
}
