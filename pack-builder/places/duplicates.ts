import { E5_UNITS_PER_DEGREE, encodeDegrees } from '@camera-place-labeler/contracts/pack-format';
import { normalizeSearchText } from '@camera-place-labeler/contracts/search-text';
import { distance } from '@turf/distance';

import { appendToGroup } from '../append-to-group';
import type { Feature } from '../sources/dump';

/** The features that describe one place. */
export interface FeatureGroup {
  /** Gives the place its id and position. */
  primary: Feature;
  duplicates: readonly Feature[];
}

// Shared, because a country has up to a million groups and few have a duplicate.
const NO_DUPLICATES: readonly Feature[] = [];

// Sources disagree by hundreds of meters about the center of a town or a lake, whereas two
// churches of the same name can stand a few streets apart.
const EXTENDED_MERGE_DISTANCE_M = 1000;
const DEFAULT_MERGE_DISTANCE_M = 200;

// Higher than both merge distances, so a duplicate is in the same band or in an adjacent one.
const BAND_HEIGHT_E5 = encodeDegrees(0.01);

/**
 * Orders the best-documented feature first. It reads dump columns only, so the builds on both sides
 * of a border choose the same primary feature.
 */
export function compareFeatures(first: Feature, second: Feature): number {
  return (
    (second.population ?? 0) - (first.population ?? 0) ||
    second.untaggedNames.length - first.untaggedNames.length ||
    Number(second.elevationM !== null) - Number(first.elevationM !== null) ||
    first.id - second.id
  );
}

function getPosition({ latitudeE5, longitudeE5 }: Feature): [number, number] {
  return [longitudeE5 / E5_UNITS_PER_DEGREE, latitudeE5 / E5_UNITS_PER_DEGREE];
}

/** Two towns of one name can face each other across a border, as Rheinfelden does on the Rhine. */
function hasSeparatePopulations(first: Feature, second: Feature): boolean {
  return (
    first.dumpName !== second.dumpName &&
    first.population !== null &&
    second.population !== null &&
    first.population !== second.population
  );
}

function isWithinMergeDistance(first: Feature, second: Feature): boolean {
  const isExtended = first.kind.isExtended && second.kind.isExtended;
  const mergeDistanceM =
    isExtended && !hasSeparatePopulations(first, second)
      ? EXTENDED_MERGE_DISTANCE_M
      : DEFAULT_MERGE_DISTANCE_M;
  return distance(getPosition(first), getPosition(second), { units: 'meters' }) <= mergeDistanceM;
}

function groupByName(features: Iterable<Feature>): Map<string, Feature[]> {
  const featuresByName = new Map<string, Feature[]>();
  for (const feature of features) {
    // Sources divide names differently: "Wein-Berg" and "Weinberg".
    const letters = normalizeSearchText(feature.name).replaceAll(' ', '');
    appendToGroup(featuresByName, `${feature.kind.category} ${letters}`, feature);
  }
  return featuresByName;
}

/** Returns the features of each latitude band, from south to north. */
function splitIntoBands(features: Feature[]): Feature[][] {
  const featuresByBand = new Map<number, Feature[]>();
  for (const feature of features) {
    appendToGroup(featuresByBand, Math.floor(feature.latitudeE5 / BAND_HEIGHT_E5), feature);
  }
  return [...featuresByBand]
    .sort(([firstBand], [secondBand]) => firstBand - secondBand)
    .map(([, bandFeatures]) => bandFeatures);
}

/** Returns the features with a namesake nearby. Only two bands are indexed by name at a time. */
function findMergeCandidates(features: Feature[]): Set<Feature> {
  const candidates = new Set<Feature>();
  let previousBand = new Map<string, Feature[]>();
  for (const bandFeatures of splitIntoBands(features)) {
    const band = groupByName(bandFeatures);
    for (const [nameKey, namesakes] of band) {
      const earlierNamesakes = [...(previousBand.get(nameKey) ?? [])];
      for (const feature of namesakes) {
        earlierNamesakes
          .filter((namesake) => isWithinMergeDistance(namesake, feature))
          .forEach((namesake) => candidates.add(namesake).add(feature));
        earlierNamesakes.push(feature);
      }
    }
    previousBand = band;
  }
  return candidates;
}

/** Measures from the primary feature, so a chain of near neighbors does not become one place. */
function mergeNamesakes(namesakes: Feature[]): FeatureGroup[] {
  const groups: FeatureGroup[] = [];
  for (const feature of namesakes.sort(compareFeatures)) {
    const nearbyGroup = groups.find(({ primary }) => isWithinMergeDistance(primary, feature));
    if (nearbyGroup) {
      nearbyGroup.duplicates = [...nearbyGroup.duplicates, feature];
    } else {
      groups.push({ primary: feature, duplicates: NO_DUPLICATES });
    }
  }
  return groups;
}

/** Groups the features that have the same name and category and lie close together. */
export function groupDuplicates(features: Feature[]): FeatureGroup[] {
  const candidates = findMergeCandidates(features);
  return features
    .filter((feature) => !candidates.has(feature))
    .map((primary) => ({ primary, duplicates: NO_DUPLICATES }))
    .concat([...groupByName(candidates).values()].flatMap(mergeNamesakes));
}
