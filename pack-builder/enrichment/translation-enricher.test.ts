import { searchPlaces } from '@/use-cases/search/search-places';

import { createTranslationEnricher } from './translation-enricher';
import { createWikidataEnricher } from './wikidata-enricher';
import { openTestCache } from '../test-support/test-cache';
import { buildTestPack, buildTestPlace, createCountryFiles } from '../test-support/test-packs';
import { createTestSession } from '../test-support/test-service';
import { type Dictionary, startTranslationService } from '../test-support/translation-service';
import { startWikidataService } from '../test-support/wikidata-service';

const FILES = createCountryFiles([{ id: 1, name: 'Bern' }], [{ tag: 'he', name: 'ברן' }]);
const DICTIONARY = { Bern: { he: 'ברנה', ar: 'برن' }, city: { he: 'קריה', ar: 'مدينة' } };

async function setUpTranslation(dictionary: Dictionary, requiredApiKey?: string) {
  const service = await startTranslationService(dictionary, requiredApiKey);
  const dependencies = { session: createTestSession().session, cache: openTestCache() };
  const enrichers = [createTranslationEnricher({ serverUrl: service.url, ...dependencies })];
  return { ...service, dependencies, enrichers };
}

test('only a missing name is translated, and only its language is flagged', async () => {
  const { enrichers } = await setUpTranslation(DICTIONARY);

  expect(await buildTestPlace(FILES, { enrichers })).toMatchObject({
    names: { he: 'ברן', ar: 'برن' },
    texts: {
      en: { isMachineTranslated: false },
      he: { isMachineTranslated: false },
      ar: { isMachineTranslated: true },
    },
  });
});

test('only a description that Wikidata lacks is translated', async () => {
  const { enrichers, dependencies } = await setUpTranslation({ city: DICTIONARY.city });
  const wikidata = await startWikidataService([
    { id: 'Q70', geonameId: 1, descriptions: { en: 'city', he: 'עיר' } },
  ]);
  enrichers.unshift(createWikidataEnricher({ ...wikidata, ...dependencies }));

  const place = await buildTestPlace(FILES, { enrichers });

  expect(place?.texts).toMatchObject({
    he: { shortDescription: 'עיר', isMachineTranslated: false },
    ar: { shortDescription: 'مدينة', isMachineTranslated: true },
  });
});

test.each(['Bern', 'مدينة Bern', ''])('the translation "%s" is discarded', async (translation) => {
  const { enrichers } = await setUpTranslation({ Bern: { ar: translation } });

  expect(await buildTestPlace(FILES, { enrichers })).toMatchObject({
    names: { ar: null },
    texts: { ar: { isMachineTranslated: false } },
  });
});

test('a translated name can be searched', async () => {
  const { enrichers } = await setUpTranslation(DICTIONARY);
  const pack = await buildTestPack(FILES, { enrichers });

  const places = await searchPlaces([pack], { query: 'برن', origin: null, limit: 10 });

  expect(places).toMatchObject([{ id: 1 }]);
});

test('a second build sends no request', async () => {
  const { enrichers, requests } = await setUpTranslation(DICTIONARY);

  await buildTestPlace(FILES, { enrichers });
  await buildTestPlace(FILES, { enrichers });

  expect(requests).toHaveLength(1);
});

test("a refusal is reported with the server's reason", async () => {
  const { enrichers } = await setUpTranslation(DICTIONARY, 'required-key');

  await expect(buildTestPlace(FILES, { enrichers })).rejects.toThrow(/403.*Invalid API key/);
});

test('a response with the wrong number of translations is rejected', async () => {
  const { enrichers, queuedReplies } = await setUpTranslation(DICTIONARY);
  queuedReplies.push({ body: '{"translatedText": []}' });

  await expect(buildTestPlace(FILES, { enrichers })).rejects.toThrow('field translatedText');
});
