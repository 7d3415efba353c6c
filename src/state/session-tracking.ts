import { useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { useServices } from './services';
import { isInForegroundAtom, networkStatusAtom } from './session';

export function useForegroundTracking(): void {
  const { appLifecycle } = useServices();
  const setIsInForeground = useSetAtom(isInForegroundAtom);

  useEffect(() => {
    setIsInForeground(appLifecycle.isInForeground());
    return appLifecycle.watchForeground(setIsInForeground);
  }, [appLifecycle, setIsInForeground]);
}

export function useNetworkTracking(): void {
  const { networkMonitor } = useServices();
  const setNetworkStatus = useSetAtom(networkStatusAtom);

  useEffect(() => networkMonitor.watchStatus(setNetworkStatus), [networkMonitor, setNetworkStatus]);
}
