import type { EntitlementVerdict } from '@camera-place-labeler/contracts/purchase-api';

import type { Unsubscribe } from './subscription';

/** Why a purchase or a restore did not unlock the app. */
export type PurchaseFailure =
  | 'cancelled'
  /** Google Play lists a payment that awaits approval or a slow payment method. */
  | 'pending'
  /** The App Store has asked a guardian. It lists nothing meanwhile, and never reports a refusal. */
  | 'deferred'
  | 'nothingToRestore'
  /** The store could not be reached. */
  | 'unreachable'
  /** The store refused to take the payment. */
  | 'declined'
  /** The store holds a payment, and the backend could not be reached to record it. */
  | 'unrecorded'
  | 'refunded'
  /** The backend found the store's proof invalid. */
  | 'rejected';

export type PurchaseOutcome =
  { status: 'purchased'; entitlementToken: string } | { status: PurchaseFailure };

export type PurchaseStatus = PurchaseOutcome['status'];

/** Returns true when `outcome` shows a payment that has unlocked the app, or still may. */
export function hasPayment({ status }: PurchaseOutcome): boolean {
  return status === 'purchased' || status === 'pending' || status === 'unrecorded';
}

/** No method rejects: every failure is a return value. */
export interface PurchaseService {
  /** Returns the store's localized price, or null when the store cannot be reached. */
  getPrice: () => Promise<string | null>;
  /** Opens the payment sheet, unless the store account already holds a payment. */
  buyUnlock: () => Promise<PurchaseOutcome>;
  /** May ask the user to sign in to the store. */
  restorePurchase: () => Promise<PurchaseOutcome>;
  /** Completes a payment that the store already reports on this device. Shows no prompt. */
  recoverPurchase: () => Promise<PurchaseOutcome>;
  checkEntitlement: (
    entitlementToken: string,
  ) => Promise<EntitlementVerdict['status'] | 'unreachable'>;
  /** Calls `listener` when the store delivers a transaction, such as an approved pending one. */
  watchTransactions: (listener: () => void) => Unsubscribe;
}
