import type { PurchaseContext } from './purchase-context';
import {
  deletePlayToken,
  listUnacknowledgedPlayTokens,
  savePurchaseReport,
} from '../database/purchase-queries';

/**
 * Play refunds a purchase that stays unacknowledged for three days. A failure here is only logged:
 * the token stays in its row, and the periodic reconciliation retries it.
 */
export async function acknowledgePlayPurchase(
  { database, stores, logger }: PurchaseContext,
  purchaseToken: string,
): Promise<void> {
  try {
    await stores.google.acknowledgePurchase(purchaseToken);
    await deletePlayToken(database, purchaseToken);
  } catch (error) {
    logger.warn({ err: error }, 'Play acknowledgement failed');
  }
}

async function retryAcknowledgement(
  context: PurchaseContext,
  purchaseToken: string,
): Promise<void> {
  // Since the failure, the app may have acknowledged the purchase, or Play may have refunded it.
  const result = await context.stores.google.verifyPurchase(purchaseToken);
  if (typeof result === 'object' && result.unacknowledgedPlayToken !== undefined) {
    await acknowledgePlayPurchase(context, purchaseToken);
  } else {
    await deletePlayToken(context.database, purchaseToken);
  }
}

async function retryAcknowledgements(context: PurchaseContext): Promise<void> {
  for (const purchaseToken of await listUnacknowledgedPlayTokens(context.database)) {
    // A token that always fails must not block the tokens after it.
    await retryAcknowledgement(context, purchaseToken).catch((error: unknown) => {
      context.logger.warn({ err: error }, 'Play acknowledgement failed');
    });
  }
}

async function importRefunds({ database, stores }: PurchaseContext): Promise<void> {
  for (const report of await stores.google.listRefunds()) {
    await savePurchaseReport(database, report);
  }
}

async function reconcilePlayPurchases(context: PurchaseContext): Promise<void> {
  try {
    await retryAcknowledgements(context);
    await importRefunds(context);
  } catch (error) {
    context.logger.error({ err: error }, 'Play reconciliation failed');
  }
}

/**
 * Reconciles every `intervalMs`. The work is idempotent, so instances need no coordination. Returns
 * a function that stops the schedule and waits for the run in progress.
 */
export function schedulePlayReconciliation(
  context: PurchaseContext,
  intervalMs: number,
): () => Promise<void> {
  let currentRun: Promise<void> | null = null;
  const interval = setInterval(() => {
    currentRun ??= reconcilePlayPurchases(context).finally(() => {
      currentRun = null;
    });
  }, intervalMs);

  return async () => {
    clearInterval(interval);
    await currentRun;
  };
}
