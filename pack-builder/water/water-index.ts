import { E5_UNITS_PER_DEGREE } from '@camera-place-labeler/contracts/pack-format';
import { normalizeSearchText } from '@camera-place-labeler/contracts/search-text';

import { appendToGroup } from '../append-to-group';
import type { Feature } from '../sources/dump';
import type { WaterOutline } from '../sources/water-outlines';

/** Joins GeoNames features to Natural Earth outlines. */
export interface WaterIndex {
  outlines: WaterOutline[];
  /** Returns the same object for every feature that describes the same body of water. */
  findOutline: (feature: Feature) => WaterOutline | undefined;
}

interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

// The two sources translate, abbreviate or omit these words: "L. Erie", "Lake Erie", "Lac Érié".
const GENERIC_WORDS = new Set('the of lake l lac lago ozero o reservoir res'.split(' '));
const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sound', 'sd'],
  ['strait', 'str'],
  ['straits', 'str'],
]);

// A lake's outline is off by kilometers; where one sea ends and the next begins is a convention.
const LAKE_MARGIN_DEG = 0.1;
const SEA_MARGIN_DEG = 1;

/** Ignores the word order: "Strait of Singapore" is "Singapore Strait". */
function createNameKey(name: string): string {
  return normalizeSearchText(name)
    .split(' ')
    .filter((word) => !GENERIC_WORDS.has(word))
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .sort()
    .join(' ');
}

function computeBounds({ rings, isSea }: WaterOutline): Bounds {
  const marginDeg = isSea ? SEA_MARGIN_DEG : LAKE_MARGIN_DEG;
  const longitudes = rings.flat().map(([longitude]) => longitude);
  const latitudes = rings.flat().map(([, latitude]) => latitude);
  return {
    west: Math.min(...longitudes) - marginDeg,
    south: Math.min(...latitudes) - marginDeg,
    east: Math.max(...longitudes) + marginDeg,
    north: Math.max(...latitudes) + marginDeg,
  };
}

function isOverlapping(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    second.west <= first.east &&
    first.south <= second.north &&
    second.south <= first.north
  );
}

/** Adjacent outlines of one name, such as the halves of the Mediterranean, become one outline. */
function groupOutlinesByName(outlines: WaterOutline[]): Map<string, WaterOutline[]> {
  const outlinesByName = new Map<string, WaterOutline[]>();
  for (const outline of outlines) {
    const nameKey = createNameKey(outline.name);
    const adjacentOutline = outlinesByName
      .get(nameKey)
      ?.find((namesake) => isOverlapping(computeBounds(namesake), computeBounds(outline)));
    if (adjacentOutline) {
      adjacentOutline.rings = [...adjacentOutline.rings, ...outline.rings];
    } else {
      appendToGroup(outlinesByName, nameKey, { ...outline });
    }
  }
  return outlinesByName;
}

/** Position alone is not enough for the join: a sea's outline also contains its bays and lagoons. */
export function createWaterIndex(outlines: WaterOutline[]): WaterIndex {
  const outlinesByName = groupOutlinesByName(outlines);
  return {
    outlines: [...outlinesByName.values()].flat(),
    findOutline(feature) {
      if (feature.kind.category !== 'water') {
        return undefined;
      }
      const latitude = feature.latitudeE5 / E5_UNITS_PER_DEGREE;
      const longitude = feature.longitudeE5 / E5_UNITS_PER_DEGREE;
      const pointBounds = { west: longitude, south: latitude, east: longitude, north: latitude };
      return [feature.name, ...feature.untaggedNames.split(',')]
        .flatMap((name) => outlinesByName.get(createNameKey(name)) ?? [])
        .find((outline) => isOverlapping(computeBounds(outline), pointBounds));
    },
  };
}
