import { CATEGORIES } from '@camera-place-labeler/contracts/category';
import { LANGUAGES } from '@camera-place-labeler/contracts/language';
import { getCellIndex, PACK_FORMAT_VERSION } from '@camera-place-labeler/contracts/pack-format';
import { PACK_SCHEMA_SQL } from '@camera-place-labeler/contracts/pack-schema';
import {
  createNameTerm,
  listIndexTerms,
  listQueryTerms,
} from '@camera-place-labeler/contracts/search-terms';
import Database from 'better-sqlite3';

import { createBatchInserter } from './batch-inserter';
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

function createInserters(database: Database.Database) {
  return {
    places: createBatchInserter(database, 'places'),
    texts: createBatchInserter(database, 'place_texts'),
    terms: createBatchInserter(database, 'search_terms'),
    cells: createBatchInserter(database, 'cells'),
    spans: createBatchInserter(database, 'water_spans'),
  };
}

function listSearchTerms(place: PackPlace): string[] {
  const { en, he, ar } = place.names;
  const names = [en, he, ar, ...place.searchNames].filter((name) => name !== null);
  const wordTerms = listIndexTerms([...names, ...place.variantSpellings]);
  // Name terms for every place would double the index.
  if (place.population === null && place.sitelinkCount === 0) {
    return wordTerms;
  }
  const nameTerms = [...new Set(names)]
    .map(listQueryTerms)
    .filter((terms) => terms.length > 0)
    .map(createNameTerm);
  return [...wordTerms, ...new Set(nameTerms)];
}

function insertPlaceRows(
  inserters: ReturnType<typeof createInserters>,
  place: PackPlace,
  key: number,
): void {
  const { id, latitudeE5, longitudeE5, names } = place;
  inserters.places.insertRow(
    key,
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
      inserters.texts.insertRow(
        key,
        language,
        wikiTitle,
        shortDescription,
        Number(isMachineTranslated),
      );
    }
  }

  for (const term of listSearchTerms(place)) {
    inserters.terms.insertRow(term, key);
  }

  for (const { rowIndex, firstColumn, lastColumn } of place.waterSpans ?? []) {
    inserters.spans.insertRow(rowIndex, firstColumn, id, lastColumn);
  }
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
  const inserters = createInserters(database);
  const cells: Cell[] = [];
  let key = 0;
  return {
    insertPlace(place) {
      key += 1;
      insertPlaceRows(inserters, place, key);
      if (place.waterSpans === null) {
        extendCells(cells, place, key);
      }
    },
    serializePack() {
      for (const { rowIndex, columnIndex, firstKey, lastKey } of cells) {
        inserters.cells.insertRow(rowIndex, columnIndex, firstKey, lastKey);
      }
      Object.values(inserters).forEach((inserter) => inserter.flushRows());
      // VACUUM fills the index pages that out-of-order inserts left part empty.
      return database.exec('COMMIT; VACUUM;').serialize();
    },
    closeDatabase: () => void database.close(),
  };
}
