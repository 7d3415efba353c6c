import { setImmediate as flushPromises } from 'node:timers/promises';

import * as Location from 'expo-location';
import { Magnetometer } from 'expo-sensors';

import { createExpoCompassService } from './expo-compass-service';

jest.mock('expo-location', () => ({ watchHeadingAsync: jest.fn() }));
jest.mock('expo-sensors', () => ({
  Magnetometer: {
    isAvailableAsync: jest.fn(),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(),
  },
}));

const watchHeadingAsync = jest.mocked(Location.watchHeadingAsync);
const addFieldListener = jest.mocked(Magnetometer.addListener);
const removeSubscription = jest.fn();
const listener = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  watchHeadingAsync.mockResolvedValue({ remove: removeSubscription });
  addFieldListener.mockReturnValue({ remove: removeSubscription });
});

test('creating the service starts no sensor', () => {
  createExpoCompassService();

  expect(watchHeadingAsync).not.toHaveBeenCalled();
  expect(addFieldListener).not.toHaveBeenCalled();
});

test('a phone without a magnetometer has no compass', async () => {
  jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValue(false);

  expect(await createExpoCompassService().hasCompass()).toBe(false);
});

test.each([
  [0, 'low'],
  [1, 'low'],
  [2, 'medium'],
  [3, 'high'],
])('accuracy level %d is %s', (level, expectedAccuracy) => {
  createExpoCompassService().watchAccuracy(listener);
  const [emitHeading] = watchHeadingAsync.mock.calls[0];

  emitHeading({ trueHeading: -1, magHeading: 90, accuracy: level });

  expect(listener).toHaveBeenCalledWith(expectedAccuracy);
});

test('a failed heading watch makes the accuracy unknown', () => {
  createExpoCompassService().watchAccuracy(listener);
  const [, emitError] = watchHeadingAsync.mock.calls[0];

  emitError?.('Heading updates not available');

  expect(listener).toHaveBeenCalledWith('unknown');
});

test('the field strength is the length of the field vector', () => {
  createExpoCompassService().watchFieldStrength(listener);
  const [emitField] = addFieldListener.mock.calls[0];

  emitField({ x: 15, y: -30, z: 30, timestamp: 0 });

  expect(listener).toHaveBeenCalledWith(45);
});

test('the zero field of an uncalibrated magnetometer is ignored', () => {
  createExpoCompassService().watchFieldStrength(listener);
  const [emitField] = addFieldListener.mock.calls[0];

  emitField({ x: 0, y: 0, z: 0, timestamp: 0 });

  expect(listener).not.toHaveBeenCalled();
});

test.each(['watchAccuracy', 'watchFieldStrength'] as const)(
  'unsubscribing from %s removes the native subscription',
  async (methodName) => {
    const unsubscribe = createExpoCompassService()[methodName](listener);

    unsubscribe();
    await flushPromises();

    expect(removeSubscription).toHaveBeenCalledTimes(1);
  },
);
