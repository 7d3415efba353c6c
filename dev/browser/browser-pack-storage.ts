import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { deserializeDatabaseAsync } from 'expo-sqlite';

import { createExpoSqliteConnection } from '@/adapters/expo-sqlite-connection';
import type { PackStorage } from '@/services/pack-storage';

import { DATA_SET } from '../local-hosts';

function openCache(): Promise<Cache> {
  return caches.open(`${DATA_SET}-packs`);
}

async function readFile(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await (await openCache()).match(`/${fileName}`);
  if (!response) {
    throw new Error(`Cannot read fileName "${fileName}": file does not exist`);
  }
  return new Uint8Array(await response.arrayBuffer());
}

async function writeFile(fileName: string, content: BodyInit): Promise<void> {
  await (await openCache()).put(`/${fileName}`, new Response(content));
}

async function deleteFile(fileName: string): Promise<void> {
  await (await openCache()).delete(`/${fileName}`);
}

/** Keeps the packs in the browser's Cache Storage, and opens each as an in-memory database. */
export function createBrowserPackStorage(): PackStorage {
  return {
    async downloadFile({ url, fileName, signal, onProgress }) {
      const response = await fetch(url, { signal });
      if (!response.ok || !response.body) {
        throw new Error(
          `Unexpected status for url "${url}": expected 200, received ${response.status}`,
        );
      }
      let receivedBytes = 0;
      const progressStream = new TransformStream<Uint8Array, Uint8Array>({
        transform(chunk, controller) {
          receivedBytes += chunk.length;
          onProgress(receivedBytes);
          controller.enqueue(chunk);
        },
      });
      await writeFile(fileName, response.body.pipeThrough(progressStream));
    },
    computeMd5: async (fileName) => bytesToHex(md5(await readFile(fileName))),
    async renameFile(sourceFileName, targetFileName) {
      await writeFile(targetFileName, await readFile(sourceFileName));
      await deleteFile(sourceFileName);
    },
    deleteFile,
    async listFileNames() {
      const requests = await (await openCache()).keys();
      return requests.map((request) => new URL(request.url).pathname.slice(1));
    },
    async getFreeBytes() {
      const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
    async openConnection(fileName) {
      return createExpoSqliteConnection(await deserializeDatabaseAsync(await readFile(fileName)));
    },
  };
}
