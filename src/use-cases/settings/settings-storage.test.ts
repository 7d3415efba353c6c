import { openAppDatabase } from '@/database/app-database';
import type { Settings } from '@/domain/settings/settings';
import type { SqliteConnection } from '@/services/sqlite-connection';

import { loadSettings, saveSettings } from './settings-storage';
import { openNodeSqliteConnection } from '../../../dev/node/node-sqlite-connection';

const SETTINGS: Settings = {
  language: 'ar',
  unit: 'mi',
  minDistanceM: 5000,
  maxDistanceM: 20_000,
  enabledCategories: ['mountain', 'castle'],
  labelOrder: 'bestKnown',
  isSkylineEnabled: false,
  isOnboardingDone: true,
};

let connection: SqliteConnection;

beforeEach(() => {
  connection = openNodeSqliteConnection(':memory:');
});

afterEach(() => connection.closeConnection());

test('saved settings load unchanged', async () => {
  const database = await openAppDatabase(connection);

  await saveSettings(database, SETTINGS);

  expect(await loadSettings(database, 'en')).toEqual(SETTINGS);
});

test('of two overlapping saves, the later one is stored', async () => {
  const database = await openAppDatabase(connection);

  await Promise.all([
    saveSettings(database, SETTINGS),
    saveSettings(database, { ...SETTINGS, language: 'he' }),
  ]);

  expect(await loadSettings(database, 'en')).toMatchObject({ language: 'he' });
});

test.each(['"furlong"', '{"trunc', ''])('a stored unit of %j falls back alone', async (json) => {
  const database = await openAppDatabase(connection);
  await saveSettings(database, SETTINGS);

  await connection.queryRows('UPDATE stored_values SET json = ? WHERE key = ?', [
    json,
    'settings.unit',
  ]);

  expect(await loadSettings(database, 'en')).toEqual({ ...SETTINGS, unit: 'km' });
});
