import { existsSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import { LAKES_FILE_NAME, NATURAL_EARTH_DIRECTORY, SEAS_FILE_NAME } from './data-directory';
import { readJsonFile } from '../json';

export type Ring = [longitude: number, latitude: number][];

export interface WaterOutline {
  name: string;
  isSea: boolean;
  /** Shores and islands: a point is water when an odd number of rings contain it. */
  rings: Ring[];
}

const polygonSchema = v.array(v.array(v.tuple([v.number(), v.number()])));
const collectionSchema = v.object({
  features: v.array(
    v.object({
      properties: v.object({ name: v.nullable(v.string()) }),
      geometry: v.nullable(
        v.variant('type', [
          v.object({ type: v.literal('Polygon'), coordinates: polygonSchema }),
          v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(polygonSchema) }),
        ]),
      ),
    }),
  ),
});

/** Returns the named seas and lakes of the Natural Earth files that the data directory has. */
export async function readWaterOutlines(dataDirectory: string): Promise<WaterOutline[]> {
  const outlines: WaterOutline[] = [];
  for (const fileName of [SEAS_FILE_NAME, LAKES_FILE_NAME]) {
    const filePath = path.join(dataDirectory, NATURAL_EARTH_DIRECTORY, fileName);
    if (!existsSync(filePath)) {
      continue;
    }
    const { features } = await readJsonFile(filePath, collectionSchema);
    for (const { properties, geometry } of features) {
      if (properties.name && geometry) {
        outlines.push({
          name: properties.name,
          isSea: fileName === SEAS_FILE_NAME,
          rings: geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat(),
        });
      }
    }
  }
  return outlines;
}
