import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import type { SqliteConnection } from '@/services/sqlite-connection';
import { loadCalibration } from '@/use-cases/calibration/calibration-storage';
import { readCachedCatalog } from '@/use-cases/downloads/download-catalog';
import { loadTrial } from '@/use-cases/entitlement/trial-storage';
import { loadSettings } from '@/use-cases/settings/settings-storage';

import { type AppDatabase, openAppDatabase } from './app-database';
import { readCachedDescription } from './description-cache';
import { readRegions } from './regions';
import { regions } from './schema/regions';
import { readStoredValue, writeStoredValue } from './stored-values';
import { readTerrainTile } from './terrain-tiles';
import { openNodeSqliteConnection } from '../../dev/node/node-sqlite-connection';

describe('a failed batch', () => {
  async function startFailingBatch() {
    const database = await openAppDatabase(openNodeSqliteConnection(':memory:'));
    const createInsertion = () => database.insert(regions).values({ id: 'IL' });
    return { database, batch: database.batch([createInsertion(), createInsertion()]) };
  }

  test('rolls back its own statements', async () => {
    const { database, batch } = await startFailingBatch();

    await expect(batch).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_PRIMARYKEY' });

    expect(await readRegions(database)).toEqual([]);
  });

  test('does not roll back a concurrent write', async () => {
    const { database, batch } = await startFailingBatch();

    await Promise.allSettled([batch, writeStoredValue(database, 'settings.unit', 'mi')]);

    expect(await readStoredValue(database, 'settings.unit')).toBe('mi');
  });
});

test('opening a migrated database writes nothing', async () => {
  const connection = openNodeSqliteConnection(':memory:');
  await openAppDatabase(connection);
  await connection.executeScript('PRAGMA query_only = ON');

  const database = await openAppDatabase(connection);

  expect(await readRegions(database)).toEqual([]);
});

// Never regenerate this file: it stands for the databases on users' phones. Add one for each release
// that changes the schema or a stored value.
describe('the database of version 1', () => {
  const fixturePath = path.join(__dirname, '../../test/fixtures/app-database-v1.sqlite.gz');
  const directory = mkdtempSync(path.join(tmpdir(), 'app-database-'));
  let connection: SqliteConnection;
  let database: AppDatabase;

  beforeAll(async () => {
    const filePath = path.join(directory, 'app.sqlite');
    writeFileSync(filePath, gunzipSync(readFileSync(fixturePath)));
    connection = openNodeSqliteConnection(filePath);
    database = await openAppDatabase(connection);
  });

  afterAll(async () => {
    await connection.closeConnection();
    rmSync(directory, { recursive: true });
  });

  test('keeps the settings', async () => {
    expect(await loadSettings(database, 'en')).toMatchObject({
      language: 'he',
      unit: 'mi',
      maxDistanceM: 80_000,
      enabledCategories: ['mountain', 'castle'],
      isOnboardingDone: true,
    });
  });

  test('keeps the start of the trial', async () => {
    expect(await loadTrial(database)).toMatchObject({ installStartedAtMs: Date.UTC(2027, 0, 8) });
  });

  test('keeps the focal correction', async () => {
    expect(await loadCalibration(database)).toMatchObject({ focalCorrection: 1.05 });
  });

  test('keeps the catalog', async () => {
    expect(await readCachedCatalog(database)).toMatchObject({ packs: [{ regionId: 'IL' }] });
  });

  test('keeps the region with its pack, tiles and chosen place', async () => {
    expect(await readRegions(database)).toMatchObject([
      {
        id: 'IL',
        pack: { fileName: 'IL-0123456789ab.sqlite', sizeBytes: 163_840 },
        requestedTileKeys: new Set([413 * 1024 + 612]),
        areas: [{ names: { en: 'Mount Tabor', he: 'הר תבור' }, latitude: 32.687, radiusM: 1000 }],
      },
    ]);
  });

  test('keeps the terrain tile', async () => {
    const elevationsM = await readTerrainTile(database, { x: 612, y: 413 });

    expect([elevationsM?.at(0), elevationsM?.at(-1)]).toEqual([575, -210]);
  });

  test('keeps the description', async () => {
    const description = await readCachedDescription(database, {
      language: 'en',
      title: 'Mount Tabor',
    });

    expect(description?.extract).toBe('A round hill in the Lower Galilee.');
  });
});
