import type { RefObject } from 'react';
import type { View } from 'react-native';

import { liveViewMessages } from '@/i18n/messages/live-view';
import { useMessages } from '@/i18n/use-messages';
import { useServices } from '@/state/services';

import type { Freeze } from '../freeze/use-freeze';
import { type AsyncAction, useAsyncAction } from '../use-async-action';

interface ShareSource {
  /** The view that holds everything on screen but the camera preview and the controls. */
  canvasRef: RefObject<View | null>;
  isCameraRunning: boolean;
  freeze: Freeze;
}

export function useShare({ canvasRef, isCameraRunning, freeze }: ShareSource): AsyncAction {
  const { shareService } = useServices();
  const messages = useMessages(liveViewMessages);

  async function captureCanvas(): Promise<string> {
    if (!isCameraRunning) {
      return shareService.captureView(canvasRef);
    }
    // A camera preview cannot be captured, so a still frame replaces it for that moment.
    await freeze.showStillFrame();
    return shareService.captureView(canvasRef).finally(freeze.resumeCamera);
  }

  return useAsyncAction(async () => {
    const imageUri = await captureCanvas();
    await shareService.shareImage({ imageUri, dialogTitle: messages.shareTitle });
  });
}
