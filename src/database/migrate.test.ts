import { applyMigrations } from './migrate';
import { openNodeSqliteConnection } from '../../dev/node/node-sqlite-connection';

const FIRST_SCRIPT = `
  CREATE TABLE parents (id INTEGER PRIMARY KEY);
  CREATE TABLE children (parent_id INTEGER REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES (1);
  INSERT INTO children VALUES (1);`;

async function openMigratedConnection() {
  const connection = openNodeSqliteConnection(':memory:');
  await applyMigrations(connection, [FIRST_SCRIPT]);
  return connection;
}

test('only the pending scripts run', async () => {
  const connection = await openMigratedConnection();

  await applyMigrations(connection, [FIRST_SCRIPT, 'INSERT INTO parents VALUES (2) -- comment']);

  expect(await connection.queryRows('SELECT id FROM parents', [])).toEqual([[1], [2]]);
});

test('a script that recreates a table keeps the rows that refer to it', async () => {
  const connection = await openMigratedConnection();
  const recreationScript = `
    PRAGMA foreign_keys = OFF;
    CREATE TABLE new_parents (id INTEGER PRIMARY KEY, name TEXT);
    INSERT INTO new_parents (id) SELECT id FROM parents;
    DROP TABLE parents;
    ALTER TABLE new_parents RENAME TO parents;`;

  await applyMigrations(connection, [FIRST_SCRIPT, recreationScript]);

  expect(await connection.queryRows('SELECT parent_id FROM children', [])).toEqual([[1]]);
});

test('a failed script commits nothing', async () => {
  const connection = await openMigratedConnection();

  await expect(
    applyMigrations(connection, [FIRST_SCRIPT, 'DELETE FROM parents; INVALID']),
  ).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  await connection.executeScript('ROLLBACK');

  expect(await connection.queryRows('SELECT id FROM parents', [])).toEqual([[1]]);
  expect(await connection.queryRows('PRAGMA user_version', [])).toEqual([[1]]);
});

test('a database of a newer app is refused', async () => {
  const connection = await openMigratedConnection();

  await expect(applyMigrations(connection, [])).rejects.toThrow('expected at most 0, received 1');
});
