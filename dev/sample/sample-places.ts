import { readFileSync } from 'node:fs';
import path from 'node:path';

import * as v from 'valibot';

import type { SourcePlace } from '../source-files/write-source-files';

// The sample's ids are not GeoNames ids, and lie outside their range.
const FIRST_PLACE_ID = 99_000_001;

const numberSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));
const rowSchema = v.object({
  id: v.number(),
  featureClass: v.string(),
  featureCode: v.string(),
  latitude: numberSchema,
  longitude: numberSchema,
  elevationM: numberSchema,
  population: numberSchema,
  en: v.string(),
  he: v.string(),
  ar: v.string(),
  wikiTitle: v.string(),
});

/** Reads places.tsv. Its names, positions and elevations are model-labelled and approximate. */
export function readSamplePlaces(): SourcePlace[] {
  const lines = readFileSync(path.join(__dirname, 'places.tsv'), 'utf8').split(/\r?\n/);
  const [columnNames = [], ...rows] = lines.filter(Boolean).map((line) => line.split('\t'));
  return rows.map((row, rowIndex) => {
    const fields = Object.fromEntries(columnNames.map((name, index) => [name, row[index]]));
    return v.parse(rowSchema, { ...fields, id: FIRST_PLACE_ID + rowIndex });
  });
}
