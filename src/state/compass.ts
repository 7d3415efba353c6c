import { atom, useStore } from 'jotai';
import { useEffect } from 'react';

import { type CompassStatus, isFieldDisturbed } from '@/domain/orientation/compass-status';
import { computeMagneticField } from '@/domain/orientation/magnetic-model';
import type { Unsubscribe } from '@/services/subscription';

import type { AppStore } from './app-store';
import { createDebouncedFlag } from './debounced-flag';
import { servicesAtom } from './services';
import { viewpointAtom } from './viewpoint';

// Both platforms report their lowest accuracy while the compass starts, and a passing car disturbs
// the field for a moment. The delay filters out both.
const WARNING_DELAY_MS = 2000;

const hasCompassAtom = atom(true);
const isAccuracyLowAtom = atom(false);
const isFieldDisturbedAtom = atom(false);

/** False from the timeout of the orientation source's first sample until a sample arrives. */
export const isOrientationAvailableAtom = atom(true);

const expectedFieldAtom = atom((get) => {
  const viewpoint = get(viewpointAtom);
  return viewpoint && computeMagneticField(viewpoint, get(servicesAtom).clock.getTimeMs());
});

/** 0 until the viewpoint is known. */
export const declinationDegAtom = atom((get) => get(expectedFieldAtom)?.declinationDeg ?? 0);

export const compassStatusAtom = atom<CompassStatus>((get) => {
  if (!get(hasCompassAtom) || !get(isOrientationAvailableAtom)) {
    return 'missing';
  }
  if (get(isFieldDisturbedAtom)) {
    return 'disturbed';
  }
  return get(isAccuracyLowAtom) ? 'lowAccuracy' : 'normal';
});

async function checkCompassPresence(store: AppStore): Promise<void> {
  const { compassService } = store.get(servicesAtom);
  // After a failed check, the orientation source's timeout still detects a missing compass.
  store.set(hasCompassAtom, await compassService.hasCompass().catch(() => true));
}

function monitorAccuracy(store: AppStore): Unsubscribe {
  const flag = createDebouncedFlag({
    raiseDelayMs: WARNING_DELAY_MS,
    clearDelayMs: 0,
    onChange: (isRaised) => store.set(isAccuracyLowAtom, isRaised),
  });
  const { compassService } = store.get(servicesAtom);
  const unsubscribe = compassService.watchAccuracy((accuracy) => {
    flag.setCondition(accuracy === 'low');
  });
  return () => {
    unsubscribe();
    flag.resetFlag();
  };
}

function monitorFieldStrength(store: AppStore): Unsubscribe {
  const flag = createDebouncedFlag({
    raiseDelayMs: WARNING_DELAY_MS,
    // A disturbed field passes through the expected strength as the phone moves.
    clearDelayMs: WARNING_DELAY_MS,
    onChange: (isRaised) => store.set(isFieldDisturbedAtom, isRaised),
  });
  const { compassService } = store.get(servicesAtom);
  const unsubscribe = compassService.watchFieldStrength((measuredMicrotesla) => {
    const expectedMicrotesla = store.get(expectedFieldAtom)?.strengthMicrotesla;
    if (expectedMicrotesla !== undefined) {
      const wasDisturbed = flag.getCondition();
      flag.setCondition(isFieldDisturbed({ measuredMicrotesla, expectedMicrotesla, wasDisturbed }));
    }
  });
  return () => {
    unsubscribe();
    flag.resetFlag();
  };
}

export function useCompassMonitoring(isActive: boolean): void {
  const store = useStore();

  useEffect(() => {
    if (!isActive) {
      return;
    }
    void checkCompassPresence(store);
    const stopAccuracyMonitor = monitorAccuracy(store);
    const stopFieldStrengthMonitor = monitorFieldStrength(store);
    return () => {
      stopAccuracyMonitor();
      stopFieldStrengthMonitor();
      // The next activation tries a silent orientation source again.
      store.set(isOrientationAvailableAtom, true);
    };
  }, [isActive, store]);
}
