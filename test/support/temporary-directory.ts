import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export type FileContents = Record<string, string | Uint8Array>;

const directories: string[] = [];

afterAll(() => {
  directories.forEach((directory) => rmSync(directory, { recursive: true, force: true }));
});

/** Creates a directory that holds `files` by relative path, and is deleted after the test file. */
export function createTemporaryDirectory(files: FileContents = {}): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'labeler-test-'));
  directories.push(directory);
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return directory;
}
