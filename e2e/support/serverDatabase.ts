import pg from 'pg';

import type {PreviewProcess} from './startPreviewProcess';

/** Queries the server's database itself, which also shows rows that the API would hide. */
export async function queryServerRows(
  server: PreviewProcess,
  sql: string,
  parameters: unknown[],
): Promise<unknown[]> {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function countServerRows(
  server: PreviewProcess,
  table: string,
  accountId: string,
): Promise<number> {
  const sql = `SELECT 1 FROM ${pg.escapeIdentifier(table)} WHERE user_id = $1`;
  return (await queryServerRows(server, sql, [accountId])).length;
}
