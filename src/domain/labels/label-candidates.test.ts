import { type LabelSettings, listLabelCandidates } from './label-candidates';
import { createAnchor, createScenePlace } from '../../../test/support/labels/scene-places';
import type { ScenePlace } from '../scene/scene';
import { parseSettings } from '../settings/settings';

const DEFAULT_SETTINGS = parseSettings({}, 'en');

function listCandidateIds(places: ScenePlace[], settings: Partial<LabelSettings> = {}): number[] {
  return listLabelCandidates(places, { ...DEFAULT_SETTINGS, ...settings }).map(
    ({ place }) => place.id,
  );
}

test('a disabled category is left out', () => {
  const places = [
    createScenePlace({ id: 1, place: { category: 'castle' } }),
    createScenePlace({ id: 2 }),
  ];

  expect(listCandidateIds(places, { enabledCategories: ['city'] })).toEqual([2]);
});

test('the distance range includes both ends', () => {
  const places = [4999, 5000, 20_000, 20_001].map((distanceM) =>
    createScenePlace({ id: distanceM, distanceM }),
  );

  expect(listCandidateIds(places, { minDistanceM: 5000, maxDistanceM: 20_000 })).toEqual([
    5000, 20_000,
  ]);
});

test('a hidden place is left out, and one of unknown visibility is kept', () => {
  const places = [
    createScenePlace({ id: 1, visibility: 'hidden' }),
    createScenePlace({ id: 2, visibility: 'unknown' }),
  ];

  expect(listCandidateIds(places)).toEqual([2]);
});

test('a sea whose shore is too near keeps the water that is in range', () => {
  const areaAnchors = [15_000, 1000, 8000, 30_000].map((distanceM) => createAnchor({ distanceM }));
  const sea = createScenePlace({ id: 1, distanceM: 1000, areaAnchors });

  const [candidate] = listLabelCandidates([sea], {
    ...DEFAULT_SETTINGS,
    minDistanceM: 5000,
    maxDistanceM: 20_000,
  });

  expect(candidate).toMatchObject({
    anchor: { distanceM: 8000 },
    areaAnchors: [{ distanceM: 15_000 }, { distanceM: 8000 }],
  });
});

test('by default, a near hamlet ranks ahead of a far city', () => {
  const city = createScenePlace({ id: 1, distanceM: 30_000, place: { population: 1_000_000 } });

  expect(listCandidateIds([city, createScenePlace({ id: 2, distanceM: 1000 })])).toEqual([2, 1]);
});

describe('best known first', () => {
  test.each([
    ['population', { place: { population: 500 } }, { place: { population: 50_000 } }],
    ['Wikipedia articles', { place: { sitelinkCount: 1 } }, { place: { sitelinkCount: 30 } }],
    ['relief', { reliefM: 40 }, { reliefM: 900 }],
  ])('ranks by %s', (_criterion, lesserFields, greaterFields) => {
    const places = [
      createScenePlace({ id: 1, distanceM: 1000, ...lesserFields }),
      createScenePlace({ id: 2, distanceM: 30_000, ...greaterFields }),
    ];

    expect(listCandidateIds(places, { labelOrder: 'bestKnown' })).toEqual([2, 1]);
  });

  test('breaks ties by distance', () => {
    const places = [9000, 3000].map((distanceM) => createScenePlace({ id: distanceM, distanceM }));

    expect(listCandidateIds(places, { labelOrder: 'bestKnown' })).toEqual([3000, 9000]);
  });
});
