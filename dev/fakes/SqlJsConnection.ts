import initSqlJs, {type Database, type SqlJsConfig, type SqlJsStatic} from 'sql.js';

import type {SqliteConnection, SqlRow, SqlValue} from '../../src/platform/sqlite';
import {Emitter} from './Emitter';

/** `CREATE TABLE IF NOT EXISTS` runs at each launch, and writes nothing after the first. */
const WRITE_STATEMENT =
  /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE(?! TABLE IF NOT EXISTS)|ALTER|DROP|WITH)\b/i;
const TRANSACTION_STATEMENT = /^\s*(BEGIN|COMMIT|ROLLBACK)\b/i;

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

/** Real SQLite, compiled to WebAssembly and held in memory. */
export class SqlJsConnection implements SqliteConnection {
  /** While true, statements that write and commits of earlier writes reject as they do on a full disk. */
  isDiskFull = false;
  isInTransaction = false;
  readonly writes = new Emitter<void>();

  private isClosed = false;
  private hasUncommittedWrites = false;

  private constructor(private readonly database: Database) {}

  /** `databaseFile` is the result of `exportDatabase`; without it the database is empty. */
  static async open(databaseFile?: Uint8Array, config?: SqlJsConfig): Promise<SqlJsConnection> {
    sqlJsPromise ??= initSqlJs(config);
    const sqlJs = await sqlJsPromise;
    return new SqlJsConnection(new sqlJs.Database(databaseFile));
  }

  async execute(sql: string, parameters: readonly SqlValue[] = []): Promise<SqlRow[]> {
    if (this.isClosed) {
      // The code of a killed process never continues.
      return new Promise(() => undefined);
    }
    const isWrite = WRITE_STATEMENT.test(sql);
    const isCommitOfWrites = this.hasUncommittedWrites && /^\s*COMMIT\b/i.test(sql);
    if ((isWrite || isCommitOfWrites) && this.isDiskFull) {
      throw new Error('database or disk is full');
    }
    const statement = this.database.prepare(sql);
    try {
      statement.bind([...parameters]);
      const rows: SqlRow[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject());
      }
      if (TRANSACTION_STATEMENT.test(sql)) {
        this.isInTransaction = /BEGIN/i.test(sql);
      }
      this.hasUncommittedWrites = this.isInTransaction && (this.hasUncommittedWrites || isWrite);
      if (isWrite) {
        this.writes.emit();
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  /** The database file. Throws while a transaction is open. */
  exportDatabase(): Uint8Array {
    const databaseFile = this.database.export();
    // `export` reopens the connection, which resets its pragmas.
    this.database.run('PRAGMA foreign_keys = ON');
    return databaseFile;
  }

  /** Ends the connection as a process kill does, and returns what remains on disk. */
  kill(): Uint8Array {
    if (this.isInTransaction) {
      this.database.run('ROLLBACK');
    }
    const databaseFile = this.exportDatabase();
    this.isClosed = true;
    this.database.close();
    return databaseFile;
  }
}
