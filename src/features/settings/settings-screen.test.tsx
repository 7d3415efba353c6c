import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { loadSettings } from '@/use-cases/settings/settings-storage';

import { accessDatabase, launchPastGates } from '../../../test/support/launch-app';
import { createTestPhone } from '../../../test/support/test-phone';
import { openRoute, pressButton, pressControl } from '../../../test/support/user-actions';

async function openSettings(settings = {}, deviceLanguage = 'en') {
  const phone = await createTestPhone({ position: null, deviceLanguage });
  const app = await launchPastGates(phone, settings);
  await screen.findByTestId('live-view-screen');
  await openRoute('/settings');
  return { phone, app };
}

function getDistanceControl(name: string) {
  return screen.getByRole('adjustable', { name });
}

function getSlider(name: string) {
  return within(getDistanceControl(name)).getByTestId('step-slider', {
    includeHiddenElements: true,
  });
}

function readStoredSettings(phone) {
  return accessDatabase(phone, (database) => loadSettings(database, 'en'));
}

function executeSql(phone, sql: string) {
  return accessDatabase(phone, (database) => database.run(sql));
}

test('the label order and the skyline are stored', async () => {
  const { phone } = await openSettings();

  await pressControl('radio', 'Best known first');
  await pressControl('checkbox', /Skyline/);

  expect(await readStoredSettings(phone)).toMatchObject({
    labelOrder: 'bestKnown',
    isSkylineEnabled: false,
  });
});

test('the last category stays on, and the screen says why', async () => {
  await openSettings({ enabledCategories: ['castle'] });

  await pressControl('checkbox', 'Castles');

  expect(screen.getByRole('checkbox', { name: 'Castles' })).toBeChecked();
  expect(screen.getByText(/One kind stays on/)).toBeOnTheScreen();
});

test('"Show all" turns on the ten categories', async () => {
  const { phone } = await openSettings({ enabledCategories: ['castle'] });

  await pressButton('Show all');

  expect((await readStoredSettings(phone)).enabledCategories).toHaveLength(10);
});

test('a slider shows its value during a drag, and stores it on release', async () => {
  const { phone } = await openSettings();
  const event = { nativeEvent: { value: getSlider('Farthest').props.maximumValue } };

  fireEvent(getSlider('Farthest'), 'onRNCSliderValueChange', event);
  expect(getDistanceControl('Farthest')).toHaveAccessibilityValue({ text: '300 km' });
  expect(await readStoredSettings(phone)).toMatchObject({ maxDistanceM: 50_000 });

  await act(async () => fireEvent(getSlider('Farthest'), 'onRNCSliderSlidingComplete', event));
  expect(await readStoredSettings(phone)).toMatchObject({ maxDistanceM: 300_000 });
});

test('a screen reader steps from 50 km, shown as 31 mi, to a round 30 mi', async () => {
  await openSettings({ unit: 'mi' });
  const event = { nativeEvent: { actionName: 'decrement' } };

  await act(async () => fireEvent(getDistanceControl('Farthest'), 'accessibilityAction', event));

  expect(getDistanceControl('Farthest')).toHaveAccessibilityValue({ text: '30 mi' });
});

test('on an English phone, a Hebrew slider is inverted unless Android mirrors it', async () => {
  await openSettings({ language: 'he' }, 'en');

  expect(getSlider('הרחוק ביותר')).toHaveProp('inverted', Platform.OS === 'ios');
});

test('on a Hebrew phone, a Hebrew slider is not mirrored twice', async () => {
  await openSettings({ language: 'he' }, 'he');

  expect(getSlider('הרחוק ביותר')).toHaveProp('inverted', false);
});

test('a failed save is shown, and a retry stores the change', async () => {
  const { phone } = await openSettings();
  await executeSql(
    phone,
    "CREATE TRIGGER full_disk BEFORE INSERT ON stored_values BEGIN SELECT RAISE(FAIL, 'full'); END",
  );
  await pressControl('radio', 'Miles');
  const notice = await screen.findByText(/couldn’t be saved/);

  await executeSql(phone, 'DROP TRIGGER full_disk');
  await pressButton('Try again');

  await waitFor(() => expect(notice).not.toBeOnTheScreen());
  expect(await readStoredSettings(phone)).toMatchObject({ unit: 'mi' });
});

test.each([
  [/Downloads/, '/downloads'],
  [/About/, '/about'],
])('the row %s leads to %s', async (name, expectedPathname) => {
  const { app } = await openSettings();

  await pressButton(name);

  expect(app.getPathname()).toBe(expectedPathname);
});
