import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Readable } from 'node:stream';

import yauzl, { type Entry } from 'yauzl';

function openArchiveEntry(archivePath: string, entryName: string): Promise<Readable> {
  return new Promise((resolve, reject) => {
    yauzl.open(archivePath, { lazyEntries: true }, (openError, archive) => {
      if (openError) {
        reject(openError);
        return;
      }
      archive.on('error', reject);
      archive.on('end', () => reject(new Error(`the archive has no entry "${entryName}"`)));
      archive.on('entry', (entry: Entry) => {
        if (path.posix.basename(entry.fileName) !== entryName) {
          archive.readEntry();
          return;
        }
        archive.openReadStream(entry, (error, stream) => {
          // The file descriptor stays open until the stream ends.
          archive.close();
          if (error) {
            reject(error);
          } else {
            resolve(stream);
          }
        });
      });
      archive.readEntry();
    });
  });
}

/** Streams `NAME.txt`, or the entry `NAME.txt` of `NAME.zip`. */
export async function openSourceStream(filePath: string): Promise<Readable> {
  const { name, ext } = path.parse(filePath);
  return ext === '.zip' ? openArchiveEntry(filePath, `${name}.txt`) : createReadStream(filePath);
}
