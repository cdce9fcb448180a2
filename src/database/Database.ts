import {SerialQueue} from '../concurrency/SerialQueue';
import type {SqliteConnection, SqlValue} from '../platform/sqlite';

/** What a query function needs, so that it runs alone or inside a caller's transaction. */
export interface QueryExecutor {
  /** `Row` is the caller's claim about the selected columns; it is not checked at run time. */
  executeQuery<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

/** Serializes access to the one connection, so no statement lands in another caller's transaction. */
export class Database implements QueryExecutor {
  private readonly executor: QueryExecutor;
  private readonly queue = new SerialQueue();

  constructor(connection: SqliteConnection) {
    this.executor = {
      executeQuery: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
        (await connection.execute(sql, parameters)) as Row[],
    };
  }

  executeQuery<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return this.queue.enqueueOperation(() => this.executor.executeQuery<Row>(sql, parameters));
  }

  /**
   * Commits when `operation` resolves and rolls back when it rejects. `operation` must use the
   * executor that it is given: a call on the `Database` would wait for the transaction forever.
   */
  runTransaction<Result>(
    operation: (transaction: QueryExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.enqueueOperation(async () => {
      await this.executor.executeQuery('BEGIN IMMEDIATE');
      try {
        const result = await operation(this.executor);
        await this.executor.executeQuery('COMMIT');
        return result;
      } catch (error) {
        // On a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
        await this.executor.executeQuery('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
  }
}
