export interface Clock {
  /** Returns the wall-clock Unix time, which the user can set to any value. */
  getTimeMs: () => number;
  /** Returns the time since an arbitrary origin in this process; it never decreases. */
  getMonotonicTimeMs: () => number;
}
