import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import type { PositionFix } from '@/domain/position/position';
import { acceptSuspectFix, addFix, EMPTY_POSITION_TRACK } from '@/domain/position/position-track';

import { servicesAtom, useServices } from './services';

const FIRST_FIX_TIMEOUT_MS = 30_000;
const MAX_FIX_AGE_MS = 5 * 60_000;

const trackAtom = atom(EMPTY_POSITION_TRACK);
const retryCountAtom = atom(0);

/** The last plausible position. It is kept while tracking is inactive. */
export const positionAtom = atom((get) => get(trackAtom).acceptedFix?.position ?? null);

/** The reported position, while it is an implausible jump from `positionAtom`. */
export const suspectPositionAtom = atom((get) => get(trackAtom).suspectFix?.position ?? null);

/** True when the current watch has failed, or has delivered no fix within the timeout. */
export const isPositionUnavailableAtom = atom(false);

/** True while the current watch has delivered no fix, and the user may have left `positionAtom`. */
export const isPositionStaleAtom = atom(false);

export const acceptSuspectPositionAtom = atom(null, (_get, set) => {
  set(trackAtom, acceptSuspectFix);
});

/** Restarts the watch and its timeout. */
export const retryPositionAtom = atom(null, (_get, set) => {
  set(retryCountAtom, (retryCount) => retryCount + 1);
});

const addFixAtom = atom(null, (get, set, fix: PositionFix) => {
  // A spoofed signal also sets the fix's time, and a future one would make any jump reachable.
  const timestampMs = Math.min(fix.timestampMs, get(servicesAtom).clock.getTimeMs());
  set(trackAtom, addFix(get(trackAtom), { ...fix, timestampMs }));
  set(isPositionUnavailableAtom, false);
  set(isPositionStaleAtom, false);
});

const checkFixAgeAtom = atom(null, (get, set) => {
  const { acceptedFix, suspectFix } = get(trackAtom);
  const latestFix = suspectFix ?? acceptedFix;
  const timeMs = get(servicesAtom).clock.getTimeMs();
  set(isPositionStaleAtom, latestFix !== null && timeMs - latestFix.timestampMs > MAX_FIX_AGE_MS);
});

export function usePositionTracking(isActive: boolean): void {
  const { locationService } = useServices();
  const retryCount = useAtomValue(retryCountAtom);
  const recordFix = useSetAtom(addFixAtom);
  const checkFixAge = useSetAtom(checkFixAgeAtom);
  const setIsStale = useSetAtom(isPositionStaleAtom);
  const setIsUnavailable = useSetAtom(isPositionUnavailableAtom);

  useEffect(() => {
    if (!isActive) {
      return;
    }
    checkFixAge();
    // Only the first fix has a timeout, because a stationary phone may report no other.
    const timeout = setTimeout(() => setIsUnavailable(true), FIRST_FIX_TIMEOUT_MS);
    const unsubscribe = locationService.watchPosition({
      onFix(fix) {
        clearTimeout(timeout);
        recordFix(fix);
      },
      onError: () => setIsUnavailable(true),
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      setIsStale(false);
      setIsUnavailable(false);
    };
  }, [isActive, retryCount, locationService, recordFix, checkFixAge, setIsStale, setIsUnavailable]);
}
