import type { RidgePoint, Skyline } from '../scene/scene';
import {
  type Crest,
  type HorizonProfile,
  LAYER_DISTANCES_M,
  PROFILE_STEP_DEG,
} from './horizon-profile';
import { raiseToSummits } from './ridge-points';

const FULL_TURN_DEG = 360;

/** Repeats the profile of 0° at 360°, so that lines continue up to north. */
export function closeProfiles(profiles: HorizonProfile[]): HorizonProfile[] {
  const turnCrest = (crest: Crest): Crest => ({ ...crest, bearingDeg: FULL_TURN_DEG });
  return profiles.concat(
    profiles.slice(0, 1).map((profile) => ({
      ...profile,
      horizon: turnCrest(profile.horizon),
      crests: profile.crests.map(turnCrest),
    })),
  );
}

/** Returns the outline, raised to `summits`, and the layers in front of it. */
export function createSilhouettes(
  closedProfiles: HorizonProfile[],
  summits: RidgePoint[],
): Pick<Skyline, 'outline' | 'layers'> {
  const horizons = closedProfiles.map(({ horizon }) => horizon);
  const outline = raiseToSummits(horizons, summits).filter(
    ({ bearingDeg }) => bearingDeg < FULL_TURN_DEG,
  );

  const layerCount = closedProfiles[0]?.layerAnglesDeg.length ?? 0;
  const layers = LAYER_DISTANCES_M.slice(0, layerCount).map((distanceM, layerIndex) => ({
    distanceM,
    elevationAnglesDeg: outline.map(({ bearingDeg, elevationAngleDeg }) => {
      const profile = closedProfiles[Math.round(bearingDeg / PROFILE_STEP_DEG)];
      // A layer that reaches the horizon follows the outline, with its raised summits.
      return profile && distanceM < profile.horizon.distanceM
        ? Math.min(profile.layerAnglesDeg[layerIndex] ?? Infinity, elevationAngleDeg)
        : elevationAngleDeg;
    }),
  }));
  return { outline, layers: layers.reverse() };
}
