import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';

import type { SqliteConnection, SqlValue } from '@/services/sqlite-connection';

import { applyMigrations } from './migrate';
import migrationIndex from './migrations/migrations';

/**
 * Use `batch` for an atomic write. `transaction` is omitted because on one asynchronous connection
 * it would include, and roll back, the statements of unrelated callers.
 */
export type AppDatabase = Omit<SqliteRemoteDatabase, 'transaction'>;

interface Statement {
  sql: string;
  params: SqlValue[];
  method: 'run' | 'all' | 'values' | 'get';
}

async function executeStatement(connection: SqliteConnection, statement: Statement) {
  const rows = await connection.queryRows(statement.sql, statement.params);
  // For `get`, Drizzle expects the first row, or undefined, where its type declares an array.
  return { rows: (statement.method === 'get' ? rows[0] : rows) as unknown[] };
}

async function executeBatch(connection: SqliteConnection, statements: Statement[]) {
  await connection.executeScript('BEGIN');
  try {
    const results = [];
    for (const statement of statements) {
      results.push(await executeStatement(connection, statement));
    }
    await connection.executeScript('COMMIT');
    return results;
  } catch (error) {
    // SQLITE_FULL ends the transaction by itself, and ROLLBACK would then mask that error.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Migrates the database behind `connection`, and returns Drizzle over it. */
export async function openAppDatabase(connection: SqliteConnection): Promise<AppDatabase> {
  // Both pragmas persist, and auto_vacuum is a write, which would fail a launch on a full disk.
  const tableRows = await connection.queryRows('SELECT 1 FROM sqlite_master LIMIT 1', []);
  if (tableRows.length === 0) {
    // auto_vacuum returns the pages of deleted tiles to the file system.
    await connection.executeScript('PRAGMA auto_vacuum = FULL; PRAGMA journal_mode = WAL;');
  }
  await applyMigrations(connection, Object.values<string>(migrationIndex.migrations));

  const runExclusively = pLimit(1);
  return drizzle(
    (sql, params: SqlValue[], method) =>
      runExclusively(executeStatement, connection, { sql, params, method }),
    (statements: Statement[]) => runExclusively(executeBatch, connection, statements),
  );
}

/** Shrinks the database files. Deleted pages leave them only when the log is checkpointed. */
export async function truncateWriteAheadLog(database: AppDatabase): Promise<void> {
  await database.run('PRAGMA wal_checkpoint(TRUNCATE)');
}
