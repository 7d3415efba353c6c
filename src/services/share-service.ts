import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ShareService {
  /** Draws the view into a temporary image and returns its URI. A camera preview is drawn black. */
  captureView: (viewRef: RefObject<View | null>) => Promise<string>;
  /** Resolves when the share sheet closes. The image is then deleted, also after a failure. */
  shareImage: (request: { imageUri: string; dialogTitle: string }) => Promise<void>;
  /** Deletes the images that an earlier process left. Never rejects. */
  deleteLeftoverImages: () => Promise<void>;
}
