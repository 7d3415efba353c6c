import { strToU8, zipSync } from 'fflate';

export interface DumpRow {
  id: number | string;
  name?: string;
  asciiName?: string;
  untaggedNames?: string;
  latitude?: number | string;
  longitude?: number | string;
  /** Feature class and code, such as `T.MT`. */
  feature?: string;
  otherCountryCodes?: string;
  population?: number | string;
  elevation?: number | string;
  dem?: number;
}

const NAME_FLAGS = ['preferred', 'short', 'colloquial', 'historic'] as const;

export interface AlternateNameRow {
  id?: number;
  tag: string;
  name: string;
  flags?: (typeof NAME_FLAGS)[number][];
}

export type Box = [west: number, south: number, east: number, north: number];

function formatTable(rows: unknown[][]): string {
  return rows.map((fields) => `${fields.join('\t')}\n`).join('');
}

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
      'CH',
      row.otherCountryCodes,
      ...Array(4).fill(''),
      row.population ?? 0,
      row.elevation,
      row.dem ?? -9999,
      'Europe/Zurich',
      '2026-01-01',
    ]),
  );
}

/** A row without `id` belongs to the feature with id 1. */
export function formatAlternateNames(rows: AlternateNameRow[]): string {
  return formatTable(
    rows.map((row, rowIndex) => [
      rowIndex + 1,
      row.id ?? 1,
      row.tag,
      row.name,
      ...NAME_FLAGS.map((flag) => (row.flags?.includes(flag) ? 1 : '')),
      '',
      '',
    ]),
  );
}

export function formatCountryInfo(
  countries: { code: string; languages?: string; neighbors?: string }[],
): string {
  const rows = countries.map(({ code, languages, neighbors }) => [
    code,
    ...Array(14).fill(''),
    languages,
    '',
    neighbors,
    '',
  ]);
  return `#ISO\tISO3\n${formatTable(rows)}`;
}

/** The first box of an outline is its shore, and the others are islands. */
export function formatOutlines(outlines: { name: string | null; boxes: Box[] }[]): string {
  const features = outlines.map(({ name, boxes }) => ({
    type: 'Feature',
    properties: { name },
    geometry: {
      type: 'Polygon',
      coordinates: boxes.map(([west, south, east, north]) => [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
      ]),
    },
  }));
  return JSON.stringify({ type: 'FeatureCollection', features });
}

/** Like a GeoNames archive, it starts with a readme. */
export function createArchive(entryName: string, content: string): Uint8Array {
  return zipSync({ 'readme.txt': strToU8('Not a table'), [entryName]: strToU8(content) });
}

/** Returns an archive in which one letter of `content` has changed, which only the CRC-32 reveals. */
export function createCorruptArchive(entryName: string, content: string): Uint8Array {
  const bytes = Buffer.from(zipSync({ [entryName]: strToU8(content) }, { level: 0 }));
  bytes.write('x', bytes.indexOf(content) + content.search(/[A-Z]/));
  return bytes;
}
