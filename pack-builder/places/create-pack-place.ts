import { unescape } from 'node:querystring';

import { LANGUAGES } from '@camera-place-labeler/contracts/language';

import { chooseNames } from './choose-names';
import type { SourcePlace } from './collect-places';
import { containsScript } from './name-text';
import type { PackPlace, PackText } from './pack-place';
import {
  type AlternateName,
  type AlternateNameLookup,
  NONSTANDARD_NAME_TAG,
} from '../sources/alternate-names';
import type { Country } from '../sources/country-info';

interface NameTables {
  getAlternateNames: AlternateNameLookup;
  countries: Map<string, Country>;
}

// A link with a fragment leads to a section of an article about something else.
const WIKIPEDIA_URL_PATTERN = /^https?:\/\/([a-z-]+)\.(?:m\.)?wikipedia\.org\/wiki\/([^#?]+)$/;

const USED_TAGS = new Set(['', 'link', 'wkdt', NONSTANDARD_NAME_TAG, ...LANGUAGES]);

/** Returns whether an alternate name can affect a pack of places with `localLanguages`. */
export function isUsedName(tag: string, value: string, localLanguages: Set<string>): boolean {
  return (
    USED_TAGS.has(tag) ||
    localLanguages.has(tag) ||
    // The tag tells a Yiddish or Persian name from a Hebrew or Arabic one.
    containsScript(value, 'he') ||
    containsScript(value, 'ar')
  );
}

function parseWikiTitles(alternateNames: AlternateName[]): Map<string, string> {
  const titlesByEdition = new Map<string, string>();
  for (const { value } of alternateNames.filter(({ tag }) => tag === 'link')) {
    const [, edition, encodedTitle] = WIKIPEDIA_URL_PATTERN.exec(value) ?? [];
    if (edition && encodedTitle && !titlesByEdition.has(edition)) {
      // Unlike decodeURIComponent, unescape accepts the bare percent signs of unencoded links.
      titlesByEdition.set(edition, unescape(encodedTitle).replaceAll('_', ' '));
    }
  }
  return titlesByEdition;
}

function createText(wikiTitle: string | undefined): PackText {
  return { wikiTitle: wikiTitle ?? null, shortDescription: null, isMachineTranslated: false };
}

function findWikidataId(alternateNames: AlternateName[]): string | null {
  // One malformed id would fail its whole wbgetentities batch.
  const idRow = alternateNames.find(
    ({ tag, value }) => tag === 'wkdt' && /^Q[1-9]\d*$/.test(value),
  );
  return idRow?.value ?? null;
}

function isSearchedLanguage(tag: string, localLanguages: readonly string[]): boolean {
  return localLanguages.includes(tag) || LANGUAGES.some((language) => language === tag);
}

function chooseElevationM({ primary, duplicates, waterArea }: SourcePlace): number | null {
  const listedElevationM = [primary, ...duplicates].find(
    ({ elevationM }) => elevationM !== null,
  )?.elevationM;
  if (!waterArea) {
    return listedElevationM ?? null;
  }
  const { modelElevationM } = primary;
  // The Caspian Sea is below sea level; a sea that reads higher has its point on an island.
  return (
    listedElevationM ?? (waterArea.isSea ? Math.min(modelElevationM ?? 0, 0) : modelElevationM)
  );
}

/** Combines the features of `sourcePlace`; a duplicate supplies what the primary one lacks. */
export function createPackPlace(sourcePlace: SourcePlace, tables: NameTables): PackPlace {
  const { primary, duplicates, waterArea } = sourcePlace;
  const alternateNames = tables.getAlternateNames(primary.id);
  duplicates.forEach(({ id }) => alternateNames.push(...tables.getAlternateNames(id)));
  const localLanguages = tables.countries.get(primary.dumpName)?.languages ?? LANGUAGES;
  const wikiTitles = parseWikiTitles(alternateNames);
  const texts = {
    en: createText(wikiTitles.get('en')),
    he: createText(wikiTitles.get('he')),
    ar: createText(wikiTitles.get('ar')),
  };

  const searchNames = alternateNames
    .filter(({ tag }) => isSearchedLanguage(tag, localLanguages))
    .map(({ value }) => value);
  // For every place, the untagged names would double the search index.
  const isWellKnown = primary.population !== null || wikiTitles.size > 0;
  const untaggedNames = alternateNames.filter(({ tag }) => isWellKnown && tag === '');

  return {
    id: primary.id,
    wikidataId: findWikidataId(alternateNames),
    category: primary.kind.category,
    latitudeE5: primary.latitudeE5,
    longitudeE5: primary.longitudeE5,
    elevationM: chooseElevationM(sourcePlace),
    population: primary.population,
    sitelinkCount: wikiTitles.size,
    names: chooseNames({ primary, alternateNames, localLanguages, texts }),
    searchNames: [primary.name, primary.asciiName, ...searchNames],
    variantSpellings: [
      ...untaggedNames.map(({ value }) => value),
      ...duplicates.map(({ name }) => name),
    ],
    texts,
    waterSpans: waterArea?.spans ?? null,
  };
}
