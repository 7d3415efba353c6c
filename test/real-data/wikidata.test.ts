import { readFileSync } from 'node:fs';

import { createItemLookup } from '@camera-place-labeler/pack-builder/enrichment/wikidata-entities';
import { createGeonameIdLookup } from '@camera-place-labeler/pack-builder/enrichment/wikidata-sparql';
import {
  createTestSession,
  startTestService,
} from '@camera-place-labeler/pack-builder/test-support/test-service';

import { resolveDataPath } from './data-directory';

/** Answers every request with one recorded response. */
async function startRecordedEndpoint(fileName: string) {
  const body = readFileSync(resolveDataPath('wikidata', fileName));
  const { url } = await startTestService(() => ({ body }));
  return { url, session: createTestSession().session };
}

async function fetchRecordedItem(fileName: string, itemId: string) {
  const items = await createItemLookup(await startRecordedEndpoint(fileName)).fetchBatch([itemId]);
  return items.get(itemId);
}

test('a complete entity gives a label, description and title in each language', async () => {
  const item = await fetchRecordedItem('entities_Q8646_hong_kong.json', 'Q8646');

  expect(item?.texts).toEqual({
    en: {
      label: 'Hong Kong',
      wikiTitle: 'Hong Kong',
      description: expect.stringContaining('China'),
    },
    he: { label: 'הונג קונג', wikiTitle: 'הונג קונג', description: expect.stringContaining('סין') },
    ar: { label: 'هونغ كونغ', wikiTitle: 'هونغ كونغ', description: expect.stringContaining('صين') },
  });
});

test('an entity that is listed under its new id is found by its former id', async () => {
  const item = await fetchRecordedItem('entities_Q16231742_redirect.json', 'Q16231742');

  expect(item).toMatchObject({ sitelinkCount: 6, texts: { en: { label: 'Kangnam' } } });
});

test('an entity without labels gives empty texts', async () => {
  const emptyText = { label: null, description: null, wikiTitle: null };

  const item = await fetchRecordedItem('wbgetentities_Q3235026.json', 'Q3235026');

  expect(item?.texts).toEqual({ en: emptyText, he: emptyText, ar: emptyText });
});

test('a SPARQL result whose variables are unbound gives no item', async () => {
  const lookup = createGeonameIdLookup(await startRecordedEndpoint('sparql_optional_values.json'));

  expect(await lookup.fetchBatch(['1'])).toEqual(new Map());
});
