import type { PurchaseProof } from '@camera-place-labeler/contracts/purchase-api';

import type { Unsubscribe } from './subscription';

export interface StoreTransaction {
  proof: PurchaseProof;
  isPending: boolean;
  /** Tells the store that the unlock was delivered. Safe to repeat. */
  finishTransaction: () => Promise<void>;
}

export type PaymentResult =
  | { status: 'accepted'; transaction: StoreTransaction }
  | { status: 'alreadyOwned' | 'cancelled' | 'declined' | 'deferred' | 'pending' };

/** The device's store, for the unlock product only. A method rejects when it is unreachable. */
export interface StoreBilling {
  getPrice: () => Promise<string>;
  requestPayment: () => Promise<PaymentResult>;
  /** Lists finished and unfinished transactions. Shows no prompt. */
  listOwnedTransactions: () => Promise<StoreTransaction[]>;
  /** Refreshes the device's transactions from the store account, which may need a sign-in. */
  syncTransactions: () => Promise<'synced' | 'cancelled'>;
  watchTransactions: (listener: () => void) => Unsubscribe;
}
