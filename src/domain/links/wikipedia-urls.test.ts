import {
  createArticleUrl,
  createSearchUrl,
  createSummaryUrl,
  isArticleUrl,
} from './wikipedia-urls';

const ENCODED_TITLES = [
  ['Mount Tabor', 'Mount_Tabor'],
  ['Biel/Bienne', 'Biel%2FBienne'],
  ['Tower #2?', 'Tower_%232%3F'],
  [`Be'er "Old"`, `Be'er_%22Old%22`],
  ['100% & $& +', '100%25_%26_%24%26_%2B'],
  ['עכו', '%D7%A2%D7%9B%D7%95'],
];

test.each(ENCODED_TITLES)('the summary of %j is one path segment', (title, encodedTitle) => {
  expect(createSummaryUrl('https://{language}.wikipedia.org', { language: 'he', title })).toBe(
    `https://he.wikipedia.org/api/rest_v1/page/summary/${encodedTitle}`,
  );
});

test.each(ENCODED_TITLES)('the article %j is one path segment', (title, encodedTitle) => {
  expect(createArticleUrl({ language: 'en', title })).toBe(
    `https://en.wikipedia.org/wiki/${encodedTitle}`,
  );
});

test.each(ENCODED_TITLES)('a search for %j keeps the whole name', (name) => {
  expect(new URL(createSearchUrl('en', name)).searchParams.get('search')).toBe(name);
});

test.each([
  'https://en.wikipedia.org/wiki/Acre,_Israel',
  'https://he.m.wikipedia.org/wiki/%D7%A2%D7%9B%D7%95_(%D7%A2%D7%99%D7%A8)',
])('%s is an article URL', (url) => {
  expect(isArticleUrl(url)).toBe(true);
});

test.each([
  'http://en.wikipedia.org/wiki/Acre',
  'https://en.wikipedia.org.example.com/wiki/Acre',
  'https://en.wikipedia.org@example.com/wiki/Acre',
  'https://example.com/https://en.wikipedia.org/wiki/Acre',
  'tel:5550100',
])('%s is not an article URL', (url) => {
  expect(isArticleUrl(url)).toBe(false);
});
