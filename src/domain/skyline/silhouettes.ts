import { type Crest, type HorizonProfile, LAYER_DISTANCES_M } from './horizon-profile';
import { interpolateAngleDeg, raisePointsToSummits, type Summit } from './ridge-points';
import type { RidgePoint, TerrainLayer } from '../scene/scene';

const FULL_TURN_DEG = 360;

/** Repeats the profile of 0° at 360°, so that lines continue up to north. */
export function closeProfiles(profiles: HorizonProfile[]): HorizonProfile[] {
  const wrapCrest = (crest: Crest): Crest => ({ ...crest, bearingDeg: FULL_TURN_DEG });
  return profiles.concat(
    profiles.slice(0, 1).map((profile) => ({
      ...profile,
      horizon: wrapCrest(profile.horizon),
      crests: profile.crests.map(wrapCrest),
    })),
  );
}

export function createOutline(horizon: RidgePoint[], summits: Summit[]): RidgePoint[] {
  return raisePointsToSummits(horizon, summits).filter(
    ({ bearingDeg }) => bearingDeg < FULL_TURN_DEG,
  );
}

/** `distanceM` is one of LAYER_DISTANCES_M. */
export function createLayer(
  closedProfiles: HorizonProfile[],
  { distanceM, summits, outline }: { distanceM: number; summits: Summit[]; outline: RidgePoint[] },
): TerrainLayer {
  const layerIndex = LAYER_DISTANCES_M.indexOf(distanceM);
  const silhouette = raisePointsToSummits(
    closedProfiles.map(({ horizon, layerAnglesDeg }) => ({
      bearingDeg: horizon.bearingDeg,
      elevationAngleDeg: layerAnglesDeg[layerIndex] ?? horizon.elevationAngleDeg,
    })),
    summits.filter((summit) => summit.distanceM <= distanceM),
  );
  const elevationAnglesDeg = outline.map(({ bearingDeg, elevationAngleDeg }) =>
    Math.min(interpolateAngleDeg(silhouette, bearingDeg) ?? Infinity, elevationAngleDeg),
  );
  return { distanceM, elevationAnglesDeg };
}
