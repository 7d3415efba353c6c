import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createNodeHttpClient } from '../../dev/node/node-http-client';
import { createTemporaryDirectory } from '../../test/support/temporary-directory';
import { createTestBackend, type TestBackend } from '../test-support/test-backend';

const PACK_FILE_NAME = 'IL-0123abcd.sqlite';

let backend: TestBackend;
let serverUrl: string;
let packDirectory: string;

beforeAll(async () => {
  const parentDirectory = createTemporaryDirectory({
    [`.packs/${PACK_FILE_NAME}`]: '0123456789',
    '.packs/catalog.json': '{"packs":[]}',
    '.packs/service-account.json': 'secret',
    'XX-00.sqlite': 'secret',
  });
  packDirectory = path.join(parentDirectory, '.packs');
  backend = await createTestBackend();
  serverUrl = (await backend.startInstance({ packDirectory })).url;
});

afterAll(() => backend?.destroyBackend());

async function getFile(fileName: string, headers?: Record<string, string>) {
  const url = `${serverUrl}/packs/${fileName}`;
  const response = await createNodeHttpClient().getResource({ url, headers });
  return { ...response, text: Buffer.from(response.body).toString() };
}

test('a pack is served as immutable for a year', async () => {
  const response = await getFile(PACK_FILE_NAME);

  expect(response.text).toBe('0123456789');
  expect(response.getHeader('cache-control')).toBe('public, max-age=31536000, immutable');
});

test('the catalog must be revalidated', async () => {
  const response = await getFile('catalog.json');

  expect(response.text).toBe('{"packs":[]}');
  expect(response.getHeader('cache-control')).toBe('no-cache');
});

test.each([PACK_FILE_NAME, 'catalog.json'])('%s answers its ETag with 304', async (fileName) => {
  const entityTag = (await getFile(fileName)).getHeader('etag') ?? '';

  expect((await getFile(fileName, { 'if-none-match': entityTag })).status).toBe(304);
});

test('a range request returns the rest of a pack', async () => {
  const response = await getFile(PACK_FILE_NAME, { range: 'bytes=8-' });

  expect([response.status, response.text]).toEqual([206, '89']);
});

test('a range beyond the end is answered with 416', async () => {
  expect((await getFile(PACK_FILE_NAME, { range: 'bytes=50-' })).status).toBe(416);
});

test('the 404 of a missing pack is not marked immutable', async () => {
  const response = await getFile('IL-ffff.sqlite');

  expect([response.status, response.getHeader('cache-control')]).toEqual([404, null]);
});

test.each(['service-account.json', '..%2FXX-00.sqlite', ''])('"%s" is not served', async (name) => {
  expect((await getFile(name)).status).toBe(404);
});

test.each([PACK_FILE_NAME, 'catalog.json'])('%s has no rate limit', async (fileName) => {
  const instance = await backend.startInstance({ packDirectory, rateLimitPerMinute: 1 });
  const request = { url: `${instance.url}/packs/${fileName}` };
  await createNodeHttpClient().getResource(request);

  expect((await createNodeHttpClient().getResource(request)).status).toBe(200);
});

test('closing the server completes a download in progress, then ends its connection', async () => {
  // This exceeds the socket buffers, so the download is in progress until its body is read.
  const sizeBytes = 32_000_000;
  await writeFile(path.join(packDirectory, 'US-00.sqlite'), Buffer.alloc(sizeBytes));
  const instance = await backend.startInstance({ packDirectory });
  const response = await fetch(`${instance.url}/packs/US-00.sqlite`);

  const [, body] = await Promise.all([instance.stopInstance(), response.arrayBuffer()]);

  expect(body.byteLength).toBe(sizeBytes);
});
