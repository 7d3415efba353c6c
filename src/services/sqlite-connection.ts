export type SqlValue = string | number | Uint8Array | null;

/** One open SQLite database. Statements run in the order of the calls that were awaited. */
export interface SqliteConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript: (sql: string) => Promise<void>;
  /** Runs one statement, and returns each row as an array of column values. */
  queryRows: (sql: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  closeConnection: () => Promise<void>;
}
