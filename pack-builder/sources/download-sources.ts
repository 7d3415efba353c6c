import { stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import { readCountries } from './country-info';
import {
  ALTERNATE_NAMES_DIRECTORY,
  COUNTRY_INFO_FILE_NAME,
  GEONAMES_DIRECTORY,
  LAKES_FILE_NAME,
  NATURAL_EARTH_DIRECTORY,
  NO_COUNTRY_DUMP,
  SEAS_FILE_NAME,
} from './data-directory';
import { openArchiveEntry } from './source-stream';
import { writeFileAtomically } from '../atomic-file';
import type { HttpSession } from '../http-session';

export interface DownloadOptions {
  dataDirectory: string;
  /** Defaults to every country in countryInfo.txt. */
  regionIds?: string[];
  geonamesUrl: string;
  naturalEarthUrl: string;
  session: HttpSession;
  reportProgress: (message: string) => void;
}

interface SourceFile {
  url: string;
  filePath: string;
  isRequired: boolean;
}

type DownloadOutcome = 'downloaded' | 'unchanged' | 'not found';

/** Rejects if `filePath` names an archive and the table in `contentPath` is missing or corrupt. */
async function verifySource(filePath: string, contentPath = filePath): Promise<void> {
  const { name, ext } = path.parse(filePath);
  if (ext === '.zip') {
    await finished(Readable.from(await openArchiveEntry(contentPath, `${name}.txt`)).resume());
  }
}

/** Returns undefined for a missing or corrupt file, which must be fetched unconditionally. */
async function readModificationTime(filePath: string): Promise<Date | undefined> {
  try {
    await verifySource(filePath);
    return (await stat(filePath)).mtime;
  } catch {
    return undefined;
  }
}

async function storeResponse(response: Response, filePath: string): Promise<DownloadOutcome> {
  if (response.status === 304) {
    return 'unchanged';
  }
  if (response.status === 404) {
    await response.body?.cancel();
    return 'not found';
  }
  // A captive portal's page must not replace a good cached file.
  if (!response.body || response.headers.get('content-type')?.startsWith('text/html')) {
    throw new Error('expected a data file, received an HTML page or no content');
  }
  await writeFileAtomically(filePath, response.body, (temporaryPath) =>
    verifySource(filePath, temporaryPath),
  );
  const modifiedAt = new Date(
    Date.parse(response.headers.get('last-modified') ?? '') || Date.now(),
  );
  await utimes(filePath, modifiedAt, modifiedAt);
  return 'downloaded';
}

async function downloadFile(file: SourceFile, options: DownloadOptions): Promise<void> {
  const cachedAt = await readModificationTime(file.filePath);
  const outcome = await options.session.sendRequest(
    {
      url: file.url,
      headers: cachedAt && { 'If-Modified-Since': cachedAt.toUTCString() },
      expectedStatuses: file.isRequired ? [304] : [304, 404],
    },
    (response) => storeResponse(response, file.filePath),
  );
  options.reportProgress(`  ${outcome}`);
}

function locateGeonamesFile(relativePath: string, options: DownloadOptions): SourceFile {
  return {
    url: `${options.geonamesUrl}/${relativePath}`,
    filePath: path.join(options.dataDirectory, GEONAMES_DIRECTORY, relativePath),
    isRequired: false,
  };
}

/** A pack is built from its neighbors' dumps too, so one country's download includes them. */
async function listDumpNames({ dataDirectory, regionIds }: DownloadOptions): Promise<string[]> {
  const countries = await readCountries(dataDirectory);
  const countryCodes = (regionIds ?? [...countries.keys()]).flatMap((regionId) => {
    const country = countries.get(regionId);
    if (!country) {
      throw new Error(`Unknown country "${regionId}": ${COUNTRY_INFO_FILE_NAME} does not list it`);
    }
    return [regionId, ...country.neighborIds];
  });
  return [...new Set(countryCodes), NO_COUNTRY_DUMP];
}

/** Fetches the sources into the data directory, skipping the files that have not changed. */
export async function downloadSources(options: DownloadOptions): Promise<void> {
  const { dataDirectory, regionIds = [], naturalEarthUrl, reportProgress } = options;
  const countryInfoFile = locateGeonamesFile(COUNTRY_INFO_FILE_NAME, options);
  reportProgress(`Fetching ${countryInfoFile.url}`);
  await downloadFile({ ...countryInfoFile, isRequired: true }, options);

  const geonamesFiles = (await listDumpNames(options)).flatMap((dumpName) => [
    { ...locateGeonamesFile(`${dumpName}.zip`, options), isRequired: regionIds.includes(dumpName) },
    locateGeonamesFile(`${ALTERNATE_NAMES_DIRECTORY}/${dumpName}.zip`, options),
  ]);
  const outlineFiles = [SEAS_FILE_NAME, LAKES_FILE_NAME].map((fileName) => ({
    url: `${naturalEarthUrl}/${fileName}`,
    filePath: path.join(dataDirectory, NATURAL_EARTH_DIRECTORY, fileName),
    isRequired: false,
  }));

  const files = [...geonamesFiles, ...outlineFiles];
  for (const [fileIndex, file] of files.entries()) {
    reportProgress(`[${fileIndex + 1}/${files.length}] Fetching ${file.url}`);
    await downloadFile(file, options);
  }
}
