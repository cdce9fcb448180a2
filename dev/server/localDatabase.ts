import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/dashcam';
const CONNECTION_TIMEOUT_MS = 10_000;
/** An arbitrary key of PostgreSQL's advisory locks. */
const CREATION_LOCK_KEY = 7_301_002;

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `operation` in the `postgres` database of the server at `databaseUrl`. */
export async function runOnServer<Result>(
  databaseUrl: string,
  operation: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    const {message, code} = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        `Start PostgreSQL 15 or later, or set DATABASE_URL (default: ${DEFAULT_DATABASE_URL}).`,
      {cause},
    );
  }
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Calls `create` unless the database exists. Concurrent callers take turns. */
export function createMissingDatabase(
  databaseUrl: string,
  create = (client: pg.Client, quotedName: string): Promise<unknown> =>
    client.query(`create database ${quotedName}`),
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  return runOnServer(databaseUrl, async client => {
    await client.query('select pg_advisory_lock($1)', [CREATION_LOCK_KEY]);
    const {rowCount} = await client.query('select from pg_database where datname = $1', [name]);
    if (rowCount === 0) {
      await create(client, client.escapeIdentifier(name));
    }
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runOnServer(databaseUrl, client =>
    client.query(`drop database if exists ${name} with (force)`),
  );
}
