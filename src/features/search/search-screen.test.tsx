import { screen } from '@testing-library/react-native';

import { findLabels, launchPastGates } from '../../../test/support/launch-app';
import { createTestPhone } from '../../../test/support/test-phone';
import { enterText, pressButton } from '../../../test/support/user-actions';

async function searchForText(query: string) {
  const app = await launchPastGates(await createTestPhone());
  await findLabels();
  await pressButton('Search');
  await enterText('Place name', query);
  return app;
}

test('the first letters find a place, with its category, distance and direction', async () => {
  await searchForText('tiber');

  // Tiberias is 17.6 km from Mount Tabor, at a bearing of 48°.
  const row = await screen.findByRole('button', { name: /Tiberias/ });
  expect(row).toHaveTextContent(/Town or village.*18 km.*NE/);
});

test('the place where the viewer stands has no direction', async () => {
  await searchForText('mount tabor');

  const row = await screen.findByRole('button', { name: /Mount Tabor/ });
  expect(row).toHaveTextContent(/You are here/);
  expect(row).not.toHaveTextContent(/km/);
});

test('picking a result returns to Live View, which guides to it', async () => {
  const app = await searchForText('טבריה');

  await pressButton(/Tiberias/);

  expect(app.getPathname()).toBe('/');
  expect(await screen.findByText('\u2068Tiberias\u2069')).toBeOnTheScreen();
});

test('a query without a match says what to try', async () => {
  await searchForText('Matterhorn');

  expect(await screen.findByText(/No place named .*Matterhorn.* Try another/)).toBeOnTheScreen();
});

test('clearing the field replaces the results with the hint', async () => {
  await searchForText('tiber');
  await screen.findByText('Tiberias');

  await pressButton('Clear text');

  expect(await screen.findByText(/^Type a name/)).toBeOnTheScreen();
});

test('without a downloaded region, the screen leads to Downloads', async () => {
  const app = await launchPastGates(await createTestPhone({ position: null }));
  await pressButton('Search');

  await pressButton('Download a region');

  expect(app.getPathname()).toBe('/downloads');
});
