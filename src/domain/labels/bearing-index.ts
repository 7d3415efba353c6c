import { type BearingSector, getBearingBinIndex, listBinIndexes } from '../geometry/bearing-sector';
import { createDirection, type Vector3 } from '../orientation/camera-pose';
import type { ScenePlace } from '../scene/scene';

const BIN_WIDTH_DEG = 5;
const BIN_COUNT = 360 / BIN_WIDTH_DEG;

export interface IndexEntry {
  scenePlace: ScenePlace;
  direction: Vector3;
}

/** Finds the places in a direction without visiting the others. */
export interface BearingIndex {
  /** Returns the entries in `sector`, some just outside it and every water area, by priority. */
  queryEntries: (sector: BearingSector) => IndexEntry[];
}

/** `places` must be in priority order. */
export function createBearingIndex(places: readonly ScenePlace[]): BearingIndex {
  const ranksByBin = Array.from({ length: BIN_COUNT }, (): number[] => []);
  const waterAreaRanks: number[] = [];
  places.forEach(({ anchor, areaAnchors }, rank) => {
    if (areaAnchors) {
      waterAreaRanks.push(rank);
    } else {
      const binIndex = getBearingBinIndex(anchor.bearingDeg, BIN_WIDTH_DEG) % BIN_COUNT;
      ranksByBin[binIndex]?.push(rank);
    }
  });

  // Entries are created on first use, so a filter change pays only for the direction in view.
  const entries = new Array<IndexEntry | undefined>(places.length);
  function getEntry(rank: number): IndexEntry {
    const scenePlace = places[rank] as ScenePlace;
    return (entries[rank] ??= { scenePlace, direction: createDirection(scenePlace.anchor) });
  }

  return {
    queryEntries(sector) {
      const bins = listBinIndexes(sector, BIN_COUNT).map((binIndex) => ranksByBin[binIndex] ?? []);
      // A typed array sorts numerically in native code, with no comparator calls.
      return Array.from(new Uint32Array(waterAreaRanks.concat(...bins)).sort(), getEntry);
    },
  };
}
