import { createWikidataEnricher } from './wikidata-enricher';
import type { AlternateNameRow, DumpRow } from '../../dev/source-files/geonames-tables';
import { createTemporaryDirectory } from '../../test/support/temporary-directory';
import { openTestCache } from '../test-support/test-cache';
import { buildTestPlace, createCountryFiles } from '../test-support/test-packs';
import { createTestSession } from '../test-support/test-service';
import {
  listQueriedGeonameIds,
  startWikidataService,
  type TestItem,
} from '../test-support/wikidata-service';

const TABOR_ROW = { id: 1, name: 'Mount Tabor' };
const ID_ROW = { tag: 'wkdt', name: 'Q10' };
const LINK_ROW = { tag: 'link', name: 'https://en.wikipedia.org/wiki/Mount_Tabor' };
const TABOR_ITEM = {
  id: 'Q10',
  labels: { en: 'Tabor', he: 'הר תבור', ar: 'جبل الطور' },
  descriptions: { en: 'hill in the Galilee', he: 'הר בגליל' },
  sitelinks: { enwiki: 'Mount Tabor', hewiki: 'הר תבור', arwiki: 'جبل طابور' },
};

async function setUpWikidata(items: TestItem[]) {
  const service = await startWikidataService(items);
  const cacheDirectory = createTemporaryDirectory();

  function buildPlace(names: AlternateNameRow[], rows: DumpRow[] = [TABOR_ROW]) {
    const { session } = createTestSession();
    const enricher = createWikidataEnricher({
      ...service,
      session,
      cache: openTestCache(cacheDirectory),
    });
    return buildTestPlace(createCountryFiles(rows, names), { enrichers: [enricher] });
  }

  return { ...service, buildPlace };
}

function createRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, rowIndex) => ({ id: rowIndex + 1 }));
}

describe('content', () => {
  test('an item supplies the missing names, and a title and description per language', async () => {
    const { buildPlace } = await setUpWikidata([TABOR_ITEM]);

    expect(await buildPlace([ID_ROW])).toMatchObject({
      names: { en: 'Mount Tabor', he: 'הר תבור', ar: 'جبل الطور' },
      texts: {
        en: { wikiTitle: 'Mount Tabor', shortDescription: 'hill in the Galilee' },
        he: { wikiTitle: 'הר תבור', shortDescription: 'הר בגליל', isMachineTranslated: false },
        ar: { wikiTitle: 'جبل طابور', shortDescription: null },
      },
    });
  });

  test('a GeoNames name is kept', async () => {
    const { buildPlace } = await setUpWikidata([TABOR_ITEM]);

    const place = await buildPlace([ID_ROW, { tag: 'he', name: 'התבור' }]);

    expect(place?.names.he).toBe('התבור');
  });

  test('the default label is used only for the language of its script', async () => {
    const { buildPlace } = await setUpWikidata([{ id: 'Q10', labels: { mul: 'הר תבור' } }]);

    const place = await buildPlace([ID_ROW]);

    expect(place?.names).toMatchObject({ he: 'הר תבור', ar: null });
  });

  test('the sitelink count leaves out Cebuano and sites that are not Wikipedias', async () => {
    const sitelinks = {
      enwiki: 'A',
      dewiki: 'A',
      cebwiki: 'A',
      commonswiki: 'A',
      enwikivoyage: 'A',
    };
    const { buildPlace } = await setUpWikidata([{ id: 'Q10', sitelinks }]);

    const place = await buildPlace([ID_ROW]);

    expect(place?.sitelinkCount).toBe(2);
  });
});

describe('finding the item', () => {
  test.each([
    ['its Wikipedia link', TABOR_ITEM, [LINK_ROW]],
    ['its GeoNames id', { ...TABOR_ITEM, geonameId: 1 }, []],
    ['an id that was merged', { ...TABOR_ITEM, id: 'Q11', mergedId: 'Q10' }, [ID_ROW]],
    ['its GeoNames id after a deleted id', { ...TABOR_ITEM, id: 'Q11', geonameId: 1 }, [ID_ROW]],
  ])('a place is resolved through %s', async (_source, item, names) => {
    const { buildPlace } = await setUpWikidata([item]);

    const place = await buildPlace(names);

    expect(place?.names.he).toBe('הר תבור');
  });

  test("a link to another place's article does not give that place's name", async () => {
    const { buildPlace } = await setUpWikidata([TABOR_ITEM]);

    const place = await buildPlace([LINK_ROW], [{ id: 1, name: 'Gate of the Wind' }]);

    expect(place?.names.he).toBeNull();
  });

  test('of several items for one GeoNames id, the one with most articles is used', async () => {
    const botItem = {
      id: 'Q1',
      geonameId: 1,
      labels: { he: 'טבור' },
      sitelinks: { cebwiki: 'Tabor' },
    };
    const { buildPlace } = await setUpWikidata([botItem, { ...TABOR_ITEM, geonameId: 1 }]);

    const place = await buildPlace([]);

    expect(place?.names.he).toBe('הר תבור');
  });

  test('an id that fails its batch does not affect the other places', async () => {
    const { buildPlace } = await setUpWikidata([TABOR_ITEM]);

    const place = await buildPlace(
      [ID_ROW, { id: 2, tag: 'wkdt', name: 'Q999999999' }],
      createRows(2),
    );

    expect(place?.names.he).toBe('הר תבור');
  });
});

describe('requests', () => {
  test('ids are requested 50 at a time', async () => {
    const rows = createRows(120);
    const { buildPlace, requests } = await setUpWikidata(rows.map(({ id }) => ({ id: `Q${id}` })));

    await buildPlace(
      rows.map(({ id }) => ({ id, tag: 'wkdt', name: `Q${id}` })),
      rows,
    );

    const batchSizes = requests.map(({ url }) => url.searchParams.get('ids')?.split('|').length);
    expect(batchSizes).toEqual([50, 50, 20]);
  });

  test.each([
    ['status 500', { status: 500, body: 'java.util.concurrent.TimeoutException' }],
    [
      'a truncated body',
      { body: '{"results": {"bindings": [\njava.util.concurrent.TimeoutException' },
    ],
  ])('a query that times out with %s is halved', async (_symptom, reply) => {
    const { buildPlace, requests, queuedReplies } = await setUpWikidata([]);
    queuedReplies.push(reply);

    await buildPlace([], createRows(250));

    const batchSizes = requests.map((request) => listQueriedGeonameIds(request).length);
    expect(batchSizes).toEqual([200, 100, 100, 50]);
  });

  test('a second build repeats no request, not even for a place without an item', async () => {
    const { buildPlace, requests } = await setUpWikidata([TABOR_ITEM]);
    const firstPlace = await buildPlace([ID_ROW], createRows(2));
    requests.length = 0;

    const secondPlace = await buildPlace([ID_ROW], createRows(2));

    expect(requests).toEqual([]);
    expect(secondPlace).toEqual(firstPlace);
  });

  test('a request is retried after an API error', async () => {
    const { buildPlace, queuedReplies } = await setUpWikidata([TABOR_ITEM]);
    queuedReplies.push({ body: '{"error": {"code": "internal_api_error_DBQueryError"}}' });

    expect(await buildPlace([ID_ROW])).toMatchObject({ names: { he: 'הר תבור' } });
  });

  test.each([
    [
      'an API error',
      '{"error": {"code": "readonly", "info": "Maintenance"}}',
      '"readonly": Maintenance',
    ],
    ['an HTML page', '<html>', 'Cannot read the response'],
  ])(
    '%s with status 200 on every attempt fails the build and is not cached',
    async (_fault, body, expectedMessage) => {
      const { buildPlace, queuedReplies } = await setUpWikidata([TABOR_ITEM]);
      queuedReplies.push(...Array(5).fill({ body }));

      await expect(buildPlace([ID_ROW])).rejects.toThrow(expectedMessage);

      expect(await buildPlace([ID_ROW])).toMatchObject({ names: { he: 'הר תבור' } });
    },
  );
});
