import { findEmptyViewReason } from './empty-view-reason';

const FILTERS = { enabledCategories: ['city'], minDistanceM: 1_000, maxDistanceM: 20_000 };

function createPlace(category: string, distanceM: number) {
  return { place: { category }, anchor: { distanceM } };
}

test.each([
  ['a place passes the filters', { places: [createPlace('city', 5_000)] }, null],
  ['the scene is still loading', { isComplete: false }, null],
  ['the only category in view is off', { places: [createPlace('ruin', 5_000)] }, 'filters'],
  ['the only place is too near', { places: [createPlace('city', 500)] }, 'filters'],
  ['the only place is too far', { places: [createPlace('city', 30_000)] }, 'range'],
  ['there is no place', {}, 'range'],
  ['every place is hidden', { hiddenPlaceCount: 12 }, 'terrain'],
])('the reason is found when %s', (_, sceneFields, expectedReason) => {
  const scene = { places: [], hiddenPlaceCount: 0, isComplete: true, ...sceneFields };

  expect(findEmptyViewReason(scene, FILTERS)).toBe(expectedReason);
});
