import { existsSync } from 'node:fs';
import path from 'node:path';

/** Resolves `segments` against --data-directory, and throws if the path does not exist. */
export function resolveDataPath(...segments: string[]): string {
  const dataDirectory = process.env.DATA_DIRECTORY;
  if (!dataDirectory) {
    throw new Error('Missing data directory: run "npm run test:real-data -- --data-directory DIR"');
  }
  const dataPath = path.join(dataDirectory, ...segments);
  if (!existsSync(dataPath)) {
    throw new Error(`Missing reference data: "${dataPath}" does not exist`);
  }
  return dataPath;
}
