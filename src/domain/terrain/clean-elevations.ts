import { DEPRESSIONS } from './depressions';
import { NO_DATA, SEA_LEVEL_M } from './elevation';
import { projectToWorldPixel, TILE_SIZE_PX, type TileCoordinates } from './tile-coordinates';
import { clampNumber } from '../geometry/clamp';
import type { Coordinates } from '../geometry/coordinates';

// Smaller deviations are kept, because replacing every pixel with its median would flatten ridges.
const OUTLIER_THRESHOLD_M = 300;
// The prefilter only estimates the median, so it needs a lower threshold than the exact test.
const PREFILTER_THRESHOLD_M = OUTLIER_THRESHOLD_M / 2;
// Resampling has surrounded each spike with smaller overshoots.
const OVERSHOOT_THRESHOLD_M = 100;
const WINDOW_RADIUS_PX = 2;

/** Returns the pixel corner of `tile` that is nearest to `coordinates`. */
function findNearestCorner(tile: TileCoordinates, coordinates: Coordinates) {
  const { pixelX, pixelY } = projectToWorldPixel(coordinates);
  return {
    column: clampNumber(Math.round(pixelX) - tile.x * TILE_SIZE_PX, 0, TILE_SIZE_PX),
    row: clampNumber(Math.round(pixelY) - tile.y * TILE_SIZE_PX, 0, TILE_SIZE_PX),
  };
}

/** Returns the lowest possible surface elevation for each pixel of `tile`. */
function computeFloorsM(tile: TileCoordinates): Int16Array {
  const floorsM = new Int16Array(TILE_SIZE_PX ** 2).fill(SEA_LEVEL_M);
  const shallowestFirstDepressions = [...DEPRESSIONS].sort(
    (first, second) => second.floorM - first.floorM,
  );
  for (const { west, south, east, north, floorM } of shallowestFirstDepressions) {
    const start = findNearestCorner(tile, { latitude: north, longitude: west });
    const end = findNearestCorner(tile, { latitude: south, longitude: east });
    for (let row = start.row; row < end.row; row++) {
      floorsM.fill(floorM, row * TILE_SIZE_PX + start.column, row * TILE_SIZE_PX + end.column);
    }
  }
  return floorsM;
}

function raiseSeaFloor(tile: TileCoordinates, elevationsM: Int16Array): Int16Array {
  const surfaceM = computeFloorsM(tile);
  for (let pixelIndex = 0; pixelIndex < elevationsM.length; pixelIndex++) {
    const elevationM = elevationsM[pixelIndex] ?? NO_DATA;
    if (elevationM === NO_DATA || elevationM > (surfaceM[pixelIndex] ?? SEA_LEVEL_M)) {
      surfaceM[pixelIndex] = elevationM;
    }
  }
  return surfaceM;
}

function listWindowIndices(pixelIndex: number): number[] {
  const row = Math.floor(pixelIndex / TILE_SIZE_PX);
  const column = pixelIndex % TILE_SIZE_PX;
  const startColumn = Math.max(column - WINDOW_RADIUS_PX, 0);
  const endColumn = Math.min(column + WINDOW_RADIUS_PX + 1, TILE_SIZE_PX);
  const endRow = Math.min(row + WINDOW_RADIUS_PX + 1, TILE_SIZE_PX);
  const windowIndices = [];
  for (let windowRow = Math.max(row - WINDOW_RADIUS_PX, 0); windowRow < endRow; windowRow++) {
    for (let windowColumn = startColumn; windowColumn < endColumn; windowColumn++) {
      windowIndices.push(windowRow * TILE_SIZE_PX + windowColumn);
    }
  }
  return windowIndices;
}

/** NO_DATA sorts lowest, so the median is NO_DATA where most of the window is. */
function computeWindowMedianM(elevationsM: Int16Array, pixelIndex: number): number {
  const windowM = listWindowIndices(pixelIndex).map((index) => elevationsM[index] ?? NO_DATA);
  return new Int16Array(windowM).sort()[Math.floor(windowM.length / 2)] ?? NO_DATA;
}

/** A steep summit or a gorge can also be far from its median, but it gets there in smaller steps. */
function isDiscontinuous(elevationsM: Int16Array, pixelIndex: number): boolean {
  const elevationM = elevationsM[pixelIndex] ?? NO_DATA;
  const isAdjacentPixel = (index: number) =>
    [1, TILE_SIZE_PX].includes(Math.abs(index - pixelIndex));
  return listWindowIndices(pixelIndex)
    .filter(isAdjacentPixel)
    .some((index) => Math.abs(elevationM - (elevationsM[index] ?? NO_DATA)) > OUTLIER_THRESHOLD_M);
}

/** Writes the replacements to `cleanedM` if the pixel at `pixelIndex` is NO_DATA or an outlier. */
function cleanPixel(elevationsM: Int16Array, pixelIndex: number, cleanedM: Int16Array): void {
  const elevationM = elevationsM[pixelIndex] ?? NO_DATA;
  const medianM = computeWindowMedianM(elevationsM, pixelIndex);
  if (elevationM === NO_DATA || medianM === NO_DATA) {
    cleanedM[pixelIndex] = medianM;
  } else if (
    Math.abs(elevationM - medianM) > OUTLIER_THRESHOLD_M &&
    isDiscontinuous(elevationsM, pixelIndex)
  ) {
    for (const index of listWindowIndices(pixelIndex)) {
      const localMedianM = computeWindowMedianM(elevationsM, index);
      if (Math.abs((elevationsM[index] ?? NO_DATA) - localMedianM) > OVERSHOOT_THRESHOLD_M) {
        cleanedM[index] = localMedianM;
      }
    }
  }
}

function replaceOutliers(elevationsM: Int16Array): Int16Array {
  const cleanedM = elevationsM.slice();
  const rowOffset = WINDOW_RADIUS_PX * TILE_SIZE_PX;
  for (let pixelIndex = 0; pixelIndex < elevationsM.length; pixelIndex++) {
    const elevationM = elevationsM[pixelIndex] ?? NO_DATA;
    // A median for every pixel would cost several times the PNG decoding. The mean of the window's
    // edge midpoints estimates it, and only a pixel far from that estimate gets the exact test.
    const edgeSumM =
      (elevationsM[pixelIndex - WINDOW_RADIUS_PX] ?? elevationM) +
      (elevationsM[pixelIndex + WINDOW_RADIUS_PX] ?? elevationM) +
      (elevationsM[pixelIndex - rowOffset] ?? elevationM) +
      (elevationsM[pixelIndex + rowOffset] ?? elevationM);
    const edgeMeanM = edgeSumM / 4;
    if (Math.abs(elevationM - edgeMeanM) > PREFILTER_THRESHOLD_M) {
      cleanPixel(elevationsM, pixelIndex, cleanedM);
    }
  }
  return cleanedM;
}

/**
 * Returns the surface that a viewer sees: sea floor becomes sea level, depressions stay negative,
 * and outliers and small NO_DATA gaps take the median of their 5 × 5 window.
 */
export function cleanElevations(tile: TileCoordinates, elevationsM: Int16Array): Int16Array {
  // The sea floor goes first, or an islet in deep water would count as an outlier.
  return replaceOutliers(raiseSeaFloor(tile, elevationsM));
}
