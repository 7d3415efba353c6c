import type { PackStorage } from '@/services/pack-storage';

/** Left free so that the settings and SQLite's write-ahead log can still be written. */
const RESERVED_BYTES = 20_000_000;

export class InsufficientSpaceError extends Error {
  constructor(requiredBytes: number, freeBytes: number) {
    super(`Insufficient freeBytes: expected at least ${requiredBytes}, received ${freeBytes}`);
    this.name = 'InsufficientSpaceError';
  }
}

export async function assertFreeSpace(packStorage: PackStorage, sizeBytes: number): Promise<void> {
  const requiredBytes = sizeBytes + RESERVED_BYTES;
  const freeBytes = await packStorage.getFreeBytes();
  if (freeBytes < requiredBytes) {
    throw new InsufficientSpaceError(requiredBytes, freeBytes);
  }
}
