export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

/** Returns an absolute difference, so that a wall clock that is set back cannot delay an expiry. */
export function computeAgeMs(timestampMs: number, nowMs: number): number {
  return Math.abs(nowMs - timestampMs);
}
