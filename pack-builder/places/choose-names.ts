import type { Language } from '@camera-place-labeler/contracts/language';
import { normalizeSearchText } from '@camera-place-labeler/contracts/search-text';

import { createConsonantKey } from './consonant-key';
import {
  cleanText,
  cleanTranslatedName,
  containsScript,
  getTitleSubject,
  isInScript,
} from './name-text';
import type { PackPlace } from './pack-place';
import { type AlternateName, NONSTANDARD_NAME_TAG } from '../sources/alternate-names';
import type { Feature } from '../sources/dump';

interface NameSources {
  primary: Feature;
  alternateNames: AlternateName[];
  /** The languages spoken where the place is. */
  localLanguages: readonly string[];
  texts: PackPlace['texts'];
}

/** Spellings of Yiddish, and of Persian, Urdu and the other languages in Arabic script. */
const OTHER_LANGUAGE_PATTERNS = {
  he: /[\u05f0-\u05f2\u05bf]|א[\u05b7\u05b8]|[א-ת]{3}ע[רן]( |$)/,
  ar: /[\u0672-\u06d5\u0750-\u077f\u200c]/,
};

// GeoNames gave many towns the link and the English name of a nearby subject, such as "Province of
// Mantua" or "Tettnang Castle".
const NON_TOWN_NAME_PATTERN =
  /\b(Abbey|Airport|Cape|Castle|County|District|Lake|Priory|Province|Region|Township)\b/;

function listTaggedNames({ alternateNames }: NameSources, language: Language): AlternateName[] {
  return alternateNames.filter(({ tag, value }) => tag === language && isInScript(value, language));
}

function findPreferredName(names: AlternateName[]): string | undefined {
  return names.find(({ isPreferred }) => isPreferred)?.value;
}

/** The title alone is not enough, because a hamlet often links to the article on its municipality. */
function findArticleName(names: string[], wikiTitle: string | null): string | undefined {
  return wikiTitle === null ? undefined : names.find((name) => name === getTitleSubject(wikiTitle));
}

/** Returns the preferred local name when the dump's name is listed as historic or colloquial only. */
function findCurrentLocalName(sources: NameSources): string | undefined {
  const { primary, alternateNames, localLanguages } = sources;
  const listings = alternateNames.filter(({ value }) => value === primary.name);
  if (listings.length === 0 || listings.some(({ tag }) => tag !== NONSTANDARD_NAME_TAG)) {
    return undefined;
  }
  return findPreferredName(
    alternateNames.filter(
      ({ tag, value }) => localLanguages.includes(tag) && isInScript(value, 'en'),
    ),
  );
}

/** The dump's own name beats an unconfirmed English one, which is often a nickname or a typo. */
function chooseEnglishName(sources: NameSources): string {
  const { name, asciiName, kind } = sources.primary;
  const englishNames = listTaggedNames(sources, 'en').filter(
    ({ value }) => kind.category !== 'city' || value === name || !NON_TOWN_NAME_PATTERN.test(value),
  );
  const preferredName = findPreferredName(englishNames);
  if (preferredName === name) {
    return name;
  }
  const candidateNames = [name, ...englishNames.map(({ value }) => value)];
  return (
    findArticleName(candidateNames, sources.texts.en.wikiTitle) ??
    preferredName ??
    findCurrentLocalName(sources) ??
    (containsScript(name, 'en') || asciiName === '' ? name : asciiName)
  );
}

/**
 * An untagged name in Hebrew or Arabic script is in that language only where it is spoken. These
 * names include fragments and etymologies, so those that the dump's name transliterates come first.
 */
function listUntaggedNames(sources: NameSources, language: 'he' | 'ar'): string[] {
  const { primary, alternateNames, localLanguages } = sources;
  if (!localLanguages.includes(language)) {
    return [];
  }
  const allNames = [primary.name].concat(
    alternateNames.map(({ value }) => value),
    primary.untaggedNames.split(','),
  );
  const names = [...new Set(allNames)].filter(
    (name) =>
      isInScript(name, language) &&
      !alternateNames.some(({ tag, value }) => tag !== '' && value === name) &&
      !OTHER_LANGUAGE_PATTERNS[language].test(name),
  );
  const transliteratedNames = names.filter(
    (name) => createConsonantKey(name) === createConsonantKey(primary.name),
  );
  return transliteratedNames.length > 0 ? transliteratedNames : names;
}

/**
 * Returns the name that most of the others contain. Old cities have dozens of unflagged poetic
 * names, and the everyday one is the one that recurs.
 */
function findMostRecurrentName(names: string[]): string | undefined {
  const phrases = names.map((name) => ` ${normalizeSearchText(name)} `);
  const occurrenceCounts = phrases.map(
    (phrase) => phrases.filter((otherPhrase) => otherPhrase.includes(phrase)).length,
  );
  return names[occurrenceCounts.indexOf(Math.max(...occurrenceCounts))];
}

function countLetters(name: string): number {
  return normalizeSearchText(name).replaceAll(' ', '').length;
}

/**
 * Returns the spelling that most languages list, and of those the longest: shorter ones lack the
 * Arabic article, or the vowel letters that pointed Hebrew omits.
 */
function chooseSpelling(spellings: string[], { alternateNames }: NameSources): string | undefined {
  function countListings(spelling: string): number {
    return alternateNames.filter(({ tag, value }) => tag !== '' && value === spelling).length;
  }

  return spellings.sort(
    (first, second) =>
      countListings(second) - countListings(first) || countLetters(second) - countLetters(first),
  )[0];
}

function findCommonName(names: string[], sources: NameSources): string | undefined {
  if (names.length <= 1) {
    return names[0];
  }
  const commonKey = createConsonantKey(findMostRecurrentName(names) ?? '');
  const spellings = names.filter((name) => createConsonantKey(name) === commonKey);
  return chooseSpelling(spellings, sources);
}

function chooseTranslatedName(sources: NameSources, language: 'he' | 'ar'): string | null {
  const taggedNames = listTaggedNames(sources, language);
  const names = taggedNames.map(({ value }) => value);
  const name =
    findArticleName(names, sources.texts[language].wikiTitle) ??
    findPreferredName(taggedNames) ??
    findCommonName(names, sources) ??
    findCommonName(listUntaggedNames(sources, language), sources);
  return name === undefined ? null : cleanTranslatedName(name);
}

export function chooseNames(sources: NameSources): PackPlace['names'] {
  return {
    en: cleanText(chooseEnglishName(sources)),
    he: chooseTranslatedName(sources, 'he'),
    ar: chooseTranslatedName(sources, 'ar'),
  };
}
