import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ScrollView } from 'react-native';

import {
  launchApp,
  launchPastGates,
  passGate,
  setWindowSize,
} from '../../../test/support/launch-app';
import { createTestPhone } from '../../../test/support/test-phone';

async function requestPermissions(promptResult) {
  const phone = await createTestPhone();
  phone.permissionService.setPromptResult(promptResult);
  await launchApp(phone);
  await passGate('warning');
  await passGate('language');
  await passGate('permissions');
  return phone;
}

async function changeInSystemSettings(phone, permissionStatus) {
  await act(async () => phone.appLifecycle.setIsInForeground(false));
  phone.permissionService.setStatus(permissionStatus);
  await act(async () => phone.appLifecycle.setIsInForeground(true));
}

test.each([
  ['he', 'הבנתי'],
  ['ar', 'فهمت'],
])('the first warning uses the device language %s', async (deviceLanguage, expectedLabel) => {
  await launchApp(await createTestPhone({ deviceLanguage }));

  expect(screen.getByRole('button')).toHaveTextContent(expectedLabel);
});

test('choosing Arabic applies right-to-left at once, with no second warning', async () => {
  await launchApp(await createTestPhone());
  await passGate('warning');

  fireEvent.press(await screen.findByRole('radio', { name: 'العربية' }));

  expect(await screen.findByText('اللغة والوحدات')).toBeOnTheScreen();
  expect(screen.getByTestId('root-view')).toHaveStyle({ direction: 'rtl' });
  expect(screen.queryByTestId('warning-screen')).not.toBeOnTheScreen();
});

test.each(['/settings', '/place/99000001', '/permissions', '/paywall', '/unknown', '/_sitemap'])(
  'a launch from the link %s stops at the warning',
  async (initialUrl) => {
    const app = await launchApp(await createTestPhone(), { initialUrl });

    expect(app.getPathname()).toBe('/warning');
  },
);

test('a navigation from the Language screen does not leave it', async () => {
  const app = await launchApp(await createTestPhone());
  await passGate('warning');

  await act(async () => router.navigate('/settings'));

  expect(app.getPathname()).toBe('/language');
});

test('a gate has no screen to go back to', async () => {
  await requestPermissions('cameraDenied');

  expect(router.canGoBack()).toBe(false);
});

test.each([
  ['cameraDenied', /Camera access is off/],
  ['locationDenied', /Location access is off/],
  ['locationApproximate', /Turn on precise location/],
  ['locationServicesOff', /Location services are off/],
])('%s gives its reason and keeps Live View closed', async (promptResult, expectedText) => {
  const phone = await requestPermissions(promptResult);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(phone.camera.isRunning()).toBe(false);
});

test('a second tap during the system prompt requests nothing', async () => {
  const phone = await createTestPhone();
  phone.permissionService.requestPermissions = jest.fn(() => new Promise(() => undefined));
  await launchApp(phone);
  await passGate('warning');
  await passGate('language');

  await passGate('permissions');
  await passGate('permissions');

  expect(phone.permissionService.requestPermissions).toHaveBeenCalledTimes(1);
});

test('at 200% text, "I understand" scrolls with the warning instead of covering it', async () => {
  setWindowSize({ width: 360, height: 640, fontScale: 2 });

  await launchApp(await createTestPhone());

  const scrollView = screen.UNSAFE_getByType(ScrollView);
  expect(within(scrollView).getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('a denial offers the system settings', async () => {
  const phone = await requestPermissions('locationDenied');

  fireEvent.press(await screen.findByRole('button', { name: 'Open system settings' }));

  expect(phone.permissionService.getOpenedSettings()).toEqual(['locationDenied']);
});

test('a permission granted in system settings opens Live View on return', async () => {
  const phone = await requestPermissions('cameraDenied');

  await changeInSystemSettings(phone, 'granted');

  expect(await screen.findByTestId('live-view-screen')).toBeOnTheScreen();
});

test('a permission revoked in system settings closes Live View on return', async () => {
  const phone = await createTestPhone();
  await launchPastGates(phone);
  await screen.findByTestId('live-view-screen');

  await changeInSystemSettings(phone, 'locationDenied');

  expect(await screen.findByText(/Location access is off/)).toBeOnTheScreen();
  expect(phone.camera.isRunning()).toBe(false);
});
