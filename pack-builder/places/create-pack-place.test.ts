import { buildTestPlace, createCountryFiles } from '../test-support/test-packs';

function buildLinkedPlace(urls: string[]) {
  const links = urls.map((url) => ({ tag: 'link', name: url }));
  return buildTestPlace(createCountryFiles([{ id: 1 }], links));
}

test.each([
  ['https://en.wikipedia.org/wiki/Z%C3%BCrich_%28city%29', 'Zürich (city)'],
  ['http://en.m.wikipedia.org/wiki/Biel/Bienne', 'Biel/Bienne'],
  ['https://en.wikipedia.org/wiki/100%_Hill', '100% Hill'],
  ['https://en.wikipedia.org/wiki/List_of_castles#Bern', null],
  ['https://example.org/wiki/Bern', null],
])('the link %s gives the English title %s', async (url, expectedTitle) => {
  const place = await buildLinkedPlace([url]);

  expect(place?.texts.en.wikiTitle).toBe(expectedTitle);
});

test('each language has its own Wikipedia title', async () => {
  const place = await buildLinkedPlace([
    'https://en.wikipedia.org/wiki/Haifa',
    'https://he.wikipedia.org/wiki/%D7%97%D7%99%D7%A4%D7%94',
  ]);

  expect(place?.texts).toMatchObject({
    en: { wikiTitle: 'Haifa' },
    he: { wikiTitle: 'חיפה' },
    ar: { wikiTitle: null },
  });
});

test('the sitelink count is the number of linked Wikipedia editions', async () => {
  const place = await buildLinkedPlace([
    'https://en.wikipedia.org/wiki/Bern',
    'https://en.wikipedia.org/wiki/Berne',
    'https://de.wikipedia.org/wiki/Bern',
  ]);

  expect(place?.sitelinkCount).toBe(2);
});
