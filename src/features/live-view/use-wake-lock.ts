import { useEffect } from 'react';

import { useServices } from '@/state/services';

export function useWakeLock(isActive: boolean): void {
  const { wakeLockService } = useServices();
  useEffect(
    () => (isActive ? wakeLockService.acquireWakeLock() : undefined),
    [isActive, wakeLockService],
  );
}
