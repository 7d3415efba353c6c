import { normalizeSearchText } from './search-text';

const ARABIC_ARTICLE = /(^| )ال/g;
// The same letter also begins many words, so the index holds them with and without it.
const HEBREW_ARTICLE = /^ה(?=.{3})/;
// As in "L'Aquila" and "Cortina d'Ampezzo".
const WORD_AFTER_ELISION = /['’][A-ZÀ-Þ]\S+/g;

/** English, and the romanizations of the Arabic article, which differ between sources. */
const LATIN_ARTICLES = new Set(
  'the al el ad ed aj ej an en ar er as es ash esh ech at et az ez'.split(' '),
);

const ABBREVIATIONS = new Map([
  ['mount', 'mt'],
  ['saint', 'st'],
  ['sankt', 'st'],
]);

function splitWords(text: string): string[] {
  return normalizeSearchText(text)
    .replace(ARABIC_ARTICLE, '$1')
    .split(' ')
    .filter((word) => word !== '');
}

/** Returns the distinct terms under which a pack indexes a place that has `names`. */
export function listIndexTerms(names: string[]): string[] {
  const text = [...new Set(names)].join(' ');
  const elidedWords = text.match(WORD_AFTER_ELISION) ?? [];
  const terms = new Set<string>();
  for (const word of splitWords([text, ...elidedWords].join(' '))) {
    terms.add(word).add(ABBREVIATIONS.get(word) ?? word.replace(HEBREW_ARTICLE, ''));
  }
  return [...terms];
}

/**
 * Returns the prefixes that a place's index terms must all match. The last word is kept as typed
 * because it may be incomplete: "el" is an article, and also the start of "Elba".
 */
export function listQueryTerms(query: string): string[] {
  const words = splitWords(query);
  const completeTerms = words
    .slice(0, -1)
    .filter((word) => !LATIN_ARTICLES.has(word))
    .map((word) => ABBREVIATIONS.get(word) ?? word);
  return [...completeTerms, ...words.slice(-1)];
}

/**
 * Returns the index term for a whole name with `queryTerms`. It has no spaces, so that "telaviv"
 * finds Tel Aviv, and starts with a character that no word has.
 */
export function createNameTerm(queryTerms: string[]): string {
  return `=${queryTerms.join('')}`;
}
