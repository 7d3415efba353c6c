import { router } from 'expo-router';
import { type Atom, atom, useAtomValue } from 'jotai';
import { useCallback } from 'react';

import { LabelOverlay } from '@/components/overlay/label-overlay';
import { listSparseLandmarks } from '@/domain/calibration/landmarks';
import type { BearingSector } from '@/domain/geometry/bearing-sector';
import type { ScenePlace } from '@/domain/scene/scene';
import { createPlacesInViewHref } from '@/features/places-in-view/places-in-view-href';
import { labelCandidatesAtom } from '@/state/labels';
import { useServices } from '@/state/services';

import type { CalibrationMode } from '../calibration/use-calibration';
import { useReservedRects } from '../controls/reserved-rects';
import { guideTargetAtom } from '../guide/guide-target';
import type { LiveView } from '../use-live-view';

const noPlacesAtom = atom<ScenePlace[]>(() => []);
const sparseLandmarksAtom = atom((get) => listSparseLandmarks(get(labelCandidatesAtom)));

/** Calibration shows fewer labels, which would otherwise cover the horizon or the landmark. */
function selectPlacesAtom({ isOpen, landmark }: CalibrationMode): Atom<ScenePlace[]> {
  if (landmark) {
    return noPlacesAtom;
  }
  return isOpen ? sparseLandmarksAtom : labelCandidatesAtom;
}

function openPlacesInView(sector: BearingSector): void {
  router.navigate(createPlacesInViewHref(sector));
}

/** The labels and the guide arrow. */
export function PlaceLayers({ liveView }: { liveView: LiveView }) {
  const { pose, viewport } = liveView.geometry;
  const { isOpen: isCalibrating, landmark, selectLandmark } = liveView.calibration;
  const { hapticsService } = useServices();
  const places = useAtomValue(selectPlacesAtom(liveView.calibration));
  const guideTarget = useAtomValue(guideTargetAtom);
  // A tap in Calibration picks a landmark, and a water area has no single point to aim at.
  const guidedPlace = isCalibrating && guideTarget?.areaAnchors ? null : guideTarget;
  const reservedRects = useReservedRects();

  const handlePlacePress = useCallback(
    (scenePlace: ScenePlace) => {
      hapticsService.playTick();
      if (isCalibrating) {
        selectLandmark(scenePlace.place);
      } else {
        router.navigate(`/place/${scenePlace.place.id}`);
      }
    },
    [hapticsService, isCalibrating, selectLandmark],
  );

  return (
    <LabelOverlay
      pose={pose}
      viewport={viewport}
      places={places}
      pinnedPlace={landmark ?? guidedPlace}
      isGuiding={guidedPlace !== null && !isCalibrating}
      reservedRects={reservedRects}
      onPressPlace={handlePlacePress}
      onPressOverflow={openPlacesInView}
    />
  );
}
