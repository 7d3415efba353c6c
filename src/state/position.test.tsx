import { act, renderHook } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/durations';
import type { PositionListener } from '@/services/location-service';

import {
  acceptSuspectPositionAtom,
  isPositionUnavailableAtom,
  positionAtom,
  retryPositionAtom,
  suspectPositionAtom,
  usePositionTracking,
} from './position';
import type { FakePosition } from '../../dev/fakes/fake-location-service';
import {
  advanceTime,
  createSensorStore,
  MOUNT_TABOR,
} from '../../test/support/orientation/sensor-store';

const BEIRUT_AIRPORT = { latitude: 33.82, longitude: 35.49 };

function startTracking(position: FakePosition, isActive = true) {
  const { store, wrapper, locationService } = createSensorStore(position);
  const { rerender } = renderHook(usePositionTracking, { wrapper, initialProps: isActive });
  return { store, locationService, setIsActive: rerender };
}

beforeEach(() => jest.useFakeTimers({ now: Date.UTC(2027, 0, 8) }));

test('inactive tracking starts no watch', () => {
  const { locationService } = startTracking(MOUNT_TABOR, false);

  expect(locationService.getWatcherCount()).toBe(0);
});

test('deactivation stops the watch and keeps the position', () => {
  const { store, locationService, setIsActive } = startTracking(MOUNT_TABOR);

  setIsActive(false);

  expect(locationService.getWatcherCount()).toBe(0);
  expect(store.get(positionAtom)).toMatchObject(MOUNT_TABOR);
});

test('a request that never settles times out at 30 s', async () => {
  const { store } = startTracking(null);

  await advanceTime(29_999);
  expect(store.get(isPositionUnavailableAtom)).toBe(false);

  await advanceTime(1);
  expect(store.get(isPositionUnavailableAtom)).toBe(true);
});

test('a retry restarts the timeout', async () => {
  const { store } = startTracking(null);
  await advanceTime(30_000);

  act(() => store.set(retryPositionAtom));
  expect(store.get(isPositionUnavailableAtom)).toBe(false);

  await advanceTime(30_000);
  expect(store.get(isPositionUnavailableAtom)).toBe(true);
});

test('a fix after the timeout needs no retry', async () => {
  const { store, locationService } = startTracking(null);
  await advanceTime(45_000);

  locationService.setPosition(MOUNT_TABOR);

  expect(store.get(isPositionUnavailableAtom)).toBe(false);
});

test('a failed watch is reported before the timeout', () => {
  const { store, locationService } = startTracking(null);

  locationService.emitError(new Error('Location services are disabled'));

  expect(store.get(isPositionUnavailableAtom)).toBe(true);
});

test('five minutes without a second fix are not a timeout', async () => {
  const { store } = startTracking(MOUNT_TABOR);

  await advanceTime(5 * 60_000);

  expect(store.get(isPositionUnavailableAtom)).toBe(false);
});

test('a jump is held as suspect until the user accepts it', async () => {
  const { store, locationService } = startTracking(MOUNT_TABOR);
  await advanceTime(2000);

  locationService.setPosition(BEIRUT_AIRPORT);
  expect(store.get(positionAtom)).toMatchObject(MOUNT_TABOR);
  expect(store.get(suspectPositionAtom)).toMatchObject(BEIRUT_AIRPORT);

  store.set(acceptSuspectPositionAtom);
  expect(store.get(positionAtom)).toMatchObject(BEIRUT_AIRPORT);
  expect(store.get(suspectPositionAtom)).toBeNull();
});

describe('fix timestamps', () => {
  /** Delivers a fix at Mount Tabor, then at once one in Beirut, and returns the position. */
  function deliverJump(firstTimestampMs: number, secondTimestampMs: number) {
    const quality = { accuracyM: 5, altitudeM: null };
    function watchPosition({ onFix }: PositionListener) {
      onFix({
        position: { ...MOUNT_TABOR, ...quality },
        speedMps: 0,
        timestampMs: firstTimestampMs,
      });
      onFix({
        position: { ...BEIRUT_AIRPORT, ...quality },
        speedMps: 0,
        timestampMs: secondTimestampMs,
      });
      return jest.fn();
    }
    const { store, wrapper } = createSensorStore(null, { locationService: { watchPosition } });
    renderHook(() => usePositionTracking(true), { wrapper });
    return store.get(positionAtom);
  }

  test('a cached fix from yesterday does not make the next one a jump', () => {
    expect(deliverJump(Date.now() - DAY_MS, Date.now())).toMatchObject(BEIRUT_AIRPORT);
  });

  test('a timestamp in the future does not make a jump plausible', () => {
    expect(deliverJump(Date.now(), Date.now() + DAY_MS)).toMatchObject(MOUNT_TABOR);
  });
});
