import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/network-monitor';

export function createNetInfoNetworkMonitor(): NetworkMonitor {
  let isConfigured = false;

  return {
    watchStatus(listener) {
      // A second call to configure would remove the existing listeners.
      if (!isConfigured) {
        // On iOS, NetInfo would otherwise poll a Google server every minute.
        NetInfo.configure({ reachabilityShouldRun: () => false });
        isConfigured = true;
      }
      return NetInfo.addEventListener((state) =>
        listener({
          // isConnected is null when the platform cannot tell; a request then decides.
          isOnline: state.isConnected !== false,
          isMetered: state.details?.isConnectionExpensive === true,
        }),
      );
    },
  };
}
