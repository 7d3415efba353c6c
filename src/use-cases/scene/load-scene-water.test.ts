import { loadScene } from './load-scene';
import { type Landscape, offsetOrigin, VIEWPOINT } from '../../../test/support/scene/landscape';
import {
  createFixturePack,
  createSceneFixture,
  type FixturePlace,
  listPlaceNames,
} from '../../../test/support/scene/scene-fixture';

const OPTIONS = { viewpoint: { ...VIEWPOINT, eyeHeightM: 100 }, rangeM: 30_000 };

/** Its outline spans 1 to 15 km east, with a grid point every 1.87 km. */
const LAKE: FixturePlace = {
  id: 1,
  name: 'Lake',
  elevationM: 200,
  ...offsetOrigin({ eastM: 8_000 }),
  water: {
    southWest: offsetOrigin({ eastM: 1_000, northM: -5_000 }),
    northEast: offsetOrigin({ eastM: 15_000, northM: 5_000 }),
  },
};

function createLakeWithRidge(ridgeEastM: number): Landscape {
  return ({ eastM }) => (Math.abs(eastM - ridgeEastM) < 200 ? 450 : 200);
}

test('a lake with a hidden center has one label, on the water in front of the ridge', async () => {
  const sources = await createSceneFixture({
    places: [LAKE],
    landscape: createLakeWithRidge(4_600),
  });

  const { places } = await loadScene(sources, OPTIONS);

  expect(places).toMatchObject([
    { visibility: 'visible', anchor: { longitude: expect.closeTo(35.36) } },
  ]);
  const anchorLongitudes = places[0].areaAnchors.map(({ longitude }) => longitude);
  expect(Math.max(...anchorLongitudes)).toBeCloseTo(35.38);
});

test('a lake that is wholly behind a ridge is hidden', async () => {
  const sources = await createSceneFixture({ places: [LAKE], landscape: createLakeWithRidge(800) });

  expect(await loadScene(sources, OPTIONS)).toMatchObject({ places: [], hiddenPlaceCount: 1 });
});

test('a sea is not anchored on the land inside its outline', async () => {
  const sources = await createSceneFixture({
    places: [{ ...LAKE, name: 'Sea', elevationM: 0 }],
    landscape: ({ eastM }) => (eastM < 4_600 ? 8 : 0),
  });

  const { places } = await loadScene(sources, OPTIONS);

  expect(places).toMatchObject([{ anchor: { longitude: expect.closeTo(35.4), elevationM: 0 } }]);
});

test('a sea whose nominal center is far out of range is labelled', async () => {
  const sea = { ...LAKE, name: 'Sea', elevationM: 0, latitude: 35, longitude: 20 };
  const sources = await createSceneFixture({ places: [sea], landscape: () => 0 });

  expect(listPlaceNames(await loadScene(sources, OPTIONS))).toEqual(['Sea']);
});

test.each([
  ['as the same area', LAKE],
  ['as a point with the same id', { ...LAKE, name: 'Lac', category: 'water', water: undefined }],
  ['as a point with the same name', { ...LAKE, id: 2, category: 'water', water: undefined }],
] as const)('a lake that a second pack holds %s is listed once', async (_, duplicate) => {
  const sources = await createSceneFixture({ places: [LAKE], landscape: () => 200 });
  sources.packs.push(createFixturePack('JO', [duplicate]));

  const { places } = await loadScene(sources, OPTIONS);

  expect(places).toMatchObject([{ place: { id: LAKE.id }, areaAnchors: expect.any(Array) }]);
});

test('a lake is unknown when no tile is stored', async () => {
  const { places } = await loadScene(await createSceneFixture({ places: [LAKE] }), OPTIONS);

  expect(places).toMatchObject([{ visibility: 'unknown', anchor: { elevationM: 200 } }]);
});
