import { setImmediate as flushPromises } from 'node:timers/promises';

import * as Location from 'expo-location';

import { createExpoLocationService } from './expo-location-service';

jest.mock('expo-location', () => ({ Accuracy: { High: 4 }, watchPositionAsync: jest.fn() }));

const watchPositionAsync = jest.mocked(Location.watchPositionAsync);
const removeSubscription = jest.fn();

const TIMESTAMP_MS = Date.UTC(2027, 0, 8);
const COORDINATES = {
  latitude: 32.687,
  longitude: 35.39,
  accuracy: 8,
  altitude: 590,
  altitudeAccuracy: 12,
  heading: 0,
  speed: 1.2,
};

function startWatch() {
  const listener = { onFix: jest.fn(), onError: jest.fn() };
  const unsubscribe = createExpoLocationService().watchPosition(listener);
  const [options, emitLocation, emitError] = watchPositionAsync.mock.calls[0];
  function emitFix(changes: Partial<Location.LocationObjectCoords> = {}): void {
    emitLocation({ coords: { ...COORDINATES, ...changes }, timestamp: TIMESTAMP_MS });
  }
  return { ...listener, options, emitFix, emitError, unsubscribe };
}

beforeEach(() => {
  jest.clearAllMocks();
  watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});

test('creating the service starts no watch', () => {
  createExpoLocationService();

  expect(watchPositionAsync).not.toHaveBeenCalled();
});

test('the watch has no distance filter and opens no settings dialog', () => {
  expect(startWatch().options).toMatchObject({
    distanceInterval: 0,
    mayShowUserSettingsDialog: false,
  });
});

test('a location becomes a fix', () => {
  const { emitFix, onFix } = startWatch();

  emitFix();

  expect(onFix).toHaveBeenCalledWith({
    position: { latitude: 32.687, longitude: 35.39, accuracyM: 8, altitudeM: 590 },
    speedMps: 1.2,
    timestampMs: TIMESTAMP_MS,
  });
});

test.each([-1, 0, null])('an altitudeAccuracy of %s means no altitude', (altitudeAccuracy) => {
  const { emitFix, onFix } = startWatch();

  emitFix({ altitude: 0, altitudeAccuracy });

  expect(onFix.mock.calls[0][0].position.altitudeM).toBeNull();
});

test('a speed of -1 means no speed', () => {
  const { emitFix, onFix } = startWatch();

  emitFix({ speed: -1 });

  expect(onFix.mock.calls[0][0].speedMps).toBeNull();
});

test('a location with a negative accuracy is dropped', () => {
  const { emitFix, onFix } = startWatch();

  emitFix({ latitude: 0, longitude: 0, accuracy: -1 });

  expect(onFix).not.toHaveBeenCalled();
});

test('a rejected start is reported', async () => {
  const error = new Error('Not authorized to use location services');
  watchPositionAsync.mockRejectedValue(error);

  const { onError } = startWatch();
  await flushPromises();

  expect(onError).toHaveBeenCalledWith(error);
});

test('a reason from the error callback is reported as an Error', () => {
  const { emitError, onError } = startWatch();

  emitError?.('Location services are disabled');

  expect(onError).toHaveBeenCalledWith(new Error('Location services are disabled'));
});

test('unsubscribing before the subscription resolves still removes it', async () => {
  startWatch().unsubscribe();
  await flushPromises();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

test('no fix is delivered after unsubscribing', () => {
  const { emitFix, onFix, unsubscribe } = startWatch();

  unsubscribe();
  emitFix();

  expect(onFix).not.toHaveBeenCalled();
});
