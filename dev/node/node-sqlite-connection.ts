import Database from 'better-sqlite3';

import type { SqliteConnection, SqlValue } from '@/services/sqlite-connection';

/** Runs a synchronous `operation` as the asynchronous driver would: a throw becomes a rejection. */
function runAsync<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

export function openNodeSqliteConnection(
  filePath: string,
  options?: Database.Options,
): SqliteConnection {
  const database = new Database(filePath, options);

  function queryRows(sql: string, parameters: SqlValue[]): SqlValue[][] {
    const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
    if (statement.reader) {
      return statement.raw().all(...parameters);
    }
    statement.run(...parameters);
    return [];
  }

  return {
    executeScript: (sql) => runAsync(() => void database.exec(sql)),
    queryRows: (sql, parameters) => runAsync(() => queryRows(sql, parameters)),
    closeConnection: () => runAsync(() => void database.close()),
  };
}
