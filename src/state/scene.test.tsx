import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'jotai';

import { commitRegionPack, writeRegionRequests } from '@/database/regions';
import type { Place } from '@/domain/places/place';

import { createAppStore } from './app-store';
import { guidedPlaceAtom } from './guide';
import {
  guidedScenePlaceAtom,
  retrySceneAtom,
  sceneAtom,
  sceneErrorAtom,
  skylineAtom,
  useSceneLoading,
} from './scene';
import { databaseAtom } from './services';
import { updateSettingsAtom } from './settings';
import { chosenViewpointAtom } from './viewpoint';
import { createRidgeLandscape, offsetOrigin, ORIGIN } from '../../test/support/scene/landscape';
import { createSceneFixture, listPlaceNames } from '../../test/support/scene/scene-fixture';

const PLACES = [
  { id: 1, name: 'Near', ...offsetOrigin({ northM: 3_000 }) },
  { id: 2, name: 'Far', elevationM: 2_000, ...offsetOrigin({ northM: 70_000 }) },
];

async function renderLoadedScene() {
  const { database, packs } = await createSceneFixture({
    places: PLACES,
    landscape: createRidgeLandscape({ eastM: 3_000, heightM: 200 }),
  });
  await writeRegionRequests(database, [{ regionId: 'IL', tileKeys: [] }]);
  await commitRegionPack(database, 'IL', {
    fileName: 'IL.sqlite',
    sizeBytes: 1,
    downloadedAtMs: 0,
  });
  const queryPackRows = jest.spyOn(packs[0].connection, 'queryRows');
  const store = createAppStore({
    localeService: { getDeviceLanguage: () => 'en' },
    packStorage: { openConnection: async () => packs[0].connection },
  });
  store.set(databaseAtom, database);
  store.set(chosenViewpointAtom, { ...ORIGIN, place: null, eyeHeightM: 1.7, background: 'camera' });

  renderHook(useSceneLoading, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitFor(() => expect(store.get(skylineAtom)).not.toBeNull());
  queryPackRows.mockClear();
  return { store, queryPackRows };
}

test('a change of category, unit, language or nearest distance recomputes no line of sight', async () => {
  const { store, queryPackRows } = await renderLoadedScene();
  const scene = store.get(sceneAtom);

  store.set(updateSettingsAtom, {
    enabledCategories: ['castle'],
    unit: 'mi',
    language: 'ar',
    minDistanceM: 5_000,
  });
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));

  expect(queryPackRows).not.toHaveBeenCalled();
  expect(store.get(sceneAtom)).toBe(scene);
});

test('a longer range adds the farther places', async () => {
  const { store } = await renderLoadedScene();

  store.set(updateSettingsAtom, { maxDistanceM: 80_000 });

  await waitFor(() => expect(listPlaceNames(store.get(sceneAtom))).toEqual(['Near', 'Far']));
});

test('a retry clears the error of a failed load', async () => {
  const { store, queryPackRows } = await renderLoadedScene();
  queryPackRows.mockRejectedValueOnce(new Error('disk I/O error'));
  store.set(updateSettingsAtom, { maxDistanceM: 80_000 });
  await waitFor(() => expect(store.get(sceneErrorAtom)).not.toBeNull());

  store.set(retrySceneAtom);

  await waitFor(() => expect(store.get(sceneErrorAtom)).toBeNull());
});

test('leaving a chosen viewpoint without a GPS position removes its scene', async () => {
  const { store } = await renderLoadedScene();

  store.set(chosenViewpointAtom, null);

  expect(store.get(sceneAtom)).toBeNull();
});

test('a guided place behind a ridge has a direction and is hidden', async () => {
  const { store } = await renderLoadedScene();
  const place = { id: 3, category: 'city', elevationM: null, ...offsetOrigin({ eastM: 6_000 }) };

  store.set(guidedPlaceAtom, place as Place);

  await waitFor(() =>
    expect(store.get(guidedScenePlaceAtom)).toMatchObject({
      visibility: 'hidden',
      anchor: { bearingDeg: expect.closeTo(90, 0), distanceM: expect.closeTo(6_000, -1) },
    }),
  );
});
