import * as v from 'valibot';

import type { Lookup } from './lookup-cache';
import type { WikidataEndpoint } from './wikidata-entities';
import { appendToGroup } from '../append-to-group';
import { splitIntoBatches } from '../batches';
import { parseJson } from '../json';

const MAX_BATCH_SIZE = 200;
const TIMEOUT_STATUSES = [500, 504];
// A query that times out while streaming keeps status 200, and ends in a Java stack trace.
const TIMEOUT_STACK_TRACE = /\bjava\.[\w.]+Exception/;

const termSchema = v.optional(v.object({ value: v.string() }));
const bindingSchema = v.object({ geonameId: termSchema, item: termSchema });
const responseSchema = v.object({ results: v.object({ bindings: v.array(bindingSchema) }) });

type Binding = v.InferOutput<typeof bindingSchema>;

/** Standard SPARQL with an explicit prefix, which both Blazegraph and QLever accept. */
function buildQuery(geonameIds: string[]): string {
  const literals = geonameIds.map((geonameId) => `"${geonameId}"`).join(' ');
  return `PREFIX wdt: <http://www.wikidata.org/prop/direct/>
SELECT ?geonameId ?item WHERE { VALUES ?geonameId { ${literals} } ?item wdt:P1566 ?geonameId }`;
}

/** Halves the batch after a timeout. */
async function requestBindings(
  endpoint: WikidataEndpoint,
  geonameIds: string[],
): Promise<Binding[]> {
  const { status, text } = await endpoint.session.sendRequest(
    {
      url: `${endpoint.url}?${new URLSearchParams({ query: buildQuery(geonameIds) })}`,
      headers: { Accept: 'application/sparql-results+json' },
      expectedStatuses: TIMEOUT_STATUSES,
    },
    async (response) => ({ status: response.status, text: await response.text() }),
  );
  if (!TIMEOUT_STATUSES.includes(status) && !TIMEOUT_STACK_TRACE.test(text)) {
    return parseJson(text, responseSchema, `the response of ${endpoint.url}`).results.bindings;
  }
  if (geonameIds.length === 1) {
    throw new Error(
      `Request to ${endpoint.url} failed: timeout for geonameId ${geonameIds.join()}`,
    );
  }

  const bindings = [];
  for (const half of splitIntoBatches(geonameIds, Math.ceil(geonameIds.length / 2))) {
    bindings.push(...(await requestBindings(endpoint, half)));
  }
  return bindings;
}

/** Looks up the ids of the items whose property P1566 is a GeoNames id. */
export function createGeonameIdLookup(endpoint: WikidataEndpoint): Lookup<string[]> {
  async function fetchBatch(geonameIds: string[]): Promise<Map<string, string[]>> {
    const itemIdsByGeonameId = new Map<string, string[]>();
    for (const { geonameId, item } of await requestBindings(endpoint, geonameIds)) {
      const [itemId] = /Q\d+$/.exec(item?.value ?? '') ?? [];
      if (geonameId && itemId) {
        appendToGroup(itemIdsByGeonameId, geonameId.value, itemId);
      }
    }
    return itemIdsByGeonameId;
  }

  return { namespace: 'wikidata-geoname-id', batchSize: MAX_BATCH_SIZE, fetchBatch };
}
