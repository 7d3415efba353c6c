import { fetch } from 'expo/fetch';

import { createExpoHttpClient } from './expo-http-client';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

const url = 'https://packs.example.com/catalog.json';

/** Each entry of `chunks` is the outcome of one read of the body stream. */
function mockResponse(status: number, chunks: (number[] | Error)[]): void {
  async function readChunk() {
    const chunk = chunks.shift();
    if (chunk instanceof Error) {
      throw chunk;
    }
    return chunk ? { done: false, value: Uint8Array.from(chunk) } : { done: true };
  }
  jest.mocked(fetch).mockResolvedValue({
    status,
    headers: new Headers({ 'retry-after': '30' }),
    body: { getReader: () => ({ read: readChunk }) },
  } as never);
}

test('the chunks of a body are joined, and each reports progress', async () => {
  mockResponse(200, [[1, 2], [3]]);
  const onProgress = jest.fn();

  const response = await createExpoHttpClient().getResource({ url, onProgress });

  expect([...response.body]).toEqual([1, 2, 3]);
  expect(onProgress).toHaveBeenCalledTimes(2);
});

test('an error status resolves, with its headers', async () => {
  mockResponse(429, []);

  const response = await createExpoHttpClient().getResource({ url });

  expect([response.status, response.getHeader('Retry-After')]).toEqual([429, '30']);
});

test('a connection that drops in the body rejects instead of giving a truncated body', async () => {
  mockResponse(200, [[1, 2], new Error('unexpected end of stream')]);

  await expect(createExpoHttpClient().getResource({ url })).rejects.toThrow('unexpected end');
});

test('postJson sends JSON with the headers and signal of the request, and no cookie', async () => {
  mockResponse(200, []);
  const { signal } = new AbortController();

  await createExpoHttpClient().postJson({
    url,
    signal,
    headers: { Accept: 'text/plain' },
    body: { id: 1 },
  });

  expect(fetch).toHaveBeenLastCalledWith(url, {
    method: 'POST',
    headers: { Accept: 'text/plain', 'Content-Type': 'application/json' },
    body: '{"id":1}',
    signal,
    credentials: 'omit',
  });
});
