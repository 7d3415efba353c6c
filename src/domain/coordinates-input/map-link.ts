const GOOGLE_HOST_PATTERN = /^(?:www\.|maps\.)?google\.(?:com?\.)?[a-z]{2,3}$/;
// These write the latitude first, as Google does. Other sites may not.
const OTHER_HOST_PATTERN = /^(?:www\.|ul\.)?(?:maps\.apple\.com|waze\.com|openstreetmap\.org)$/;
const PIN_PARAMETERS = ['destination', 'daddr', 'query', 'q', 'viewpoint', 'coordinate'];
const CENTER_PARAMETERS = ['ll', 'center'];

// Each pattern captures a latitude and a longitude.
const GOOGLE_PIN_PATTERN = /.*!3d(-?[\d.]+)!4d(-?[\d.]+)/;
const GOOGLE_CENTER_PATTERN = /\/@(-?[\d.]+),(-?[\d.]+)/;
const OSM_CENTER_PATTERN = /^#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/;
const GEO_PATH_PATTERN = /^(-?[\d.]+),(-?[\d.]+)(?:,-?[\d.]+)?(?:;|$)/;

// Captures the searched text, which is a position or a name.
const GOOGLE_PATH_QUERY_PATTERN = /\/(?:place|search)\/([^/]+)/;
// A search for a name such as "7 11" has neither a separator nor a fraction nor a degree sign.
const POSITION_MARK_PATTERN = /[;.°]/;

function matchPosition(pattern: RegExp, text: string): string | undefined {
  return pattern.exec(text)?.slice(1).join(',');
}

function listGeoUriCandidates(url: URL) {
  if (/;crs=(?!wgs84)/i.test(url.pathname)) {
    return [];
  }
  const query = url.searchParams.get('q');
  // Android writes "geo:0,0" as a placeholder when the query holds the target.
  const isPlaceholder = query !== null && /^[0.]+,[0.]+$/.test(url.pathname);
  return isPlaceholder ? [query] : [query, matchPosition(GEO_PATH_PATTERN, url.pathname)];
}

/** Parameters that name their axis mean the same on every site. */
function findNamedPosition({ searchParams }: URL): string | null {
  const latitude = searchParams.get('mlat') ?? searchParams.get('lat');
  const longitude = searchParams.get('mlon') ?? searchParams.get('lon') ?? searchParams.get('lng');
  return latitude && longitude && `${latitude},${longitude}`;
}

function listWebLinkCandidates(url: URL) {
  if (!GOOGLE_HOST_PATTERN.test(url.hostname) && !OTHER_HOST_PATTERN.test(url.hostname)) {
    return [findNamedPosition(url)];
  }
  const path = decodeURIComponent(url.pathname.replaceAll('+', ' '));
  const pinParameters = PIN_PARAMETERS.map((name) => url.searchParams.get(name));
  // The path of a route holds several positions, and its map center is none of them.
  if (path.includes('/dir/')) {
    return pinParameters;
  }
  return [
    ...pinParameters,
    findNamedPosition(url),
    matchPosition(GOOGLE_PIN_PATTERN, path),
    GOOGLE_PATH_QUERY_PATTERN.exec(path)?.[1],
    matchPosition(GOOGLE_CENTER_PATTERN, path),
    matchPosition(OSM_CENTER_PATTERN, url.hash),
    ...CENTER_PARAMETERS.map((name) => url.searchParams.get(name)),
  ];
}

function listCandidates(link: string) {
  try {
    const url = new URL(link);
    return url.protocol === 'geo:' ? listGeoUriCandidates(url) : listWebLinkCandidates(url);
  } catch {
    // URL and decodeURIComponent throw on a malformed link, which holds no position.
    return [];
  }
}

/**
 * Returns the parts of a geo URI or a map link that may hold its position.
 * A pin precedes the map center, which moves as the map is dragged.
 */
export function listLinkPositionTexts(link: string): string[] {
  return (
    listCandidates(link)
      .filter((candidate) => typeof candidate === 'string')
      // A pin may start with "loc:" or end in "(label)". Its comma is always a separator.
      .map((candidate) => candidate.replace(/^loc:|\(.*/g, '').replaceAll(',', ';'))
      .filter((candidate) => POSITION_MARK_PATTERN.test(candidate))
  );
}
