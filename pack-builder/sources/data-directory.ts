import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

export const GEONAMES_DIRECTORY = 'geonames';
export const ALTERNATE_NAMES_DIRECTORY = 'alternatenames';
export const COUNTRY_INFO_FILE_NAME = 'countryInfo.txt';
/** The dump of features outside every country, such as international seas. */
export const NO_COUNTRY_DUMP = 'no-country';

export const NATURAL_EARTH_DIRECTORY = 'natural-earth';
export const SEAS_FILE_NAME = 'ne_10m_geography_marine_polys.geojson';
export const LAKES_FILE_NAME = 'ne_50m_lakes.geojson';

function findTableFile(directory: string, dumpName: string): string | undefined {
  return ['zip', 'txt']
    .map((extension) => path.join(directory, `${dumpName}.${extension}`))
    .find((filePath) => existsSync(filePath));
}

/** `dumpName` is a country code or NO_COUNTRY_DUMP. An archive takes precedence over a text file. */
export function findDumpFile(dataDirectory: string, dumpName: string): string | undefined {
  return findTableFile(path.join(dataDirectory, GEONAMES_DIRECTORY), dumpName);
}

export function findAlternateNamesFile(
  dataDirectory: string,
  dumpName: string,
): string | undefined {
  const directory = path.join(dataDirectory, GEONAMES_DIRECTORY, ALTERNATE_NAMES_DIRECTORY);
  return findTableFile(directory, dumpName);
}

/** Returns the sorted codes of the countries that have a dump. */
export function listAvailableRegionIds(dataDirectory: string): string[] {
  const geonamesDirectory = path.join(dataDirectory, GEONAMES_DIRECTORY);
  if (!existsSync(geonamesDirectory)) {
    throw new Error(`Missing GeoNames directory: "${geonamesDirectory}" does not exist`);
  }
  const regionIds = readdirSync(geonamesDirectory)
    .filter((fileName) => /^[A-Z]{2}\.(zip|txt)$/.test(fileName))
    .map((fileName) => path.parse(fileName).name);
  return [...new Set(regionIds)].sort();
}
