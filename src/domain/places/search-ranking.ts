import { listQueryTerms } from '@camera-place-labeler/contracts/search-terms';

import type { Place } from './place';
import { computePopularityScore } from './popularity';
import type { Coordinates } from '../geometry/coordinates';
import { computeDistanceM } from '../geometry/great-circle';

export interface SearchCandidate {
  place: Place;
  /** Whether the query is a whole name of a well-known place, local names included. */
  isWholeNameMatch: boolean;
  /** Whether each query term is a whole word of one of the place's names, local ones included. */
  isWholeWordMatch: boolean;
}

export interface SearchCriteria {
  terms: string[];
  origin: Coordinates | null;
}

/** Places within this distance count as about equally near. */
export const NEARBY_DISTANCE_M = 10_000;

// On the scale of the popularity score: 1 equals ten times the population, or a tenth of the
// distance.
const WHOLE_WORD_BONUS = 0.7;
const NAME_PREFIX_BONUS = 0.5;
const WHOLE_NAME_BONUS = 2.2;
const WHOLE_UNDISPLAYED_NAME_BONUS = 1.9;

// Shorter whole words are mostly particles ("am", "b.") that the user is still typing past.
const MIN_WHOLE_WORD_QUERY_LENGTH = 3;

// "Hermon" is the whole name of Mount Hermon.
const GENERIC_FIRST_WORD_PATTERN = /^(mt|mont|monte|piz|har|jabal|lake|lac|lago|הר|אגמ|جبل|بحيره) /;

function computeMatchScore(candidate: SearchCandidate, query: string): number {
  const { place, isWholeNameMatch, isWholeWordMatch } = candidate;
  const names = Object.values(place.names)
    .filter((name) => name !== null)
    .map((name) => listQueryTerms(name).join(' '));
  if (
    names.some((name) => name === query || name.replace(GENERIC_FIRST_WORD_PATTERN, '') === query)
  ) {
    return WHOLE_NAME_BONUS;
  }
  if (isWholeNameMatch) {
    return WHOLE_UNDISPLAYED_NAME_BONUS;
  }
  const hasWordBonus = isWholeWordMatch && query.length >= MIN_WHOLE_WORD_QUERY_LENGTH;
  const hasPrefixBonus = names.some((name) => name.startsWith(query));
  return (hasWordBonus ? WHOLE_WORD_BONUS : 0) + (hasPrefixBonus ? NAME_PREFIX_BONUS : 0);
}

function computeDistancePenalty(place: Place, origin: Coordinates | null): number {
  const distanceM = origin ? computeDistanceM(origin, place) : 0;
  return Math.log10(Math.hypot(1, distanceM / NEARBY_DISTANCE_M));
}

/** Orders by match quality, popularity and distance. A place in several packs appears once. */
export function rankSearchCandidates(
  candidates: SearchCandidate[],
  { terms, origin }: SearchCriteria,
): Place[] {
  const query = terms.join(' ');
  const candidatesById = new Map(candidates.map((candidate) => [candidate.place.id, candidate]));
  return [...candidatesById.values()]
    .map((candidate) => ({
      place: candidate.place,
      score:
        computeMatchScore(candidate, query) +
        computePopularityScore(candidate.place) -
        computeDistancePenalty(candidate.place, origin),
    }))
    .sort((first, second) => second.score - first.score || first.place.id - second.place.id)
    .map(({ place }) => place);
}
