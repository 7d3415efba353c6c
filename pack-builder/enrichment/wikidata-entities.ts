import type { Language } from '@camera-place-labeler/contracts/language';
import * as v from 'valibot';

import type { Lookup } from './lookup-cache';
import type { HttpSession } from '../http-session';
import { parseJson } from '../json';

interface WikidataText {
  label: string | null;
  description: string | null;
  wikiTitle: string | null;
}

export interface WikidataItem {
  sitelinkCount: number;
  texts: Record<Language, WikidataText>;
}

export interface WikidataEndpoint {
  url: string;
  session: HttpSession;
}

const MAX_BATCH_SIZE = 50;

/** Named like Wikipedia editions but not encyclopedias; a bot wrote the Cebuano edition. */
const UNCOUNTED_SITES = new Set(
  'ceb commons foundation incubator mediawiki meta outreach sources species wikidata wikimania'
    .split(' ')
    .map((prefix) => `${prefix}wiki`),
);

const termsSchema = v.optional(v.record(v.string(), v.object({ value: v.string() })), {});
const entitySchema = v.object({
  missing: v.optional(v.unknown()),
  redirects: v.optional(v.object({ from: v.string() })),
  labels: termsSchema,
  descriptions: termsSchema,
  sitelinks: v.optional(v.record(v.string(), v.object({ title: v.string() })), {}),
});
const responseSchema = v.union([
  v.object({ entities: v.record(v.string(), entitySchema) }),
  v.object({ error: v.object({ code: v.string(), info: v.optional(v.string(), '') }) }),
]);

type Entity = v.InferOutput<typeof entitySchema>;

function extractText(entity: Entity, language: Language): WikidataText {
  return {
    label: (entity.labels[language] ?? entity.labels.mul)?.value ?? null,
    description: entity.descriptions[language]?.value ?? null,
    wikiTitle: entity.sitelinks[`${language}wiki`]?.title ?? null,
  };
}

function extractItem(entity: Entity): WikidataItem | null {
  if (entity.missing !== undefined) {
    return null;
  }
  const editions = Object.keys(entity.sitelinks).filter(
    (site) => site.endsWith('wiki') && !UNCOUNTED_SITES.has(site),
  );
  return {
    sitelinkCount: editions.length,
    texts: {
      en: extractText(entity, 'en'),
      he: extractText(entity, 'he'),
      ar: extractText(entity, 'ar'),
    },
  };
}

/** Returns the items by requested id, with null for a missing one. Errors arrive with status 200. */
async function readItems(response: Response): Promise<Map<string, WikidataItem | null>> {
  const body = parseJson(await response.text(), responseSchema, 'the response');
  if ('entities' in body) {
    const entities = Object.entries(body.entities);
    return new Map(
      entities.map(([id, entity]) => [entity.redirects?.from ?? id, extractItem(entity)]),
    );
  }
  if (body.error.code === 'no-such-entity') {
    return new Map();
  }
  throw new Error(`error code "${body.error.code}": ${body.error.info}`);
}

function requestItems(
  { url, session }: WikidataEndpoint,
  selection: Record<string, string>,
): Promise<Map<string, WikidataItem | null>> {
  const parameters = new URLSearchParams({
    action: 'wbgetentities',
    format: 'json',
    props: 'labels|descriptions|sitelinks',
    languages: 'en|he|ar|mul',
    ...selection,
  });
  return session.sendRequest({ url: `${url}?${parameters}` }, readItems);
}

/** Looks up items by Wikidata id. */
export function createItemLookup(endpoint: WikidataEndpoint): Lookup<WikidataItem> {
  async function requestSingleItem(id: string): Promise<WikidataItem | null> {
    const [item] = (await requestItems(endpoint, { ids: id })).values();
    return item ?? null;
  }

  async function fetchBatch(ids: string[]): Promise<Map<string, WikidataItem>> {
    const batchItems = await requestItems(endpoint, { ids: ids.join('|') });
    const itemsById = new Map<string, WikidataItem>();
    for (const id of ids) {
      // An invalid id fails its whole batch, and a merged item can be listed under its new id only.
      const item = batchItems.has(id) ? batchItems.get(id) : await requestSingleItem(id);
      if (item) {
        itemsById.set(id, item);
      }
    }
    return itemsById;
  }

  return { namespace: 'wikidata-id', batchSize: MAX_BATCH_SIZE, fetchBatch };
}

/** Looks up items by the title of their English Wikipedia article. */
export function createTitleLookup(endpoint: WikidataEndpoint): Lookup<WikidataItem> {
  async function fetchBatch(titles: string[]): Promise<Map<string, WikidataItem>> {
    const items = await requestItems(endpoint, { sites: 'enwiki', titles: titles.join('|') });
    const itemsByTitle = new Map<string, WikidataItem>();
    for (const item of items.values()) {
      if (item?.texts.en.wikiTitle) {
        itemsByTitle.set(item.texts.en.wikiTitle, item);
      }
    }
    return itemsByTitle;
  }

  return { namespace: 'wikidata-title', batchSize: MAX_BATCH_SIZE, fetchBatch };
}
