import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import type { SqliteConnection, SqlValue } from '@/services/sqlite-connection';

const APP_DATABASE_FILE_NAME = 'app.sqlite';

export const SQLITE_OPEN_OPTIONS = {
  // By default, connections to one path share a native handle.
  useNewConnection: true,
  // The default also finalizes the internal statements of FTS5, which SQLite then frees again.
  finalizeUnusedStatementsBeforeClosing: false,
};

async function queryRows(database: SQLiteDatabase, sql: string, parameters: SqlValue[]) {
  const statement = await database.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return await result.getAllAsync();
  } finally {
    await statement.finalizeAsync();
  }
}

export function createExpoSqliteConnection(database: SQLiteDatabase): SqliteConnection {
  // A query is four native calls on a concurrent queue. Closing must not run between them.
  const runExclusively = pLimit(1);
  return {
    executeScript: (sql) => runExclusively(() => database.execAsync(sql)),
    queryRows: (sql, parameters) => runExclusively(queryRows, database, sql, parameters),
    closeConnection: () => runExclusively(() => database.closeAsync()),
  };
}

export async function openExpoAppConnection(): Promise<SqliteConnection> {
  return createExpoSqliteConnection(
    await openDatabaseAsync(APP_DATABASE_FILE_NAME, SQLITE_OPEN_OPTIONS),
  );
}
