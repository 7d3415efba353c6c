import { existsSync } from 'node:fs';
import path from 'node:path';

import { parseLanguageTag } from './alternate-names';
import { COUNTRY_INFO_FILE_NAME, GEONAMES_DIRECTORY } from './data-directory';
import { readTable } from './table-reader';

export interface Country {
  languages: string[];
  neighborIds: string[];
}

const LAYOUT = { columnCount: 19, minColumnCount: 17 };
const COLUMNS = {
  code: { index: 0, name: 'ISO' },
  languages: { index: 15, name: 'Languages' },
  neighbors: { index: 17, name: 'neighbours' },
};

// Serbia and Montenegro, and the Netherlands Antilles: listed, but their successors hold the places.
const DISSOLVED_COUNTRY_CODES = ['CS', 'AN'];

function splitList(text: string): string[] {
  return text.split(',').filter((item) => item !== '');
}

function isCurrentCountry(countryCode: string): boolean {
  return !DISSOLVED_COUNTRY_CODES.includes(countryCode);
}

/** Returns the countries by code; none when the data directory has no countryInfo.txt. */
export async function readCountries(dataDirectory: string): Promise<Map<string, Country>> {
  const filePath = path.join(dataDirectory, GEONAMES_DIRECTORY, COUNTRY_INFO_FILE_NAME);
  const countries = new Map<string, Country>();
  if (!existsSync(filePath)) {
    return countries;
  }
  await readTable(filePath, LAYOUT, (row) => {
    // The codes become file names.
    const code = row.getText(COLUMNS.code);
    if (!/^[A-Z]{2}$/.test(code)) {
      throw row.createError(COLUMNS.code, 'a two-letter country code');
    }
    if (!/^([A-Z]{2}(,|$))*$/.test(row.getText(COLUMNS.neighbors))) {
      throw row.createError(COLUMNS.neighbors, 'comma-separated country codes');
    }
    if (isCurrentCountry(code)) {
      countries.set(code, {
        languages: splitList(row.getText(COLUMNS.languages)).map(parseLanguageTag),
        neighborIds: splitList(row.getText(COLUMNS.neighbors)).filter(isCurrentCountry),
      });
    }
  });
  return countries;
}
