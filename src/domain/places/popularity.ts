import type { Place } from './place';

/** Puts a summit with articles in 50 languages level with a city of 100,000. */
export const POPULATION_PER_SITELINK = 2_000;

/** Added to every place, because a population that the source omits is small rather than zero. */
export const BASE_POPULATION = 100;

/**
 * Returns how well known a place is, on a decimal logarithmic scale: 0 with no population and no
 * article, 1.3 with one article, 4 for a city of a million.
 */
export function computePopularityScore(place: Pick<Place, 'population' | 'sitelinkCount'>): number {
  const equivalentPopulation =
    (place.population ?? 0) + place.sitelinkCount * POPULATION_PER_SITELINK;
  return Math.log10(1 + equivalentPopulation / BASE_POPULATION);
}
