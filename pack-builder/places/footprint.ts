import { encodeDegrees } from '@camera-place-labeler/contracts/pack-format';

import type { Feature } from '../sources/dump';

type Position = Pick<Feature, 'latitudeE5' | 'longitudeE5'>;

/** A region and its surroundings: the cells that hold one of its places, and the adjacent cells. */
export interface Footprint {
  containsLatitude: (latitudeE5: number) => boolean;
  containsPosition: (position: Position) => boolean;
}

// The footprint reaches one to two cells, 22 to 44 km north or south, beyond the outermost place.
const CELL_SIZE_E5 = encodeDegrees(0.2);
const COLUMN_COUNT = encodeDegrees(360) / CELL_SIZE_E5;
const ADJACENT_OFFSETS = [-1, 0, 1];

function getRow(latitudeE5: number): number {
  return Math.floor(latitudeE5 / CELL_SIZE_E5);
}

function getColumn(longitudeE5: number): number {
  return (Math.floor(longitudeE5 / CELL_SIZE_E5) + COLUMN_COUNT) % COLUMN_COUNT;
}

export function createFootprint(positions: Position[]): Footprint {
  const columnsByRow = new Map<number, Set<number>>();
  const positionsByCell = new Map<number, Position>();
  for (const position of positions) {
    const cellKey = getRow(position.latitudeE5) * COLUMN_COUNT + getColumn(position.longitudeE5);
    positionsByCell.set(cellKey, position);
  }
  for (const { latitudeE5, longitudeE5 } of positionsByCell.values()) {
    for (const rowOffset of ADJACENT_OFFSETS) {
      const row = getRow(latitudeE5) + rowOffset;
      const columns = columnsByRow.get(row) ?? new Set();
      for (const columnOffset of ADJACENT_OFFSETS) {
        columns.add(getColumn(longitudeE5 + columnOffset * CELL_SIZE_E5));
      }
      columnsByRow.set(row, columns);
    }
  }
  return {
    containsLatitude: (latitudeE5) => columnsByRow.has(getRow(latitudeE5)),
    containsPosition: ({ latitudeE5, longitudeE5 }) =>
      columnsByRow.get(getRow(latitudeE5))?.has(getColumn(longitudeE5)) ?? false,
  };
}
