import {CamelCasePlugin, Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';

import type {Schema} from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;

/** The pool or a transaction. Identifiers are camelCase in TypeScript and snake_case in SQL. */
export type Database = Kysely<Schema>;

/** A lost connection also rejects its query and leaves the pool, so the event needs no action. */
function ignoreConnectionError(): void {}

export function createPool(databaseUrl: string, maxConnectionCount: number): pg.Pool {
  // Every bigint is a timestamp, a size or a count, all far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  return new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  })
    .on('error', ignoreConnectionError)
    .on('connect', client => client.on('error', ignoreConnectionError));
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}
