import {
  ENTITLEMENT_CHECK_PATH,
  entitlementVerdictSchema,
  type PurchaseProof,
  PURCHASES_PATH,
  purchaseVerdictSchema,
} from '@camera-place-labeler/contracts/purchase-api';
import * as v from 'valibot';

import type { HttpClient } from '@/services/http-client';
import { runWithTimeout } from '@/services/run-with-timeout';

const REQUEST_TIMEOUT_MS = 20_000;

/** The purchase API's client. Each method returns null when the backend gave no verdict. */
export function createPurchaseBackend(httpClient: HttpClient, backendUrl: string) {
  async function requestVerdict<Verdict>(
    path: string,
    body: unknown,
    verdictSchema: v.GenericSchema<Verdict>,
  ): Promise<Verdict | null> {
    try {
      const response = await runWithTimeout(
        (signal) => httpClient.postJson({ url: backendUrl + path, body, signal }),
        { timeoutMs: REQUEST_TIMEOUT_MS },
      );
      return response.status === 200
        ? v.parse(verdictSchema, JSON.parse(new TextDecoder().decode(response.body)))
        : null;
    } catch {
      // A network failure, a timeout, or a body that is not ours, such as a captive portal's page.
      return null;
    }
  }

  return {
    submitProof: (proof: PurchaseProof) =>
      requestVerdict(PURCHASES_PATH, proof, purchaseVerdictSchema),
    checkEntitlement: (entitlementToken: string) =>
      requestVerdict(ENTITLEMENT_CHECK_PATH, { entitlementToken }, entitlementVerdictSchema),
  };
}
