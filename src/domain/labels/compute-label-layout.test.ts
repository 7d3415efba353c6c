import { createBearingIndex } from './bearing-index';
import { computeLabelLayout, findReusableLayout } from './compute-label-layout';
import type { LabelLayout } from './label-layout';
import {
  createEnglishMeasurer,
  createView,
  PORTRAIT,
} from '../../../test/support/labels/overlay-simulation';
import { createPlaceCluster, createScenePlace } from '../../../test/support/labels/scene-places';
import type { ScenePlace } from '../scene/scene';

const OPTIONS = { reservedRects: [], measurer: createEnglishMeasurer(PORTRAIT), pinnedPlace: null };

function createLayoutAfterPan(places: ScenePlace[]): LabelLayout {
  const index = createBearingIndex(places);
  const previousLayout = computeLabelLayout(index, {
    ...OPTIONS,
    view: createView({ headingDeg: -8 }),
    previousLayout: null,
  });
  return computeLabelLayout(index, { ...OPTIONS, view: createView({}), previousLayout });
}

function replacePlaces(layout: LabelLayout, places: ScenePlace[]): LabelLayout {
  const index = createBearingIndex(places);
  const previousLayout = findReusableLayout(layout, { index, pinnedPlace: null });
  return computeLabelLayout(index, { ...OPTIONS, view: layout.view, previousLayout });
}

function listOffsets({ labels }: LabelLayout): string[] {
  return labels
    .filter(({ isOnScreen }) => isOnScreen)
    .map(({ key, offsetX, offsetY }) => `${key} ${offsetX.toFixed(2)} ${offsetY.toFixed(2)}`);
}

test('a reloaded scene with the same places moves no label', () => {
  const layout = createLayoutAfterPan(createPlaceCluster(100, 80));

  const reloadedLayout = replacePlaces(layout, createPlaceCluster(100, 80));

  expect(listOffsets(reloadedLayout)).toEqual(expect.arrayContaining(listOffsets(layout)));
});

test('a place that arrives with the highest priority gets a label on a full screen', () => {
  const places = createPlaceCluster(300, 80);

  const layout = replacePlaces(createLayoutAfterPan(places), [
    createScenePlace({ id: 999 }),
    ...places,
  ]);

  expect(layout.labels[0].key).toBe('label-999');
});

test('a farther place that arrives behind a label gets a label too', () => {
  const village = createScenePlace({ id: 1 });
  const summit = createScenePlace({ id: 2, elevationAngleDeg: 3 });

  const layout = replacePlaces(createLayoutAfterPan([village]), [village, summit]);

  expect(layout.labels.map(({ key }) => key)).toEqual(['label-1', 'label-2']);
});
