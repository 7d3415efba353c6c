import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { createPurchaseManager, type PurchaseStatus } from '@/use-cases/purchase/purchase-manager';

import { databaseAtom, servicesAtom, useServices } from './services';
import { isInForegroundAtom, isOnlineAtom } from './session';

const PAYMENT_RETRY_INTERVAL_MS = 30_000;

export type PurchaseAction = 'buyUnlock' | 'restorePurchase';

/** Why an earlier payment does not unlock the app. */
type PaymentProblem = 'pending' | 'unrecorded' | 'refunded';

export function isPaymentProblem(status: PurchaseStatus): status is PaymentProblem {
  return status === 'pending' || status === 'unrecorded' || status === 'refunded';
}

/** Null until local storage has been read. */
export const isPurchasedAtom = atom<boolean | null>(null);

export const paymentProblemAtom = atom<PaymentProblem | null>(null);

const purchaseManagerAtom = atom((get) =>
  createPurchaseManager(get(databaseAtom), get(servicesAtom)),
);

const applyPurchaseStatusAtom = atom(null, (_get, set, status: PurchaseStatus) => {
  if (status === 'purchased') {
    set(isPurchasedAtom, true);
  }
  if (isPaymentProblem(status)) {
    set(paymentProblemAtom, status);
  } else if (status !== 'unreachable') {
    set(paymentProblemAtom, null);
  }
});

export const runPurchaseActionAtom = atom(null, async (get, set, action: PurchaseAction) => {
  const status = await get(purchaseManagerAtom)[action]();
  set(applyPurchaseStatusAtom, status);
  return status;
});

const loadPurchaseAtom = atom(null, async (get, set) => {
  const isPurchased = await get(purchaseManagerAtom).loadIsPurchased();
  // A purchase that completed during a slow read is newer than the result of that read.
  set(isPurchasedAtom, (currentValue) => currentValue ?? isPurchased);
});

const reconcilePurchaseAtom = atom(null, async (get, set) => {
  const status = await get(purchaseManagerAtom).reconcilePurchase();
  set(applyPurchaseStatusAtom, status);
  if (status === 'refunded') {
    set(isPurchasedAtom, false);
  }
});

/** Loads the stored purchase, then reconciles it whenever the result may have changed. */
export function usePurchaseTracking(): void {
  const { purchaseService } = useServices();
  const isInForeground = useAtomValue(isInForegroundAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const paymentProblem = useAtomValue(paymentProblemAtom);
  const loadPurchase = useSetAtom(loadPurchaseAtom);
  const reconcilePurchase = useSetAtom(reconcilePurchaseAtom);
  const isPaymentIncomplete = paymentProblem === 'pending' || paymentProblem === 'unrecorded';

  useEffect(() => {
    void loadPurchase();
    return purchaseService.watchTransactions(() => void reconcilePurchase());
  }, [loadPurchase, purchaseService, reconcilePurchase]);

  // This runs offline too, because the store's local list reveals an unrecorded payment.
  useEffect(() => {
    if (isInForeground) {
      void reconcilePurchase();
    }
  }, [isInForeground, isOnline, reconcilePurchase]);

  useEffect(() => {
    if (!isInForeground || !isPaymentIncomplete) {
      return;
    }
    const interval = setInterval(() => void reconcilePurchase(), PAYMENT_RETRY_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isInForeground, isPaymentIncomplete, reconcilePurchase]);
}
