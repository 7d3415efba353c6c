import { decode } from '@googlemaps/polyline-codec';

import { computePolygonDistanceM } from './polygon-distance';
import { type RegionPolygon, RING_PRECISION } from './region-record';
import { REGION_TABLE } from './region-table';
import { unwrapLongitude } from '../geometry/angles';
import { type BoundingBox, computeBoundingBoxes } from '../geometry/bounding-box';
import type { Coordinates } from '../geometry/coordinates';

// The borders are simplified, and GeoNames lists a border summit under either country.
const BORDER_TOLERANCE_M = 2000;

function areBoxesIntersecting(first: BoundingBox, second: BoundingBox): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}

function computeBorderDistanceM(center: Coordinates, { box, rings }: RegionPolygon): number {
  const boxLongitude = (box.west + box.east) / 2;
  const longitude = unwrapLongitude(center.longitude, boxLongitude);
  return computePolygonDistanceM(
    { latitude: center.latitude, longitude },
    rings.map((ring) => decode(ring, RING_PRECISION)),
  );
}

/**
 * Returns the ids of the regions within `rangeM`, nearest first. The first is the current region:
 * the one that contains `center`, or the nearest one offshore. The list is empty on the open sea.
 */
export function listRegionsInRange(center: Coordinates, rangeM: number): string[] {
  const searchRadiusM = rangeM + BORDER_TOLERANCE_M;
  const searchBoxes = computeBoundingBoxes(center, searchRadiusM);
  const matches = [];
  for (const region of REGION_TABLE) {
    const distancesM = region.polygons
      .filter((polygon) => searchBoxes.some((box) => areBoxesIntersecting(box, polygon.box)))
      .map((polygon) => computeBorderDistanceM(center, polygon));
    const distanceM = Math.min(...distancesM);
    if (distanceM <= searchRadiusM) {
      matches.push({ regionId: region.id, distanceM });
    }
  }
  return matches
    .sort((first, second) => first.distanceM - second.distanceM)
    .map((match) => match.regionId);
}
