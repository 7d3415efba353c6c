import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import pLimit from 'p-limit';

import type { SqliteConnection, SqlValue } from '@/services/sqlite-connection';

const APP_DATABASE_FILE_NAME = 'app.sqlite';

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

/** Creates the file if it does not exist. `directoryUri` defaults to expo-sqlite's directory. */
export async function openExpoSqliteConnection(
  fileName: string,
  directoryUri?: string,
): Promise<SqliteConnection> {
  // By default, connections to one path share a native handle, even after the file is replaced.
  const options = { useNewConnection: true };
  return createExpoSqliteConnection(await openDatabaseAsync(fileName, options, directoryUri));
}

export function openExpoAppConnection(): Promise<SqliteConnection> {
  return openExpoSqliteConnection(APP_DATABASE_FILE_NAME);
}
