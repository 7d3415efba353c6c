import type { CompassAccuracy } from '@/domain/orientation/compass-status';
import type { CompassService } from '@/services/compass-service';

export interface FakeCompassService extends CompassService {
  setHasCompass: (hasCompass: boolean) => void;
  emitAccuracy: (accuracy: CompassAccuracy) => void;
  emitFieldStrength: (strengthMicrotesla: number) => void;
  getWatcherCount: () => number;
}

export function createFakeCompassService(
  options: { hasCompass?: boolean } = {},
): FakeCompassService {
  const accuracyListeners = new Set<(accuracy: CompassAccuracy) => void>();
  const strengthListeners = new Set<(strengthMicrotesla: number) => void>();
  let isCompassPresent = options.hasCompass ?? true;

  return {
    hasCompass: () => Promise.resolve(isCompassPresent),
    watchAccuracy(listener) {
      accuracyListeners.add(listener);
      return () => accuracyListeners.delete(listener);
    },
    watchFieldStrength(listener) {
      strengthListeners.add(listener);
      return () => strengthListeners.delete(listener);
    },
    setHasCompass(hasCompass) {
      isCompassPresent = hasCompass;
    },
    emitAccuracy(accuracy) {
      accuracyListeners.forEach((listener) => listener(accuracy));
    },
    emitFieldStrength(strengthMicrotesla) {
      strengthListeners.forEach((listener) => listener(strengthMicrotesla));
    },
    getWatcherCount: () => accuracyListeners.size + strengthListeners.size,
  };
}
