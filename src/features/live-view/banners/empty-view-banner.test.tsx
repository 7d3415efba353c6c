import { act, screen, waitFor } from '@testing-library/react-native';

import { readRegions } from '@/database/regions';
import type { Coordinates } from '@/domain/geometry/coordinates';

import { OFFLINE } from '../../../../dev/fakes/fake-network-monitor';
import { encodeTerrariumPng, renderTile } from '../../../../dev/terrain/render-tile';
import { accessDatabase, launchPastGates } from '../../../../test/support/launch-app';
import { createTestPhone } from '../../../../test/support/test-phone';
import { pressButton } from '../../../../test/support/user-actions';

const TILE_PATH_PATTERN = /\/(\d+)\/(\d+)\.png$/;
// No sample place is within 2 km of this point.
const CRATER_CENTER = { latitude: 32.64, longitude: 35.45 };

/** A plain at sea level, with an 800 m rim about 1 km from `CRATER_CENTER`. */
function computeCraterElevationM({ latitude, longitude }: Coordinates): number {
  const radiusDeg = Math.hypot(
    latitude - CRATER_CENTER.latitude,
    longitude - CRATER_CENTER.longitude,
  );
  return 800 * Math.max(1 - Math.abs(radiusDeg - 0.01) / 0.007, 0);
}

test('a view that terrain empties says so, and leads to Viewpoint', async () => {
  const phone = await createTestPhone({ position: CRATER_CENTER });
  phone.host.interceptRequest = (request, response) => {
    const match = TILE_PATH_PATTERN.exec(request.url);
    if (match) {
      const tile = { x: Number(match[1]), y: Number(match[2]) };
      response.end(encodeTerrariumPng(renderTile(tile, computeCraterElevationM)));
    }
    return match !== null;
  };
  const app = await launchPastGates(phone, { maxDistanceM: 20_000 });
  await screen.findByText(/^Terrain hides every place/);

  await pressButton('Choose a viewpoint');

  expect(app.getPathname()).toBe('/viewpoint');
});

test('filters that empty the view are reported offline in a partly downloaded area', async () => {
  const phone = await createTestPhone();
  // Tile requests stay unanswered, so only the pack arrives.
  phone.host.interceptRequest = (request) => TILE_PATH_PATTERN.test(request.url);
  await launchPastGates(phone, { minDistanceM: 49_990 });
  await waitFor(async () => {
    const [region] = await accessDatabase(phone, readRegions);
    expect(region?.pack).toBeTruthy();
  });

  act(() => phone.networkMonitor.setStatus(OFFLINE));

  await screen.findByText(/^Part of this area isn’t downloaded/);
  expect(await screen.findByText(/^Your filters hide every place/)).toBeOnTheScreen();
});
