import type { Ring } from '@/domain/regions/polygon-distance';

/** Relies on the border package giving adjacent polygons identical vertices. */
export function createNeighborLookup(polygonsByRegionId: Map<string, Ring[][]>) {
  const regionIdsByVertex = new Map<string, string[]>();
  for (const [regionId, polygons] of polygonsByRegionId) {
    for (const vertexKey of polygons.flat(2).map(String)) {
      regionIdsByVertex.set(vertexKey, [...(regionIdsByVertex.get(vertexKey) ?? []), regionId]);
    }
  }

  return (regionId: string): string[] => {
    const vertices = polygonsByRegionId.get(regionId)?.flat(2) ?? [];
    const regionIds = vertices.flatMap((vertex) => regionIdsByVertex.get(String(vertex)) ?? []);
    return [...new Set(regionIds)].filter((neighborId) => neighborId !== regionId).sort();
  };
}
