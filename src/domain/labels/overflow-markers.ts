import { projectAnchor } from '../projection/projection';
import type { LayoutOptions, OverflowMarker } from './label-layout';
import type { LayoutSpace } from './layout-space';
import { isPointInViewport, type Size } from './rect';
import type { ProjectedPlace } from './select-labels';
import { APPEARANCE_GAP_DP, computeSignRect, type Sign } from './sign';

const SECTOR_WIDTH_DP = 130;
// A marker hangs below its places, where it competes with no label for the sky.
const OFFSET_STEP_DP = 14;
const OFFSET_STEP_COUNT = 12;

/** Sectors are fixed to the compass, so a pan moves no place from one marker to another. */
function groupBySector(places: readonly ProjectedPlace[], sectorWidthDeg: number) {
  const groups = new Map<number, [ProjectedPlace, ...ProjectedPlace[]]>();
  for (const place of places) {
    const sectorIndex = Math.floor(place.anchor.bearingDeg / sectorWidthDeg);
    const group = groups.get(sectorIndex);
    if (group) {
      group.push(place);
    } else {
      groups.set(sectorIndex, [place]);
    }
  }
  return groups;
}

/** Lists the positions that a marker may take below `direction`, nearest first. */
function listMarkerSigns(key: string, direction: Sign['direction'], size: Size): Sign[] {
  return Array.from({ length: OFFSET_STEP_COUNT }, (_, stepIndex) => ({
    key,
    direction,
    offsetX: -size.width / 2,
    offsetY: (stepIndex + 1) * OFFSET_STEP_DP,
    width: size.width,
    height: size.height,
  }));
}

/** Makes one "+n" marker for each sector of the compass that holds any of `unlabeledPlaces`. */
export function layoutOverflowMarkers(
  unlabeledPlaces: readonly ProjectedPlace[],
  space: LayoutSpace,
  { view, measurer, previousLayout }: LayoutOptions,
): OverflowMarker[] {
  const { pose, viewport } = view;
  const sectorCount = Math.ceil((2 * Math.PI * viewport.focalLengthDp) / SECTOR_WIDTH_DP);
  const widthDeg = 360 / sectorCount;

  function findFreePosition(signs: readonly Sign[], gap: number) {
    for (const sign of signs) {
      const point = projectAnchor(sign.direction, pose, viewport);
      if (point && space.isRectFree(computeSignRect(sign, point), gap)) {
        return { sign, point, isOnScreen: isPointInViewport(point, viewport) };
      }
    }
    return null;
  }

  const markers: OverflowMarker[] = [];
  for (const [sectorIndex, places] of groupBySector(unlabeledPlaces, widthDeg)) {
    const key = `marker-${sectorIndex}-of-${sectorCount}`;
    const size = measurer.measureMarker(places.length);
    const previousSigns = (previousLayout?.markers ?? [])
      .filter((marker) => marker.key === key)
      .map((marker) => ({ ...marker, ...size }));
    const { direction } =
      places.find(({ point }) => isPointInViewport(point, viewport, -size.width / 2)) ?? places[0];
    const position =
      findFreePosition(previousSigns, 0) ??
      findFreePosition(listMarkerSigns(key, direction, size), APPEARANCE_GAP_DP);
    if (position) {
      const { sign, point, isOnScreen } = position;
      const sector = { headingDeg: (sectorIndex + 0.5) * widthDeg, widthDeg };
      space.reserveSign(computeSignRect(sign, point), point);
      markers.push({ ...sign, sector, placeCount: places.length, isOnScreen });
    }
  }
  return markers;
}
