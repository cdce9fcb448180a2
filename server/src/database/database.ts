import {createHash} from 'node:crypto';

import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
  type PostgresPoolClient,
} from 'kysely';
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

export function createDatabase(pool: PostgresPool): Database {
  return new Kysely({
    dialect: new PostgresDialect({pool}),
    plugins: [new CamelCasePlugin({maintainNestedObjectKeys: true})],
  });
}

/**
 * The same pool, on which each connection plans a statement once. It is for the few statements that
 * run on every request. Their text must be constant, and they must name their result columns: a
 * prepared `select *` fails once a newer process has added a column.
 */
export function createPreparedDatabase(pool: pg.Pool): Database {
  return createDatabase({
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
        client.query({name: createHash('sha1').update(text).digest('hex'), text, values});
      return {query, release: client.release} as unknown as PostgresPoolClient;
    },
    end: () => pool.end(),
  });
}
