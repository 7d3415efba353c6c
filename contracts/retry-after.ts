/** Returns the delay of a Retry-After header, which holds seconds or an HTTP date, or null. */
export function parseRetryAfterMs(header: string | null, nowMs: number): number | null {
  if (header === null) {
    return null;
  }
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
  return Number.isNaN(delayMs) ? null : Math.max(delayMs, 0);
}
