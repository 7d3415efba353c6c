import { createHash } from 'node:crypto';

import { eq, isNotNull, lt } from 'drizzle-orm';

import type { Database } from './database';
import { purchases } from './schema';
import type { PurchaseReport } from '../stores/purchase-report';

export type PurchaseRow = typeof purchases.$inferSelect;

/** Stores `report` unless a newer one is stored, and returns the purchase's row. Idempotent. */
export async function savePurchaseReport(
  database: Database,
  report: PurchaseReport,
): Promise<PurchaseRow> {
  const { store, purchaseId, status, statusAt, unacknowledgedPlayToken } = report;
  const purchaseHash = createHash('sha256').update(`${store}:${purchaseId}`).digest('hex');
  const [writtenRow] = await database
    .insert(purchases)
    .values({ purchaseHash, store, status, statusAt, unacknowledgedPlayToken })
    .onConflictDoUpdate({
      target: purchases.purchaseHash,
      set: { status, statusAt, unacknowledgedPlayToken: unacknowledgedPlayToken ?? null },
      setWhere: lt(purchases.statusAt, statusAt),
    })
    .returning();
  if (writtenRow) {
    return writtenRow;
  }
  const [storedRow] = await database
    .select()
    .from(purchases)
    .where(eq(purchases.purchaseHash, purchaseHash));
  if (!storedRow) {
    throw new Error(`The row of purchaseHash "${purchaseHash}" was deleted during its update`);
  }
  return storedRow;
}

export async function findPurchaseStatus(
  database: Database,
  entitlementToken: string,
): Promise<PurchaseRow['status'] | null> {
  const [row] = await database
    .select({ status: purchases.status })
    .from(purchases)
    .where(eq(purchases.entitlementToken, entitlementToken));
  return row?.status ?? null;
}

export async function listUnacknowledgedPlayTokens(database: Database): Promise<string[]> {
  const rows = await database
    .select({ token: purchases.unacknowledgedPlayToken })
    .from(purchases)
    .where(isNotNull(purchases.unacknowledgedPlayToken));
  return rows.flatMap(({ token }) => token ?? []);
}

export async function deletePlayToken(database: Database, purchaseToken: string): Promise<void> {
  await database
    .update(purchases)
    .set({ unacknowledgedPlayToken: null })
    .where(eq(purchases.unacknowledgedPlayToken, purchaseToken));
}
