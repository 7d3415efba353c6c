import type { AppLifecycle } from '@/services/app-lifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  setIsInForeground: (isInForeground: boolean) => void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = new Set<(isInForeground: boolean) => void>();
  let isInForeground = true;

  return {
    isInForeground: () => isInForeground,
    watchForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setIsInForeground(value) {
      isInForeground = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}
