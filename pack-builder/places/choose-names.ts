import type { Language } from '@camera-place-labeler/contracts/language';
import { normalizeSearchText } from '@camera-place-labeler/contracts/search-text';

import { cleanText, containsScript, getTitleSubject, hasVowelMarks, isInScript } from './name-text';
import type { PackPlace } from './pack-place';
import type { AlternateName } from '../sources/alternate-names';
import type { Feature } from '../sources/dump';

export interface NameSources {
  primary: Feature;
  alternateNames: AlternateName[];
  /** The languages spoken where the place is. */
  localLanguages: readonly string[];
  texts: PackPlace['texts'];
}

/** Spellings of Yiddish, and of Persian, Urdu and the other languages in Arabic script. */
const OTHER_LANGUAGE_PATTERNS = {
  he: /[\u05f0-\u05f2\u05bf]|א[\u05b7\u05b8]|[א-ת]{3}ע[רן]( |$)/,
  ar: /[\u0672-\u06d5\u0750-\u077f]/,
};

function listTaggedNames({ alternateNames }: NameSources, language: Language): AlternateName[] {
  return alternateNames.filter(({ tag, value }) => tag === language && isInScript(value, language));
}

/**
 * Returns the name that titles the Wikipedia article, or else the one that GeoNames prefers. The
 * title alone is not enough, because a hamlet often links to the article on its municipality.
 */
function findConfirmedName(sources: NameSources, language: Language): string | undefined {
  const taggedNames = listTaggedNames(sources, language);
  const { wikiTitle } = sources.texts[language];
  const subject = wikiTitle === null ? undefined : getTitleSubject(wikiTitle);
  const isDumpName = language === 'en' && subject === sources.primary.name;
  if (isDumpName || taggedNames.some(({ value }) => value === subject)) {
    return subject;
  }
  return taggedNames.find(({ isPreferred }) => isPreferred)?.value;
}

/** An untagged name in Hebrew or Arabic script is in that language only where it is spoken. */
function listUntaggedNames(sources: NameSources, language: 'he' | 'ar'): string[] {
  const { primary, alternateNames, localLanguages } = sources;
  if (!localLanguages.includes(language)) {
    return [];
  }
  const names = [primary.name].concat(
    alternateNames.map(({ value }) => value),
    primary.untaggedNames.split(','),
  );
  return [...new Set(names.filter((name) => isInScript(name, language)))].filter(
    (name) =>
      !alternateNames.some(({ tag, value }) => tag !== '' && value === name) &&
      !OTHER_LANGUAGE_PATTERNS[language].test(name),
  );
}

/**
 * Returns the name that most of the others contain. Old cities have dozens of unflagged poetic
 * names, and the everyday one is the one that recurs. Pointed Hebrew omits vowel letters, so a name
 * without marks wins a tie.
 */
function findMostRecurrentName(names: string[]): string | undefined {
  const spellings = names.map((name) => ({ name, phrase: ` ${normalizeSearchText(name)} ` }));
  const [mostRecurrent] = spellings
    .map(({ name, phrase }) => ({
      name,
      occurrenceCount: spellings.filter((other) => other.phrase.includes(phrase)).length,
    }))
    .sort(
      (first, second) =>
        second.occurrenceCount - first.occurrenceCount ||
        Number(hasVowelMarks(first.name)) - Number(hasVowelMarks(second.name)),
    );
  return mostRecurrent?.name;
}

/** The dump's own name beats an unconfirmed English one, which is often a nickname or a typo. */
function chooseEnglishName(sources: NameSources): string {
  const { name, asciiName } = sources.primary;
  const dumpName = containsScript(name, 'en') || asciiName === '' ? name : asciiName;
  return cleanText(findConfirmedName(sources, 'en') ?? dumpName);
}

function chooseTranslatedName(sources: NameSources, language: 'he' | 'ar'): string | null {
  const name =
    findConfirmedName(sources, language) ??
    findMostRecurrentName(listTaggedNames(sources, language).map(({ value }) => value)) ??
    findMostRecurrentName(listUntaggedNames(sources, language));
  return name === undefined ? null : cleanText(name);
}

export function chooseNames(sources: NameSources): PackPlace['names'] {
  return {
    en: chooseEnglishName(sources),
    he: chooseTranslatedName(sources, 'he'),
    ar: chooseTranslatedName(sources, 'ar'),
  };
}
