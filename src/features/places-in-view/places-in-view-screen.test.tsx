import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPlacesInViewHref } from './places-in-view-href';
import { launchPastGates } from '../../../test/support/launch-app';
import { createTestPhone } from '../../../test/support/test-phone';

const NORTH_HREF = createPlacesInViewHref({ headingDeg: 0, widthDeg: 35 });
const MOUNT_MERON_ID = 99_000_002;

/** Opens the list on Mount Tabor, from which Mount Meron is 35 km to the north. */
async function openList(href: string) {
  const app = await launchPastGates(await createTestPhone(), { enabledCategories: ['mountain'] });
  await screen.findByText('Mount Meron');
  act(() => router.push(href));
  return { app, list: within(await screen.findByTestId('places-in-view-screen')) };
}

test('the list starts with the places ahead', async () => {
  const { list } = await openList(NORTH_HREF);

  expect(list.getAllByRole('heading')[0]).toHaveTextContent(/^Ahead/);
});

test('a mountain is listed with its elevation, distance and direction', async () => {
  const { list } = await openList(NORTH_HREF);

  expect(await list.findByRole('button', { name: /Mount Meron/ })).toHaveTextContent(
    /1,204 m.*35 km.*N$/,
  );
});

test('pressing a row opens Place Details', async () => {
  const { app, list } = await openList(NORTH_HREF);

  fireEvent.press(await list.findByText('Mount Meron'));

  await waitFor(() => expect(app.getPathname()).toBe(`/place/${MOUNT_MERON_ID}`));
});

test('a malformed heading lists the places all around', async () => {
  const { list } = await openList('/places-in-view?headingDeg=north&widthDeg=35');

  expect(list.getByRole('heading')).toHaveTextContent(/^All around/);
});

test('a list that the range empties offers the filter', async () => {
  const app = await launchPastGates(await createTestPhone(), { maxDistanceM: 1 });
  await screen.findByTestId('live-view-screen');
  act(() => router.push(NORTH_HREF));

  fireEvent.press(
    await within(await screen.findByTestId('places-in-view-screen')).findByText(
      'Increase distance',
    ),
  );

  await waitFor(() => expect(app.getPathname()).toBe('/filter'));
});

test('with no data for the area, the empty list says so', async () => {
  const phone = await createTestPhone();
  phone.networkMonitor.setStatus({ isOnline: false, isMetered: false });
  await launchPastGates(phone);
  await screen.findByTestId('live-view-screen');

  act(() => router.push(NORTH_HREF));

  const list = within(await screen.findByTestId('places-in-view-screen'));
  expect(await list.findByText(/^No data for this area/)).toBeOnTheScreen();
});
