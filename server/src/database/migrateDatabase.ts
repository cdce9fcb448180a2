import {Logger, runMigrations} from 'graphile-worker';
import {type Migration, Migrator, sql} from 'kysely';

import {createDatabase, createPool} from './database';
import {MIGRATIONS} from './migrations';

const MIGRATION_POOL_SIZE = 2;
/** An arbitrary key of PostgreSQL's advisory locks. */
const MIGRATION_LOCK_KEY = 7_301_001;

async function getMigrations(): Promise<Record<string, Migration>> {
  return Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, statements]): [string, Migration] => [
      name,
      {
        async up(database) {
          await sql.raw(statements).execute(database);
        },
      },
    ]),
  );
}

/** Applies pending migrations, the job queue's included. Concurrent processes take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = createPool(databaseUrl, MIGRATION_POOL_SIZE);
  const database = createDatabase(pool);
  try {
    await database.connection().execute(async connection => {
      // Closing the pool releases the lock.
      await sql`select pg_advisory_lock(${MIGRATION_LOCK_KEY})`.execute(connection);
      const {error} = await new Migrator({
        db: database,
        provider: {getMigrations},
      }).migrateToLatest();
      if (error) {
        throw error;
      }
      await runMigrations({pgPool: pool, logger: new Logger(() => () => undefined)});
    });
  } catch (cause) {
    const {message, code} = cause as NodeJS.ErrnoException;
    throw new Error(`Migrating the database at DATABASE_URL failed: ${message || code}`, {cause});
  } finally {
    await pool.end();
  }
}
