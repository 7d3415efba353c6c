import type { PurchaseOutcome, PurchaseService } from '@/services/purchase-service';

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

/** Replaces both the store and the backend. Once it has sold the unlock, Restore finds it. */
export function createFakePurchaseService(
  initialOutcome: FakePurchaseOutcome = 'purchased',
): FakePurchaseService {
  let outcome = initialOutcome;
  let isOwned = false;

  function findPurchase(): Promise<PurchaseOutcome> {
    if (outcome === 'unreachable') {
      return Promise.resolve({ status: 'unreachable' });
    }
    return Promise.resolve(isOwned ? PURCHASED : { status: 'nothingToRestore' });
  }

  return {
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
    },
    getPrice: () => Promise.resolve(outcome === 'unreachable' ? null : FAKE_PRICE),
    buyUnlock() {
      isOwned ||= outcome === 'purchased';
      return Promise.resolve(outcome === 'purchased' ? PURCHASED : { status: outcome });
    },
    restorePurchase: findPurchase,
    recoverPurchase: findPurchase,
    checkEntitlement: () => Promise.resolve(outcome === 'unreachable' ? outcome : 'purchased'),
    watchTransactions: () => () => undefined,
  };
}
