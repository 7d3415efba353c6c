import { createStorePurchaseService } from '@/adapters/store-purchase-service';
import type { HttpClient } from '@/services/http-client';
import type { PurchaseService } from '@/services/purchase-service';

import { createStandInStoreBilling, createStoreAccount } from './stand-in-store-billing';
import type { FakePurchaseOutcome } from '../fakes/fake-purchase-service';

interface StandInPurchaseServiceOptions {
  httpClient: HttpClient;
  backendUrl: string;
  outcome?: FakePurchaseOutcome;
}

/** The real PurchaseService over a stand-in store. It buys through the development server. */
export function createStandInPurchaseService(
  options: StandInPurchaseServiceOptions,
): PurchaseService {
  const { httpClient, backendUrl, outcome = 'purchased' } = options;
  // The store takes an `unrecorded` payment like any other: only a stopped backend causes one.
  const account = createStoreAccount({
    behavior: outcome === 'unrecorded' ? 'purchased' : outcome,
  });
  const storeBilling = createStandInStoreBilling(account);
  return createStorePurchaseService({ storeBilling, httpClient, backendUrl });
}
