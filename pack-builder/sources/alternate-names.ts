import { findAlternateNamesFile } from './data-directory';
import type { Feature } from './dump';
import { readTable } from './table-reader';
import type { TableRow } from './table-row';

export interface AlternateName {
  /** A language code without its suffix, `link` for a URL, `wkdt` for a Wikidata id, or empty. */
  tag: string;
  value: string;
  isPreferred: boolean;
}

/** Returns the alternate names of a feature, in file order. */
export type AlternateNameLookup = (featureId: number) => AlternateName[];

const LAYOUT = { columnCount: 10, minColumnCount: 4 };
const COLUMNS = {
  featureId: { index: 1, name: 'geonameid' },
  tag: { index: 2, name: 'isolanguage' },
  value: { index: 3, name: 'alternate name' },
  isPreferred: { index: 4, name: 'isPreferredName' },
  isShort: { index: 5, name: 'isShortName' },
  isColloquial: { index: 6, name: 'isColloquial' },
  isHistoric: { index: 7, name: 'isHistoric' },
  endOfUse: { index: 9, name: 'to' },
};

/** Replaces the tag of a historic or colloquial name, which the dump also lists without a tag. */
export const NONSTANDARD_NAME_TAG = 'nonstandard';

/** Removes a region or script suffix, and replaces the former code of Hebrew. */
export function parseLanguageTag(text: string): string {
  const language = text.replace(/-.*/, '');
  return language === 'iw' ? 'he' : language;
}

function parseTag(row: TableRow): string {
  const isColloquial = row.getFlag(COLUMNS.isColloquial);
  const isHistoric = row.getFlag(COLUMNS.isHistoric);
  // Some contributors set all four flags on a town's only name, as for Rosh HaAyin in Hebrew.
  const hasEveryFlag =
    isColloquial && isHistoric && row.getFlag(COLUMNS.isPreferred) && row.getFlag(COLUMNS.isShort);
  const isNonstandard =
    ((isColloquial || isHistoric) && !hasEveryFlag) || row.getText(COLUMNS.endOfUse) !== '';
  return isNonstandard ? NONSTANDARD_NAME_TAG : parseLanguageTag(row.getText(COLUMNS.tag));
}

/** `join` copies its parts, so the result does not retain the chunk that `value` was cut from. */
function appendName(encodedNames: string, { tag, value, isPreferred }: AlternateName): string {
  return [encodedNames, '\n', tag, '\t', value, isPreferred ? '\t1' : ''].join('');
}

function decodeNames(encodedNames: string): AlternateName[] {
  if (encodedNames === '') {
    return [];
  }
  const [, ...lines] = encodedNames.split('\n');
  return lines.map((line) => {
    const [tag = '', value = '', preferredFlag] = line.split('\t');
    return { tag, value, isPreferred: preferredFlag === '1' };
  });
}

/** Reads the names of `features` that pass `isIncluded`, from the files that accompany their dumps. */
export async function readAlternateNames(
  dataDirectory: string,
  features: Feature[],
  isIncluded: (tag: string, value: string) => boolean,
): Promise<AlternateNameLookup> {
  // One string for each feature takes much less memory than an array of objects.
  const encodedNamesById = new Map<number, string>();
  features.forEach(({ id }) => encodedNamesById.set(id, ''));
  for (const dumpName of new Set(features.map((feature) => feature.dumpName))) {
    const filePath = findAlternateNamesFile(dataDirectory, dumpName);
    if (!filePath) {
      continue;
    }
    await readTable(filePath, LAYOUT, (row) => {
      const featureId = row.getInteger(COLUMNS.featureId);
      const encodedNames = encodedNamesById.get(featureId);
      if (encodedNames === undefined) {
        return;
      }
      const name = {
        tag: parseTag(row),
        value: row.getText(COLUMNS.value),
        isPreferred: row.getFlag(COLUMNS.isPreferred),
      };
      if (isIncluded(name.tag, name.value)) {
        encodedNamesById.set(featureId, appendName(encodedNames, name));
      }
    });
  }
  return (featureId) => decodeNames(encodedNamesById.get(featureId) ?? '');
}
