import { strToU8, zipSync } from 'fflate';

export type Box = [west: number, south: number, east: number, north: number];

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
