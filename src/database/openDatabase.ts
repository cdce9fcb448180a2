import type {SqliteConnection} from '../platform/sqlite';
import {Database} from './Database';
import {MIGRATIONS} from './migrations';
import type {Migration} from './migrations/migration';

const SETUP_STATEMENTS = [
  'PRAGMA journal_mode = WAL',
  // A commit must survive the power loss that a crash can cause.
  'PRAGMA synchronous = FULL',
  'PRAGMA foreign_keys = ON',
  'CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY) WITHOUT ROWID',
];

/** Configures the connection and applies each pending migration in its own transaction. */
export async function openDatabase(
  connection: SqliteConnection,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const database = new Database(connection);
  for (const statement of SETUP_STATEMENTS) {
    await database.executeQuery(statement);
  }
  const rows = await database.executeQuery<{name: string}>('SELECT name FROM migrations');
  const appliedNames = new Set(rows.map(row => row.name));
  for (const migration of migrations.filter(({name}) => !appliedNames.has(name))) {
    await applyMigration(database, migration);
  }
  return database;
}

function applyMigration(database: Database, {name, statements}: Migration): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const statement of statements) {
      await transaction.executeQuery(statement);
    }
    await transaction.executeQuery('INSERT INTO migrations (name) VALUES (?)', [name]);
  });
}
