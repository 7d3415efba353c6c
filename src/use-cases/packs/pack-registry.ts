import type { AppDatabase } from '@/database/app-database';
import type { Pack } from '@/database/pack/pack';
import { listInstalledPacks } from '@/database/regions';
import type { Coordinates } from '@/domain/geometry/coordinates';
import { listRegionsInRange } from '@/domain/regions/find-regions';
import type { PackStorage } from '@/services/pack-storage';
import type { SqliteConnection } from '@/services/sqlite-connection';

// GeoNames lists some places of disputed areas under a neighbor, tens of kilometers from its border.
const MIN_SEARCH_RANGE_M = 50_000;

/** Opens each committed pack once, on first use. A partial download is never visible here. */
export interface PackRegistry {
  /** Returns the packs that can have places within `rangeM`, nearest first. */
  getPacksInRange: (center: Coordinates, rangeM: number) => Promise<Pack[]>;
  getAllPacks: () => Promise<Pack[]>;
  /** Must precede the deletion of the file. Later queries of the pack reject. */
  closePack: (fileName: string) => Promise<void>;
  closeAllPacks: () => Promise<void>;
}

interface PackFile {
  regionId: string;
  fileName: string;
}

export function createPackRegistry(dependencies: {
  database: AppDatabase;
  packStorage: PackStorage;
}): PackRegistry {
  const { database, packStorage } = dependencies;
  const connectionsByFileName = new Map<string, Promise<SqliteConnection | null>>();

  /** Returns null for a lost file, which the download manager detects at launch and replaces. */
  async function openConnection(fileName: string): Promise<SqliteConnection | null> {
    try {
      return await packStorage.openConnection(fileName);
    } catch (error) {
      connectionsByFileName.delete(fileName);
      if ((await packStorage.listFileNames()).includes(fileName)) {
        throw error;
      }
      return null;
    }
  }

  async function openPacks(packFiles: PackFile[]): Promise<Pack[]> {
    const packs = [];
    for (const { regionId, fileName } of packFiles) {
      const connectionPromise = connectionsByFileName.get(fileName) ?? openConnection(fileName);
      connectionsByFileName.set(fileName, connectionPromise);
      const connection = await connectionPromise;
      if (connection) {
        packs.push({ regionId, connection });
      }
    }
    return packs;
  }

  async function closePack(fileName: string): Promise<void> {
    const connectionPromise = connectionsByFileName.get(fileName);
    connectionsByFileName.delete(fileName);
    const connection = await connectionPromise;
    await connection?.closeConnection();
  }

  return {
    async getPacksInRange(center, rangeM) {
      const packFiles = await listInstalledPacks(database);
      return openPacks(
        listRegionsInRange(center, Math.max(rangeM, MIN_SEARCH_RANGE_M)).flatMap(
          (regionId) => packFiles.find((packFile) => packFile.regionId === regionId) ?? [],
        ),
      );
    },
    getAllPacks: async () => openPacks(await listInstalledPacks(database)),
    closePack,
    async closeAllPacks() {
      await Promise.all([...connectionsByFileName.keys()].map(closePack));
    },
  };
}
