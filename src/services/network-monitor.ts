import type { Unsubscribe } from './subscription';

export interface NetworkStatus {
  isOnline: boolean;
  isMetered: boolean;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current status as soon as it is known, and after each change. */
  watchStatus: (listener: (status: NetworkStatus) => void) => Unsubscribe;
}
