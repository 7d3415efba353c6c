import type { PurchaseProof, PurchaseVerdict } from '@camera-place-labeler/contracts/purchase-api';

import { acknowledgePlayPurchase } from './play-reconciliation';
import type { PurchaseContext } from './purchase-context';
import { savePurchaseReport } from '../database/purchase-queries';

/** Verifies and records `proof`. A restore takes the same path, so it also replaces a lost row. */
export async function recordPurchase(
  context: PurchaseContext,
  proof: PurchaseProof,
): Promise<PurchaseVerdict> {
  const result = await context.stores[proof.store].verifyPurchase(proof.purchaseToken);
  if (result === 'pending' || result === 'rejected') {
    return { status: result };
  }
  // The row decides, because it may hold a refund that is newer than the proof.
  const row = await savePurchaseReport(context.database, result);
  if (row.status === 'refunded') {
    return { status: 'refunded' };
  }
  if (row.unacknowledgedPlayToken !== null) {
    await acknowledgePlayPurchase(context, row.unacknowledgedPlayToken);
  }
  return { status: 'purchased', entitlementToken: row.entitlementToken };
}
