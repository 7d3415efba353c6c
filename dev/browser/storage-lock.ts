// On a reload, the previous page can hold the lock for a moment.
const LOCK_TIMEOUT_MS = 3000;

/** Holds a lock until the page closes, because only one tab can open expo-sqlite's files. */
export function acquireStorageLock(): Promise<void> {
  if (!isSecureContext) {
    const message = `The preview has no storage at "${location.hostname}": open it at localhost`;
    return Promise.reject(new Error(message));
  }
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('storage', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        // The browser releases the lock when this promise settles.
        return new Promise(() => undefined);
      })
      .catch(() => reject(new Error('The preview is open in another tab: close it, then reload')));
  });
}
