import { createHash } from 'node:crypto';
import { createWriteStream, mkdirSync } from 'node:fs';
import { access, readdir, readFile, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { PackStorage } from '@/services/pack-storage';

import { openNodeSqliteConnection } from './node-sqlite-connection';
import { sendNodeRequest } from './send-node-request';

/** `directory` must hold nothing else: the app deletes every file in it that is not a pack. */
export function createNodePackStorage(directory: string): PackStorage {
  mkdirSync(directory, { recursive: true });
  const resolvePath = (fileName: string) => path.join(directory, fileName);

  return {
    async downloadFile({ url, fileName, signal, onProgress }) {
      const response = await sendNodeRequest({ url, signal });
      if (response.statusCode !== 200) {
        response.destroy();
        throw new Error(
          `Unexpected status for url "${url}": expected 200, received ${String(response.statusCode)}`,
        );
      }
      const writing = pipeline(response, createWriteStream(resolvePath(fileName)));
      let receivedBytes = 0;
      response.on('data', (chunk: Buffer) => {
        receivedBytes += chunk.length;
        onProgress(receivedBytes);
      });
      await writing;
    },
    async computeMd5(fileName) {
      const bytes = await readFile(resolvePath(fileName));
      return createHash('md5').update(bytes).digest('hex');
    },
    renameFile: (sourceFileName, targetFileName) =>
      rename(resolvePath(sourceFileName), resolvePath(targetFileName)),
    deleteFile: (fileName) => rm(resolvePath(fileName), { force: true }),
    listFileNames: () => readdir(directory),
    async getFreeBytes() {
      const volume = await statfs(directory);
      return volume.bavail * volume.bsize;
    },
    async openConnection(fileName) {
      await access(resolvePath(fileName));
      return openNodeSqliteConnection(resolvePath(fileName), { readonly: true });
    },
  };
}
