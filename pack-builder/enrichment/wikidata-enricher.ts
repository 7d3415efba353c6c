import { LANGUAGES } from '@camera-place-labeler/contracts/language';
import { normalizeSearchText } from '@camera-place-labeler/contracts/search-text';

import type { Enricher } from './enricher';
import type { LookupCache } from './lookup-cache';
import { createItemLookup, createTitleLookup, type WikidataItem } from './wikidata-entities';
import { createGeonameIdLookup } from './wikidata-sparql';
import type { HttpSession } from '../http-session';
import { cleanText, containsScript, getTitleSubject, isInScript } from '../places/name-text';
import type { PackPlace } from '../places/pack-place';

interface WikidataOptions {
  apiUrl: string;
  sparqlUrl: string;
  session: HttpSession;
  cache: LookupCache;
}

/** Returns the item of each place, by index. */
type ItemResolver = (
  places: PackPlace[],
  options: WikidataOptions,
) => Promise<(WikidataItem | undefined)[]>;

const resolveByWikidataId: ItemResolver = async (places, { apiUrl, session, cache }) => {
  const itemsById = await cache.getValues(
    createItemLookup({ url: apiUrl, session }),
    places.flatMap((place) => place.wikidataId ?? []),
  );
  return places.map((place) => itemsById.get(place.wikidataId ?? ''));
};

/** A hamlet that links to the article on its municipality must not take that article's labels. */
function findOwnArticleTitle(place: PackPlace): string | null {
  const { texts, names, searchNames, variantSpellings } = place;
  const subject = normalizeSearchText(getTitleSubject(texts.en.wikiTitle ?? ''));
  const isOwnArticle = [names.en, ...searchNames, ...variantSpellings]
    .map(normalizeSearchText)
    .includes(subject);
  return isOwnArticle ? texts.en.wikiTitle : null;
}

const resolveByArticleTitle: ItemResolver = async (places, { apiUrl, session, cache }) => {
  const titles = places.map(findOwnArticleTitle);
  const itemsByTitle = await cache.getValues(
    createTitleLookup({ url: apiUrl, session }),
    titles.filter((title) => title !== null),
  );
  return titles.map((title) => itemsByTitle.get(title ?? ''));
};

/** Bots have created several items for many places; the one with the most articles is the real one. */
const resolveByGeonameId: ItemResolver = async (places, { apiUrl, sparqlUrl, session, cache }) => {
  const itemIdsByGeonameId = await cache.getValues(
    createGeonameIdLookup({ url: sparqlUrl, session }),
    places.map((place) => String(place.id)),
  );
  const itemsById = await cache.getValues(
    createItemLookup({ url: apiUrl, session }),
    [...itemIdsByGeonameId.values()].flat(),
  );
  return places.map((place) => {
    const itemIds = itemIdsByGeonameId.get(String(place.id)) ?? [];
    const items = itemIds.sort().flatMap((itemId) => itemsById.get(itemId) ?? []);
    return items.sort((first, second) => second.sitelinkCount - first.sitelinkCount)[0];
  });
};

function applyItem(place: PackPlace, item: WikidataItem): void {
  place.sitelinkCount = Math.max(place.sitelinkCount, item.sitelinkCount);
  for (const language of LANGUAGES) {
    const { label, description, wikiTitle } = item.texts[language];
    const text = place.texts[language];
    text.wikiTitle = wikiTitle ?? text.wikiTitle;
    if (description && containsScript(description, language)) {
      text.shortDescription = cleanText(description);
    }
    if (label && isInScript(label, language)) {
      place.names[language] ??= cleanText(label);
      place.searchNames.push(label);
    }
  }
}

/** Adds missing names, article titles, one-line descriptions and the sitelink count. */
export function createWikidataEnricher(options: WikidataOptions): Enricher {
  async function enrichPlaces(places: PackPlace[]): Promise<void> {
    let unresolvedPlaces = places;
    for (const resolveItems of [resolveByWikidataId, resolveByArticleTitle, resolveByGeonameId]) {
      const items = await resolveItems(unresolvedPlaces, options);
      for (const [placeIndex, place] of unresolvedPlaces.entries()) {
        const item = items[placeIndex];
        if (item) {
          applyItem(place, item);
        }
      }
      unresolvedPlaces = unresolvedPlaces.filter((_, placeIndex) => !items[placeIndex]);
    }
  }

  return { name: 'Wikidata', enrichPlaces };
}
