import { encodeDegrees } from '@camera-place-labeler/contracts/pack-format';
import { createNameTerm } from '@camera-place-labeler/contracts/search-terms';

import { RADIANS_PER_DEGREE } from '@/domain/geometry/angles';
import type { Coordinates } from '@/domain/geometry/coordinates';
import { METERS_PER_DEGREE } from '@/domain/geometry/great-circle';
import { BASE_POPULATION, POPULATION_PER_SITELINK } from '@/domain/places/popularity';
import {
  NEARBY_DISTANCE_M,
  type SearchCandidate,
  type SearchCriteria,
} from '@/domain/places/search-ranking';
import type { SqlValue } from '@/services/sqlite-connection';

import type { Pack } from './pack';
import { queryPlaces } from './place-queries';

interface SqlFragment {
  sql: string;
  parameters: SqlValue[];
}

type TermRange = [firstTerm: string, lastTerm: string];

const LAST_CODE_POINT = '\u{10ffff}';
// Several terms of one place can match. Removing those repeats from the best matches alone is a
// third faster than removing them from all.
const MATCHES_PER_RESULT = 4;
const HALF_TURN_E5 = encodeDegrees(180);
const NEARBY_DISTANCE_E5 = encodeDegrees(NEARBY_DISTANCE_M / METERS_PER_DEGREE);
const POPULARITY_SQL = `(${BASE_POPULATION} + ifnull(population, 0) + ${POPULATION_PER_SITELINK} * sitelink_count)`;

/** Selects the keys that have a term in every range. Each range filters the ones before it. */
function buildKeysQuery(termRanges: TermRange[]): SqlFragment {
  let sql = 'SELECT place_key FROM search_terms WHERE term BETWEEN ? AND ?';
  for (let rangeIndex = 1; rangeIndex < termRanges.length; rangeIndex++) {
    // The unary plus stops SQLite from probing the index once for each inner key.
    sql = `SELECT place_key FROM search_terms WHERE +place_key IN (${sql}) AND term BETWEEN ? AND ?`;
  }
  return { sql, parameters: termRanges.flat() };
}

/** Popularity over flat-map distance, which approximates rankSearchCandidates for equal matches. */
function buildRelevance(origin: Coordinates | null): SqlFragment {
  if (!origin) {
    return { sql: POPULARITY_SQL, parameters: [] };
  }
  const northSql = 'abs(latitude_e5 - ?)';
  // The shorter way around, scaled by the cosine of the latitude.
  const eastSql = `(${HALF_TURN_E5} - abs(${HALF_TURN_E5} - abs(longitude_e5 - ?))) * ?`;
  return {
    sql: `${POPULARITY_SQL} / max(${NEARBY_DISTANCE_E5}.0, ${northSql} + ${eastSql})`,
    parameters: [
      encodeDegrees(origin.latitude),
      encodeDegrees(origin.longitude),
      Math.cos(origin.latitude * RADIANS_PER_DEGREE),
    ],
  };
}

function createPrefixRange(term: string): TermRange {
  return [term, term + LAST_CODE_POINT];
}

function createExactRange(term: string): TermRange {
  return [term, term];
}

/**
 * Returns the `limit` most relevant matches of each kind: whole name, start of a name, whole words,
 * and starts of words. A short prefix matches thousands of rows, so SQLite preselects them off the
 * JS thread.
 */
export async function querySearchCandidates(
  pack: Pack,
  { terms, origin, limit }: SearchCriteria & { limit: number },
): Promise<SearchCandidate[]> {
  const relevance = buildRelevance(origin);
  const termsByLength = [...new Set(terms)].sort((first, second) => second.length - first.length);

  async function queryPlaceIds(
    termRanges: TermRange[],
    orderSql = relevance.sql,
  ): Promise<number[]> {
    const keys = buildKeysQuery(termRanges);
    const matchesSql = `SELECT id, ${orderSql} AS score
      FROM (${keys.sql}) CROSS JOIN places ON key = place_key ORDER BY score DESC LIMIT ?`;
    const rows = await pack.connection.queryRows(
      `SELECT id FROM (${matchesSql}) GROUP BY id ORDER BY score DESC LIMIT ?`,
      [...relevance.parameters, ...keys.parameters, limit * MATCHES_PER_RESULT, limit],
    );
    return rows.map(([id]) => Number(id));
  }

  const nameTerm = createNameTerm(terms);
  const namePrefixIds = await queryPlaceIds([createPrefixRange(nameTerm)]);
  // One letter can start a word of every seventh place. Only well-known places have a name term.
  const skipsWordPrefixes = terms.join('').length === 1 && namePrefixIds.length === limit;
  const wordPrefixIds = skipsWordPrefixes
    ? []
    : await queryPlaceIds(termsByLength.map(createPrefixRange));
  if (namePrefixIds.length === 0 && wordPrefixIds.length === 0) {
    return [];
  }

  const wholeNameIds = await queryPlaceIds([createExactRange(nameTerm)]);
  // The shorter a name, the likelier it is that the query is the whole name, which ranks highest.
  const wholeWordIds = await queryPlaceIds(
    termsByLength.map(createExactRange),
    `${relevance.sql} / pow(length(name_en), 2)`,
  );
  const placeIds = [...wholeNameIds, ...namePrefixIds, ...wholeWordIds, ...wordPrefixIds];
  return (await queryPlaces(pack, placeIds)).map((place) => ({
    place,
    isWholeNameMatch: wholeNameIds.includes(place.id),
    isWholeWordMatch: wholeWordIds.includes(place.id),
  }));
}
