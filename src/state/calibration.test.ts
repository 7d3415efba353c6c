import { setImmediate as waitForWrites } from 'node:timers/promises';

import { createStore } from 'jotai';

import { openAppDatabase } from '@/database/app-database';
import { writeStoredValue } from '@/database/stored-values';
import { DAY_MS } from '@/domain/time/durations';
import type { Services } from '@/services/services';
import { loadCalibration } from '@/use-cases/calibration/calibration-storage';

import {
  calibrationAtom,
  focalCorrectionAtom,
  hasCalibrationSaveFailedAtom,
  resetCalibrationAtom,
  setCalibrationAtom,
  setFocalCorrectionAtom,
} from './calibration';
import { databaseAtom, servicesAtom } from './services';
import { isInForegroundAtom } from './session';
import { chosenViewpointAtom } from './viewpoint';
import { openNodeSqliteConnection } from '../../dev/node/node-sqlite-connection';

const START_TIME_MS = Date.UTC(2027, 0, 8);
const CALIBRATION = { headingOffsetDeg: 25, pitchOffsetDeg: -2 };
const ZERO_OFFSETS = { headingOffsetDeg: 0, pitchOffsetDeg: 0 };
const VIEWPOINT = {
  latitude: 32.687,
  longitude: 35.39,
  place: null,
  eyeHeightM: 1.7,
  background: 'camera',
} as const;

async function createCalibratedStore() {
  const connection = openNodeSqliteConnection(':memory:');
  const database = await openAppDatabase(connection);
  const clock = { getTimeMs: () => START_TIME_MS };
  const store = createStore();
  store.set(servicesAtom, { clock } as Services);
  store.set(databaseAtom, database);
  store.set(chosenViewpointAtom, VIEWPOINT);
  // A subscriber makes the store cache derived values, as it does under Live View.
  store.sub(calibrationAtom, jest.fn());
  store.set(setCalibrationAtom, CALIBRATION);
  store.set(setFocalCorrectionAtom, 1.1);
  await waitForWrites();
  return { store, database, connection, clock };
}

test('a calibration applies once it is set', async () => {
  const { store } = await createCalibratedStore();

  expect(store.get(calibrationAtom)).toEqual(CALIBRATION);
});

test('a calibration is stored with its time and position', async () => {
  const { database } = await createCalibratedStore();

  expect(await loadCalibration(database)).toEqual({
    record: {
      calibration: CALIBRATION,
      createdAtMs: START_TIME_MS,
      position: { latitude: 32.687, longitude: 35.39 },
    },
    focalCorrection: 1.1,
  });
});

test('40 km away, only the focal correction applies', async () => {
  const { store } = await createCalibratedStore();

  store.set(chosenViewpointAtom, { ...VIEWPOINT, latitude: 33.047 });

  expect(store.get(calibrationAtom)).toEqual(ZERO_OFFSETS);
  expect(store.get(focalCorrectionAtom)).toBe(1.1);
});

test('after a day in the background, only the focal correction applies', async () => {
  const { store, clock } = await createCalibratedStore();

  store.set(isInForegroundAtom, false);
  clock.getTimeMs = () => START_TIME_MS + DAY_MS;
  store.set(isInForegroundAtom, true);

  expect(store.get(calibrationAtom)).toEqual(ZERO_OFFSETS);
  expect(store.get(focalCorrectionAtom)).toBe(1.1);
});

test('a reset removes the stored offsets and keeps the focal correction', async () => {
  const { store, database } = await createCalibratedStore();

  store.set(resetCalibrationAtom);
  await waitForWrites();

  expect(await loadCalibration(database)).toEqual({ record: null, focalCorrection: 1.1 });
});

test('a failed write is reported, and the value still applies', async () => {
  const { store, connection } = await createCalibratedStore();
  await connection.executeScript('PRAGMA query_only = ON');

  store.set(setFocalCorrectionAtom, 0.9);
  await waitForWrites();

  expect(store.get(hasCalibrationSaveFailedAtom)).toBe(true);
  expect(store.get(focalCorrectionAtom)).toBe(0.9);
});

test('an invalid stored record does not reset the focal correction', async () => {
  const { database } = await createCalibratedStore();

  await writeStoredValue(database, 'calibration.record', { calibration: 'north' });

  expect(await loadCalibration(database)).toEqual({ record: null, focalCorrection: 1.1 });
});

test('a stored focal correction of 0 falls back to 1', async () => {
  const { database } = await createCalibratedStore();

  await writeStoredValue(database, 'calibration.focalCorrection', 0);

  expect((await loadCalibration(database)).focalCorrection).toBe(1);
});
