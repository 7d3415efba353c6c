import { useAtom, useAtomValue, useSetAtom } from 'jotai';

import type { BannerContent } from '@/components/banner';
import { bannerMessages } from '@/i18n/messages/banners';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { hasCalibrationSaveFailedAtom } from '@/state/calibration';
import { retrySceneAtom, sceneErrorAtom } from '@/state/scene';

import type { AsyncAction } from '../use-async-action';
import type { LiveView } from '../use-live-view';

/** Reports an operation that failed, the user's own first. */
export function useFailureBanner({ camera, freeze, shareAction }: LiveView): BannerContent | null {
  const messages = useMessages(bannerMessages);
  const retryLabel = useMessages(commonMessages).retry;
  const [hasSaveFailed, setHasSaveFailed] = useAtom(hasCalibrationSaveFailedAtom);
  const sceneError = useAtomValue(sceneErrorAtom);
  const retryScene = useSetAtom(retrySceneAtom);

  function createRetryBanner(text: string, onRetry: () => void): BannerContent {
    return { icon: 'alert', text, action: { label: retryLabel, onPress: onRetry } };
  }

  function createActionBanner(text: string, action: AsyncAction): BannerContent {
    return { ...createRetryBanner(text, action.startAction), onDismiss: action.dismissFailure };
  }

  if (shareAction.status === 'failed') {
    return createActionBanner(messages.shareFailed, shareAction);
  }
  if (freeze.freezeAction.status === 'failed') {
    return createActionBanner(messages.freezeFailed, freeze.freezeAction);
  }
  if (hasSaveFailed) {
    const onDismiss = () => setHasSaveFailed(false);
    return { icon: 'alert', text: messages.calibrationNotSaved, onDismiss };
  }
  if (sceneError) {
    return createRetryBanner(messages.sceneFailed, retryScene);
  }
  return camera.hasFailed ? createRetryBanner(messages.cameraFailed, camera.retryStart) : null;
}
