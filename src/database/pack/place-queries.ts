import { CATEGORIES, type Category } from '@camera-place-labeler/contracts/category';
import {
  E5_UNITS_PER_DEGREE,
  encodeDegrees,
  getCellIndex,
} from '@camera-place-labeler/contracts/pack-format';
import { places, placeTexts } from '@camera-place-labeler/contracts/pack-schema';
import { eq, inArray } from 'drizzle-orm';

import type { BoundingBox } from '@/domain/geometry/bounding-box';
import type { Place, PlaceDetails, PlacePoint, PlaceText } from '@/domain/places/place';

import { createPackDatabase, type Pack } from './pack';
import { createValueSubquery } from '../value-subquery';

// CROSS JOIN keeps `cells` as the outer loop.
const PLACE_POINTS_SQL = `
  SELECT id, latitude_e5, longitude_e5, elevation_m, category_index
  FROM cells CROSS JOIN places ON key BETWEEN first_key AND last_key
  WHERE row_index BETWEEN ? AND ? AND column_index BETWEEN ? AND ?
    AND latitude_e5 >= ? AND latitude_e5 < ? AND longitude_e5 >= ? AND longitude_e5 < ?`;

type PlacePointRow = [
  id: number,
  latitudeE5: number,
  longitudeE5: number,
  elevationM: number | null,
  categoryIndex: number,
];

const EMPTY_TEXT: PlaceText = {
  wikiTitle: null,
  shortDescription: null,
  isMachineTranslated: false,
};

function decodeCategory(categoryIndex: number): Category {
  const category = CATEGORIES[categoryIndex];
  if (category === undefined) {
    throw new Error(
      `Invalid categoryIndex: expected 0 to ${CATEGORIES.length - 1}, received ${categoryIndex}`,
    );
  }
  return category;
}

/**
 * Returns the point places in `box`, without water areas. The north and east edges are exclusive,
 * so adjacent boxes share no place. A scene reads up to 100,000 of these rows, so the query bypasses
 * Drizzle's row mapping.
 */
export async function queryPlacePoints(pack: Pack, box: BoundingBox): Promise<PlacePoint[]> {
  const edgesE5 = [box.south, box.north, box.west, box.east].map(encodeDegrees);
  const parameters = [...edgesE5.map(getCellIndex), ...edgesE5];
  const rows = (await pack.connection.queryRows(PLACE_POINTS_SQL, parameters)) as PlacePointRow[];
  return rows.map(([id, latitudeE5, longitudeE5, elevationM, categoryIndex]) => ({
    id,
    latitude: latitudeE5 / E5_UNITS_PER_DEGREE,
    longitude: longitudeE5 / E5_UNITS_PER_DEGREE,
    elevationM,
    category: decodeCategory(categoryIndex),
  }));
}

/** Returns the places of `placeIds` that the pack holds, in no defined order. */
export async function queryPlaces(pack: Pack, placeIds: number[]): Promise<Place[]> {
  if (placeIds.length === 0) {
    return [];
  }
  const rows = await createPackDatabase(pack)
    .select()
    .from(places)
    .where(inArray(places.id, createValueSubquery(placeIds)));
  return rows.map((row) => ({
    id: row.id,
    regionId: pack.regionId,
    category: decodeCategory(row.categoryIndex),
    names: { en: row.nameEn, he: row.nameHe, ar: row.nameAr },
    latitude: row.latitudeE5 / E5_UNITS_PER_DEGREE,
    longitude: row.longitudeE5 / E5_UNITS_PER_DEGREE,
    elevationM: row.elevationM,
    population: row.population,
    sitelinkCount: row.sitelinkCount,
  }));
}

export async function queryPlaceDetails(pack: Pack, placeId: number): Promise<PlaceDetails | null> {
  const [place] = await queryPlaces(pack, [placeId]);
  if (!place) {
    return null;
  }
  const textRows = await createPackDatabase(pack)
    .select({
      language: placeTexts.language,
      wikiTitle: placeTexts.wikiTitle,
      shortDescription: placeTexts.shortDescription,
      isMachineTranslated: placeTexts.isMachineTranslated,
    })
    .from(placeTexts)
    .innerJoin(places, eq(places.key, placeTexts.placeKey))
    .where(eq(places.id, placeId));

  const texts = { en: EMPTY_TEXT, he: EMPTY_TEXT, ar: EMPTY_TEXT };
  for (const { language, ...text } of textRows) {
    texts[language] = text;
  }
  return { ...place, texts };
}
