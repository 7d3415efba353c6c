import { CATEGORIES } from '@camera-place-labeler/contracts/category';
import { LANGUAGES } from '@camera-place-labeler/contracts/language';
import { getCellIndex, PACK_FORMAT_VERSION } from '@camera-place-labeler/contracts/pack-format';
import { PACK_SCHEMA_SQL } from '@camera-place-labeler/contracts/pack-schema';
import { listIndexTerms } from '@camera-place-labeler/contracts/search-terms';
import Database from 'better-sqlite3';

import type { SourcePlace } from '../places/collect-places';
import type { PackPlace } from '../places/pack-place';

export interface PackWriter {
  /** Places must arrive in the order of compareStorageOrder. */
  insertPlace: (place: PackPlace) => void;
  serializePack: () => Buffer;
  closeDatabase: () => void;
}

/** Point places cell by cell, then the water areas, which the spatial index leaves out. */
export function compareStorageOrder(firstPlace: SourcePlace, secondPlace: SourcePlace): number {
  const first = firstPlace.features[0];
  const second = secondPlace.features[0];
  return (
    Number(firstPlace.waterArea !== undefined) - Number(secondPlace.waterArea !== undefined) ||
    getCellIndex(first.latitudeE5) - getCellIndex(second.latitudeE5) ||
    getCellIndex(first.longitudeE5) - getCellIndex(second.longitudeE5) ||
    first.id - second.id
  );
}

function prepareStatements(database: Database.Database) {
  return {
    insertPlace: database.prepare('INSERT INTO places VALUES (NULL, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)'),
    insertText: database.prepare('INSERT INTO place_texts VALUES (?, ?, ?, ?, ?)'),
    insertTerm: database.prepare('INSERT INTO search_terms VALUES (?, ?)'),
    insertSpan: database.prepare('INSERT INTO water_spans VALUES (?, ?, ?, ?)'),
    extendCell: database.prepare(
      'INSERT INTO cells VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE SET last_key = excluded.last_key',
    ),
  };
}

function insertPlace(statements: ReturnType<typeof prepareStatements>, place: PackPlace): void {
  const { id, latitudeE5, longitudeE5, names } = place;
  const { lastInsertRowid: key } = statements.insertPlace.run(
    id,
    latitudeE5,
    longitudeE5,
    place.population,
    place.sitelinkCount,
    place.elevationM,
    CATEGORIES.indexOf(place.category),
    names.en,
    names.he,
    names.ar,
  );

  for (const language of LANGUAGES) {
    const { wikiTitle, shortDescription, isMachineTranslated } = place.texts[language];
    if (wikiTitle !== null || shortDescription !== null || isMachineTranslated) {
      statements.insertText.run(
        key,
        language,
        wikiTitle,
        shortDescription,
        Number(isMachineTranslated),
      );
    }
  }

  const displayNames = Object.values(names).filter((name) => name !== null);
  for (const term of listIndexTerms([...displayNames, ...place.searchNames])) {
    statements.insertTerm.run(term, key);
  }

  if (place.waterSpans) {
    for (const { rowIndex, firstColumn, lastColumn } of place.waterSpans) {
      statements.insertSpan.run(rowIndex, firstColumn, id, lastColumn);
    }
  } else {
    statements.extendCell.run(getCellIndex(latitudeE5), getCellIndex(longitudeE5), key, key);
  }
}

/** Builds a pack in memory. The same places give the same bytes. */
export function createPackWriter(regionId: string): PackWriter {
  const database = new Database(':memory:');
  database.exec(`${PACK_SCHEMA_SQL} PRAGMA user_version = ${PACK_FORMAT_VERSION}; BEGIN;`);
  database.prepare('INSERT INTO region VALUES (?)').run(regionId);
  const statements = prepareStatements(database);
  return {
    insertPlace: (place) => insertPlace(statements, place),
    // VACUUM fills the index pages that out-of-order inserts left part empty.
    serializePack: () => database.exec('COMMIT; VACUUM;').serialize(),
    closeDatabase: () => void database.close(),
  };
}
