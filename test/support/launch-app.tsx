import { act, configure, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { openAppDatabase } from '@/database/app-database';
import { ServicesProvider } from '@/state/services-provider';
import { loadSettings, saveSettings } from '@/use-cases/settings/settings-storage';

// A first run downloads and decodes real files.
configure({ asyncUtilTimeout: 30_000 });

const LABEL_TEST_ID = /^label-\d+$/;

/** Sets the window's size, as a rotation does. */
export function setWindowSize({ width = 390, height = 844, fontScale = 1 } = {}) {
  const dimensions = { width, height, fontScale, scale: 3 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

beforeEach(() => {
  // Real sockets and timers update state between a test's steps, where no act() can wrap them.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setWindowSize();
});
afterEach(() => jest.useRealTimers());

/** Cold-starts the real routes on `phone`, with real timers. `unmount()` force-closes the app. */
export function startApp(phone, { initialUrl = '/' } = {}) {
  const app = renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesProvider services={phone}>{children}</ServicesProvider>,
  });
  // renderRouter installs fake timers, under which waitFor outruns real files and sockets.
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
  return app;
}

/** Cold-starts the app, and waits for the safety warning. */
export async function launchApp(phone, options) {
  const app = startApp(phone, options);
  await screen.findByTestId('warning-screen');
  return app;
}

/** Presses the main button of the `warning`, `language` or `permissions` screen. */
export async function passGate(gate) {
  const buttons = within(await screen.findByTestId(`${gate}-screen`)).getAllByRole('button');
  await act(async () => fireEvent.press(buttons.at(-1)));
}

/** Runs `operation` on the app database of `phone`, through a connection of its own. */
export async function accessDatabase(phone, operation) {
  const connection = await phone.openAppConnection();
  const result = await operation(await openAppDatabase(connection));
  await connection.closeConnection();
  return result;
}

/** Launches as a user who has finished onboarding with `settings`, and passes the warning. */
export async function launchPastGates(phone, settings = {}) {
  await accessDatabase(phone, async (database) => {
    const storedSettings = await loadSettings(database, phone.localeService.getDeviceLanguage());
    await saveSettings(database, { ...storedSettings, isOnboardingDone: true, ...settings });
  });
  phone.permissionService.setStatus('granted');

  const app = await launchApp(phone);
  await passGate('warning');
  return app;
}

export function findLabels() {
  return screen.findAllByTestId(LABEL_TEST_ID);
}

export function queryLabels() {
  return screen.queryAllByTestId(LABEL_TEST_ID);
}
