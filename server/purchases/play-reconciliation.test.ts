import { createPlayError } from '../../dev/stores/stand-in-play-api';
import { createStandInToken } from '../../dev/stores/stand-in-token';
import { waitUntil } from '../../test/support/wait-until';
import {
  createTestBackend,
  type TestBackend,
  type TestInstance,
} from '../test-support/test-backend';

const TOKEN = createStandInToken();

let backend: TestBackend;
let instance: TestInstance;

beforeEach(async () => {
  backend = await createTestBackend();
  instance = await backend.startInstance();
});

afterEach(() => backend?.destroyBackend());

/** Lets a second instance complete at least one scheduled reconciliation. */
async function runReconciliation(): Promise<void> {
  const listRefunds = jest.spyOn(backend.stores.google, 'listRefunds');
  const otherInstance = await backend.startInstance({ playReconciliationIntervalMs: 10 });
  await waitUntil(() => listRefunds.mock.calls.length > 0);
  await otherInstance.stopInstance();
}

async function buyDuringAcknowledgementOutage(token = TOKEN) {
  backend.playApi.failures.set('acknowledge', createPlayError(500, 'backendError'));
  const response = await instance.submitProof('google', token);
  backend.playApi.failures.delete('acknowledge');
  return response.body;
}

test('a recorded purchase is acknowledged', async () => {
  await instance.submitProof('google', TOKEN);

  expect(backend.playApi.getPurchase(TOKEN).isAcknowledged).toBe(true);
});

test('a failed acknowledgement still unlocks', async () => {
  expect(await buyDuringAcknowledgementOutage()).toMatchObject({ status: 'purchased' });
});

test('another instance retries a failed acknowledgement', async () => {
  await buyDuringAcknowledgementOutage();

  await runReconciliation();

  expect(backend.playApi.getPurchase(TOKEN).isAcknowledged).toBe(true);
});

test('a token that cannot be verified does not block the next acknowledgement', async () => {
  const [failingToken, nextToken] = [`${TOKEN}-1`, `${TOKEN}-2`];
  await buyDuringAcknowledgementOutage(failingToken);
  await buyDuringAcknowledgementOutage(nextToken);
  const { verifyPurchase } = backend.stores.google;
  backend.stores.google.verifyPurchase = (token) =>
    token === failingToken ? Promise.reject(new Error('HTTP 500')) : verifyPurchase(token);

  await runReconciliation();

  expect(backend.playApi.getPurchase(nextToken).isAcknowledged).toBe(true);
});

test('the stored Play token is deleted when the app has acknowledged the purchase', async () => {
  await buyDuringAcknowledgementOutage();
  backend.playApi.getPurchase(TOKEN).isAcknowledged = true;

  await runReconciliation();

  expect(await backend.listRows()).toMatchObject([{ unacknowledged_play_token: null }]);
});

test('a voided purchase revokes its token', async () => {
  const { entitlementToken } = (await instance.submitProof('google', TOKEN)).body;
  backend.playApi.getPurchase(TOKEN).isVoided = true;

  await runReconciliation();

  expect((await instance.checkEntitlement(entitlementToken)).body).toEqual({ status: 'refunded' });
});

test('a voided purchase stays refunded while Play still reports it as purchased', async () => {
  backend.playApi.getPurchase(TOKEN).isVoided = true;
  await runReconciliation();

  expect((await instance.submitProof('google', TOKEN)).body).toEqual({ status: 'refunded' });
});

test('refunds are imported when the acknowledgement step fails', async () => {
  const { entitlementToken } = await buyDuringAcknowledgementOutage();
  backend.playApi.failures.set('get', createPlayError(500, 'backendError'));
  backend.playApi.getPurchase(TOKEN).isVoided = true;

  await runReconciliation();

  expect((await instance.checkEntitlement(entitlementToken)).body).toEqual({ status: 'refunded' });
});
