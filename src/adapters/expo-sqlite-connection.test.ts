import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoAppConnection } from './expo-sqlite-connection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openMockedConnection() {
  const statement = {
    executeForRawResultAsync: jest
      .fn()
      .mockResolvedValue({ getAllAsync: async () => [[1, 'Tabor']] }),
    finalizeAsync: jest.fn(),
  };
  const database = { prepareAsync: async () => statement, closeAsync: jest.fn() };
  jest.mocked(openDatabaseAsync).mockResolvedValue(database as never);
  return { connection: await openExpoAppConnection(), database, statement };
}

test('a query binds its parameters and returns arrays of values', async () => {
  const { connection, statement } = await openMockedConnection();

  const rows = await connection.queryRows('SELECT id, name FROM places WHERE id = ?', [1]);

  expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([1]);
  expect(rows).toEqual([[1, 'Tabor']]);
});

test('a failed statement is finalized, so that it holds no lock', async () => {
  const { connection, statement } = await openMockedConnection();
  statement.executeForRawResultAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(connection.queryRows('INSERT INTO places VALUES (1)', [])).rejects.toThrow('full');

  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test('closing waits for a running query', async () => {
  const { connection, database, statement } = await openMockedConnection();

  await Promise.all([connection.queryRows('SELECT 1', []), connection.closeConnection()]);

  expect(statement.finalizeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    database.closeAsync.mock.invocationCallOrder[0],
  );
});
