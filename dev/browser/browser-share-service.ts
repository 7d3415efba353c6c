import { captureRef } from 'react-native-view-shot';

import type { ShareService } from '@/services/share-service';

/** Offers the image as a download, in place of a share sheet. */
export function createBrowserShareService(): ShareService {
  return {
    captureView: (viewRef) => captureRef(viewRef, { format: 'jpg', result: 'data-uri' }),
    shareImage({ imageUri }) {
      const link = document.createElement('a');
      link.href = imageUri;
      link.download = 'view.jpg';
      link.click();
      return Promise.resolve();
    },
    deleteLeftoverImages: () => Promise.resolve(),
  };
}
