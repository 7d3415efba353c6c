import { findAlternateNamesFile } from './data-directory';
import type { Feature } from './dump';
import { readTable } from './table-reader';
import { appendToGroup } from '../append-to-group';

export interface AlternateName {
  /** A language code without its suffix, `link` for a URL, `wkdt` for a Wikidata id, or empty. */
  tag: string;
  value: string;
  isPreferred: boolean;
}

const LAYOUT = { columnCount: 10, minColumnCount: 4 };
const COLUMNS = {
  featureId: { index: 1, name: 'geonameid' },
  tag: { index: 2, name: 'isolanguage' },
  value: { index: 3, name: 'alternate name' },
  isPreferred: { index: 4, name: 'isPreferredName' },
  isColloquial: { index: 6, name: 'isColloquial' },
  isHistoric: { index: 7, name: 'isHistoric' },
  endOfUse: { index: 9, name: 'to' },
};

/** Replaces the tag of a historic or colloquial name, which the dump also lists without a tag. */
const NONSTANDARD_NAME_TAG = 'nonstandard';

/** Removes a region or script suffix, and replaces the former code of Hebrew. */
export function parseLanguageTag(text: string): string {
  const [language = ''] = text.split('-');
  return language === 'iw' ? 'he' : language;
}

/** Reads the alternate names of `features` from the file that belongs to each one's dump. */
export async function readAlternateNames(
  dataDirectory: string,
  features: Feature[],
): Promise<Map<number, AlternateName[]>> {
  const dumpNameById = new Map<number, string>();
  for (const { id, dumpName } of features) {
    dumpNameById.set(id, dumpName);
  }

  const namesByFeatureId = new Map<number, AlternateName[]>();
  for (const dumpName of new Set(dumpNameById.values())) {
    const filePath = findAlternateNamesFile(dataDirectory, dumpName);
    if (!filePath) {
      continue;
    }
    await readTable(filePath, LAYOUT, (row) => {
      const featureId = row.getInteger(COLUMNS.featureId);
      if (dumpNameById.get(featureId) !== dumpName) {
        return;
      }
      const isNonstandard =
        row.getFlag(COLUMNS.isColloquial) ||
        row.getFlag(COLUMNS.isHistoric) ||
        row.getText(COLUMNS.endOfUse) !== '';
      appendToGroup(namesByFeatureId, featureId, {
        tag: isNonstandard ? NONSTANDARD_NAME_TAG : parseLanguageTag(row.getText(COLUMNS.tag)),
        value: row.copyText(COLUMNS.value),
        isPreferred: row.getFlag(COLUMNS.isPreferred),
      });
    });
  }
  return namesByFeatureId;
}
