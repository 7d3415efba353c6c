import type { SqliteConnection } from './sqlite-connection';

export interface FileDownload {
  url: string;
  fileName: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

/** One flat directory that holds only the packs and their partial downloads. */
export interface PackStorage {
  /** Rejects on a network failure, a non-2xx status or an abort, and may leave a partial file. */
  downloadFile: (download: FileDownload) => Promise<void>;
  /** Returns the digest in lowercase hexadecimal. */
  computeMd5: (fileName: string) => Promise<string>;
  /** Replaces an existing `targetFileName`, but not atomically. */
  renameFile: (sourceFileName: string, targetFileName: string) => Promise<void>;
  /** Resolves also when the file does not exist. */
  deleteFile: (fileName: string) => Promise<void>;
  listFileNames: () => Promise<string[]>;
  /** Returns the free space of the volume, which also holds the app database. */
  getFreeBytes: () => Promise<number>;
  /** Rejects when the file does not exist. */
  openConnection: (fileName: string) => Promise<SqliteConnection>;
}
