import { type Crest, PROFILE_STEP_DEG } from './horizon-profile';
import { isSameRidge } from './link-crests';
import { raisePointsToSummits, simplifyRidgePoints, type Summit } from './ridge-points';
import { getBearingBinIndex } from '../geometry/bearing-sector';
import { computeMean } from '../geometry/mean';
import type { Ridgeline, RidgePoint } from '../scene/scene';

/** Over 360°. The overlay projects the points in view on every frame. */
export const RIDGELINE_POINT_LIMIT = 900;
const MIN_CREST_COUNT = 4;
// Less than 1 dp on an unzoomed phone screen.
const SIMPLIFICATION_TOLERANCE_DEG = 0.06;
// A labelled summit counts as much as this many crests, so that its anchor has a ridge to sit on.
const SUMMIT_SCORE = 4;

function getProfileIndex({ bearingDeg }: RidgePoint): number {
  return getBearingBinIndex(bearingDeg, PROFILE_STEP_DEG);
}

/** A ridge stands out when it is long and the terrain behind it is much farther away. */
function computeContrastScore(crests: Crest[]): number {
  return crests.reduce(
    (score, { hiddenLengthM, distanceM }) => score + Math.min(hiddenLengthM / distanceM, 1),
    0,
  );
}

function createRidgeline(crests: Crest[], summits: Summit[]): Ridgeline {
  return {
    distanceM: computeMean(crests.map((crest) => crest.distanceM)),
    points: simplifyRidgePoints(
      raisePointsToSummits(crests, summits),
      SIMPLIFICATION_TOLERANCE_DEG,
    ),
  };
}

/** Pairs each ridge that is long enough with the summits on it, highest score first. */
function rankRidges(ridges: Crest[][], summits: Summit[]) {
  const summitsByProfile: Summit[][] = [];
  for (const summit of summits) {
    (summitsByProfile[getProfileIndex(summit)] ??= []).push(summit);
  }

  function listCrestSummits(crest: Crest): Summit[] {
    const profileSummits = summitsByProfile[getProfileIndex(crest)] ?? [];
    return profileSummits.filter((summit) => isSameRidge(crest, summit));
  }

  return ridges
    .filter((crests) => crests.length >= MIN_CREST_COUNT)
    .map((crests) => {
      const ridgeSummits = crests.flatMap(listCrestSummits);
      const score = computeContrastScore(crests) + SUMMIT_SCORE * ridgeSummits.length;
      return { crests, ridgeSummits, score };
    })
    .sort((first, second) => second.score - first.score);
}

/** Returns the most distinct of `ridges` that fit in RIDGELINE_POINT_LIMIT. */
export function selectRidgelines(ridges: Crest[][], summits: Summit[]): Ridgeline[] {
  const ridgelines: Ridgeline[] = [];
  let pointCount = 0;
  for (const { crests, ridgeSummits } of rankRidges(ridges, summits)) {
    const ridgeline = createRidgeline(crests, ridgeSummits);
    pointCount += ridgeline.points.length;
    if (pointCount > RIDGELINE_POINT_LIMIT) {
      break;
    }
    ridgelines.push(ridgeline);
  }
  return ridgelines;
}
