import { createProductionServices } from './production-services';
import { launchApp, passGate } from '../../test/support/launch-app';
import { recordedCalls } from '../../test/support/recording-module';
import { createTestPhone } from '../../test/support/test-phone';

jest.mock('@react-native-community/netinfo', () => mockModule('netinfo'));
jest.mock('expo/fetch', () => mockModule('expo/fetch'));
jest.mock('expo-camera', () => mockModule('expo-camera'));
jest.mock('expo-iap', () => mockModule('expo-iap'));
jest.mock('expo-location', () => mockModule('expo-location'));
jest.mock('expo-secure-store', () => mockModule('expo-secure-store'));
jest.mock('expo-sensors', () => mockModule('expo-sensors'));
jest.mock('react-native-haptic-feedback', () => mockModule('haptic-feedback'));

function mockModule(moduleName) {
  return jest
    .requireActual('../../test/support/recording-module')
    .createRecordingModule(moduleName);
}

async function launchProductionApp() {
  const { configuration, openAppConnection } = await createTestPhone();
  await launchApp({ ...createProductionServices(configuration), openAppConnection });
}

// Clearing after a test, not before, lets the first test see calls made while modules load.
afterEach(() => recordedCalls.splice(0));

test('before "I understand", no call reaches a camera, sensor, location, network or store module', async () => {
  await launchProductionApp();

  expect(recordedCalls).toEqual([]);
});

test('after "I understand", the permission check reaches the camera module', async () => {
  await launchProductionApp();

  await passGate('warning');

  expect(recordedCalls).toContain('expo-camera.Camera.getCameraPermissionsAsync');
});
