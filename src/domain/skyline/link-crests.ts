import type { Crest, HorizonProfile } from './horizon-profile';

// How much the distance of one ridge can change between adjacent profiles.
const LINK_TOLERANCE_M = 300;
const LINK_TOLERANCE_RATIO = 0.06;

export function isSameRidge(first: { distanceM: number }, second: { distanceM: number }): boolean {
  const toleranceM = LINK_TOLERANCE_M + LINK_TOLERANCE_RATIO * first.distanceM;
  return Math.abs(first.distanceM - second.distanceM) <= toleranceM;
}

function findPredecessor(crest: Crest, candidates: Iterable<Crest>): Crest | undefined {
  let predecessor: Crest | undefined;
  let smallestGapM = Infinity;
  for (const candidate of candidates) {
    const gapM = Math.abs(candidate.distanceM - crest.distanceM);
    // The outline already joins two horizon crests.
    const isOnOutline = candidate.hiddenLengthM === Infinity && crest.hiddenLengthM === Infinity;
    if (gapM < smallestGapM && !isOnOutline && isSameRidge(candidate, crest)) {
      predecessor = candidate;
      smallestGapM = gapM;
    }
  }
  return predecessor;
}

/** Joins the crests of adjacent `profiles` into the ridges in front of the outline. */
export function linkCrests(profiles: HorizonProfile[]): Crest[][] {
  const ridges: Crest[][] = [];
  let ridgesByLastCrest = new Map<Crest, Crest[]>();

  for (const { crests, horizon } of profiles) {
    const extendedRidges = new Map<Crest, Crest[]>();
    for (const crest of [...crests, horizon]) {
      const predecessor = findPredecessor(crest, ridgesByLastCrest.keys());
      const ridge = (predecessor && ridgesByLastCrest.get(predecessor)) ?? [];
      if (predecessor) {
        ridgesByLastCrest.delete(predecessor);
      } else {
        ridges.push(ridge);
      }
      ridge.push(crest);
      extendedRidges.set(crest, ridge);
    }
    ridgesByLastCrest = extendedRidges;
  }
  return ridges.filter((ridge) => ridge.length > 1);
}
