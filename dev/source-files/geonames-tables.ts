/** A numeric field also takes a string, so that a test can write a malformed value. */
export interface DumpRow {
  id: number | string;
  name?: string;
  asciiName?: string;
  untaggedNames?: string;
  latitude?: number | string;
  longitude?: number | string;
  /** Feature class and code, such as `T.MT`. */
  feature?: string;
  countryCode?: string;
  otherCountryCodes?: string;
  population?: number | string;
  elevation?: number | string;
  dem?: number;
}

const NAME_FLAGS = ['preferred', 'short', 'colloquial', 'historic'] as const;

export interface AlternateNameRow {
  /** The feature's id; 1 by default. */
  id?: number;
  tag: string;
  name: string;
  flags?: (typeof NAME_FLAGS)[number][];
}

function formatTable(rows: (string | number | undefined)[][]): string {
  return rows.map((fields) => `${fields.join('\t')}\n`).join('');
}

function createEmptyFields(fieldCount: number): string[] {
  return Array<string>(fieldCount).fill('');
}

/** Returns `rows` in the 19 columns of a GeoNames country dump. */
export function formatDump(rows: DumpRow[]): string {
  return formatTable(
    rows.map((row) => [
      row.id,
      row.name ?? `Place ${row.id}`,
      row.asciiName,
      row.untaggedNames,
      row.latitude ?? 46.5,
      row.longitude ?? 9.5,
      ...(row.feature ?? 'P.PPL').split('.'),
      row.countryCode ?? 'CH',
      row.otherCountryCodes,
      ...createEmptyFields(4),
      row.population ?? 0,
      row.elevation,
      row.dem ?? -9999,
      'Europe/Zurich',
      '2026-01-01',
    ]),
  );
}

/** Returns `rows` in the 10 columns of a GeoNames alternate names file. */
export function formatAlternateNames(rows: AlternateNameRow[]): string {
  return formatTable(
    rows.map((row, rowIndex) => [
      rowIndex + 1,
      row.id ?? 1,
      row.tag,
      row.name,
      ...NAME_FLAGS.map((flag) => (row.flags?.includes(flag) ? 1 : '')),
      ...createEmptyFields(2),
    ]),
  );
}

export function formatCountryInfo(
  countries: { code: string; languages?: string; neighbors?: string }[],
): string {
  const rows = countries.map(({ code, languages, neighbors }) => [
    code,
    ...createEmptyFields(14),
    languages,
    '',
    neighbors,
    '',
  ]);
  return `#ISO\tISO3\n${formatTable(rows)}`;
}
