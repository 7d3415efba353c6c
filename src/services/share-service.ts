import type { View } from 'react-native';

export interface ShareService {
  /** Draws `view` into a temporary image, and returns its URI. A camera preview is drawn black. */
  captureView: (view: View) => Promise<string>;
  /** Resolves when the share sheet closes. The image is then deleted, also after a failure. */
  shareImage: (request: { imageUri: string; dialogTitle: string }) => Promise<void>;
  /** Deletes the images that an earlier process left. Never rejects. */
  deleteLeftoverImages: () => Promise<void>;
}
