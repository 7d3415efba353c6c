import { listQueryTerms } from '@camera-place-labeler/contracts/search-terms';

import type { Pack } from '@/database/pack/pack';
import { querySearchCandidates } from '@/database/pack/search-queries';
import type { Coordinates } from '@/domain/geometry/coordinates';
import type { Place } from '@/domain/places/place';
import { rankSearchCandidates } from '@/domain/places/search-ranking';

/** The length limit of a GeoNames name: a longer query cannot be a place's name. */
export const MAX_QUERY_LENGTH = 200;

// Each term costs an index scan, and later ones hardly narrow the result.
const MAX_TERM_COUNT = 8;

interface SearchRequest {
  query: string;
  /** Nearer places rank higher. Null when the position is unknown. */
  origin: Coordinates | null;
  limit: number;
}

/**
 * Returns the places in whose names each word of `query` starts a word, best first. A query with no
 * letter or digit, or longer than MAX_QUERY_LENGTH, matches nothing.
 */
export async function searchPlaces(
  packs: Pack[],
  { query, origin, limit }: SearchRequest,
): Promise<Place[]> {
  if (query.length > MAX_QUERY_LENGTH) {
    return [];
  }
  const terms = listQueryTerms(query).slice(0, MAX_TERM_COUNT);
  if (terms.length === 0) {
    return [];
  }
  const candidatesByPack = await Promise.all(
    packs.map((pack) => querySearchCandidates(pack, { terms, origin, limit })),
  );
  return rankSearchCandidates(candidatesByPack.flat(), { terms, origin }).slice(0, limit);
}
