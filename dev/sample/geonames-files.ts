import { LANGUAGES } from '@camera-place-labeler/contracts/language';

import type { SamplePlace } from './sample-places';

function formatTable(rows: (string | number)[][]): string {
  return rows.map((row) => `${row.join('\t')}\n`).join('');
}

function createEmptyColumns(columnCount: number): string[] {
  return Array<string>(columnCount).fill('');
}

/** Returns `places` in the 19 columns of a GeoNames country dump. */
export function formatCountryDump(places: SamplePlace[], regionId: string): string {
  return formatTable(
    places.map((place) => [
      ...[place.id, place.en, place.en, '', place.latitude, place.longitude],
      ...[place.featureClass, place.featureCode, regionId, ...createEmptyColumns(5)],
      ...[place.population, place.elevationM, place.elevationM, 'Asia/Jerusalem', '2027-01-01'],
    ]),
  );
}

/** Returns the names and Wikipedia links of `places` in GeoNames' 10 alternate-name columns. */
export function formatAlternateNames(places: SamplePlace[]): string {
  const names = places.flatMap((place) => {
    const articlePath = encodeURIComponent(place.wikiTitle.replaceAll(' ', '_'));
    const link = articlePath && `https://en.wikipedia.org/wiki/${articlePath}`;
    return [
      ...LANGUAGES.map((language) => ({ placeId: place.id, language, name: place[language] })),
      { placeId: place.id, language: 'link', name: link },
    ];
  });
  return formatTable(
    names
      .filter(({ name }) => name !== '')
      .map(({ placeId, language, name }, index) => [
        ...[index + 1, placeId, language, name, 1],
        ...createEmptyColumns(5),
      ]),
  );
}
