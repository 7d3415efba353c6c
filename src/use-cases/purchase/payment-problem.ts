import type { PurchaseStatus } from '@/services/purchase-service';

/** Why an earlier payment does not unlock the app. */
export type PaymentProblem = 'pending' | 'unrecorded' | 'refunded';

export function isPaymentProblem(status: PurchaseStatus): status is PaymentProblem {
  return status === 'pending' || status === 'unrecorded' || status === 'refunded';
}

export function getNextPaymentProblem(
  problem: PaymentProblem | null,
  status: PurchaseStatus,
): PaymentProblem | null {
  if (isPaymentProblem(status)) {
    return status;
  }
  const hasBackendVerdict = status === 'purchased' || status === 'rejected';
  // The store stops listing a pending payment that was refused or has lapsed.
  const hasPendingEnded = problem === 'pending' && status !== 'unreachable';
  return hasBackendVerdict || hasPendingEnded ? null : problem;
}
