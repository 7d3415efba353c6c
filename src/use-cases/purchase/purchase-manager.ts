import pLimit from 'p-limit';

import type { AppDatabase } from '@/database/app-database';
import { computeAgeMs, DAY_MS } from '@/domain/time/durations';
import type { PurchaseOutcome, PurchaseStatus } from '@/services/purchase-service';
import type { Services } from '@/services/services';

import { createPurchaseStorage } from './purchase-storage';

const REFUND_CHECK_INTERVAL_MS = DAY_MS;

/** No method rejects. */
export interface PurchaseManager {
  /** Reads local storage only. */
  loadIsPurchased: () => Promise<boolean>;
  buyUnlock: () => Promise<PurchaseStatus>;
  restorePurchase: () => Promise<PurchaseStatus>;
  /**
   * The background check. Before a purchase it completes any payment that the store holds. After
   * one it returns `purchased`, unless the backend says that it was refunded.
   */
  reconcilePurchase: () => Promise<PurchaseStatus>;
  /** Records and finishes a transaction that the store delivered, also after the unlock. */
  recoverPurchase: () => Promise<PurchaseStatus>;
}

export function createPurchaseManager(
  database: AppDatabase,
  services: Pick<Services, 'clock' | 'purchaseService' | 'secureStorage'>,
): PurchaseManager {
  const { clock, purchaseService, secureStorage } = services;
  const storage = createPurchaseStorage(database, secureStorage);
  const runExclusively = pLimit(1);

  async function loadIsPurchased(): Promise<boolean> {
    const record = await storage.readRecord();
    // Only the token remains after an iOS reinstall, or after a kill between the two writes.
    return record?.isPurchased === true || (await storage.readToken()) !== null;
  }

  async function saveOutcome(outcome: PurchaseOutcome): Promise<PurchaseStatus> {
    if (outcome.status === 'purchased') {
      await storage.savePurchase(outcome.entitlementToken, clock.getTimeMs());
    }
    return outcome.status;
  }

  function recoverPurchase(): Promise<PurchaseStatus> {
    return purchaseService.recoverPurchase().then(saveOutcome);
  }

  async function isRefundCheckDue(): Promise<boolean> {
    const record = await storage.readRecord();
    return (
      !record || computeAgeMs(record.checkedAtMs, clock.getTimeMs()) >= REFUND_CHECK_INTERVAL_MS
    );
  }

  async function applyRefund(): Promise<PurchaseStatus> {
    // The user may have bought again since the refund, on another device.
    const recoveredStatus = await recoverPurchase();
    if (recoveredStatus === 'purchased' || recoveredStatus === 'unrecorded') {
      return 'purchased';
    }
    await storage.saveRefund(clock.getTimeMs());
    return 'refunded';
  }

  /** Records the purchase again, so that a later refund is noticed. Any outcome stays unlocked. */
  async function renewToken(): Promise<PurchaseStatus> {
    await recoverPurchase();
    return 'purchased';
  }

  async function checkForRefund(): Promise<PurchaseStatus> {
    const entitlementToken = await storage.readToken();
    if (entitlementToken === null) {
      return renewToken();
    }
    switch (await purchaseService.checkEntitlement(entitlementToken)) {
      case 'purchased':
        return saveOutcome({ status: 'purchased', entitlementToken });
      case 'refunded':
        return applyRefund();
      case 'unknown':
        return renewToken();
      case 'unreachable':
        return 'purchased';
    }
  }

  async function reconcilePurchase(): Promise<PurchaseStatus> {
    if (!(await loadIsPurchased())) {
      return recoverPurchase();
    }
    return (await isRefundCheckDue()) ? checkForRefund() : 'purchased';
  }

  return {
    loadIsPurchased,
    buyUnlock: () => purchaseService.buyUnlock().then(saveOutcome),
    restorePurchase: () => purchaseService.restorePurchase().then(saveOutcome),
    reconcilePurchase: () => runExclusively(reconcilePurchase),
    recoverPurchase: () => runExclusively(recoverPurchase),
  };
}
