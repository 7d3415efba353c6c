import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  isInForeground: () => boolean;
  watchForeground: (listener: (isInForeground: boolean) => void) => Unsubscribe;
}
