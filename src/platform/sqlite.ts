export type SqlValue = string | number | Uint8Array | null;

export type SqlRow = Record<string, SqlValue>;

/** The app's single SQLite connection. `Database` serializes access to it. */
export interface SqliteConnection {
  /** Runs one statement with positional `?` parameters. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
}
