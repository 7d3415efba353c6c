import type { NetworkMonitor, NetworkStatus } from '@/services/network-monitor';

export const WIFI: NetworkStatus = { isOnline: true, isMetered: false };
export const MOBILE_DATA: NetworkStatus = { isOnline: true, isMetered: true };
export const OFFLINE: NetworkStatus = { isOnline: false, isMetered: false };

export interface FakeNetworkMonitor extends NetworkMonitor {
  setStatus: (status: NetworkStatus) => void;
}

export function createFakeNetworkMonitor(initialStatus = WIFI): FakeNetworkMonitor {
  const listeners = new Set<(status: NetworkStatus) => void>();
  let currentStatus = initialStatus;

  return {
    watchStatus(listener) {
      listeners.add(listener);
      listener(currentStatus);
      return () => void listeners.delete(listener);
    },
    setStatus(status) {
      currentStatus = status;
      listeners.forEach((listener) => listener(status));
    },
  };
}
