import type { ShareService } from '@/services/share-service';

export interface FakeShareService extends ShareService {
  /** Returns the URI of each image for which the share sheet opened. */
  getSharedImageUris: () => string[];
}

export function createFakeShareService(): FakeShareService {
  const sharedImageUris: string[] = [];
  let captureCount = 0;

  return {
    captureView() {
      captureCount += 1;
      return Promise.resolve(`file:///cache/view-${captureCount}.jpg`);
    },
    shareImage({ imageUri }) {
      sharedImageUris.push(imageUri);
      return Promise.resolve();
    },
    deleteLeftoverImages: () => Promise.resolve(),
    getSharedImageUris: () => [...sharedImageUris],
  };
}
