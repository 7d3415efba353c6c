import { atom, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { getNextPaymentProblem, type PaymentProblem } from '@/use-cases/purchase/payment-problem';
import { createPurchaseManager } from '@/use-cases/purchase/purchase-manager';

import { databaseAtom, servicesAtom, useServices } from './services';
import { isInForegroundAtom, isOnlineAtom } from './session';

const PAYMENT_RETRY_INTERVAL_MS = 30_000;

export type PurchaseAction =
  'buyUnlock' | 'restorePurchase' | 'reconcilePurchase' | 'recoverPurchase';

/** Null until local storage has been read. */
export const isPurchasedAtom = atom<boolean | null>(null);

export const paymentProblemAtom = atom<PaymentProblem | null>(null);

export const isPaymentIncompleteAtom = atom((get) => {
  const paymentProblem = get(paymentProblemAtom);
  return paymentProblem === 'pending' || paymentProblem === 'unrecorded';
});

const purchaseManagerAtom = atom((get) =>
  createPurchaseManager(get(databaseAtom), get(servicesAtom)),
);

const loadPurchaseAtom = atom(null, async (get, set) => {
  const isPurchased = await get(purchaseManagerAtom).loadIsPurchased();
  // A purchase that completed during a slow read is newer than the result of that read.
  set(isPurchasedAtom, (currentValue) => currentValue ?? isPurchased);
});

export const runPurchaseActionAtom = atom(null, async (get, set, action: PurchaseAction) => {
  const purchaseManager = get(purchaseManagerAtom);
  const status = await purchaseManager[action]();
  set(paymentProblemAtom, (problem) => getNextPaymentProblem(problem, status));
  if (status === 'purchased') {
    set(isPurchasedAtom, true);
  } else if (status === 'refunded') {
    // The refund may concern an earlier payment than the stored one, so storage decides.
    set(isPurchasedAtom, await purchaseManager.loadIsPurchased());
  }
  return status;
});

/** Loads the stored purchase, then reconciles it whenever the result may have changed. */
export function usePurchaseTracking(): void {
  const { purchaseService } = useServices();
  const isInForeground = useAtomValue(isInForegroundAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const isPaymentIncomplete = useAtomValue(isPaymentIncompleteAtom);
  const loadPurchase = useSetAtom(loadPurchaseAtom);
  const runAction = useSetAtom(runPurchaseActionAtom);

  useEffect(() => {
    void loadPurchase();
    return purchaseService.watchTransactions(() => void runAction('recoverPurchase'));
  }, [loadPurchase, purchaseService, runAction]);

  // This runs offline too, because the store's local list reveals an unrecorded payment.
  useEffect(() => {
    if (isInForeground) {
      void runAction('reconcilePurchase');
    }
  }, [isInForeground, isOnline, runAction]);

  useEffect(() => {
    if (!isInForeground || !isPaymentIncomplete) {
      return;
    }
    const interval = setInterval(
      () => void runAction('recoverPurchase'),
      PAYMENT_RETRY_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [isInForeground, isPaymentIncomplete, runAction]);
}
