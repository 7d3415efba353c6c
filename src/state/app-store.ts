import { atom, createStore } from 'jotai';

import { openAppDatabase } from '@/database/app-database';
import { parseSettings } from '@/domain/settings/settings';
import type { Services } from '@/services/services';
import { loadCalibration } from '@/use-cases/calibration/calibration-storage';
import { loadSettings } from '@/use-cases/settings/settings-storage';

import { storedCalibrationAtom } from './calibration';
import { databaseAtom, servicesAtom } from './services';
import { settingsAtom } from './settings';

export type AppStore = ReturnType<typeof createStore>;

const isStoredStateLoadedAtom = atom(false);

/** The store starts with default settings, so an error screen can render without a database. */
export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(servicesAtom, services);
  store.set(settingsAtom, parseSettings({}, services.localeService.getDeviceLanguage()));
  return store;
}

/** Opens the database and loads the stored settings and calibration into `store`. */
export async function loadStoredState(store: AppStore): Promise<void> {
  // A retry from the error screen keeps the connection, which the scene loader and packs depend on.
  if (store.get(isStoredStateLoadedAtom)) {
    return;
  }
  const { openAppConnection, localeService } = store.get(servicesAtom);
  const connection = await openAppConnection();
  try {
    const database = await openAppDatabase(connection);
    store.set(settingsAtom, await loadSettings(database, localeService.getDeviceLanguage()));
    store.set(storedCalibrationAtom, await loadCalibration(database));
    store.set(databaseAtom, database);
    store.set(isStoredStateLoadedAtom, true);
  } catch (error) {
    // Closing rolls back an interrupted migration, whose lock would fail the retry.
    await connection.closeConnection();
    throw error;
  }
}
