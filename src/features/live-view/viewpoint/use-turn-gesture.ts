import { atom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { cancelAnimation, withDecay, withTiming } from 'react-native-reanimated';

import { DEGREES_PER_RADIAN, normalizeSignedAngleDeg } from '@/domain/geometry/angles';
import { clampNumber } from '@/domain/geometry/clamp';

import { guideTargetAtom } from '../guide/guide-target';
import type { ViewGeometry } from '../use-view-geometry';

const MAX_PITCH_DEG = 45;

const guidedBearingDegAtom = atom((get) => get(guideTargetAtom)?.anchor.bearingDeg);
const guidedPitchDegAtom = atom((get) => get(guideTargetAtom)?.anchor.elevationAngleDeg ?? 0);

/** Drag to turn the terrain preview. It also turns by itself to a place that the user searched. */
export function useTurnGesture(geometry: ViewGeometry, isEnabled: boolean): GestureType {
  const { previewHeadingDeg, previewPitchDeg, viewport } = geometry;
  const guidedBearingDeg = useAtomValue(guidedBearingDegAtom);
  const guidedPitchDeg = useAtomValue(guidedPitchDegAtom);

  useEffect(() => {
    if (isEnabled && guidedBearingDeg !== undefined) {
      const headingDeg = previewHeadingDeg.get();
      const turnDeg = normalizeSignedAngleDeg(guidedBearingDeg - headingDeg);
      previewHeadingDeg.set(withTiming(headingDeg + turnDeg));
      previewPitchDeg.set(withTiming(clampNumber(guidedPitchDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG)));
    }
  }, [isEnabled, guidedBearingDeg, guidedPitchDeg, previewHeadingDeg, previewPitchDeg]);

  function convertToDeg(lengthDp: number): number {
    'worklet';
    return (lengthDp / viewport.get().focalLengthDp) * DEGREES_PER_RADIAN;
  }

  return Gesture.Pan()
    .withTestId('turn-pan')
    .enabled(isEnabled)
    .averageTouches(true)
    .onBegin(() => cancelAnimation(previewHeadingDeg))
    .onChange(({ changeX, changeY }) => {
      const pitchDeg = previewPitchDeg.get() + convertToDeg(changeY);
      previewPitchDeg.set(clampNumber(pitchDeg, -MAX_PITCH_DEG, MAX_PITCH_DEG));
      previewHeadingDeg.set(previewHeadingDeg.get() - convertToDeg(changeX));
    })
    .onEnd(({ velocityX }) => {
      previewHeadingDeg.set(withDecay({ velocity: -convertToDeg(velocityX) }));
    });
}
