import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';

import type { PurchaseStatus } from '@/services/purchase-service';
import {
  isPaymentIncompleteAtom,
  paymentProblemAtom,
  type PurchaseAction,
  runPurchaseActionAtom,
} from '@/state/purchase';
import { useServices } from '@/state/services';
import { isInForegroundAtom, isOnlineAtom } from '@/state/session';
import { isPaymentProblem } from '@/use-cases/purchase/payment-problem';

export interface PurchaseFlow {
  price: string | null;
  runningAction: PurchaseAction | null;
  /** An incomplete payment, or else the result of the user's last action, or else a refund. */
  status: PurchaseStatus | null;
  runAction: (action: PurchaseAction) => Promise<void>;
}

/** Returns null until the store answers, and asks again after a reconnection. */
function usePrice(): string | null {
  const { purchaseService } = useServices();
  const isOnline = useAtomValue(isOnlineAtom);
  const isInForeground = useAtomValue(isInForegroundAtom);
  const [price, setPrice] = useState<string | null>(null);

  useEffect(() => {
    if (isInForeground) {
      void purchaseService.getPrice().then((storePrice) => {
        setPrice((knownPrice) => storePrice ?? knownPrice);
      });
    }
  }, [isInForeground, isOnline, purchaseService]);

  return price;
}

export function usePurchaseFlow(): PurchaseFlow {
  const price = usePrice();
  const paymentProblem = useAtomValue(paymentProblemAtom);
  const isPaymentIncomplete = useAtomValue(isPaymentIncompleteAtom);
  const runPurchaseAction = useSetAtom(runPurchaseActionAtom);
  const [runningAction, setRunningAction] = useState<PurchaseAction | null>(null);
  const [actionStatus, setActionStatus] = useState<PurchaseStatus | null>(null);

  async function runAction(action: PurchaseAction) {
    setRunningAction(action);
    const status = await runPurchaseAction(action);
    // The background check keeps a payment problem current, so a copy here would become stale.
    setActionStatus(isPaymentProblem(status) ? null : status);
    setRunningAction(null);
  }

  const status = isPaymentIncomplete ? paymentProblem : (actionStatus ?? paymentProblem);
  return { price, runningAction, status: runningAction ? null : status, runAction };
}
