import type { WakeLockService } from '@/services/wake-lock-service';

export interface FakeWakeLockService extends WakeLockService {
  isScreenKeptOn: () => boolean;
}

export function createFakeWakeLockService(): FakeWakeLockService {
  let lockCount = 0;

  return {
    acquireWakeLock() {
      lockCount += 1;
      return () => {
        lockCount -= 1;
      };
    },
    isScreenKeptOn: () => lockCount > 0,
  };
}
