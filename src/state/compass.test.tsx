import { renderHook } from '@testing-library/react-native';

import { compassStatusAtom, isOrientationAvailableAtom, useCompassMonitoring } from './compass';
import { usePositionTracking } from './position';
import {
  advanceTime,
  createSensorStore,
  MOUNT_TABOR,
} from '../../test/support/orientation/sensor-store';

const GALILEE_FIELD_MICROTESLA = 45;

function useSensors(isActive: boolean): void {
  usePositionTracking(isActive);
  useCompassMonitoring(isActive);
}

async function startMonitoring({ position = MOUNT_TABOR, hasCompass = true } = {}) {
  const { store, wrapper, compassService } = createSensorStore(position);
  compassService.setHasCompass(hasCompass);
  const { rerender } = renderHook(useSensors, { wrapper, initialProps: true });
  await advanceTime(0);
  return { store, compassService, setIsActive: rerender };
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) }));

test('a phone without a magnetometer has a missing compass', async () => {
  const { store } = await startMonitoring({ hasCompass: false });

  expect(store.get(compassStatusAtom)).toBe('missing');
});

test('a silent orientation source counts as a missing compass until deactivation', async () => {
  const { store, setIsActive } = await startMonitoring();

  store.set(isOrientationAvailableAtom, false);
  expect(store.get(compassStatusAtom)).toBe('missing');

  setIsActive(false);
  expect(store.get(compassStatusAtom)).toBe('normal');
});

test('low accuracy is reported once it has lasted 2 s', async () => {
  const { store, compassService } = await startMonitoring();

  compassService.emitAccuracy('low');
  await advanceTime(1000);
  expect(store.get(compassStatusAtom)).toBe('normal');

  compassService.emitAccuracy('low');
  await advanceTime(1000);
  expect(store.get(compassStatusAtom)).toBe('lowAccuracy');
});

test('better accuracy clears the warning without a delay', async () => {
  const { store, compassService } = await startMonitoring();
  compassService.emitAccuracy('low');
  await advanceTime(2000);

  compassService.emitAccuracy('medium');
  await advanceTime(0);

  expect(store.get(compassStatusAtom)).toBe('normal');
});

test('a strong field is a disturbance although the reported accuracy is high', async () => {
  const { store, compassService } = await startMonitoring();

  compassService.emitAccuracy('high');
  compassService.emitFieldStrength(125);
  await advanceTime(2000);

  expect(store.get(compassStatusAtom)).toBe('disturbed');
});

test("the Galilee's normal field is a disturbance in São Paulo, which has 23 µT", async () => {
  const position = { latitude: -23.55, longitude: -46.63 };
  const { store, compassService } = await startMonitoring({ position });

  compassService.emitFieldStrength(GALILEE_FIELD_MICROTESLA);
  await advanceTime(2000);

  expect(store.get(compassStatusAtom)).toBe('disturbed');
});

test('a disturbance of 1 s is not reported', async () => {
  const { store, compassService } = await startMonitoring();

  compassService.emitFieldStrength(125);
  await advanceTime(1000);
  compassService.emitFieldStrength(GALILEE_FIELD_MICROTESLA);
  await advanceTime(1500);

  expect(store.get(compassStatusAtom)).toBe('normal');
});

test('a disturbance ends once the field has been normal for 2 s', async () => {
  const { store, compassService } = await startMonitoring();
  compassService.emitFieldStrength(125);
  await advanceTime(2000);

  compassService.emitFieldStrength(GALILEE_FIELD_MICROTESLA);
  await advanceTime(1000);
  expect(store.get(compassStatusAtom)).toBe('disturbed');

  await advanceTime(1000);
  expect(store.get(compassStatusAtom)).toBe('normal');
});

test('deactivation stops every watch', async () => {
  const { compassService, setIsActive } = await startMonitoring();

  setIsActive(false);

  expect(compassService.getWatcherCount()).toBe(0);
});
