import type { HttpClient } from '@/services/http-client';
import {
  hasPayment,
  type PurchaseOutcome,
  type PurchaseService,
} from '@/services/purchase-service';
import type { StoreBilling, StoreTransaction } from '@/services/store-billing';

import { createPurchaseBackend } from './purchase-backend';

const STORE_UNREACHABLE: PurchaseOutcome = { status: 'unreachable' };

interface StorePurchaseServiceOptions {
  storeBilling: StoreBilling;
  httpClient: HttpClient;
  backendUrl: string;
}

/**
 * Takes payment through the store, and has the backend verify and record it. It keeps no state: the
 * store lists an owned transaction permanently, so an interrupted purchase resumes from that list.
 */
export function createStorePurchaseService(options: StorePurchaseServiceOptions): PurchaseService {
  const { storeBilling, httpClient, backendUrl } = options;
  const backend = createPurchaseBackend(httpClient, backendUrl);

  async function recordTransaction(transaction: StoreTransaction): Promise<PurchaseOutcome> {
    if (transaction.isPending) {
      return { status: 'pending' };
    }
    const verdict = await backend.submitProof(transaction.proof);
    if (verdict?.status === 'purchased' || verdict?.status === 'refunded') {
      // The unlock must not depend on this call: after a failure iOS delivers the transaction
      // again, and the backend acknowledges a Play purchase itself.
      transaction.finishTransaction().catch(() => undefined);
    }
    return verdict ?? { status: 'unrecorded' };
  }

  async function recoverPurchase(): Promise<PurchaseOutcome> {
    let outcome: PurchaseOutcome = { status: 'nothingToRestore' };
    for (const transaction of await storeBilling.listOwnedTransactions()) {
      outcome = await recordTransaction(transaction);
      if (hasPayment(outcome)) {
        break;
      }
    }
    return outcome;
  }

  async function restorePurchase(): Promise<PurchaseOutcome> {
    const outcome = await recoverPurchase();
    if (hasPayment(outcome)) {
      return outcome;
    }
    const syncResult = await storeBilling.syncTransactions();
    return syncResult === 'cancelled' ? { status: 'cancelled' } : recoverPurchase();
  }

  async function buyUnlock(): Promise<PurchaseOutcome> {
    const outcome = await recoverPurchase();
    if (hasPayment(outcome)) {
      return outcome;
    }
    const payment = await storeBilling.requestPayment();
    switch (payment.status) {
      case 'accepted':
        return recordTransaction(payment.transaction);
      case 'alreadyOwned':
        return restorePurchase();
      default:
        return { status: payment.status };
    }
  }

  return {
    getPrice: () => storeBilling.getPrice().catch(() => null),
    buyUnlock: () => buyUnlock().catch(() => STORE_UNREACHABLE),
    restorePurchase: () => restorePurchase().catch(() => STORE_UNREACHABLE),
    recoverPurchase: () => recoverPurchase().catch(() => STORE_UNREACHABLE),
    async checkEntitlement(entitlementToken) {
      const verdict = await backend.checkEntitlement(entitlementToken);
      return verdict?.status ?? 'unreachable';
    },
    watchTransactions: storeBilling.watchTransactions,
  };
}
