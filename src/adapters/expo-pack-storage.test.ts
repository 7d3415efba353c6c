import { openDatabaseAsync } from 'expo-sqlite';

import { createExpoPackStorage } from './expo-pack-storage';

const PACK_DIRECTORY_URI = 'file:///documents/packs';
const mockExistingUris = new Set<string>();

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

// As on a phone, no call creates a parent directory or overwrites unless its option says so.
jest.mock('expo-file-system', () => {
  function createEntry(uri: string, mayExist = false): void {
    if (!mockExistingUris.has(uri.slice(0, uri.lastIndexOf('/')))) {
      throw new Error('Parent directory does not exist');
    }
    if (mockExistingUris.has(uri) && !mayExist) {
      throw new Error('Destination already exists');
    }
    mockExistingUris.add(uri);
  }

  class Entry {
    uri: string;
    constructor(parent: { uri: string }, name: string) {
      this.uri = `${parent.uri}/${name}`;
    }
    get exists() {
      return mockExistingUris.has(this.uri);
    }
    create({ idempotent = false } = {}) {
      createEntry(this.uri, idempotent);
    }
    async move(target: Entry, { overwrite = false } = {}) {
      createEntry(target.uri, overwrite);
      mockExistingUris.delete(this.uri);
    }
    static async downloadFileAsync(
      _url: string,
      target: Entry,
      { idempotent, signal, onProgress },
    ) {
      if (signal.aborted) {
        throw new Error('The operation was aborted.');
      }
      createEntry(target.uri, idempotent);
      // The total is -1 for a compressed response.
      onProgress({ bytesWritten: 4096, totalBytes: -1 });
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: { uri: 'file:///documents' } } };
});

jest.mock('expo-file-system/legacy', () => ({
  async deleteAsync(uri: string, { idempotent = false } = {}) {
    if (!mockExistingUris.delete(uri) && !idempotent) {
      throw new Error('File does not exist');
    }
  },
  getInfoAsync: async (uri: string, { md5 = false } = {}) => ({
    exists: mockExistingUris.has(uri),
    md5: md5 ? `digest of ${uri}` : undefined,
  }),
  async readDirectoryAsync(directoryUri: string) {
    if (!mockExistingUris.has(directoryUri)) {
      throw new Error('Directory does not exist');
    }
    return [...mockExistingUris].flatMap((uri) => uri.split(`${directoryUri}/`)[1] ?? []);
  },
}));

const storage = createExpoPackStorage();

function downloadFile(fileName: string, overrides = {}): Promise<void> {
  const { signal } = new AbortController();
  const url = `https://packs.example.com/${fileName}`;
  return storage.downloadFile({ url, fileName, signal, onProgress: jest.fn(), ...overrides });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockExistingUris.clear();
  mockExistingUris.add('file:///documents');
});

test('a new installation has no file', async () => {
  expect(await storage.listFileNames()).toEqual([]);
});

test('a download replaces the partial file that Android leaves behind', async () => {
  await downloadFile('IL.part');

  await downloadFile('IL.part');

  expect(await storage.listFileNames()).toEqual(['IL.part']);
});

test('progress is reported in bytes, also when the total is unknown', async () => {
  const onProgress = jest.fn();

  await downloadFile('IL.part', { onProgress });

  expect(onProgress).toHaveBeenCalledWith(4096);
});

test('an aborted download rejects', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(downloadFile('IL.part', { signal: controller.signal })).rejects.toThrow('aborted');
});

test('a rename replaces an existing file', async () => {
  await downloadFile('IL.part');
  await downloadFile('IL.sqlite');

  await storage.renameFile('IL.part', 'IL.sqlite');

  expect(await storage.listFileNames()).toEqual(['IL.sqlite']);
});

test('deleting a missing file resolves', async () => {
  await expect(storage.deleteFile('IL.sqlite')).resolves.toBeUndefined();
});

test('the digest comes from the asynchronous API', async () => {
  await downloadFile('IL.part');

  expect(await storage.computeMd5('IL.part')).toBe(`digest of ${PACK_DIRECTORY_URI}/IL.part`);
});

test('a pack opens in the documents directory, on a connection of its own', async () => {
  await downloadFile('IL.sqlite');

  await storage.openConnection('IL.sqlite');

  expect(openDatabaseAsync).toHaveBeenCalledWith(
    'IL.sqlite',
    { useNewConnection: true },
    PACK_DIRECTORY_URI,
  );
});

test('opening a missing pack rejects instead of creating an empty database', async () => {
  await expect(storage.openConnection('IL.sqlite')).rejects.toThrow('does not exist');

  expect(openDatabaseAsync).not.toHaveBeenCalled();
});
