import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { ShareService } from '@/services/share-service';

const IMAGE_DIRECTORY_NAME = 'shared-images';
const JPEG_QUALITY = 0.92;
// Android's chooser returns before the receiving app has read the file.
const ANDROID_DELETION_DELAY_MS = 10 * 60_000;

function getImageDirectory(): Directory {
  return new Directory(Paths.cache, IMAGE_DIRECTORY_NAME);
}

function deleteEntry(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // `entry` is already gone, or `deleteLeftoverImages` retries at the next launch.
  }
}

export function createExpoShareService(): ShareService {
  return {
    async captureView(viewRef) {
      // The library's own file may be in Android's external cache or in iOS's temporary directory,
      // where `deleteLeftoverImages` could not find it after a crash.
      const base64Image = await captureRef(viewRef, {
        format: 'jpg',
        quality: JPEG_QUALITY,
        result: 'base64',
      });
      const imageDirectory = getImageDirectory();
      imageDirectory.create({ idempotent: true });
      const imageFile = new File(imageDirectory, `view-${Date.now()}.jpg`);
      imageFile.write(base64Image, { encoding: 'base64' });
      return imageFile.uri;
    },

    async shareImage({ imageUri, dialogTitle }) {
      const imageFile = new File(imageUri);
      try {
        await shareAsync(imageUri, { dialogTitle, mimeType: 'image/jpeg', UTI: 'public.jpeg' });
      } catch (error) {
        deleteEntry(imageFile);
        throw error;
      }
      if (Platform.OS === 'android') {
        setTimeout(() => deleteEntry(imageFile), ANDROID_DELETION_DELAY_MS);
      } else {
        deleteEntry(imageFile);
      }
    },

    deleteLeftoverImages() {
      deleteEntry(getImageDirectory());
      return Promise.resolve();
    },
  };
}
