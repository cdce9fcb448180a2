import type {Selectable} from 'kysely';

import type {Database} from '../database/database';
import type {ShareLinkTable} from '../database/schema';

export type LinkRow = Selectable<ShareLinkTable>;

export function insertLink(database: Database, link: Omit<LinkRow, 'key'>): Promise<LinkRow> {
  return database.insertInto('shareLinks').values(link).returningAll().executeTakeFirstOrThrow();
}

export function listActiveLinks(
  database: Database,
  userId: string,
  timestamp: number,
): Promise<LinkRow[]> {
  return database
    .selectFrom('shareLinks')
    .selectAll()
    .where('userId', '=', userId)
    .where('expiresAt', '>', timestamp)
    .orderBy('createdAt', 'desc')
    .execute();
}

export function findActiveLink(
  database: Database,
  identifier: {id: string} | {key: string},
  timestamp: number,
): Promise<LinkRow | undefined> {
  return database
    .selectFrom('shareLinks')
    .selectAll()
    .where(builder => builder.and(identifier))
    .where('expiresAt', '>', timestamp)
    .executeTakeFirst();
}

export async function deleteLink(database: Database, userId: string, id: string): Promise<void> {
  await database
    .deleteFrom('shareLinks')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .execute();
}
