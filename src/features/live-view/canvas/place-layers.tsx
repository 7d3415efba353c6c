import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useCallback } from 'react';

import { GuideArrow } from '@/components/overlay/guide-arrow';
import { LabelOverlay } from '@/components/overlay/label-overlay';
import type { BearingSector } from '@/domain/labels/bearing-sector';
import type { ScenePlace } from '@/domain/scene/scene';
import { createPlacesInViewHref } from '@/features/places-in-view/places-in-view-href';
import { labelCandidatesAtom } from '@/state/labels';
import { guidedScenePlaceAtom } from '@/state/scene';
import { useServices } from '@/state/services';

import { useReservedRects } from '../controls/reserved-rects';
import type { LiveView } from '../use-live-view';

const NO_PLACES: ScenePlace[] = [];

function openPlacesInView(sector: BearingSector): void {
  router.navigate(createPlacesInViewHref(sector));
}

/** The labels and the guide arrow. */
export function PlaceLayers({ liveView }: { liveView: LiveView }) {
  const { pose, viewport } = liveView.geometry;
  const { isOpen: isCalibrating, landmark, selectLandmark } = liveView.calibration;
  const { hapticsService } = useServices();
  const labelCandidates = useAtomValue(labelCandidatesAtom);
  const guidedPlace = useAtomValue(guidedScenePlaceAtom);
  const reservedRects = useReservedRects();

  const handlePlacePress = useCallback(
    (scenePlace: ScenePlace) => {
      hapticsService.playTick();
      if (isCalibrating) {
        selectLandmark(scenePlace);
      } else {
        router.navigate(`/place/${scenePlace.place.id}`);
      }
    },
    [hapticsService, isCalibrating, selectLandmark],
  );

  return (
    <>
      <LabelOverlay
        pose={pose}
        viewport={viewport}
        // Other labels could cover the landmark that the user is aiming at.
        places={landmark ? NO_PLACES : labelCandidates}
        pinnedPlace={landmark ?? guidedPlace}
        reservedRects={reservedRects}
        onPressPlace={handlePlacePress}
        onPressOverflow={openPlacesInView}
      />
      {guidedPlace && !isCalibrating && (
        <GuideArrow
          pose={pose}
          viewport={viewport}
          target={guidedPlace}
          reservedRects={reservedRects}
        />
      )}
    </>
  );
}
