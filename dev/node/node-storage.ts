import path from 'node:path';

import { openAppDatabase } from '@/database/app-database';
import { createPackRegistry } from '@/use-cases/packs/pack-registry';

import { createNodePackStorage } from './node-pack-storage';
import { openNodeSqliteConnection } from './node-sqlite-connection';

export type NodeStorage = Awaited<ReturnType<typeof openNodeStorage>>;

/** Opens what a phone stores, the app database and the packs, under `directory`. */
export async function openNodeStorage(directory: string) {
  const packStorage = createNodePackStorage(path.join(directory, 'packs'));
  const connection = openNodeSqliteConnection(path.join(directory, 'app.sqlite'));
  const database = await openAppDatabase(connection);
  const packRegistry = createPackRegistry({ database, packStorage });

  async function closeStorage(): Promise<void> {
    await packRegistry.closeAllPacks();
    await connection.closeConnection();
  }

  return { database, packStorage, packRegistry, closeStorage };
}
