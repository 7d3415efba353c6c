import { type ReceivedRequest, type Reply, startTestService } from './test-service';

export interface TestItem {
  id: string;
  /** The id of an item that was merged into this one. */
  mergedId?: string;
  geonameId?: number;
  labels?: Record<string, string>;
  descriptions?: Record<string, string>;
  sitelinks?: Record<string, string>;
}

const MAX_ENTITY_COUNT = 50;
const HIGHEST_ITEM_NUMBER = 1_000_000;

function wrapValues(values: Record<string, string> = {}, fieldName: string) {
  return Object.fromEntries(
    Object.entries(values).map(([key, value]) => [key, { [fieldName]: value }]),
  );
}

function formatEntity(item: TestItem) {
  return {
    id: item.id,
    labels: wrapValues(item.labels, 'value'),
    descriptions: wrapValues(item.descriptions, 'value'),
    sitelinks: wrapValues(item.sitelinks, 'title'),
  };
}

function findEntityById(items: TestItem[], id: string) {
  const item = items.find((candidate) => candidate.id === id || candidate.mergedId === id);
  if (!item) {
    return [id, { id, missing: '' }];
  }
  const redirects = item.id === id ? undefined : { from: id, to: item.id };
  return [id, { ...formatEntity(item), redirects }];
}

function findEntityByTitle(items: TestItem[], title: string, titleIndex: number) {
  const item = items.find((candidate) => candidate.sitelinks?.enwiki === title);
  return item ? [item.id, formatEntity(item)] : [-1 - titleIndex, { title, missing: '' }];
}

function getEntities(items: TestItem[], parameters: URLSearchParams) {
  const ids = parameters.get('ids')?.split('|') ?? [];
  const titles = parameters.get('titles')?.split('|') ?? [];
  if (ids.length + titles.length > MAX_ENTITY_COUNT) {
    return { error: { code: 'toomanyvalues', info: 'The limit is 50.' } };
  }
  if (!ids.every((id) => Number(id.slice(1)) <= HIGHEST_ITEM_NUMBER)) {
    return { error: { code: 'no-such-entity', info: 'Unknown id.' } };
  }
  const entries = [
    ...ids.map((id) => findEntityById(items, id)),
    ...titles.map((title, titleIndex) => findEntityByTitle(items, title, titleIndex)),
  ];
  return { entities: Object.fromEntries(entries), success: 1 };
}

export function listQueriedGeonameIds({ url }: ReceivedRequest): number[] {
  const literals = url.searchParams.get('query')?.match(/"\d+"/g) ?? [];
  return literals.map((literal) => Number(JSON.parse(literal)));
}

function runQuery(items: TestItem[], request: ReceivedRequest) {
  const bindings = items
    .filter(({ geonameId }) => geonameId && listQueriedGeonameIds(request).includes(geonameId))
    .map(({ id, geonameId }) => ({
      geonameId: { type: 'literal', value: String(geonameId) },
      item: { type: 'uri', value: `http://www.wikidata.org/entity/${id}` },
    }));
  return { head: { vars: ['geonameId', 'item'] }, results: { bindings } };
}

/** Serves `items` through `wbgetentities` and through the SPARQL query on P1566. */
export async function startWikidataService(items: TestItem[]) {
  const service = await startTestService((request): Reply => {
    if (!/\(.+\)/.test(request.headers['user-agent'] ?? '')) {
      return { status: 403, body: 'Set a User-Agent with a contact.' };
    }
    const isQuery = request.url.pathname === '/sparql';
    const body = isQuery ? runQuery(items, request) : getEntities(items, request.url.searchParams);
    return { body: JSON.stringify(body) };
  });
  return { ...service, apiUrl: `${service.url}/w/api.php`, sparqlUrl: `${service.url}/sparql` };
}
