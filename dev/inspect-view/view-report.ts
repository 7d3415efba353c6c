import type { Language } from '@camera-place-labeler/contracts/language';

import type { LabelLayout } from '@/domain/labels/label-layout';
import { projectCallouts } from '@/domain/labels/project-callouts';
import { getPlaceName } from '@/domain/places/place';
import type { Scene, Skyline } from '@/domain/scene/scene';

interface ReportSources {
  scene: Scene;
  skyline: Skyline;
  layout: LabelLayout;
  language: Language;
}

export type ViewReport = ReturnType<typeof createViewReport>;

/** Flattens the app's state into the JSON that inspect-view prints. */
export function createViewReport({ scene, skyline, layout, language }: ReportSources) {
  const { positions } = projectCallouts(layout.callouts, layout.view);
  // A sea or large lake has many anchors. Its label uses one in the facing direction.
  const labelAnchorsById = new Map(
    layout.labels.map(({ scenePlace, anchor }) => [scenePlace.place.id, anchor]),
  );
  return {
    observerElevationM: scene.observer.elevationM,
    places: scene.places.map(({ place, anchor, visibility }) => ({
      id: place.id,
      regionId: place.regionId,
      name: getPlaceName(place, language),
      category: place.category,
      ...(labelAnchorsById.get(place.id) ?? anchor),
      visibility,
    })),
    labels: layout.labels.flatMap(({ key, scenePlace, anchor, content }) => {
      const position = positions[key];
      if (!position) {
        return [];
      }
      return {
        placeId: scenePlace.place.id,
        name: content.name,
        distanceText: content.distanceText,
        detailText: content.detailText,
        bearingDeg: anchor.bearingDeg,
        elevationAngleDeg: anchor.elevationAngleDeg,
        anchorX: position.anchorPoint.x,
        anchorY: position.anchorPoint.y,
        ...position.rect,
      };
    }),
    markers: layout.markers.flatMap(({ key, placeCount }) => {
      const position = positions[key];
      return position ? { placeCount, ...position.rect } : [];
    }),
    skyline: skyline.outline,
  };
}
