import { type PermissionResponse, PermissionStatus } from 'expo';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import { createExpoPermissionService } from './expo-permission-service';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-location', () => ({
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

function createResponse(status: PermissionStatus): PermissionResponse {
  return {
    status,
    granted: status === PermissionStatus.GRANTED,
    canAskAgain: true,
    expires: 'never',
  };
}

const GRANTED = createResponse(PermissionStatus.GRANTED);
const DENIED = createResponse(PermissionStatus.DENIED);
const UNDETERMINED = createResponse(PermissionStatus.UNDETERMINED);
const APPROXIMATE: Location.LocationPermissionResponse =
  Platform.OS === 'ios'
    ? { ...GRANTED, ios: { scope: 'whenInUse', accuracy: 'reduced' } }
    : { ...GRANTED, android: { accuracy: 'coarse' } };

function setSystemState({ camera = GRANTED, location = GRANTED, areServicesEnabled = true }): void {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(camera);
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(camera);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(location);
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(location);
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(areServicesEnabled);
}

beforeEach(() => jest.clearAllMocks());

test('creating the service reads no permission', () => {
  createExpoPermissionService();

  expect(Camera.getCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.getForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  ['both are granted', 'granted', {}],
  ['neither was requested', 'undetermined', { camera: UNDETERMINED, location: UNDETERMINED }],
  ['location was not requested', 'undetermined', { location: UNDETERMINED }],
  ['the camera is denied', 'cameraDenied', { camera: DENIED }],
  ['location is denied', 'locationDenied', { location: DENIED }],
  ['location is approximate', 'locationApproximate', { location: APPROXIMATE }],
  ['services are off', 'locationServicesOff', { areServicesEnabled: false }],
  [
    'services are off and cause a denial',
    'locationServicesOff',
    { location: DENIED, areServicesEnabled: false },
  ],
])('when %s, the status is %s', async (_description, expectedStatus, systemState) => {
  setSystemState(systemState);

  expect(await createExpoPermissionService().getStatus()).toBe(expectedStatus);
});

test('reading the status shows no prompt', async () => {
  setSystemState({ location: UNDETERMINED });

  await createExpoPermissionService().getStatus();

  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a request returns the status after the location prompt', async () => {
  setSystemState({ location: UNDETERMINED });
  jest.mocked(Location.requestForegroundPermissionsAsync).mockImplementation(async () => {
    setSystemState({ location: APPROXIMATE });
    return APPROXIMATE;
  });

  expect(await createExpoPermissionService().requestPermissions()).toBe('locationApproximate');
});

test('a denied camera skips the location prompt', async () => {
  setSystemState({ camera: DENIED, location: UNDETERMINED });

  await createExpoPermissionService().requestPermissions();

  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a denial opens the app's settings page", async () => {
  await createExpoPermissionService().openSystemSettings('locationDenied');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'android') {
  test('disabled services open the location settings', async () => {
    await createExpoPermissionService().openSystemSettings('locationServicesOff');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
} else {
  test("disabled services open the app's settings page", async () => {
    await createExpoPermissionService().openSystemSettings('locationServicesOff');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
}
