import { type AppStore, createAppStore } from './app-store';
import {
  type AppleSigner,
  createAppleSigner,
  STAND_IN_APPLE_APP,
} from '../../dev/stores/apple-signer';
import { generateCertificateChain } from '../../dev/stores/certificate-chain';

const SIGNED_DATE = Date.parse('2026-05-01T00:00:00Z');

let appStore: AppStore;
let signer: AppleSigner;
let foreignSigner: AppleSigner;

beforeAll(async () => {
  const chain = await generateCertificateChain();
  signer = createAppleSigner(chain);
  foreignSigner = createAppleSigner(await generateCertificateChain());
  appStore = createAppStore({
    ...STAND_IN_APPLE_APP,
    rootCertificates: [chain.rootCertificate],
    enableOnlineChecks: false,
  });
});

describe('verifyPurchase', () => {
  test.each(['Production', 'Sandbox'])('accepts a %s purchase', async (environment) => {
    const transaction = { environment, originalTransactionId: '42', signedDate: SIGNED_DATE };

    expect(await appStore.verifyPurchase(signer.signTransaction(transaction))).toEqual({
      store: 'apple',
      purchaseId: `${environment}:42`,
      status: 'purchased',
      statusAt: new Date(SIGNED_DATE),
    });
  });

  test('rejects a transaction with the signature of another', async () => {
    const [header, payload] = signer.signTransaction().split('.');
    const [, , otherSignature] = signer.signTransaction().split('.');

    expect(await appStore.verifyPurchase(`${header}.${payload}.${otherSignature}`)).toBe(
      'rejected',
    );
  });

  test('rejects a chain from a foreign root', async () => {
    expect(await appStore.verifyPurchase(foreignSigner.signTransaction())).toBe('rejected');
  });

  test.each(['Xcode', 'LocalTesting'])(
    'does not skip the signature for %s',
    async (environment) => {
      const signedTransaction = foreignSigner.signTransaction({ environment });

      expect(await appStore.verifyPurchase(signedTransaction)).toBe('rejected');
    },
  );

  test.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'other_product' }],
    ['a consumable', { type: 'Consumable' }],
    ['no originalTransactionId', { originalTransactionId: undefined }],
  ])('rejects %s', async (_description, transaction) => {
    expect(await appStore.verifyPurchase(signer.signTransaction(transaction))).toBe('rejected');
  });

  test('rejects text that is not a JWS', async () => {
    expect(await appStore.verifyPurchase('not-a-jws')).toBe('rejected');
  });

  test('reports a revoked transaction as refunded', async () => {
    const signedTransaction = signer.signTransaction({ revocationDate: SIGNED_DATE });

    expect(await appStore.verifyPurchase(signedTransaction)).toMatchObject({ status: 'refunded' });
  });
});

describe('verifyNotification', () => {
  test.each([
    ['ONE_TIME_CHARGE', 'purchased'],
    ['REFUND', 'refunded'],
    ['REVOKE', 'refunded'],
    ['REFUND_REVERSED', 'purchased'],
  ])('reports %s as %s', async (notificationType, status) => {
    const signedPayload = signer.signNotification(notificationType, {});

    expect(await appStore.verifyNotification(signedPayload)).toMatchObject({ status });
  });

  test('accepts a sandbox notification, which has no appAppleId', async () => {
    const signedPayload = signer.signNotification('REFUND', { environment: 'Sandbox' });

    expect(await appStore.verifyNotification(signedPayload)).toMatchObject({ status: 'refunded' });
  });

  test.each([
    ['TEST', undefined],
    ['REFUND_DECLINED', {}],
    ['REFUND', { productId: 'other_product' }],
  ])('ignores %s with transaction %j', async (notificationType, transaction) => {
    const signedPayload = signer.signNotification(notificationType, transaction);

    expect(await appStore.verifyNotification(signedPayload)).toBe('ignored');
  });
});
