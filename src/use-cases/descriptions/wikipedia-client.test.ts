import { createWikipediaClient } from './wikipedia-client';
import {
  createDescriptionFixture,
  type DescriptionFixture,
} from '../../../test/support/description-fixture';
import { createSummaryReply } from '../../../test/support/wikipedia-server';

let fixture: DescriptionFixture;

beforeEach(async () => {
  fixture = await createDescriptionFixture();
});

afterEach(async () => {
  jest.useRealTimers();
  await fixture.closeFixture();
});

function fetchSummary(title = 'Tabor') {
  return fixture.sources.wikipediaClient.fetchSummary({ language: 'en', title });
}

test('the User-Agent names the app, its version and a contact', async () => {
  await fetchSummary();

  expect(fixture.server.requests[0].headers['user-agent']).toBe(
    'CameraPlaceLabeler/1.2.3 (https://example.org; team@example.org)',
  );
});

test('a contact with a line break and an accent stays one header value', async () => {
  const configuration = { ...fixture.services.configuration, contact: 'é@example.org\n' };
  const client = createWikipediaClient({ ...fixture.services, configuration });

  await client.fetchSummary({ language: 'en', title: 'Tabor' });

  expect(fixture.server.requests[0].headers['user-agent']).toContain('(%C3%A9@example.org%0A)');
});

test('a title with quotes, a slash, # and ? arrives intact', async () => {
  await fetchSummary(`Be'er "A/B" #1?`);

  expect(fixture.server.requests[0].articleKey).toBe(`en:Be'er_"A/B"_#1?`);
});

test.each([
  ['a 404', { status: 404, body: 'Not JSON' }, 'missing'],
  [
    'a disambiguation page',
    createSummaryReply({ type: 'disambiguation', extract: 'A' }),
    'missing',
  ],
  ['a page of type no-extract', createSummaryReply({ type: 'no-extract' }), 'missing'],
  ['a blank extract', createSummaryReply({ extract: ' \n' }), 'missing'],
  ['the HTML of a captive portal', { body: '<html>Sign in</html>' }, 'failed'],
  ['truncated JSON', { body: '{"type":"standard","extr' }, 'failed'],
  ['JSON of another shape', { body: 'null' }, 'failed'],
  ['a 403', { status: 403, body: 'Forbidden' }, 'failed'],
  ['a 503', { status: 503 }, 'failed'],
])('%s gives no extract', async (_description, reply, expectedStatus) => {
  fixture.server.setReply('en:Tabor', reply);

  expect(await fetchSummary()).toEqual({ status: expectedStatus });
});

test.each([
  [{ mobile: { page: 'https://en.m.wikipedia.org/wiki/M' } }, 'https://en.m.wikipedia.org/wiki/M'],
  [{ desktop: { page: 'https://en.wikipedia.org/wiki/D' } }, 'https://en.wikipedia.org/wiki/D'],
  [{ mobile: { page: 'https://example.com/wiki/M' } }, 'https://en.wikipedia.org/wiki/Tabor'],
  [undefined, 'https://en.wikipedia.org/wiki/Tabor'],
])('with content_urls %j the article is %s', async (links, expectedUrl) => {
  fixture.server.setReply('en:Tabor', createSummaryReply({ extract: 'Hill', content_urls: links }));

  expect(await fetchSummary()).toEqual({ status: 'found', extract: 'Hill', url: expectedUrl });
});

test('a stalled request counts as offline at 8 s, and not before', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  fixture.server.setReply('en:Tabor', 'stall');
  const recordResult = jest.fn();
  void fetchSummary().then(recordResult);
  await fixture.server.waitForRequest();

  await jest.advanceTimersByTimeAsync(7999);
  expect(recordResult).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(recordResult).toHaveBeenCalledWith({ status: 'offline' });
});

test.each([
  [{ 'Retry-After': '120' }, 120_000],
  [{ 'Retry-After': 'Fri, 08 Jan 2027 12:00:30 GMT' }, 30_000],
  [{ 'Retry-After': '0' }, 5000],
  [{ 'Retry-After': 'soon' }, 60_000],
  [{}, 60_000],
])('a 429 with headers %j asks for a delay of %d ms', async (headers, retryDelayMs) => {
  fixture.server.setReply('en:Tabor', { status: 429, headers });

  expect(await fetchSummary()).toEqual({ status: 'rateLimited', retryDelayMs });
});

test('no article is requested until Retry-After has passed', async () => {
  fixture.server.setReply('en:Tabor', { status: 429, headers: { 'Retry-After': '30' } });
  await fetchSummary();

  fixture.advanceClock(29_999);
  await fetchSummary('Early');
  fixture.advanceClock(1);
  await fetchSummary('Due');

  expect(fixture.server.requests.map(({ articleKey }) => articleKey)).toEqual([
    'en:Tabor',
    'en:Due',
  ]);
});
