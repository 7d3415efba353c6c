import { screen, waitFor } from '@testing-library/react-native';

import { launchPastGates } from '../../../test/support/launch-app';
import { offsetOrigin, ORIGIN } from '../../../test/support/scene/landscape';
import { createFixturePack, type FixturePlace } from '../../../test/support/scene/scene-fixture';
import { createTestPhone } from '../../../test/support/test-phone';
import { enterText, openRoute, pressButton } from '../../../test/support/user-actions';

const VILLAGE = { id: 1, name: 'Village', elevationM: -233, ...offsetOrigin({ northM: 2_000 }) };
/** Its nearest water is 0.1° north of the viewer, which is 11 km. */
const SEA = {
  id: 2,
  name: 'Large Sea',
  latitude: 35,
  longitude: 20,
  elevationM: 0,
  water: {
    southWest: { latitude: 32.799, longitude: 35.2 },
    northEast: { latitude: 32.9, longitude: 35.5 },
  },
};

/** Launches at ORIGIN, facing north, with no terrain and a pack of VILLAGE and `places`. */
async function launchWithPlaces(places: FixturePlace[], settings = {}) {
  const position = { ...ORIGIN, altitudeM: 500 };
  const phone = await createTestPhone({ position, viewAngles: { headingDeg: 0 } });
  phone.packStorage.openConnection = async () =>
    createFixturePack('IL', [VILLAGE, ...places]).connection;
  phone.configuration.terrainUrl = `${phone.host.url}/missing`;
  await launchPastGates(phone, settings);
  await screen.findByText(VILLAGE.name);
  return phone;
}

async function searchForSea() {
  await pressButton('Search');
  await enterText('Place name', 'Large');
}

describe('a sea without a label', () => {
  test('Navigate leads to its nearest water', async () => {
    const phone = await launchWithPlaces([SEA], { maxDistanceM: 5_000 });
    await openRoute(`/place/${SEA.id}`);
    await screen.findByText('11 km');

    await pressButton('Navigate');

    const [url] = phone.linkService.externalUrls;
    expect(new URL(url).searchParams.get('destination')).toBe('32.80000,35.34000');
  });

  test('Search gives the distance to its nearest water', async () => {
    await launchWithPlaces([SEA], { maxDistanceM: 5_000 });

    await searchForSea();

    expect(await screen.findByText('11 km')).toBeOnTheScreen();
  });
});

test('a guided sea is not offered as a landmark in Calibration', async () => {
  await launchWithPlaces([SEA]);
  await searchForSea();
  await pressButton(/Large Sea/);
  await screen.findByTestId(`label-${SEA.id}`);

  await pressButton(/^Compass/);

  await waitFor(() => expect(screen.queryByTestId(`label-${SEA.id}`)).not.toBeOnTheScreen());
});

test('a mountain with no elevation and no tile has no elevation in the landmark list', async () => {
  await launchWithPlaces([
    { id: 3, name: 'Summit', category: 'mountain', ...offsetOrigin({ northM: 4_000 }) },
  ]);
  await pressButton(/^Compass/);

  await pressButton('Pick a landmark');

  expect(await screen.findByRole('button', { name: /Summit/ })).not.toHaveTextContent(/\d m/);
});

test('Place Details shows an elevation below sea level with its sign', async () => {
  await launchWithPlaces([]);

  await openRoute(`/place/${VILLAGE.id}`);

  expect(await screen.findByLabelText('Elevation: −233 m')).toBeOnTheScreen();
});
