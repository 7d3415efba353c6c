import type { Coordinates } from '@/domain/geometry/coordinates';
import type { Position } from '@/domain/position/position';
import type { Clock } from '@/services/clock';
import type { LocationService, PositionListener } from '@/services/location-service';

const DEFAULT_ACCURACY_M = 5;

/** Null simulates a request that never settles. */
export type FakePosition = (Coordinates & Partial<Position>) | null;

export interface FakeLocationService extends LocationService {
  getPosition: () => Position | null;
  /** Reports `position` once to each current watcher, and to each later one when it starts. */
  setPosition: (position: FakePosition) => void;
  emitError: (error: Error) => void;
  getWatcherCount: () => number;
}

function completePosition(position: FakePosition): Position | null {
  return position && { accuracyM: DEFAULT_ACCURACY_M, altitudeM: null, ...position };
}

export function createFakeLocationService(options: {
  clock: Pick<Clock, 'getTimeMs'>;
  position: FakePosition;
}): FakeLocationService {
  const listeners = new Set<PositionListener>();
  let position = completePosition(options.position);

  function emitFix(listener: PositionListener): void {
    if (position) {
      listener.onFix({ position, speedMps: null, timestampMs: options.clock.getTimeMs() });
    }
  }

  return {
    watchPosition(listener) {
      listeners.add(listener);
      emitFix(listener);
      return () => listeners.delete(listener);
    },
    getPosition: () => position,
    setPosition(nextPosition) {
      position = completePosition(nextPosition);
      listeners.forEach(emitFix);
    },
    emitError: (error) => listeners.forEach((listener) => listener.onError(error)),
    getWatcherCount: () => listeners.size,
  };
}
