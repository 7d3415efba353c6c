import { groupPlacesBySide } from './group-by-side';
import { createScenePlace, createSea } from '../../../test/support/labels/scene-places';

const PLACES = [180, 270, 90, 10, 350].map((bearingDeg) =>
  createScenePlace({ id: bearingDeg, bearingDeg }),
);

function listGroupIds(...parameters: Parameters<typeof groupPlacesBySide>) {
  return groupPlacesBySide(...parameters).map(({ side, places }) => [
    side,
    places.map(({ place }) => place.id),
  ]);
}

test('the facing direction comes first', () => {
  expect(listGroupIds(PLACES, { headingDeg: 0, widthDeg: 35 })).toEqual([
    ['ahead', [10, 350]],
    ['right', [90]],
    ['left', [270]],
    ['behind', [180]],
  ]);
});

test('a sea is ahead when any of its visible water is', () => {
  expect(listGroupIds([createSea(1)], { headingDeg: 330, widthDeg: 35 })).toEqual([['ahead', [1]]]);
});

test('without a facing direction, all places form one group', () => {
  expect(listGroupIds(PLACES, null)).toEqual([['around', [180, 270, 90, 10, 350]]]);
});
