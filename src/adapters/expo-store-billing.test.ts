import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

import { createExpoStoreBilling } from './expo-store-billing';

const IS_IOS = Platform.OS === 'ios';
const EXPECTED_PROOF = { store: IS_IOS ? 'apple' : 'google', purchaseToken: 'store-token' };

let events: EventEmitter;
let nativeModule: ReturnType<typeof createNativeModule>;
let transactionCount = 0;

/** Mirrors ExpoIapModule.swift and ExpoIapModule.kt. expo-iap's own JavaScript runs on top of it. */
function createNativeModule() {
  const product = { id: 'full_unlock', platform: Platform.OS, displayPrice: '₪19.90' };
  return {
    addListener: jest.fn((eventName, listener) => {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    }),
    initConnection: jest.fn().mockResolvedValue(true),
    fetchProducts: jest.fn().mockResolvedValue([product]),
    requestPurchase: jest.fn(),
    getAvailableItems: jest.fn().mockResolvedValue([]),
    syncIOS: jest.fn().mockResolvedValue(true),
    finishTransaction: jest.fn(),
    acknowledgePurchaseAndroid: jest.fn(),
  };
}

function createPurchase(overrides = {}) {
  const id = String(++transactionCount);
  return {
    ...EXPECTED_PROOF,
    id,
    transactionId: id,
    productId: 'full_unlock',
    purchaseState: 'purchased',
    transactionDate: 0,
    quantity: 1,
    isAutoRenewing: false,
    ...overrides,
  };
}

function createNativeError(code: string): Error {
  return Object.assign(new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code })}`), { code });
}

/** The request resolves with no purchase, and the outcome follows as events. */
function answerRequestWithEvents(eventName: string, ...payloads: object[]) {
  nativeModule.requestPurchase.mockImplementation(async () => {
    setTimeout(() => payloads.forEach((payload) => events.emit(eventName, payload)));
    return IS_IOS ? null : [];
  });
}

beforeEach(() => {
  events = new EventEmitter();
  // expo-iap caches the module object, so each test replaces its methods.
  nativeModule = Object.assign(nativeModule ?? {}, createNativeModule());
  jest
    .spyOn(jest.requireMock('expo-modules-core'), 'requireNativeModule')
    .mockReturnValue(nativeModule);
});

afterEach(() => jest.useRealTimers());

test('creating the adapter makes no native call', () => {
  createExpoStoreBilling();

  Object.values(nativeModule).forEach((method) => expect(method).not.toHaveBeenCalled());
});

describe('getPrice', () => {
  test("returns the store's localized price", async () => {
    expect(await createExpoStoreBilling().getPrice()).toBe('₪19.90');
  });

  test('rejects when the store does not list the product', async () => {
    nativeModule.fetchProducts.mockResolvedValue([]);

    await expect(createExpoStoreBilling().getPrice()).rejects.toThrow('full_unlock');
  });
});

describe('the connection', () => {
  test('is shared by concurrent calls', async () => {
    const billing = createExpoStoreBilling();

    await Promise.all([billing.getPrice(), billing.listOwnedTransactions()]);

    expect(nativeModule.initConnection).toHaveBeenCalledTimes(1);
  });

  test.each(['initConnection', 'fetchProducts'] as const)(
    'reopens after %s fails',
    async (name) => {
      const billing = createExpoStoreBilling();
      nativeModule[name].mockRejectedValueOnce(createNativeError('service-disconnected'));
      await billing.getPrice().catch(() => undefined);

      await billing.getPrice();

      expect(nativeModule.initConnection).toHaveBeenCalledTimes(2);
    },
  );
});

test.each([
  ['getPrice', 'initConnection'],
  ['getPrice', 'fetchProducts'],
  ['listOwnedTransactions', 'getAvailableItems'],
] as const)('%s times out when %s never settles', async (methodName, nativeMethodName) => {
  jest.useFakeTimers();
  nativeModule[nativeMethodName].mockReturnValue(new Promise(() => undefined));

  const result = createExpoStoreBilling()
    [methodName]()
    .catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(await result).toMatchObject({ name: 'TimeoutError' });
});

describe('requestPayment', () => {
  test("returns the unlock's transaction from the purchase events", async () => {
    const otherPurchase = createPurchase({ productId: 'other', purchaseToken: 'other-token' });
    answerRequestWithEvents('purchase-updated', otherPurchase, createPurchase());

    expect(await createExpoStoreBilling().requestPayment()).toMatchObject({
      status: 'accepted',
      transaction: { proof: EXPECTED_PROOF, isPending: false },
    });
  });

  test('returns a transaction that arrives only as the result', async () => {
    nativeModule.requestPurchase.mockResolvedValue(IS_IOS ? createPurchase() : [createPurchase()]);

    expect(await createExpoStoreBilling().requestPayment()).toMatchObject({ status: 'accepted' });
  });

  test('has no timeout while the payment sheet is open', async () => {
    jest.useFakeTimers();
    nativeModule.requestPurchase.mockReturnValue(new Promise(() => undefined));
    const payment = createExpoStoreBilling().requestPayment();

    await jest.advanceTimersByTimeAsync(600_000);
    events.emit('purchase-updated', createPurchase());

    expect(await payment).toMatchObject({ status: 'accepted' });
  });

  test('marks a pending purchase', async () => {
    answerRequestWithEvents('purchase-updated', createPurchase({ purchaseState: 'pending' }));

    expect(await createExpoStoreBilling().requestPayment()).toMatchObject({
      transaction: { isPending: true },
    });
  });

  describe.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'deferred'],
    ['pending', 'pending'],
    ['already-owned', 'alreadyOwned'],
    ['billing-unavailable', 'declined'],
  ])('maps the code %s to %s', (code, status) => {
    test('from an error event', async () => {
      answerRequestWithEvents('purchase-error', { code });

      expect(await createExpoStoreBilling().requestPayment()).toEqual({ status });
    });

    test('from a rejection', async () => {
      nativeModule.requestPurchase.mockRejectedValue(createNativeError(code));

      expect(await createExpoStoreBilling().requestPayment()).toEqual({ status });
    });
  });

  test('rejects on a network error, and removes its listeners', async () => {
    answerRequestWithEvents('purchase-error', { code: 'network-error' });

    await expect(createExpoStoreBilling().requestPayment()).rejects.toEqual({
      code: 'network-error',
    });
    expect(events.eventNames()).toEqual([]);
  });
});

test('listOwnedTransactions omits other products', async () => {
  const purchases = [createPurchase({ productId: 'other' }), createPurchase()];
  nativeModule.getAvailableItems.mockResolvedValue(purchases);

  expect(await createExpoStoreBilling().listOwnedTransactions()).toMatchObject([
    { proof: EXPECTED_PROOF },
  ]);
});

test('finishing a transaction does not consume it', async () => {
  const purchase = createPurchase();
  nativeModule.getAvailableItems.mockResolvedValue([purchase]);
  const [transaction] = await createExpoStoreBilling().listOwnedTransactions();

  await transaction.finishTransaction();

  if (IS_IOS) {
    expect(nativeModule.finishTransaction).toHaveBeenCalledWith(purchase, false);
  } else {
    expect(nativeModule.acknowledgePurchaseAndroid).toHaveBeenCalledWith('store-token');
  }
});

test('syncTransactions reports a dismissed sign-in, which only iOS shows', async () => {
  nativeModule.syncIOS.mockRejectedValue(createNativeError('user-cancelled'));

  expect(await createExpoStoreBilling().syncTransactions()).toBe(IS_IOS ? 'cancelled' : 'synced');
});

test('watchTransactions receives what the store delivers while it connects', () => {
  const listener = jest.fn();
  nativeModule.initConnection.mockImplementation(async () =>
    events.emit('purchase-updated', createPurchase()),
  );

  createExpoStoreBilling().watchTransactions(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
