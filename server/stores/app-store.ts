import {
  Environment,
  type JWSTransactionDecodedPayload,
  NotificationTypeV2,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { UNLOCK_PRODUCT_ID } from '@camera-place-labeler/contracts/purchase-api';
import * as v from 'valibot';

import type { PurchaseReport } from './purchase-report';
import { StoreUnavailableError } from './store-unavailable-error';

// App Review buys in the sandbox against the production backend. The library's other environments
// skip signature verification, and must never be listed here.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const STATUSES_BY_NOTIFICATION_TYPE = new Map<unknown, PurchaseReport['status']>([
  [NotificationTypeV2.ONE_TIME_CHARGE, 'purchased'],
  [NotificationTypeV2.REFUND, 'refunded'],
  [NotificationTypeV2.REVOKE, 'refunded'],
  [NotificationTypeV2.REFUND_REVERSED, 'purchased'],
]);

const unlockTransactionSchema = v.object({
  productId: v.literal(UNLOCK_PRODUCT_ID),
  type: v.literal(Type.NON_CONSUMABLE),
  environment: v.string(),
  originalTransactionId: v.string(),
  signedDate: v.number(),
  revocationDate: v.optional(v.number()),
});

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  rootCertificates: Buffer[];
  /** Asks Apple's OCSP responder whether the signing certificates were revoked. */
  enableOnlineChecks: boolean;
}

/** Each method throws StoreUnavailableError unless Apple's OCSP responder confirms the chain. */
export interface AppStore {
  verifyPurchase: (signedTransaction: string) => Promise<PurchaseReport | 'rejected'>;
  verifyNotification: (signedPayload: string) => Promise<PurchaseReport | 'ignored' | 'rejected'>;
}

/** Returns null unless `transaction` is a purchase of the unlock. */
function createReport(
  transaction: JWSTransactionDecodedPayload,
  status: PurchaseReport['status'],
): PurchaseReport | null {
  if (!v.is(unlockTransactionSchema, transaction)) {
    return null;
  }
  const { environment, originalTransactionId, signedDate, revocationDate } = transaction;
  // Apple may sign a refunded transaction again later. Dated by its signature, that copy would
  // undo a repurchase, which can have the same originalTransactionId.
  const statusAtMs = status === 'refunded' ? (revocationDate ?? signedDate) : signedDate;
  const purchaseId = `${environment}:${originalTransactionId}`;
  return { store: 'apple', purchaseId, status, statusAt: new Date(statusAtMs) };
}

async function decodePurchase(verifier: SignedDataVerifier, signedTransaction: string) {
  const transaction = await verifier.verifyAndDecodeTransaction(signedTransaction);
  const status = transaction.revocationDate === undefined ? 'purchased' : 'refunded';
  return createReport(transaction, status) ?? 'rejected';
}

async function decodeNotification(verifier: SignedDataVerifier, signedPayload: string) {
  const { notificationType, data } = await verifier.verifyAndDecodeNotification(signedPayload);
  const status = STATUSES_BY_NOTIFICATION_TYPE.get(notificationType);
  if (!status || !data?.signedTransactionInfo) {
    return 'ignored';
  }
  const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
  return createReport(transaction, status) ?? 'ignored';
}

function createVerifier(options: AppStoreOptions, environment: Environment): SignedDataVerifier {
  const { rootCertificates, enableOnlineChecks, bundleId, appAppleId } = options;
  return new SignedDataVerifier(
    rootCertificates,
    enableOnlineChecks,
    environment,
    bundleId,
    appAppleId,
  );
}

function convertOfflineError(error: unknown): 'rejected' {
  if (error instanceof VerificationException) {
    return 'rejected';
  }
  throw error;
}

function convertOnlineError(error: unknown): 'rejected' {
  // The certificate has expired since the signature. Restore fetches a newly signed transaction.
  if (
    error instanceof VerificationException &&
    error.status === VerificationStatus.INVALID_CERTIFICATE
  ) {
    return 'rejected';
  }
  throw new StoreUnavailableError('apple', error);
}

export function createAppStore(options: AppStoreOptions): AppStore {
  const verifiers = ENVIRONMENTS.map((environment) => ({
    offlineVerifier: createVerifier({ ...options, enableOnlineChecks: false }, environment),
    onlineVerifier: options.enableOnlineChecks ? createVerifier(options, environment) : null,
  }));

  // The library reports an OCSP responder's `tryLater` or truncated response with the same status
  // as a forged signature. Verifying offline first separates the two.
  async function verifyPayload<Result>(
    decodePayload: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result | 'rejected'> {
    for (const { offlineVerifier, onlineVerifier } of verifiers) {
      const result = await decodePayload(offlineVerifier).catch(convertOfflineError);
      if (result !== 'rejected') {
        return onlineVerifier ? decodePayload(onlineVerifier).catch(convertOnlineError) : result;
      }
    }
    return 'rejected';
  }

  return {
    verifyPurchase: (signedTransaction) =>
      verifyPayload((verifier) => decodePurchase(verifier, signedTransaction)),
    verifyNotification: (signedPayload) =>
      verifyPayload((verifier) => decodeNotification(verifier, signedPayload)),
  };
}
