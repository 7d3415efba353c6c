import type { Clock } from '@/services/clock';

export function createSystemClock(): Clock {
  return { getTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() };
}
