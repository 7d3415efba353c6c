import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useEffect } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { type AttitudeFilterState, smoothAttitude } from '@/domain/orientation/attitude-filter';
import type { CameraPose } from '@/domain/orientation/camera-pose';
import { computeCameraPose, type OrientationSample } from '@/domain/orientation/orientation-sample';
import { declinationDegAtom, isOrientationAvailableAtom } from '@/state/compass';
import { useServices } from '@/state/services';

interface PoseTrackerProps {
  /** Receives the smoothed, true-north, uncalibrated pose. Null before the first sample. */
  pose: SharedValue<CameraPose | null>;
}

/** Runs the orientation sensors while it is mounted. A sample causes no React render. */
export function PoseTracker({ pose }: PoseTrackerProps) {
  const { OrientationSource } = useServices();
  const declinationDeg = useAtomValue(declinationDegAtom);
  const setIsOrientationAvailable = useSetAtom(isOrientationAvailableAtom);
  const filterState = useSharedValue<AttitudeFilterState | null>(null);

  const updatePose = useCallback(
    (sample: OrientationSample) => {
      'worklet';
      const nextState = smoothAttitude(filterState.get(), sample);
      filterState.set(nextState);
      pose.set(computeCameraPose({ ...sample, attitude: nextState.attitude }, declinationDeg));
    },
    [declinationDeg, filterState, pose],
  );

  // The phone can turn while the sensors are off, so the next mount must not show this pose.
  useEffect(() => () => pose.set(null), [pose]);

  return (
    <OrientationSource onSample={updatePose} onAvailabilityChange={setIsOrientationAvailable} />
  );
}
