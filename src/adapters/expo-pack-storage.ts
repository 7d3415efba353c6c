import { Directory, File, Paths } from 'expo-file-system';
import {
  deleteAsync,
  getFreeDiskStorageAsync,
  getInfoAsync,
  readDirectoryAsync,
} from 'expo-file-system/legacy';

import type { PackStorage } from '@/services/pack-storage';

import { openExpoSqliteConnection } from './expo-sqlite-connection';

// The system may purge the cache directory, which would leave a traveler without data.
function getPackDirectory(): Directory {
  return new Directory(Paths.document, 'packs');
}

function getFile(fileName: string): File {
  return new File(getPackDirectory(), fileName);
}

/** Uses the legacy API where the current one is synchronous and would block the JS thread. */
export function createExpoPackStorage(): PackStorage {
  return {
    async downloadFile({ url, fileName, signal, onProgress }) {
      getPackDirectory().create({ idempotent: true });
      await File.downloadFileAsync(url, getFile(fileName), {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
    },
    async computeMd5(fileName) {
      const fileInfo = await getInfoAsync(getFile(fileName).uri, { md5: true });
      if (!fileInfo.exists || fileInfo.md5 === undefined) {
        throw new Error(`Cannot compute the MD5 of fileName "${fileName}": file is not readable`);
      }
      return fileInfo.md5;
    },
    async renameFile(sourceFileName, targetFileName) {
      await getFile(sourceFileName).move(getFile(targetFileName), { overwrite: true });
    },
    deleteFile: (fileName) => deleteAsync(getFile(fileName).uri, { idempotent: true }),
    async listFileNames() {
      const directory = getPackDirectory();
      return directory.exists ? readDirectoryAsync(directory.uri) : [];
    },
    getFreeBytes: getFreeDiskStorageAsync,
    async openConnection(fileName) {
      // expo-sqlite would create an empty database.
      if (!getFile(fileName).exists) {
        throw new Error(`Cannot open fileName "${fileName}": file does not exist`);
      }
      return openExpoSqliteConnection(fileName, getPackDirectory().uri);
    },
  };
}
