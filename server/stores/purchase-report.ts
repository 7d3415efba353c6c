import type { StoreName } from '@camera-place-labeler/contracts/purchase-api';

/** A store's verified statement about one purchase of the unlock. */
export interface PurchaseReport {
  store: StoreName;
  /** Unique within `store`. */
  purchaseId: string;
  status: 'purchased' | 'refunded';
  /** Of two reports about one purchase, the one with the later `statusAt` holds. */
  statusAt: Date;
  unacknowledgedPlayToken?: string;
}

export type VerificationResult = PurchaseReport | 'pending' | 'rejected';
