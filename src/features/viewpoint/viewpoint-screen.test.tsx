import { screen } from '@testing-library/react-native';

import { findLabels, launchPastGates } from '../../../test/support/launch-app';
import { createTestPhone } from '../../../test/support/test-phone';
import {
  enterText,
  navigateBack,
  openRoute,
  pressButton,
  pressControl,
} from '../../../test/support/user-actions';

const COORDINATES_LABEL = 'Coordinates or map link';

async function enterCoordinatesWithoutGps(text: string) {
  const phone = await createTestPhone({ position: null });
  const app = await launchPastGates(phone);
  await screen.findByTestId('live-view-screen');
  await openRoute('/viewpoint');
  await pressControl('radio', 'At coordinates');
  await enterText(COORDINATES_LABEL, text);
  return { phone, app };
}

async function standAtMountMeron() {
  const phone = await createTestPhone();
  await launchPastGates(phone);
  await findLabels();
  await openRoute('/viewpoint');
  await enterText('Place name', 'meron');
  await pressButton(/Mount Meron/);
  await pressButton('Stand here');
  return phone;
}

test('a searched place becomes the viewpoint, without the camera', async () => {
  const phone = await standAtMountMeron();

  expect(await screen.findByText(/from .Mount Meron/)).toBeOnTheScreen();
  expect(phone.camera.isRunning()).toBe(false);
});

test('the screen leads back to the GPS position', async () => {
  await standAtMountMeron();
  await openRoute('/viewpoint');

  await pressButton('Back to my GPS position');

  expect(await screen.findByRole('button', { name: /^Ilaniya.*7\.6 km/ })).toBeOnTheScreen();
});

test('with the camera, typed coordinates replace a missing GPS position', async () => {
  const { phone } = await enterCoordinatesWithoutGps('٣٢٫٦٨٧، ٣٥٫٣٩');

  await pressControl('radio', 'Camera');
  await pressButton('Stand here');

  expect(await screen.findByRole('button', { name: /^Ilaniya.*7\.6 km/ })).toBeOnTheScreen();
  expect(phone.camera.isRunning()).toBe(true);
});

test('the field echoes how the coordinates were read', async () => {
  await enterCoordinatesWithoutGps('70°15′W 33°30′S');

  expect(screen.getByText('Read as 33.50000° S, 70.25000° W')).toBeOnTheScreen();
});

test('invalid coordinates are refused with their cause', async () => {
  const { app } = await enterCoordinatesWithoutGps('-122.33, 47.6');

  await pressButton('Stand here');

  expect(screen.getByRole('alert')).toHaveTextContent(/Latitude can’t be more than 90/);
  expect(app.getPathname()).toBe('/viewpoint');
});

test('an invalid eye height is refused with the accepted range', async () => {
  await enterCoordinatesWithoutGps('32.687, 35.39');

  await enterText('Eye height in meters', '0');
  await pressButton('Stand here');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1 to 1000.');
});

test('typed coordinates survive leaving the screen', async () => {
  await enterCoordinatesWithoutGps('32.687, 35');

  await navigateBack();
  await openRoute('/viewpoint');

  expect(screen.getByLabelText(COORDINATES_LABEL)).toHaveDisplayValue('32.687, 35');
});
