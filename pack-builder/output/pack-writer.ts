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

interface Cell {
  rowIndex: number;
  columnIndex: number;
  firstKey: number;
  lastKey: number;
}

/** Point places cell by cell, then the water areas, which the spatial index leaves out. */
export function compareStorageOrder(firstPlace: SourcePlace, secondPlace: SourcePlace): number {
  const first = firstPlace.primary;
  const second = secondPlace.primary;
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
    insertCell: database.prepare<Cell>(
      'INSERT INTO cells VALUES (:rowIndex, :columnIndex, :firstKey, :lastKey)',
    ),
    insertSpan: database.prepare('INSERT INTO water_spans VALUES (?, ?, ?, ?)'),
  };
}

/** Returns the key of the new row. */
function insertPlaceRows(
  statements: ReturnType<typeof prepareStatements>,
  place: PackPlace,
): number {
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

  for (const { rowIndex, firstColumn, lastColumn } of place.waterSpans ?? []) {
    statements.insertSpan.run(rowIndex, firstColumn, id, lastColumn);
  }
  return Number(key);
}

function extendCells(cells: Cell[], place: PackPlace, key: number): void {
  const rowIndex = getCellIndex(place.latitudeE5);
  const columnIndex = getCellIndex(place.longitudeE5);
  const lastCell = cells.at(-1);
  if (lastCell?.rowIndex === rowIndex && lastCell.columnIndex === columnIndex) {
    lastCell.lastKey = key;
  } else {
    cells.push({ rowIndex, columnIndex, firstKey: key, lastKey: key });
  }
}

/** The same places give the same bytes. */
export function createPackWriter(regionId: string): PackWriter {
  // An empty file name opens a temporary file, which SQLite deletes on close.
  const database = new Database('');
  database.exec(`${PACK_SCHEMA_SQL} PRAGMA user_version = ${PACK_FORMAT_VERSION}; BEGIN;`);
  database.prepare('INSERT INTO region VALUES (?)').run(regionId);
  const statements = prepareStatements(database);
  const cells: Cell[] = [];
  return {
    insertPlace(place) {
      const key = insertPlaceRows(statements, place);
      if (place.waterSpans === null) {
        extendCells(cells, place, key);
      }
    },
    serializePack() {
      cells.forEach((cell) => statements.insertCell.run(cell));
      // VACUUM fills the index pages that out-of-order inserts left part empty.
      return database.exec('COMMIT; VACUUM;').serialize();
    },
    closeDatabase: () => void database.close(),
  };
}
