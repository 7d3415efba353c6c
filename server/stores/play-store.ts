import { UNLOCK_PRODUCT_ID } from '@camera-place-labeler/contracts/purchase-api';
import { androidpublisher, type auth } from '@googleapis/androidpublisher';
import * as v from 'valibot';

import type { PurchaseReport, VerificationResult } from './purchase-report';
import { StoreUnavailableError } from './store-unavailable-error';

export const PLAY_API_TIMEOUT_MS = 7000;

const productPurchaseSchema = v.object({
  productLineItem: v.array(v.object({ productId: v.string() })),
  purchaseStateContext: v.object({
    purchaseState: v.picklist(['PURCHASED', 'PENDING', 'CANCELLED']),
  }),
  purchaseCompletionTime: v.optional(v.pipe(v.string(), v.isoTimestamp())),
  acknowledgementState: v.optional(v.string()),
});

// Google's own answer about the token. Refused credentials, an exhausted quota, an unknown
// packageName and a proxy's error page say nothing about the purchase.
const invalidTokenErrorSchema = v.object({
  response: v.object({
    data: v.object({
      error: v.object({
        code: v.picklist([400, 404, 410]),
        errors: v.optional(
          v.array(v.object({ reason: v.pipe(v.string(), v.notValue('applicationNotFound')) })),
        ),
      }),
    }),
  }),
});

export interface PlayStoreOptions {
  packageName: string;
  /** Explicit credentials. Google's default ones would probe a metadata server. */
  authClient: InstanceType<typeof auth.OAuth2>;
  /** Defaults to Google's origin. */
  rootUrl?: string;
}

export interface PlayStore {
  /** Throws StoreUnavailableError when Play gives no verdict. */
  verifyPurchase: (purchaseToken: string) => Promise<VerificationResult>;
  acknowledgePurchase: (purchaseToken: string) => Promise<void>;
  /** Lists the refunds and chargebacks of the last 30 days. */
  listRefunds: () => Promise<PurchaseReport[]>;
}

function createRefundReport(purchaseToken: string, statusAt: Date): PurchaseReport {
  return { store: 'google', purchaseId: purchaseToken, status: 'refunded', statusAt };
}

function convertPurchase(
  purchaseToken: string,
  purchase: v.InferOutput<typeof productPurchaseSchema>,
): VerificationResult {
  if (!purchase.productLineItem.some(({ productId }) => productId === UNLOCK_PRODUCT_ID)) {
    return 'rejected';
  }
  const { purchaseState } = purchase.purchaseStateContext;
  if (purchaseState === 'PENDING') {
    return 'pending';
  }
  if (purchaseState === 'CANCELLED') {
    return createRefundReport(purchaseToken, new Date());
  }
  const isAcknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
  return {
    store: 'google',
    purchaseId: purchaseToken,
    status: 'purchased',
    // This precedes any refund, so a voided token stays refunded. A repurchase has a new token.
    statusAt: new Date(purchase.purchaseCompletionTime ?? 0),
    unacknowledgedPlayToken: isAcknowledged ? undefined : purchaseToken,
  };
}

export function createPlayStore({ packageName, authClient, rootUrl }: PlayStoreOptions): PlayStore {
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl,
    fetchImplementation: fetch,
    timeout: PLAY_API_TIMEOUT_MS,
    // The app and the periodic job retry; retries here would outlast the app's request timeout.
    retry: false,
  });

  return {
    async verifyPurchase(token) {
      // The client percent-encodes the token, but a dot segment would still change the URL's path.
      if (token === '.' || token === '..') {
        return 'rejected';
      }
      try {
        const { data } = await purchases.productsv2.getproductpurchasev2({ packageName, token });
        return convertPurchase(token, v.parse(productPurchaseSchema, data));
      } catch (error) {
        if (v.is(invalidTokenErrorSchema, error)) {
          return 'rejected';
        }
        throw new StoreUnavailableError('google', error);
      }
    },

    async acknowledgePurchase(token) {
      await purchases.products.acknowledge({ packageName, productId: UNLOCK_PRODUCT_ID, token });
    },

    async listRefunds() {
      const reports: PurchaseReport[] = [];
      let pageToken: string | undefined;
      do {
        const { data } = await purchases.voidedpurchases.list({ packageName, token: pageToken });
        for (const { purchaseToken, voidedTimeMillis } of data.voidedPurchases ?? []) {
          if (purchaseToken && voidedTimeMillis) {
            reports.push(createRefundReport(purchaseToken, new Date(Number(voidedTimeMillis))));
          }
        }
        pageToken = data.tokenPagination?.nextPageToken ?? undefined;
      } while (pageToken);
      return reports;
    },
  };
}
