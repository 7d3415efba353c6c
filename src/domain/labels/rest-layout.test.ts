import { createOverlaySimulation } from '../../../test/support/labels/overlay-simulation';
import { createPlaceCluster } from '../../../test/support/labels/scene-places';
import { isBearingInSector } from '../geometry/bearing-sector';

const PLACES = createPlaceCluster(300, 360);
const HEADINGS_DEG = Array.from({ length: 12 }, (_, index) => index * 30);

/** Pans 40° to `headingDeg`, holds still for three seconds, and returns the last frame. */
function showFrameAfterPan(headingDeg: number) {
  const simulation = createOverlaySimulation(PLACES);
  for (let frameIndex = -80; frameIndex < 180; frameIndex++) {
    simulation.showFrame({ headingDeg: headingDeg + Math.min(frameIndex / 2, 0) });
  }
  return simulation.showFrame({ headingDeg });
}

function listPlacesInView(headingDeg: number) {
  // The portrait view is 34° wide.
  const sector = { headingDeg, widthDeg: 34 };
  return PLACES.filter(({ anchor }) => isBearingInSector(anchor.bearingDeg, sector));
}

test.each(HEADINGS_DEG)('after a pan to %d°, each place has a label or a marker', (headingDeg) => {
  const { placeIds, markers } = showFrameAfterPan(headingDeg);

  const omittedPlaces = listPlacesInView(headingDeg).filter(
    ({ place, anchor }) =>
      !placeIds.includes(place.id) &&
      !markers.some(({ sector }) => isBearingInSector(anchor.bearingDeg, sector)),
  );

  expect(omittedPlaces).toEqual([]);
});

test.each(HEADINGS_DEG)(
  'after a pan to %d°, the three nearest places are labelled',
  (headingDeg) => {
    const expectedIds = listPlacesInView(headingDeg)
      .slice(0, 3)
      .map(({ place }) => place.id);

    expect(showFrameAfterPan(headingDeg).placeIds).toEqual(expect.arrayContaining(expectedIds));
  },
);

test('in a pan of 1° a second, no label changes its row', () => {
  const simulation = createOverlaySimulation(PLACES);

  const labels = Array.from({ length: 1800 }, (_, index) =>
    simulation.showFrame({ headingDeg: index / 60 }),
  ).flatMap((frame) => frame.labels);

  const lastYByKey = new Map(labels.map(({ key, rect }) => [key, rect.y]));
  // Half the height of a label.
  expect(labels.filter(({ key, rect }) => Math.abs(rect.y - lastYByKey.get(key)) > 17).length).toBe(
    0,
  );
});
