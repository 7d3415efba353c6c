import type { WikipediaArticle } from '@/domain/links/wikipedia-urls';

import { getDescription } from './get-description';
import {
  createDescriptionFixture,
  type DescriptionFixture,
} from '../../../test/support/description-fixture';
import { createSummaryReply } from '../../../test/support/wikipedia-server';

const DAY_MS = 86_400_000;
const ENGLISH_ARTICLE: WikipediaArticle = { language: 'en', title: 'Tabor' };
const HEBREW_ARTICLE: WikipediaArticle = { language: 'he', title: 'תבור' };

let fixture: DescriptionFixture;

beforeEach(async () => {
  fixture = await createDescriptionFixture();
  fixture.server.setReply('en:Tabor', createSummaryReply({ extract: 'A hill.' }));
});

afterEach(() => fixture.closeFixture());

function requestDescription({ articles = [ENGLISH_ARTICLE], isOnline = true } = {}) {
  return getDescription(fixture.sources, { articles, isOnline });
}

test('the first article is used when it exists', async () => {
  fixture.server.setReply('he:תבור', createSummaryReply({ extract: 'הר.' }));

  const result = await requestDescription({ articles: [HEBREW_ARTICLE, ENGLISH_ARTICLE] });

  expect(result).toMatchObject({ description: { language: 'he', extract: 'הר.' } });
});

test('the next article is used when the first does not exist', async () => {
  const result = await requestDescription({ articles: [HEBREW_ARTICLE, ENGLISH_ARTICLE] });

  expect(result).toMatchObject({ description: { language: 'en', extract: 'A hill.' } });
});

test('a place without an article has no description, offline too', async () => {
  expect(await requestDescription({ articles: [], isOnline: false })).toEqual({
    status: 'missing',
  });
});

test('offline, nothing is requested', async () => {
  expect(await requestDescription({ isOnline: false })).toEqual({ status: 'offline' });
  expect(fixture.server.requests).toHaveLength(0);
});

test.each([
  [29, 'A hill.'],
  [31, 'Revised.'],
])('after %d days the text is "%s"', async (dayCount, expectedExtract) => {
  await requestDescription();
  fixture.server.setReply('en:Tabor', createSummaryReply({ extract: 'Revised.' }));
  fixture.advanceClock(dayCount * DAY_MS);

  expect(await requestDescription()).toMatchObject({ description: { extract: expectedExtract } });
});

test.each([429, 500])('an old cached text serves when Wikipedia answers %d', async (status) => {
  await requestDescription();
  fixture.server.setReply('en:Tabor', { status });
  fixture.advanceClock(365 * DAY_MS);

  expect(await requestDescription()).toMatchObject({ description: { extract: 'A hill.' } });
});

test('offline, a cached text in the second language serves', async () => {
  await requestDescription();

  const articles = [HEBREW_ARTICLE, ENGLISH_ARTICLE];
  const result = await requestDescription({ articles, isOnline: false });

  expect(result).toMatchObject({ description: { extract: 'A hill.' } });
});

test('a text that cannot be cached is still returned', async () => {
  await fixture.connection.executeScript('PRAGMA query_only = ON');

  expect(await requestDescription()).toMatchObject({ description: { extract: 'A hill.' } });
});
