import { normalizeSignedAngleDeg } from '../geometry/angles';
import { type BearingSector, isBearingInSector } from '../geometry/bearing-sector';
import type { ScenePlace } from '../scene/scene';

const SIDES = ['ahead', 'right', 'left', 'behind'] as const;
const BEHIND_TURN_DEG = 135;

type Side = (typeof SIDES)[number];

export interface SideGroup {
  /** `around` holds every place when the facing direction is unknown. */
  side: Side | 'around';
  places: readonly ScenePlace[];
}

function findSide(
  { anchor, areaAnchors = [anchor] }: ScenePlace,
  facingSector: BearingSector,
): Side {
  if (areaAnchors.some(({ bearingDeg }) => isBearingInSector(bearingDeg, facingSector))) {
    return 'ahead';
  }
  const turnDeg = normalizeSignedAngleDeg(anchor.bearingDeg - facingSector.headingDeg);
  if (Math.abs(turnDeg) > BEHIND_TURN_DEG) {
    return 'behind';
  }
  return turnDeg > 0 ? 'right' : 'left';
}

/** Returns the nonempty groups, `facingSector` first. Each keeps the order of `places`. */
export function groupPlacesBySide(
  places: readonly ScenePlace[],
  facingSector: BearingSector | null,
): SideGroup[] {
  const sides = places.map((scenePlace) =>
    facingSector ? findSide(scenePlace, facingSector) : 'around',
  );
  return [...SIDES, 'around' as const]
    .map((side) => ({ side, places: places.filter((_, index) => sides[index] === side) }))
    .filter((group) => group.places.length > 0);
}
