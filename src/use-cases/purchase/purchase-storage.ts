import * as v from 'valibot';

import type { AppDatabase } from '@/database/app-database';
import { readStoredValue, writeStoredValue } from '@/database/stored-values';
import { runWithTimeout } from '@/services/run-with-timeout';
import type { SecureStorage } from '@/services/secure-storage';

const PURCHASE_RECORD_KEY = 'entitlement.purchase';
export const ENTITLEMENT_TOKEN_KEY = 'entitlement.token';

const TOKEN_READ_TIMEOUT_MS = 10_000;

const purchaseRecordSchema = v.object({
  isPurchased: v.boolean(),
  /** When the backend last confirmed `isPurchased`. */
  checkedAtMs: v.number(),
});

export type PurchaseRecord = v.InferOutput<typeof purchaseRecordSchema>;

/**
 * Keeps the token in secure storage, and the fact of the purchase in the database. Either opens the
 * app and the store can replace both, so no method rejects: a failed read returns null.
 */
export function createPurchaseStorage(database: AppDatabase, secureStorage: SecureStorage) {
  function writeRecord(record: PurchaseRecord): Promise<void> {
    return writeStoredValue(database, PURCHASE_RECORD_KEY, record);
  }

  async function readRecord(): Promise<PurchaseRecord | null> {
    const record = await readStoredValue(database, PURCHASE_RECORD_KEY).catch(() => null);
    return v.is(purchaseRecordSchema, record) ? record : null;
  }

  function readToken(): Promise<string | null> {
    return runWithTimeout(() => secureStorage.readSecret(ENTITLEMENT_TOKEN_KEY), {
      timeoutMs: TOKEN_READ_TIMEOUT_MS,
    }).catch(() => null);
  }

  async function savePurchase(entitlementToken: string, checkedAtMs: number): Promise<void> {
    // Not awaited, so that a slow keychain does not delay the unlock.
    secureStorage.writeSecret(ENTITLEMENT_TOKEN_KEY, entitlementToken).catch(() => undefined);
    await writeRecord({ isPurchased: true, checkedAtMs }).catch(() => undefined);
  }

  async function saveRefund(checkedAtMs: number): Promise<void> {
    try {
      await writeRecord({ isPurchased: false, checkedAtMs });
      await secureStorage.deleteSecret(ENTITLEMENT_TOKEN_KEY);
    } catch {
      // The token is deleted last, so after a failed write the next check finds the refund again.
    }
  }

  return { readRecord, readToken, savePurchase, saveRefund };
}
