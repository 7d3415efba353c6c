export interface WakeLockService {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
}
