import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLockService } from '@/services/wake-lock-service';

export function createExpoWakeLockService(): WakeLockService {
  let lockCount = 0;

  return {
    acquireWakeLock() {
      lockCount += 1;
      const tag = `wake-lock-${lockCount}`;
      // Android rejects both calls without an activity, when there is no window to keep on.
      activateKeepAwakeAsync(tag).catch(() => undefined);
      return () => {
        deactivateKeepAwake(tag).catch(() => undefined);
      };
    },
  };
}
