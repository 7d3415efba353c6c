import { encodeDegrees } from '@camera-place-labeler/contracts/pack-format';

import { findDumpFile } from './data-directory';
import { type FeatureKind, getFeatureKind } from './feature-categories';
import { readTable } from './table-reader';
import type { Column, TableRow } from './table-row';

/** A dump row of one of the ten categories. */
export interface Feature {
  id: number;
  dumpName: string;
  kind: FeatureKind;
  name: string;
  asciiName: string;
  /** Comma-separated names in every language, without language tags. */
  untaggedNames: string;
  /** Comma-separated codes of the countries that share the feature. */
  otherCountryCodes: string;
  latitudeE5: number;
  longitudeE5: number;
  population: number | null;
  elevationM: number | null;
  /** The mean of a terrain model's cell: too low for a summit, but right for a lake's surface. */
  modelElevationM: number | null;
}

const LAYOUT = { columnCount: 19, minColumnCount: 19 };
const COLUMNS = {
  id: { index: 0, name: 'geonameid' },
  name: { index: 1, name: 'name' },
  asciiName: { index: 2, name: 'asciiname' },
  untaggedNames: { index: 3, name: 'alternatenames' },
  latitude: { index: 4, name: 'latitude' },
  longitude: { index: 5, name: 'longitude' },
  featureCode: { index: 7, name: 'feature code' },
  otherCountryCodes: { index: 9, name: 'cc2' },
  population: { index: 14, name: 'population' },
  elevation: { index: 15, name: 'elevation' },
  modelElevation: { index: 16, name: 'dem' },
};
const NO_DATA_ELEVATION_M = -9999;

function parseElevationM(row: TableRow, column: Column): number | null {
  const elevationM = row.getOptionalInteger(column);
  return elevationM === NO_DATA_ELEVATION_M ? null : elevationM;
}

/** Validates every row, and returns null for one outside the categories. */
function parseFeature(row: TableRow, dumpName: string): Feature | null {
  const id = row.getInteger(COLUMNS.id);
  const latitude = row.getDegrees(COLUMNS.latitude, 90);
  const longitude = row.getDegrees(COLUMNS.longitude, 180);
  const population = row.getOptionalInteger(COLUMNS.population) ?? 0;
  const elevationM = parseElevationM(row, COLUMNS.elevation);
  const modelElevationM = parseElevationM(row, COLUMNS.modelElevation);
  const kind = getFeatureKind(row.getText(COLUMNS.featureCode));
  if (!kind) {
    return null;
  }
  const name = row.copyText(COLUMNS.name);
  if (name === '') {
    throw row.createError(COLUMNS.name, 'a name');
  }
  return {
    id,
    dumpName,
    kind,
    name,
    asciiName: row.getText(COLUMNS.asciiName) === name ? name : row.copyText(COLUMNS.asciiName),
    untaggedNames: row.copyText(COLUMNS.untaggedNames),
    otherCountryCodes: row.copyText(COLUMNS.otherCountryCodes),
    latitudeE5: encodeDegrees(latitude),
    // A query box excludes its east edge, so no box contains longitude 180.
    longitudeE5: encodeDegrees(longitude === 180 ? -180 : longitude),
    population: population > 0 ? population : null,
    elevationM,
    modelElevationM,
  };
}

/** Returns the features that pass `isIncluded`; none when the data directory lacks the dump. */
export async function readDump(
  dataDirectory: string,
  dumpName: string,
  isIncluded: (feature: Feature) => boolean = () => true,
): Promise<Feature[]> {
  const filePath = findDumpFile(dataDirectory, dumpName);
  if (!filePath) {
    return [];
  }
  const featuresById = new Map<number, Feature>();
  const rowCount = await readTable(filePath, LAYOUT, (row) => {
    const feature = parseFeature(row, dumpName);
    if (!feature || !isIncluded(feature)) {
      return;
    }
    if (featuresById.has(feature.id)) {
      throw row.createError(COLUMNS.id, 'an id that no earlier row has');
    }
    featuresById.set(feature.id, feature);
  });
  if (rowCount === 0) {
    throw new Error(`Cannot read ${filePath}: the dump has no rows`);
  }
  return [...featuresById.values()];
}

/** Returns the water features of a dump. It parses no other row, so it is faster than readDump. */
export async function readWaterFeatures(
  dataDirectory: string,
  dumpName: string,
): Promise<Feature[]> {
  const filePath = findDumpFile(dataDirectory, dumpName);
  if (!filePath) {
    return [];
  }
  const features: Feature[] = [];
  await readTable(filePath, LAYOUT, (row) => {
    const isWater = getFeatureKind(row.getText(COLUMNS.featureCode))?.category === 'water';
    const feature = isWater && parseFeature(row, dumpName);
    if (feature) {
      features.push(feature);
    }
  });
  return features;
}
