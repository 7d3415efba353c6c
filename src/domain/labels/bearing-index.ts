import { type BearingSector, listBinIndexes } from './bearing-sector';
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
  /** In priority order. The other fields hold indexes into it. */
  entries: IndexEntry[];
  bins: number[][];
  /** Water areas span many bearings, so every query returns them. */
  areaIndexes: number[];
}

/** `places` must be in priority order. */
export function createBearingIndex(places: readonly ScenePlace[]): BearingIndex {
  const bins = Array.from({ length: BIN_COUNT }, (): number[] => []);
  const areaIndexes: number[] = [];
  const entries = places.map((scenePlace, entryIndex) => {
    const binIndex = Math.floor(scenePlace.anchor.bearingDeg / BIN_WIDTH_DEG) % BIN_COUNT;
    (scenePlace.areaAnchors ? areaIndexes : bins[binIndex])?.push(entryIndex);
    return { scenePlace, direction: createDirection(scenePlace.anchor) };
  });
  return { entries, bins, areaIndexes };
}

/** Returns the entries in `sector`, and some just outside it, in priority order. */
export function queryBearingIndex(index: BearingIndex, sector: BearingSector): IndexEntry[] {
  const bins = listBinIndexes(sector, BIN_COUNT).map((binIndex) => index.bins[binIndex] ?? []);
  // A typed array sorts numerically in native code, with no comparator calls.
  const entryIndexes = Uint32Array.from(index.areaIndexes.concat(...bins)).sort();
  return Array.from(entryIndexes, (entryIndex) => index.entries[entryIndex] as IndexEntry);
}
