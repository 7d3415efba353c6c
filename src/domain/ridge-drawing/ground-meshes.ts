import { createSilhouetteMesh, type RidgeMesh } from './ridge-mesh';
import type { RidgePoint, Skyline } from '../scene/scene';

// Without terrain, level bands below the horizon stand for a plain.
const PLAIN_ELEVATION_ANGLES_DEG = [0, -1, -3, -7, -15];

/** Returns the 360° silhouettes of the shaded terrain, farthest first. */
export function createGroundMeshes(skyline: Skyline | null): RidgeMesh[] {
  if (!skyline || skyline.outline.length === 0) {
    return PLAIN_ELEVATION_ANGLES_DEG.map((elevationAngleDeg) =>
      createSilhouetteMesh([{ bearingDeg: 0, elevationAngleDeg }]),
    );
  }
  const layers = skyline.layers.map(({ elevationAnglesDeg }): RidgePoint[] =>
    skyline.outline.map((point, pointIndex) => ({
      bearingDeg: point.bearingDeg,
      elevationAngleDeg: elevationAnglesDeg[pointIndex] ?? point.elevationAngleDeg,
    })),
  );
  return [skyline.outline, ...layers].map(createSilhouetteMesh);
}
