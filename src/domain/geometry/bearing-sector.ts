import { normalizeSignedAngleDeg } from './angles';

/** The bearings within half of `widthDeg` on either side of `headingDeg`. */
export interface BearingSector {
  headingDeg: number;
  widthDeg: number;
}

export function isBearingInSector(bearingDeg: number, sector: BearingSector): boolean {
  return Math.abs(normalizeSignedAngleDeg(bearingDeg - sector.headingDeg)) <= sector.widthDeg / 2;
}

/** Bins of `binWidthDeg` are numbered clockwise from north. */
export function getBearingBinIndex(bearingDeg: number, binWidthDeg: number): number {
  return Math.floor(bearingDeg / binWidthDeg);
}

/** Divides the circle into `binCount` bins, and lists those that `sector` touches, clockwise. */
export function listBinIndexes(sector: BearingSector, binCount: number): number[] {
  'worklet';
  const binWidthDeg = 360 / binCount;
  const firstBin = Math.floor((sector.headingDeg - sector.widthDeg / 2) / binWidthDeg);
  const lastBin = Math.floor((sector.headingDeg + sector.widthDeg / 2) / binWidthDeg);
  const binIndexes: number[] = [];
  for (let bin = firstBin; bin <= lastBin && binIndexes.length < binCount; bin++) {
    binIndexes.push((bin + binCount) % binCount);
  }
  return binIndexes;
}
