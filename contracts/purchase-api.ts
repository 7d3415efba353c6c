import * as v from 'valibot';

/** The non-consumable product's identifier in both App Store Connect and the Play Console. */
export const UNLOCK_PRODUCT_ID = 'full_unlock';

/** Takes a `PurchaseProof`, for a new purchase and for a restore, and answers a `PurchaseVerdict`. */
export const PURCHASES_PATH = '/v1/purchases';

/** Takes an entitlement token. It is a POST so that the token appears in no URL or proxy log. */
export const ENTITLEMENT_CHECK_PATH = '/v1/entitlements/check';

export const purchaseProofSchema = v.object({
  store: v.picklist(['apple', 'google']),
  /** Apple's signed transaction (a JWS), or Google Play's purchase token. */
  purchaseToken: v.pipe(v.string(), v.regex(/^[!-~]+$/, 'Expected printable ASCII text')),
});

export const purchaseVerdictSchema = v.variant('status', [
  v.object({ status: v.literal('purchased'), entitlementToken: v.pipe(v.string(), v.uuid()) }),
  v.object({ status: v.picklist(['pending', 'refunded', 'rejected']) }),
]);

export const entitlementCheckSchema = v.object({ entitlementToken: v.pipe(v.string(), v.uuid()) });

export const entitlementVerdictSchema = v.object({
  status: v.picklist(['purchased', 'refunded', 'unknown']),
});

export type PurchaseProof = v.InferOutput<typeof purchaseProofSchema>;
export type StoreName = PurchaseProof['store'];
export type PurchaseVerdict = v.InferOutput<typeof purchaseVerdictSchema>;
export type EntitlementVerdict = v.InferOutput<typeof entitlementVerdictSchema>;
