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

/** Reads the alternate names of `features` from the files that accompany their dumps. */
export async function readAlternateNames(
  dataDirectory: string,
  features: Feature[],
): Promise<Map<number, AlternateName[]>> {
  const featureIds = new Set(features.map((feature) => feature.id));
  const namesByFeatureId = new Map<number, AlternateName[]>();
  for (const dumpName of new Set(features.map((feature) => feature.dumpName))) {
    const filePath = findAlternateNamesFile(dataDirectory, dumpName);
    if (!filePath) {
      continue;
    }
    await readTable(filePath, LAYOUT, (row) => {
      const featureId = row.getInteger(COLUMNS.featureId);
      if (!featureIds.has(featureId)) {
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
