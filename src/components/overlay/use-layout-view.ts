import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { type CameraView, hasViewChanged } from '@/domain/projection/camera-view';

import type { ViewProps } from './overlay-layer';

/** Returns the view as React state, which changes only when the view has turned a few degrees. */
export function useLayoutView({ pose, viewport }: ViewProps): CameraView | null {
  const [layoutView, setLayoutView] = useState(() => {
    const initialPose = pose.get();
    return initialPose && { pose: initialPose, viewport: viewport.get() };
  });
  const reportedView = useSharedValue(layoutView);

  useAnimatedReaction(
    () => {
      const currentPose = pose.get();
      return currentPose && { pose: currentPose, viewport: viewport.get() };
    },
    (view) => {
      const previousView = reportedView.get();
      if (view && (!previousView || hasViewChanged(view, previousView))) {
        reportedView.set(view);
        scheduleOnRN(setLayoutView, view);
      }
    },
  );

  return layoutView;
}
