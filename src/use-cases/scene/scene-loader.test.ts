import type { SceneRequest } from '@/domain/scene/scene-request';

import { createSceneLoader, type SceneState } from './scene-loader';
import {
  createRidgeLandscape,
  offsetOrigin,
  VIEWPOINT,
} from '../../../test/support/scene/landscape';
import {
  createSceneFixture,
  listPlaceNames,
  storeLandscape,
} from '../../../test/support/scene/scene-fixture';

const PLACES = [
  { id: 1, name: 'Near', ...offsetOrigin({ eastM: 5_000 }) },
  { id: 2, name: 'Ring edge', ...offsetOrigin({ northM: -9_950 }) },
  { id: 3, name: 'Far', ...offsetOrigin({ northM: 25_000 }) },
];
const ALL_NAMES = ['Near', 'Ring edge', 'Far'];
const REQUEST: SceneRequest = { viewpoint: VIEWPOINT, rangeM: 30_000, dataRevision: 0 };

function createNorthwardRequest(northM: number): SceneRequest {
  return { ...REQUEST, viewpoint: { ...VIEWPOINT, ...offsetOrigin({ northM }) } };
}

async function createLoaderFixture(onStateChange?: (state: SceneState) => void) {
  const sources = await createSceneFixture({ places: PLACES });
  const states: SceneState[] = [];
  const loader = createSceneLoader(sources, (state) => {
    states.push(state);
    onStateChange?.(state);
  });

  /** Returns the states that the requests cause. */
  async function runRequests(...requests: SceneRequest[]): Promise<SceneState[]> {
    const startIndex = states.length;
    requests.forEach(loader.requestScene);
    await jest.runAllTimersAsync();
    return states.slice(startIndex);
  }

  return { ...sources, loader, runRequests };
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test.each([
  ['the same request', REQUEST],
  ['GPS noise of 8 m', createNorthwardRequest(8)],
  ['a slightly worse accuracy', { ...REQUEST, viewpoint: { ...VIEWPOINT, accuracyM: 20 } }],
  ['a shorter range', { ...REQUEST, rangeM: 10_000 }],
])('%s does not reload the scene', async (_, nextRequest) => {
  const { runRequests } = await createLoaderFixture();
  await runRequests(REQUEST);

  expect(await runRequests(nextRequest)).toEqual([]);
});

test.each([
  ['a move of 100 m', createNorthwardRequest(100)],
  ['a much worse accuracy', { ...REQUEST, viewpoint: { ...VIEWPOINT, accuracyM: 500 } }],
  ['another eye height', { ...REQUEST, viewpoint: { ...VIEWPOINT, eyeHeightM: 30 } }],
  ['a longer range', { ...REQUEST, rangeM: 40_000 }],
  ['new data', { ...REQUEST, dataRevision: 1 }],
])('%s reloads the scene, and no label vanishes meanwhile', async (_, nextRequest) => {
  const { runRequests } = await createLoaderFixture();
  await runRequests(REQUEST);

  const states = await runRequests(nextRequest);

  expect(states.length).toBeGreaterThan(2);
  expect(states.map(({ scene }) => listPlaceNames(scene))).toEqual(states.map(() => ALL_NAMES));
});

test('arriving tiles resolve the unknown places', async () => {
  const { database, runRequests } = await createLoaderFixture();
  await runRequests(REQUEST);

  await storeLandscape(database, createRidgeLandscape({ eastM: 3_000, heightM: 200 }));
  const states = await runRequests({ ...REQUEST, dataRevision: 1 });

  expect(states.at(-1)?.scene?.places).toMatchObject([
    { place: { id: 2 }, visibility: 'visible' },
    { place: { id: 3 }, visibility: 'visible' },
  ]);
});

test('data that arrives after every ring does not starve the far places', async () => {
  let dataRevision = 0;
  const { loader, runRequests } = await createLoaderFixture(() => {
    if (dataRevision < 20) {
      loader.requestScene({ ...REQUEST, dataRevision: ++dataRevision });
    }
  });

  const states = await runRequests(REQUEST);

  expect(listPlaceNames(states[2].scene)).toEqual(ALL_NAMES);
});

test('a burst of requests during a load causes one more load', async () => {
  const { packRegistry, runRequests } = await createLoaderFixture();

  await runRequests(...[0, 1, 2, 3, 4].map((dataRevision) => ({ ...REQUEST, dataRevision })));

  expect(packRegistry.getPacksInRange).toHaveBeenCalledTimes(2);
});

test('a relocation removes the old labels at once', async () => {
  const { runRequests } = await createLoaderFixture();
  await runRequests(REQUEST);

  const [firstState] = await runRequests(createNorthwardRequest(50_000));

  expect(firstState).toEqual({ scene: null, skyline: null, error: null });
});

test('a relocation cancels the running load', async () => {
  const { runRequests } = await createLoaderFixture();

  const states = await runRequests(REQUEST, createNorthwardRequest(50_000));

  expect(new Set(states.flatMap(({ scene }) => listPlaceNames(scene)))).toEqual(new Set(['Far']));
});

test('a stopped load publishes nothing until it is requested again', async () => {
  const { loader, runRequests } = await createLoaderFixture();
  loader.requestScene(REQUEST);

  loader.stopLoading();

  expect(await runRequests()).toEqual([]);
  expect(listPlaceNames((await runRequests(REQUEST)).at(-1).scene)).toEqual(ALL_NAMES);
});

test('a failure is published with its cause', async () => {
  const { packRegistry, runRequests } = await createLoaderFixture();
  packRegistry.getPacksInRange.mockRejectedValueOnce(new Error('disk I/O error'));

  const states = await runRequests(REQUEST);

  expect(states.at(-1)?.error?.message).toContain('disk I/O error');
});

test('repeating the request after a failure clears the error', async () => {
  const { packRegistry, runRequests } = await createLoaderFixture();
  packRegistry.getPacksInRange.mockRejectedValueOnce(new Error('disk I/O error'));
  await runRequests(REQUEST);

  const states = await runRequests(REQUEST);

  expect(states.at(-1)).toMatchObject({ error: null, scene: { isComplete: true } });
});

test('a pack that an update closes during a load is not an error', async () => {
  const { packRegistry, runRequests } = await createLoaderFixture();
  packRegistry.getPacksInRange.mockRejectedValueOnce(new Error('The connection is closed'));

  const states = await runRequests(REQUEST, { ...REQUEST, dataRevision: 1 });

  expect(states.filter(({ error }) => error)).toEqual([]);
  expect(listPlaceNames(states.at(-1).scene)).toEqual(ALL_NAMES);
});
