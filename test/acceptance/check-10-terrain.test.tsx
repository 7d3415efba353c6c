import { screen, waitFor } from '@testing-library/react-native';

import type { Settings } from '@/domain/settings/settings';

import { launchPastGates } from '../support/launch-app';
import { launchLiveView } from '../support/live-view';
import { createTestPhone } from '../support/test-phone';

// From Mount Tabor, Bar'am Synagogue (745 m, 39.8 km, bearing 3.2°) lies behind Mount Meron
// (1,204 m, 34.6 km, bearing 3.7°). These settings leave room for both labels.
const SETTINGS: Partial<Settings> = {
  enabledCategories: ['mountain', 'religious'],
  minDistanceM: 30_000,
};

test('a place behind a higher ridge in the tile data is not labelled', async () => {
  await launchLiveView(await createTestPhone(), SETTINGS);

  await waitFor(() => {
    // The label would end with "May be hidden" if the tiles on this bearing had not been read.
    expect(screen.getByLabelText(/^Mount Meron,.* m$/)).toBeOnTheScreen();
    expect(screen.queryByText("Bar'am Synagogue")).not.toBeOnTheScreen();
  });
});

test('without tile data the same place is labelled as possibly hidden', async () => {
  const phone = await createTestPhone();
  phone.configuration.terrainUrl = `${phone.host.url}/no-tiles`;

  await launchPastGates(phone, SETTINGS);

  expect(await screen.findByLabelText(/^Bar'am Synagogue,.*May be hidden$/)).toBeOnTheScreen();
});
