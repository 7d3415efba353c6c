import { createArchive, formatOutlines } from './source-files';
import { type Reply, startTestService } from './test-service';
import { formatCountryInfo, formatDump } from '../../dev/source-files/geonames-tables';
import type { FileContents } from '../../test/support/temporary-directory';

/** Serves the dumps of CH, its neighbor LI, and FJ, with conditional requests. */
export async function startSourceHost() {
  const files: FileContents = {
    '/dump/countryInfo.txt': formatCountryInfo([
      { code: 'CH', neighbors: 'LI' },
      { code: 'FJ' },
      { code: 'LI', neighbors: 'CH' },
    ]),
    '/dump/CH.zip': createArchive('CH.txt', formatDump([{ id: 1 }])),
    '/dump/FJ.zip': createArchive('FJ.txt', formatDump([{ id: 2 }])),
    '/dump/LI.zip': createArchive('LI.txt', formatDump([{ id: 3 }])),
    '/dump/alternatenames/CH.zip': createArchive('CH.txt', ''),
    '/geojson/ne_50m_lakes.geojson': formatOutlines([]),
  };
  const content = { files, lastModified: 'Thu, 01 Jan 2026 00:00:00 GMT' };
  const sentPaths: string[] = [];

  const service = await startTestService(({ url, headers }): Reply => {
    if (!(url.pathname in files)) {
      return { status: 404 };
    }
    if (Date.parse(headers['if-modified-since'] ?? '') >= Date.parse(content.lastModified)) {
      return { status: 304 };
    }
    sentPaths.push(url.pathname);
    return { headers: { 'Last-Modified': content.lastModified }, body: files[url.pathname] };
  });
  const urls = { geonamesUrl: `${service.url}/dump`, naturalEarthUrl: `${service.url}/geojson` };
  return { ...service, urls, content, sentPaths };
}
