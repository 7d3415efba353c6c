import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/**
 * A reader of `filePath` sees the previous content or the new content, never a part of it. The
 * previous content stays when `verifyFile` rejects.
 */
export async function writeFileAtomically(
  filePath: string,
  content: string | Uint8Array | AsyncIterable<Uint8Array>,
  verifyFile?: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.partial`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await verifyFile?.(temporaryPath);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
