import { createReadStream } from 'node:fs';
import path from 'node:path';
import { crc32 } from 'node:zlib';

import yauzl, { type Entry } from 'yauzl';

type Chunks = AsyncIterable<Buffer>;

/** yauzl leaves this check to its caller, and corrupt compressed data often inflates without error. */
async function* verifyChecksum(chunks: Chunks, expectedChecksum: number): Chunks {
  let checksum = 0;
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== expectedChecksum) {
    throw new Error(`invalid CRC-32: expected ${expectedChecksum}, received ${checksum}`);
  }
}

/** Streams the entry `entryName` of a ZIP archive. The stream fails if the entry is corrupt. */
export function openArchiveEntry(archivePath: string, entryName: string): Promise<Chunks> {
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
            resolve(verifyChecksum(stream, entry.crc32));
          }
        });
      });
      archive.readEntry();
    });
  });
}

/** Streams `NAME.txt`, or the entry `NAME.txt` of `NAME.zip`. */
export async function openSourceStream(filePath: string): Promise<Chunks> {
  const { name, ext } = path.parse(filePath);
  return ext === '.zip' ? openArchiveEntry(filePath, `${name}.txt`) : createReadStream(filePath);
}
