import { readdirSync, readFileSync } from 'node:fs';

import type { Coordinates } from '@/domain/geometry/coordinates';

import { resolveDataPath } from './data-directory';

export interface ReferenceFile {
  fileName: string;
  center: Coordinates;
  rangeM: number;
  rows: Record<string, string>[];
}

/** Reads TSV files whose first line gives a viewpoint and whose second names the columns. */
export function readReferenceFiles(directoryName: string): ReferenceFile[] {
  return readdirSync(resolveDataPath(directoryName)).map((fileName) => {
    const text = readFileSync(resolveDataPath(directoryName, fileName), 'utf8');
    const [viewpointLine, headerLine, ...lines] = text.split(/\r?\n/).filter(Boolean);
    const parameters = new URLSearchParams(viewpointLine.replaceAll(' ', '&'));
    const columnNames = headerLine.split('\t');
    return {
      fileName,
      center: {
        latitude: Number(parameters.get('latitude')),
        longitude: Number(parameters.get('longitude')),
      },
      rangeM: Number(parameters.get('maxDistanceKm')) * 1000,
      rows: lines.map((line) =>
        Object.fromEntries(line.split('\t').map((value, index) => [columnNames[index], value])),
      ),
    };
  });
}
