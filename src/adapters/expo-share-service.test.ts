import { shareAsync } from 'expo-sharing';
import { Platform, type View } from 'react-native';

import { createExpoShareService } from './expo-share-service';

const mockFiles = new Map<string, Buffer>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({
  // "/9j/" is the JPEG signature FF D8 FF. The default result is a path without a scheme on iOS.
  captureRef: async (_view: unknown, { result }: { result?: string }) =>
    result === 'base64' ? '/9j/' : '/tmp/ReactNative/capture.jpg',
}));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    create() {}
    write(content: string, options?: { encoding: BufferEncoding }) {
      mockFiles.set(this.uri, Buffer.from(content, options?.encoding));
    }
    delete() {
      const uris = [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
      if (uris.length === 0) {
        throw new Error(`Unable to delete "${this.uri}": path does not exist`);
      }
      uris.forEach((uri) => mockFiles.delete(uri));
    }
  }
  return { Directory: Entry, File: Entry, Paths: { cache: new Entry('file:///cache') } };
});

const VIEW_REF = { current: {} as View };

async function captureAndShareView(): Promise<void> {
  const service = createExpoShareService();
  await service.shareImage({ imageUri: await service.captureView(VIEW_REF), dialogTitle: 'Share' });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.mocked(shareAsync).mockReset();
  mockFiles.clear();
});

test('the share sheet receives a file URI of the JPEG in the cache', async () => {
  let sharedBytes: Buffer | undefined;
  jest.mocked(shareAsync).mockImplementation(async (uri) => {
    sharedBytes = mockFiles.get(uri);
  });

  await captureAndShareView();

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/^file:\/\/\/cache\/.+\.jpg$/),
    expect.objectContaining({ mimeType: 'image/jpeg' }),
  );
  expect(sharedBytes).toEqual(Buffer.from([0xff, 0xd8, 0xff]));
});

test('the image is deleted at once on iOS, and is still readable a minute later on Android', async () => {
  await captureAndShareView();
  const expectedFileCount = Platform.OS === 'android' ? 1 : 0;
  expect(mockFiles.size).toBe(expectedFileCount);

  jest.advanceTimersByTime(60_000);

  expect(mockFiles.size).toBe(expectedFileCount);
});

test('no image remains ten minutes after sharing', async () => {
  await captureAndShareView();

  jest.advanceTimersByTime(10 * 60_000);

  expect(mockFiles.size).toBe(0);
});

test('a share sheet that fails to open leaves no image', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

  await expect(captureAndShareView()).rejects.toThrow('No activity');

  expect(mockFiles.size).toBe(0);
});

test('the next launch deletes the image that a crash left, and no other cached file', async () => {
  mockFiles.set('file:///cache/font.ttf', Buffer.alloc(1));
  await createExpoShareService().captureView(VIEW_REF);

  await createExpoShareService().deleteLeftoverImages();

  expect([...mockFiles.keys()]).toEqual(['file:///cache/font.ttf']);
});

test('deleteLeftoverImages resolves when nothing was ever shared', async () => {
  await expect(createExpoShareService().deleteLeftoverImages()).resolves.toBeUndefined();
});
