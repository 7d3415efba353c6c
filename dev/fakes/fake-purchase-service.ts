import {
  hasPayment,
  type PurchaseOutcome,
  type PurchaseService,
} from '@/services/purchase-service';

export const FAKE_PRICE = '$4.99';

export const FAKE_PURCHASE_OUTCOMES = [
  'purchased',
  'cancelled',
  'pending',
  'declined',
  'unreachable',
  'unrecorded',
] as const;

export type FakePurchaseOutcome = (typeof FAKE_PURCHASE_OUTCOMES)[number];

export interface FakePurchaseService extends PurchaseService {
  /** Sets the result of Buy. `unreachable` also fails every other call. */
  setOutcome: (outcome: FakePurchaseOutcome) => void;
}

const PURCHASED: PurchaseOutcome = {
  status: 'purchased',
  entitlementToken: '00000000-0000-4000-8000-000000000000',
};

/** Replaces both the store and the backend. Once it has taken a payment, Restore finds it. */
export function createFakePurchaseService(
  initialOutcome: FakePurchaseOutcome = 'purchased',
): FakePurchaseService {
  let outcome = initialOutcome;
  let payment: PurchaseOutcome = { status: 'nothingToRestore' };

  function findPurchase(): Promise<PurchaseOutcome> {
    return Promise.resolve(outcome === 'unreachable' ? { status: outcome } : payment);
  }

  return {
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    getPrice: () => Promise.resolve(outcome === 'unreachable' ? null : FAKE_PRICE),
    buyUnlock() {
      const result = outcome === 'purchased' ? PURCHASED : { status: outcome };
      if (hasPayment(result)) {
        payment = result;
      }
      return Promise.resolve(result);
    },
    restorePurchase: findPurchase,
    recoverPurchase: findPurchase,
    checkEntitlement: () => Promise.resolve(outcome === 'unreachable' ? outcome : 'purchased'),
    watchTransactions: () => () => undefined,
  };
}
