import { encodeDegrees, WATER_GRID_STEP_DEG } from '@camera-place-labeler/contracts/pack-format';

import { appendToGroup } from '../append-to-group';
import type { Footprint } from '../places/footprint';
import type { Ring } from '../sources/water-outlines';

/** A west-to-east run of water grid points, both ends included. */
export interface WaterSpan {
  rowIndex: number;
  firstColumn: number;
  lastColumn: number;
}

const GRID_STEP_E5 = encodeDegrees(WATER_GRID_STEP_DEG);

function getNextGridIndex(degrees: number): number {
  return Math.ceil(degrees / WATER_GRID_STEP_DEG);
}

/** Returns, for each grid row, the first column east of each point where a ring crosses the row. */
function findCrossings(rings: Ring[], footprint: Footprint): Map<number, number[]> {
  const crossingsByRow = new Map<number, number[]>();
  for (const ring of rings) {
    for (const [vertexIndex, vertex] of ring.entries()) {
      const [startLongitude, startLatitude] = vertex;
      // A GeoJSON ring repeats its first vertex, so the last vertex starts no edge.
      const [endLongitude, endLatitude] = ring[vertexIndex + 1] ?? vertex;
      const startRow = getNextGridIndex(Math.min(startLatitude, endLatitude));
      const endRow = getNextGridIndex(Math.max(startLatitude, endLatitude));
      for (let row = startRow; row < endRow; row++) {
        if (footprint.containsLatitude(row * GRID_STEP_E5)) {
          const fraction =
            (row * WATER_GRID_STEP_DEG - startLatitude) / (endLatitude - startLatitude);
          const longitude = startLongitude + fraction * (endLongitude - startLongitude);
          appendToGroup(crossingsByRow, row, getNextGridIndex(longitude));
        }
      }
    }
  }
  return crossingsByRow;
}

function appendPoint(spans: WaterSpan[], rowIndex: number, column: number): void {
  const lastSpan = spans.at(-1);
  if (lastSpan?.rowIndex === rowIndex && lastSpan.lastColumn === column - 1) {
    lastSpan.lastColumn = column;
  } else {
    spans.push({ rowIndex, firstColumn: column, lastColumn: column });
  }
}

/** Returns the grid points inside both `rings` and `footprint`, by an even-odd scanline fill. */
export function rasterizeOutline(rings: Ring[], footprint: Footprint): WaterSpan[] {
  const spans: WaterSpan[] = [];
  for (const [rowIndex, crossings] of findCrossings(rings, footprint)) {
    const latitudeE5 = rowIndex * GRID_STEP_E5;
    crossings.sort((first, second) => first - second);
    for (let index = 0; index < crossings.length; index += 2) {
      const [startColumn = 0, endColumn = startColumn] = crossings.slice(index, index + 2);
      for (let column = startColumn; column < endColumn; column++) {
        if (footprint.containsPosition({ latitudeE5, longitudeE5: column * GRID_STEP_E5 })) {
          appendPoint(spans, rowIndex, column);
        }
      }
    }
  }
  return spans;
}
