import { UNLOCK_PRODUCT_ID } from '@camera-place-labeler/contracts/purchase-api';
import * as Iap from 'expo-iap';
import * as v from 'valibot';

import { runWithTimeout } from '@/services/run-with-timeout';
import type { PaymentResult, StoreBilling, StoreTransaction } from '@/services/store-billing';

const STORE_TIMEOUT_MS = 30_000;

/** Any other code means that the store could not be reached. */
const PAYMENT_RESULTS_BY_ERROR_CODE: Partial<Record<string, PaymentResult>> = {
  [Iap.ErrorCode.UserCancelled]: { status: 'cancelled' },
  [Iap.ErrorCode.DeferredPayment]: { status: 'deferred' },
  [Iap.ErrorCode.Pending]: { status: 'pending' },
  [Iap.ErrorCode.AlreadyOwned]: { status: 'alreadyOwned' },
  [Iap.ErrorCode.DuplicatePurchase]: { status: 'alreadyOwned' },
  [Iap.ErrorCode.BillingUnavailable]: { status: 'declined' },
  [Iap.ErrorCode.IapNotAvailable]: { status: 'declined' },
  [Iap.ErrorCode.ItemUnavailable]: { status: 'declined' },
  [Iap.ErrorCode.PurchaseError]: { status: 'declined' },
  [Iap.ErrorCode.UserError]: { status: 'declined' },
};

// An error event is a plain object, and a rejection is an Error; both have `code`.
const storeErrorSchema = v.object({ code: v.string() });

function convertPaymentError(error: unknown): PaymentResult {
  const result = v.is(storeErrorSchema, error) && PAYMENT_RESULTS_BY_ERROR_CODE[error.code];
  if (!result) {
    throw error;
  }
  return result;
}

function isUnlockPurchase(purchase: Iap.Purchase): boolean {
  return purchase.productId === UNLOCK_PRODUCT_ID;
}

function convertPurchase(purchase: Iap.Purchase): StoreTransaction {
  const { store, purchaseToken } = purchase;
  if ((store !== 'apple' && store !== 'google') || !purchaseToken) {
    throw new Error(`Expected an Apple or Google purchaseToken, received none from "${store}"`);
  }
  return {
    proof: { store, purchaseToken },
    isPending: purchase.purchaseState === 'pending',
    finishTransaction: () => Iap.finishTransaction({ purchase, isConsumable: false }),
  };
}

/** Bounds a call that shows no prompt. One that never settled would block every later recovery. */
function runNonInteractiveCall<Result>(operation: () => Promise<Result>): Promise<Result> {
  return runWithTimeout(operation, { timeoutMs: STORE_TIMEOUT_MS });
}

async function getPrice(): Promise<string> {
  const products = await Iap.fetchProducts({ skus: [UNLOCK_PRODUCT_ID], type: 'in-app' });
  const displayPrice = products?.[0]?.displayPrice;
  if (!displayPrice) {
    throw new Error(`The store has no price for productId "${UNLOCK_PRODUCT_ID}"`);
  }
  return displayPrice;
}

async function requestPayment(): Promise<PaymentResult> {
  const subscriptions: { remove: () => void }[] = [];
  try {
    const purchase = await new Promise<Iap.Purchase>((resolve, reject) => {
      function receivePurchase(candidate: Iap.Purchase) {
        if (isUnlockPurchase(candidate)) {
          resolve(candidate);
        }
      }
      subscriptions.push(
        Iap.purchaseUpdatedListener(receivePurchase),
        Iap.purchaseErrorListener(reject),
      );
      // On iOS the listener skips a transaction that it has seen, and only the result carries it.
      Iap.requestPurchase({
        type: 'in-app',
        request: { apple: { sku: UNLOCK_PRODUCT_ID }, google: { skus: [UNLOCK_PRODUCT_ID] } },
      }).then((result) => [result ?? []].flat().forEach(receivePurchase), reject);
    });
    return { status: 'accepted', transaction: convertPurchase(purchase) };
  } catch (error) {
    return convertPaymentError(error);
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}

async function listOwnedTransactions(): Promise<StoreTransaction[]> {
  const purchases = await Iap.getAvailablePurchases();
  return purchases.filter(isUnlockPurchase).map(convertPurchase);
}

async function syncTransactions(): Promise<'synced' | 'cancelled'> {
  try {
    await Iap.restorePurchases();
    return 'synced';
  } catch (error) {
    if (Iap.isUserCancelledError(error)) {
      return 'cancelled';
    }
    throw error;
  }
}

export function createExpoStoreBilling(): StoreBilling {
  let connectionPromise: Promise<boolean> | null = null;

  async function runConnectedCall<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connectionPromise ??= runNonInteractiveCall(() => Iap.initConnection());
      await connectionPromise;
      return await operation();
    } catch (error) {
      // Play drops its connection, for example when it updates itself. The next call reconnects.
      connectionPromise = null;
      throw error;
    }
  }

  return {
    getPrice: () => runConnectedCall(() => runNonInteractiveCall(getPrice)),
    requestPayment: () => runConnectedCall(requestPayment),
    listOwnedTransactions: () =>
      runConnectedCall(() => runNonInteractiveCall(listOwnedTransactions)),
    syncTransactions: () => runConnectedCall(syncTransactions),
    watchTransactions(listener) {
      const subscription = Iap.purchaseUpdatedListener((purchase) => {
        if (isUnlockPurchase(purchase)) {
          listener();
        }
      });
      // The store delivers nothing until it is connected. After a failure, any later call connects.
      runConnectedCall(() => Promise.resolve()).catch(() => undefined);
      return () => subscription.remove();
    },
  };
}
