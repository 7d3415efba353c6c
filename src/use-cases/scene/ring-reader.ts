import type { Pack } from '@/database/pack/pack';
import { queryPlacePoints } from '@/database/pack/place-queries';
import { queryWaterAreas } from '@/database/pack/water-queries';
import type { BoundingBox } from '@/domain/geometry/bounding-box';
import type { Coordinates } from '@/domain/geometry/coordinates';
import { computeDistanceM } from '@/domain/geometry/great-circle';
import type { PlaceCandidate } from '@/domain/scene/classify-place';
import type { WaterCandidate } from '@/domain/scene/water-areas';
import { computeTileBounds, measureTilesInRange } from '@/domain/terrain/tile-coordinates';

const RING_WIDTH_M = 10_000;

export interface PackCandidate extends PlaceCandidate {
  pack: Pack;
}

/** The candidates between two distances from the center. */
export interface Ring {
  places: PackCandidate[];
  waterPoints: WaterCandidate[];
  outerRadiusM: number;
}

interface RingReaderOptions {
  packs: Pack[];
  center: Coordinates;
  rangeM: number;
  yieldIfDue: () => Promise<void>;
}

/**
 * Returns a function that reads the next ring outward, or undefined after the last. Packs are
 * queried one tile at a time, so the first ring costs the same at any range.
 */
export function createRingReader(options: RingReaderOptions): () => Promise<Ring | undefined> {
  const { packs, center, rangeM, yieldIfDue } = options;
  const unreadTiles = measureTilesInRange(center, rangeM);
  const unreadRings = Array.from(
    { length: Math.ceil(rangeM / RING_WIDTH_M) },
    (_, ringIndex): Ring => ({
      places: [],
      waterPoints: [],
      outerRadiusM: Math.min((ringIndex + 1) * RING_WIDTH_M, rangeM),
    }),
  );
  // A place on a border is in the packs of both countries.
  const readPlaceIds = new Set<number>();

  function findRing(distanceM: number): Ring | undefined {
    return unreadRings.find((ring) => distanceM <= ring.outerRadiusM);
  }

  async function readBox(pack: Pack, box: BoundingBox): Promise<void> {
    const [points, waterAreas] = await Promise.all([
      queryPlacePoints(pack, box),
      queryWaterAreas(pack, box),
    ]);
    for (const point of points) {
      if (!readPlaceIds.has(point.id)) {
        readPlaceIds.add(point.id);
        const distanceM = computeDistanceM(center, point);
        findRing(distanceM)?.places.push({ pack, point, distanceM });
      }
    }
    for (const { place, points: waterPoints } of waterAreas) {
      for (const coordinates of waterPoints) {
        const distanceM = computeDistanceM(center, coordinates);
        findRing(distanceM)?.waterPoints.push({ place, coordinates, distanceM });
      }
    }
  }

  return async function readNextRing() {
    const outerRadiusM = unreadRings[0]?.outerRadiusM ?? -Infinity;
    while (unreadTiles[0] && unreadTiles[0].distanceM <= outerRadiusM) {
      const box = computeTileBounds(unreadTiles[0].tile);
      unreadTiles.shift();
      for (const pack of packs) {
        await readBox(pack, box);
        await yieldIfDue();
      }
    }
    return unreadRings.shift();
  };
}
