import { DISTANCE_LIMIT_M, type DistanceUnit, type Settings } from './settings';
import { MILES_PER_KILOMETER } from './units';

export type DistanceRange = Pick<Settings, 'minDistanceM' | 'maxDistanceM'>;
export type DistanceBound = keyof DistanceRange;

// Round values in a roughly geometric series, so a slider is as precise at 500 m as at 300 km.
const STEPS_KM = [
  0, 0.2, 0.5, 1, 2, 3, 5, 7, 10, 15, 20, 30, 40, 50, 60, 80, 100, 125, 150, 200, 250,
];
const STEPS_MI = [
  0, 0.1, 0.3, 0.5, 1, 2, 3, 5, 7, 10, 15, 20, 25, 30, 40, 50, 60, 80, 100, 125, 150,
];

const STEPS_M: Record<DistanceUnit, number[]> = {
  km: [...STEPS_KM.map((stepKm) => stepKm * 1000), DISTANCE_LIMIT_M],
  mi: [
    ...STEPS_MI.map((stepMi) => Math.round((stepMi / MILES_PER_KILOMETER) * 1000)),
    DISTANCE_LIMIT_M,
  ],
};

/** Both bounds of `range` are inclusive. */
export function isDistanceInRange(distanceM: number, range: DistanceRange): boolean {
  return distanceM >= range.minDistanceM && distanceM <= range.maxDistanceM;
}

/** Returns the values that `bound` can take, ascending. Each leaves a step for the other bound. */
export function listDistanceStepsM(bound: DistanceBound, unit: DistanceUnit): number[] {
  return bound === 'minDistanceM' ? STEPS_M[unit].slice(0, -1) : STEPS_M[unit].slice(1);
}

/** `distanceM` lies between two steps when it was chosen in the other unit. */
export function findClosestStepIndex(stepsM: number[], distanceM: number): number {
  const differencesM = stepsM.map((stepM) => Math.abs(stepM - distanceM));
  return differencesM.indexOf(Math.min(...differencesM));
}

export function findStepBelowM(stepsM: number[], distanceM: number): number | undefined {
  return stepsM.findLast((stepM) => stepM < distanceM);
}

export function findStepAboveM(stepsM: number[], distanceM: number): number | undefined {
  return stepsM.find((stepM) => stepM > distanceM);
}

/** Sets `bound` to one of its steps, and moves the other bound if needed to keep min < max. */
export function moveDistanceBound(
  range: DistanceRange,
  { bound, distanceM, unit }: { bound: DistanceBound; distanceM: number; unit: DistanceUnit },
): DistanceRange {
  const minDistanceM = bound === 'minDistanceM' ? distanceM : range.minDistanceM;
  const maxDistanceM = bound === 'maxDistanceM' ? distanceM : range.maxDistanceM;
  if (minDistanceM < maxDistanceM) {
    return { minDistanceM, maxDistanceM };
  }
  return bound === 'minDistanceM'
    ? { minDistanceM, maxDistanceM: findStepAboveM(STEPS_M[unit], distanceM) ?? DISTANCE_LIMIT_M }
    : { minDistanceM: findStepBelowM(STEPS_M[unit], distanceM) ?? 0, maxDistanceM };
}
