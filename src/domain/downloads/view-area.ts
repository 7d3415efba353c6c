import type { Coordinates } from '../geometry/coordinates';
import { computeDistanceM } from '../geometry/great-circle';
import { listRegionsInRange } from '../regions/find-regions';
import { getTileKey, listTilesInRange } from '../terrain/tile-coordinates';

// The area is this much wider than the range, so it stays valid while the viewer moves as far.
const MOVEMENT_MARGIN_M = 250;

/** The data that a viewer needs. Both lists are sorted nearest first. */
export interface ViewArea {
  center: Coordinates;
  rangeM: number;
  regionIds: string[];
  tileKeys: number[];
}

export function computeViewArea(center: Coordinates, rangeM: number): ViewArea {
  const radiusM = rangeM + MOVEMENT_MARGIN_M;
  return {
    center,
    rangeM,
    regionIds: listRegionsInRange(center, radiusM),
    tileKeys: listTilesInRange(center, radiusM).map(getTileKey),
  };
}

export function isViewAreaValid(area: ViewArea, center: Coordinates, rangeM: number): boolean {
  return area.rangeM === rangeM && computeDistanceM(area.center, center) <= MOVEMENT_MARGIN_M;
}
