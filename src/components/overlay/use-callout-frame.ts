import {
  type DerivedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  projectCallouts,
  type CalloutFrame,
  type CalloutLayout,
} from '@/domain/labels/project-callouts';
import type { ScreenPoint } from '@/domain/projection/projection';

import type { ViewProps } from './overlay-layer';

const EMPTY_FRAME: CalloutFrame = { positions: {}, guideArrow: null };
const FADE_IN_DURATION_MS = 160;
// A transparent view still receives touches on Android, so a hidden callout moves off the screen.
// Reanimated skips the native update for as long as a style returns this same transform.
const HIDDEN_TRANSFORM = [{ translateX: -10_000 }, { translateY: -10_000 }];

/** Projects `callouts` on the UI thread for each orientation sample. */
export function useCalloutFrame(callouts: CalloutLayout, { pose, viewport }: ViewProps) {
  const history = useSharedValue<{ frame: CalloutFrame }>({ frame: EMPTY_FRAME });

  return useDerivedValue((): CalloutFrame => {
    const currentPose = pose.get();
    if (!currentPose) {
      return EMPTY_FRAME;
    }
    const view = { pose: currentPose, viewport: viewport.get() };
    const frame = projectCallouts(callouts, view, history.get().frame);
    // `history` is an input of this worklet, so a forced update would run it again on every frame.
    history.modify((value) => {
      'worklet';
      value.frame = frame;
      return value;
    }, false);
    return frame;
  });
}

/** Returns the animated style that moves a view's origin to `point`, or hides the view. */
export function createTranslationStyle(point: ScreenPoint | undefined) {
  'worklet';
  return {
    transform: point ? [{ translateX: point.x }, { translateY: point.y }] : HIDDEN_TRANSFORM,
  };
}

/** Returns the styles of one callout. It fades in, but hides at once to avoid an overlap. */
export function useCalloutStyles(frame: DerivedValue<CalloutFrame>, key: string) {
  const isShown = useDerivedValue(() => Boolean(frame.get().positions[key]));
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isShown.get() ? withTiming(1, { duration: FADE_IN_DURATION_MS }) : 0,
  }));
  const positionStyle = useAnimatedStyle(() =>
    createTranslationStyle(frame.get().positions[key]?.rect),
  );
  return { fadeStyle, positionStyle };
}
