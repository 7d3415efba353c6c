import type { Category } from '@camera-place-labeler/contracts/category';
import { E5_UNITS_PER_DEGREE, encodeDegrees } from '@camera-place-labeler/contracts/pack-format';
import { normalizeSearchText } from '@camera-place-labeler/contracts/search-text';
import { distance } from '@turf/distance';

import { appendToGroup } from '../append-to-group';
import type { Feature } from '../sources/dump';

/** The features that describe one place. The first gives the place its id and position. */
export type FeatureGroup = [primary: Feature, ...duplicates: Feature[]];

// Sources disagree by hundreds of meters about the center of a town or a lake, whereas two
// churches of the same name can stand a few streets apart.
const EXTENDED_CATEGORIES: Category[] = ['mountain', 'city', 'water', 'reserve'];
const EXTENDED_MERGE_DISTANCE_M = 1000;
const BUILDING_MERGE_DISTANCE_M = 200;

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

function isWithinMergeDistance(first: Feature, second: Feature): boolean {
  const mergeDistanceM = EXTENDED_CATEGORIES.includes(first.category)
    ? EXTENDED_MERGE_DISTANCE_M
    : BUILDING_MERGE_DISTANCE_M;
  return distance(getPosition(first), getPosition(second), { units: 'meters' }) <= mergeDistanceM;
}

/** Measures from the primary feature, so a chain of near neighbors does not become one place. */
function findNearbyGroup(feature: Feature, groups?: FeatureGroup[]): FeatureGroup | undefined {
  return groups?.find(([primary]) => isWithinMergeDistance(primary, feature));
}

function groupByDistance(namesakes: Feature[]): FeatureGroup[] {
  const groupsByBand = new Map<number, FeatureGroup[]>();
  const groups: FeatureGroup[] = [];
  for (const feature of namesakes.sort(compareFeatures)) {
    const band = Math.floor(feature.latitudeE5 / BAND_HEIGHT_E5);
    const nearbyGroup =
      findNearbyGroup(feature, groupsByBand.get(band)) ??
      findNearbyGroup(feature, groupsByBand.get(band - 1)) ??
      findNearbyGroup(feature, groupsByBand.get(band + 1));
    if (nearbyGroup) {
      nearbyGroup.push(feature);
    } else {
      const group: FeatureGroup = [feature];
      groups.push(group);
      appendToGroup(groupsByBand, band, group);
    }
  }
  return groups;
}

/** Groups the features that have the same name and category and lie close together. */
export function groupDuplicates(features: Feature[]): FeatureGroup[] {
  const featuresByName = new Map<string, Feature[]>();
  for (const feature of features) {
    const key = `${feature.category} ${normalizeSearchText(feature.name)}`;
    appendToGroup(featuresByName, key, feature);
  }
  return [...featuresByName.values()].flatMap(groupByDistance);
}
