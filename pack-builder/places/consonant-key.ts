import { listQueryTerms } from '@camera-place-labeler/contracts/search-terms';

/** Each group holds the Latin, Hebrew and Arabic letters that transliterations interchange. */
const CONSONANT_GROUPS = [
  'bpfvבפبف',
  'tdטתדتثطدذض',
  'szסשצזسشصزظ',
  'kqgjcכקגكقجغخ',
  'hהחهح',
  'lלل',
  'mמم',
  'nנن',
  'rרر',
];

const GROUP_INDEX_BY_LETTER = new Map(
  CONSONANT_GROUPS.flatMap((letters, groupIndex) =>
    Array.from(letters, (letter) => [letter, groupIndex] as const),
  ),
);

/**
 * Returns the same key for most spellings of one name, in any of the three scripts. It ignores
 * articles, vowels, doubled letters, and an h that ends a word or a digraph.
 */
export function createConsonantKey(name: string): string {
  const letters = listQueryTerms(name)
    .join(' ')
    .replaceAll('ch', 'sh')
    .replace(/(?<=[sktdg])h|[hהه](?= |$)/g, '');
  return Array.from(letters, (letter) => GROUP_INDEX_BY_LETTER.get(letter) ?? '')
    .join('')
    .replace(/(.)\1+/g, '$1');
}
