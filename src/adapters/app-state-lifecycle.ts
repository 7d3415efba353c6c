import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '@/services/app-lifecycle';

// iOS reports `inactive` while a system prompt or Control Center partly covers the app.
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export function createAppStateLifecycle(): AppLifecycle {
  return {
    isInForeground: () => isForegroundState(AppState.currentState),
    watchForeground(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(isForegroundState(state)),
      );
      return () => subscription.remove();
    },
  };
}
