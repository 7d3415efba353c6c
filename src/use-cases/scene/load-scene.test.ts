import { loadScene } from './load-scene';
import {
  createRidgeLandscape,
  offsetOrigin,
  VIEWPOINT,
} from '../../../test/support/scene/landscape';
import {
  createFixturePack,
  createSceneFixture,
  listPlaceNames,
} from '../../../test/support/scene/scene-fixture';

const NEAR_TOWN = { id: 1, name: 'Near', ...offsetOrigin({ eastM: -2_000 }) };
const MIDDLE_TOWN = { id: 2, name: 'Middle', ...offsetOrigin({ northM: -15_000 }) };
const FAR_TOWN = { id: 3, name: 'Far', ...offsetOrigin({ northM: 25_000 }) };
const HIDDEN_TOWN = { id: 4, name: 'Hidden', ...offsetOrigin({ eastM: 5_000 }) };
const OPTIONS = { viewpoint: VIEWPOINT, rangeM: 30_000 };

function createSources(places = [FAR_TOWN, HIDDEN_TOWN, NEAR_TOWN, MIDDLE_TOWN]) {
  return createSceneFixture({
    places,
    landscape: createRidgeLandscape({ eastM: 3_000, heightM: 200 }),
  });
}

test('the scene lists the visible places nearest first, and counts the hidden ones', async () => {
  const scene = await loadScene(await createSources(), OPTIONS);

  expect(listPlaceNames(scene)).toEqual(['Near', 'Middle', 'Far']);
  expect(scene).toMatchObject({ hiddenPlaceCount: 1, isComplete: true });
});

test.each([122, 89])(
  'on 120 m ground, a GPS altitude of %d m does not change the visible places',
  async (altitudeM) => {
    const ridgeLandscape = createRidgeLandscape({ eastM: 3_000, heightM: 200 });
    const sources = await createSceneFixture({
      places: [NEAR_TOWN, HIDDEN_TOWN, FAR_TOWN],
      landscape: (offset) => 120 + ridgeLandscape(offset),
    });

    const scene = await loadScene(sources, { ...OPTIONS, viewpoint: { ...VIEWPOINT, altitudeM } });

    expect(listPlaceNames(scene)).toEqual(['Near', 'Far']);
  },
);

test('a place beyond rangeM is left out', async () => {
  const scene = await loadScene(await createSources(), { ...OPTIONS, rangeM: 24_900 });

  expect(listPlaceNames(scene)).toEqual(['Near', 'Middle']);
});

test('includesHiddenPlaces lists the hidden places too', async () => {
  const scene = await loadScene(await createSources(), { ...OPTIONS, includesHiddenPlaces: true });

  expect(scene.places[1]).toMatchObject({ place: { id: HIDDEN_TOWN.id }, visibility: 'hidden' });
});

test('near places are reported before far ones are classified', async () => {
  const reportedNames: string[][] = [];

  await loadScene(await createSources(), {
    ...OPTIONS,
    onProgress: ({ scene }) => reportedNames.push(listPlaceNames(scene)),
  });

  expect(reportedNames).toEqual([['Near'], ['Near', 'Middle']]);
});

test('an aborted load rejects and reports nothing more', async () => {
  const abortController = new AbortController();
  const onProgress = jest.fn(() => abortController.abort());
  const options = { ...OPTIONS, signal: abortController.signal, onProgress };

  await expect(loadScene(await createSources(), options)).rejects.toThrow('aborted');
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('every place is unknown when no tile is stored', async () => {
  const scene = await loadScene(
    await createSceneFixture({ places: [NEAR_TOWN, HIDDEN_TOWN] }),
    OPTIONS,
  );

  expect(scene.places.map(({ visibility }) => visibility)).toEqual(['unknown', 'unknown']);
});

test.each([
  { distanceM: 8, accuracyM: 10, expectedNames: [] },
  { distanceM: 0, accuracyM: 0, expectedNames: [] },
  { distanceM: 100, accuracyM: 10, expectedNames: ['Summit'] },
  { distanceM: 100, accuracyM: 120, expectedNames: [] },
])(
  'a summit $distanceM m away at an accuracy of $accuracyM m gives the labels $expectedNames',
  async ({ distanceM, accuracyM, expectedNames }) => {
    const sources = await createSources([
      { id: 1, name: 'Summit', category: 'mountain', ...offsetOrigin({ northM: distanceM }) },
    ]);

    const scene = await loadScene(sources, { ...OPTIONS, viewpoint: { ...VIEWPOINT, accuracyM } });

    expect(listPlaceNames(scene)).toEqual(expectedNames);
  },
);

test('a place that two packs hold is listed once', async () => {
  const sources = await createSources([NEAR_TOWN]);
  sources.packs.push(createFixturePack('LB', [NEAR_TOWN, FAR_TOWN]));

  expect(listPlaceNames(await loadScene(sources, OPTIONS))).toEqual(['Near', 'Far']);
});

test('a place across the antimeridian is found', async () => {
  const sources = await createSceneFixture({
    places: [{ id: 1, name: 'East', latitude: 0, longitude: -179.95 }],
  });
  const viewpoint = { ...VIEWPOINT, latitude: 0, longitude: 179.95 };

  const scene = await loadScene(sources, { ...OPTIONS, viewpoint });

  expect(scene.places).toMatchObject([
    { anchor: { bearingDeg: expect.closeTo(90), distanceM: expect.closeTo(11_119.5, 0) } },
  ]);
});

test.each([-1, 300_001, NaN])('rangeM %d is rejected', async (rangeM) => {
  const sources = await createSceneFixture({ places: [] });

  await expect(loadScene(sources, { ...OPTIONS, rangeM })).rejects.toThrow(
    `Invalid rangeM: expected 0 to 300000, received ${rangeM}`,
  );
});
