import type { PlayStore } from './play-store';
import { StoreUnavailableError } from './store-unavailable-error';
import { createPlayError, type StandInPlayApi } from '../../dev/stores/stand-in-play-api';
import { startStandInStores } from '../../dev/stores/stand-in-stores';
import { createStandInToken } from '../../dev/stores/stand-in-token';

const TOKEN = createStandInToken();

let playStore: PlayStore;
let playApi: StandInPlayApi;

beforeEach(async () => {
  const standIns = await startStandInStores();
  playStore = standIns.stores.google;
  playApi = standIns.playApi;
});

afterEach(() => playApi.stopApi());

test("accepts a paid purchase, also a license tester's", async () => {
  expect(await playStore.verifyPurchase(TOKEN)).toMatchObject({
    store: 'google',
    purchaseId: TOKEN,
    status: 'purchased',
  });
});

test.each(['forged', '..'])('rejects the unknown token "%s"', async (token) => {
  expect(await playStore.verifyPurchase(token)).toBe('rejected');
});

test.each([
  ['another app', { packageName: 'com.example.other' }],
  ['another product', { productId: 'other_product' }],
])('rejects a purchase of %s', async (_description, fields) => {
  Object.assign(playApi.getPurchase(TOKEN), fields);

  expect(await playStore.verifyPurchase(TOKEN)).toBe('rejected');
});

test('reports a pending purchase as pending', async () => {
  playApi.getPurchase(TOKEN).purchaseState = 'PENDING';

  expect(await playStore.verifyPurchase(TOKEN)).toBe('pending');
});

test('reports a cancelled purchase as refunded', async () => {
  playApi.getPurchase(TOKEN).purchaseState = 'CANCELLED';

  expect(await playStore.verifyPurchase(TOKEN)).toMatchObject({ status: 'refunded' });
});

test('sends URL syntax in a token as text', async () => {
  const token = `${TOKEN}/../other?query#fragment`;
  playApi.getPurchase(token).purchaseState = 'PENDING';

  expect(await playStore.verifyPurchase(token)).toBe('pending');
});

test.each([
  ['a server error', createPlayError(503, 'backendError')],
  ['refused credentials', createPlayError(401, 'permissionDenied')],
  ['an exhausted quota', createPlayError(429, 'rateLimitExceeded')],
  ['a misconfigured packageName', createPlayError(404, 'applicationNotFound')],
  ["a proxy's 404 page", { status: 404, body: '<html></html>' }],
  ["a proxy's 200 page", { status: 200, body: '<html></html>' }],
])('reports %s as an outage', async (_description, failure) => {
  playApi.failures.set('get', failure);

  await expect(playStore.verifyPurchase(TOKEN)).rejects.toThrow(StoreUnavailableError);
});

test('reports a refused connection as an outage', async () => {
  await playApi.stopApi();

  await expect(playStore.verifyPurchase(TOKEN)).rejects.toThrow(StoreUnavailableError);
});

test('lists the refunds of every page', async () => {
  const tokens = Array.from({ length: 5 }, createStandInToken);
  for (const token of tokens) {
    playApi.getPurchase(token).isVoided = true;
  }

  const reports = await playStore.listRefunds();

  expect(reports.map((report) => report.purchaseId)).toEqual(tokens);
});
