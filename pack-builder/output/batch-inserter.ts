import type Database from 'better-sqlite3';

type SqlValue = string | number | null;

export interface BatchInserter {
  insertRow: (...values: SqlValue[]) => void;
  /** Inserts the rows of the incomplete last batch. */
  flushRows: () => void;
}

const BATCH_ROW_COUNT = 100;

/** Inserts many rows with each statement, which takes half the time of one statement per row. */
export function createBatchInserter(database: Database.Database, tableName: string): BatchInserter {
  const columns = database.prepare(`SELECT * FROM ${tableName}`).columns();
  const rowSql = `(${columns.map(() => '?').join()})`;

  function prepareInsert(rowCount: number): Database.Statement<SqlValue[]> {
    // With the default, OR ABORT, SQLite would write a journal to undo each statement.
    const rowsSql = Array(rowCount).fill(rowSql).join();
    return database.prepare(`INSERT OR FAIL INTO ${tableName} VALUES ${rowsSql}`);
  }

  const batchInsert = prepareInsert(BATCH_ROW_COUNT);
  const pendingValues: SqlValue[] = [];
  return {
    insertRow(...values) {
      pendingValues.push(...values);
      if (pendingValues.length === BATCH_ROW_COUNT * columns.length) {
        batchInsert.run(...pendingValues.splice(0));
      }
    },
    flushRows() {
      if (pendingValues.length > 0) {
        prepareInsert(pendingValues.length / columns.length).run(...pendingValues.splice(0));
      }
    },
  };
}
