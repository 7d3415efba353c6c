import { queryPlaces } from '@/database/pack/place-queries';

import { locatePlace } from './locate-place';
import { createRidgeLandscape, offsetOrigin, ORIGIN } from '../../../test/support/scene/landscape';
import { createSceneFixture, type FixturePlace } from '../../../test/support/scene/scene-fixture';

const OBSERVER = { ...ORIGIN, elevationM: 1.7, toleranceM: 15 };

async function locateFixturePlace(fixturePlace: FixturePlace) {
  const sources = await createSceneFixture({
    places: [fixturePlace],
    landscape: createRidgeLandscape({ eastM: -3_000, heightM: 200 }),
  });
  const [place] = await queryPlaces(sources.packs[0], [fixturePlace.id]);
  return locatePlace(sources, OBSERVER, place);
}

test('a place 10° to the north has a direction and is below the horizon', async () => {
  const town = { id: 1, name: 'Town', ...ORIGIN, latitude: ORIGIN.latitude + 10 };

  expect(await locateFixturePlace(town)).toMatchObject({
    visibility: 'hidden',
    anchor: { bearingDeg: expect.closeTo(0), distanceM: expect.closeTo(1_111_949, 0) },
  });
});

test('a hidden sea is located at its nearest water, not at its listed position', async () => {
  const water = {
    southWest: offsetOrigin({ eastM: -20_000, northM: -5_000 }),
    northEast: offsetOrigin({ eastM: -9_000, northM: 5_000 }),
  };
  const sea = { id: 1, name: 'Sea', latitude: 35, longitude: 20, elevationM: 0, water };

  expect(await locateFixturePlace(sea)).toMatchObject({
    visibility: 'hidden',
    anchor: { latitude: expect.closeTo(32.7), longitude: expect.closeTo(35.24) },
  });
});
