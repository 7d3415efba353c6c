import type { LocationSubscription } from 'expo-location';

import type { Unsubscribe } from '@/services/subscription';

interface LocationWatch<Event> {
  subscribe: (
    handleEvent: (event: Event) => void,
    handleError: (reason: string) => void,
  ) => Promise<LocationSubscription>;
  onEvent: (event: Event) => void;
  onError: (error: Error) => void;
}

/**
 * Makes an expo-location watch cancellable before its subscription resolves, and joins its two
 * error paths: a rejection, and on iOS also a callback.
 */
export function startLocationWatch<Event>(watch: LocationWatch<Event>): Unsubscribe {
  let isActive = true;

  function handleEvent(event: Event): void {
    if (isActive) {
      watch.onEvent(event);
    }
  }

  function handleError(reason: unknown): void {
    if (isActive) {
      watch.onError(reason instanceof Error ? reason : new Error(String(reason)));
    }
  }

  const pendingSubscription = watch.subscribe(handleEvent, handleError).catch(handleError);
  return () => {
    isActive = false;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}
