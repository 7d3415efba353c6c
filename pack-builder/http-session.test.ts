import { createTestSession, type Reply, startTestService } from './test-support/test-service';

async function setUpRequest(queuedReplies: Reply[], requestIntervalMs = 0) {
  const service = await startTestService(() => ({ body: 'done' }));
  service.queuedReplies.push(...queuedReplies);
  const { session, delaysMs } = createTestSession(requestIntervalMs);
  const getText = () => session.sendRequest({ url: service.url }, (response) => response.text());
  return { getText, delaysMs, requests: service.requests };
}

test('consecutive requests are separated by the request interval', async () => {
  const { getText, delaysMs } = await setUpRequest([], 300);

  await getText();
  await getText();

  expect(delaysMs).toEqual([0, 300]);
});

test.each([
  ['its Retry-After', { 'Retry-After': '7' }, 7000],
  [
    'no delay when its Retry-After date has passed',
    { 'Retry-After': 'Wed, 01 Jan 2020 00:00:00 GMT' },
    0,
  ],
  ['a minute without Retry-After', {}, 60_000],
])('status 429 is retried after %s', async (_delay, headers, expectedDelayMs) => {
  const { getText, delaysMs } = await setUpRequest([{ status: 429, headers }]);

  await getText();

  expect(delaysMs).toEqual([0, expectedDelayMs]);
});

test('a Retry-After of a day fails instead of waiting', async () => {
  const { getText } = await setUpRequest([{ status: 429, headers: { 'Retry-After': '86400' } }]);

  await expect(getText()).rejects.toThrow('HTTP status 429');
});

test('a persistent server error fails after exponential backoff', async () => {
  const { getText, delaysMs } = await setUpRequest(Array(5).fill({ status: 503 }));

  await expect(getText()).rejects.toThrow('HTTP status 503');
  expect(delaysMs).toEqual([0, 1000, 2000, 4000, 8000]);
});

test('an interrupted response is requested again', async () => {
  const { getText } = await setUpRequest([{ body: 'do', isInterrupted: true }]);

  expect(await getText()).toBe('done');
});

test('a client error fails without a retry', async () => {
  const { getText, requests } = await setUpRequest([{ status: 403, body: 'Blocked' }]);

  await expect(getText()).rejects.toThrow('HTTP status 403 Blocked');
  expect(requests).toHaveLength(1);
});
