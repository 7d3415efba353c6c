import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { countTrialDaysLeft } from '@/domain/entitlement/trial';
import { createTrialTimer } from '@/use-cases/entitlement/trial-timer';

import { databaseAtom, servicesAtom } from './services';
import { isInForegroundAtom } from './session';

const TRIAL_UPDATE_INTERVAL_MS = 60_000;

/** Null until the stored trial has been read. */
export const trialDaysLeftAtom = atom<number | null>(null);

const trialTimerAtom = atom((get) => createTrialTimer(get(databaseAtom), get(servicesAtom).clock));

const updateTrialAtom = atom(null, async (get, set) => {
  set(trialDaysLeftAtom, countTrialDaysLeft(await get(trialTimerAtom).updateTrial()));
});

/** Reads the clock on entering and leaving the foreground, and once a minute in between. */
export function useTrialTracking(): void {
  const isInForeground = useAtomValue(isInForegroundAtom);
  const updateTrial = useSetAtom(updateTrialAtom);

  useEffect(() => {
    void updateTrial();
    if (!isInForeground) {
      return;
    }
    const interval = setInterval(() => void updateTrial(), TRIAL_UPDATE_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isInForeground, updateTrial]);
}
