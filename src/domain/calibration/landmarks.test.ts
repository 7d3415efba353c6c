import { listLandmarks, listSparseLandmarks } from './landmarks';
import {
  createPlaceCluster,
  createScenePlace,
  createSea,
} from '../../../test/support/labels/scene-places';

const NORTH_VIEW = { headingDeg: 0, widthDeg: 34 };

test('places are grouped by whether they are in view, and those behind the viewer are left out', () => {
  const inView = createScenePlace({ id: 1, bearingDeg: 350 });
  const outsideView = createScenePlace({ id: 2, bearingDeg: 40 });
  const rearPlace = createScenePlace({ id: 3, bearingDeg: 180 });

  const landmarks = listLandmarks([inView, outsideView, rearPlace], NORTH_VIEW);

  expect(landmarks).toEqual({ inView: [inView], outsideView: [outsideView] });
});

test('a famous distant place comes before 200 unknown nearer ones', () => {
  const popularPlace = createScenePlace({
    id: 999,
    distanceM: 90_000,
    place: { sitelinkCount: 80 },
  });

  const { inView } = listLandmarks([...createPlaceCluster(200, 30), popularPlace], NORTH_VIEW);

  expect(inView[0]).toBe(popularPlace);
});

test('a sea is not a landmark', () => {
  const landmarks = listLandmarks([createSea(1)], { headingDeg: 200, widthDeg: 34 });

  expect(landmarks).toEqual({ inView: [], outsideView: [] });
});

test('an unknown place nearby is listed although 200 farther ones are better known', () => {
  const nearbyPlace = createScenePlace({ id: 999, distanceM: 500 });
  const knownPlaces = Array.from({ length: 200 }, (_, index) =>
    createScenePlace({ id: index, place: { sitelinkCount: 5 } }),
  );

  expect(listLandmarks([nearbyPlace, ...knownPlaces], NORTH_VIEW).inView).toContain(nearbyPlace);
});

test('of two places in one direction, only the better known is a sparse landmark', () => {
  const minorPlace = createScenePlace({ id: 1, bearingDeg: 4 });
  const popularPlace = createScenePlace({ id: 2, bearingDeg: 6, place: { sitelinkCount: 80 } });
  const isolatedPlace = createScenePlace({ id: 3, bearingDeg: 90 });

  expect(listSparseLandmarks([minorPlace, popularPlace, isolatedPlace])).toEqual([
    popularPlace,
    isolatedPlace,
  ]);
});
