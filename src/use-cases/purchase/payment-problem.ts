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
  if (problem === 'refunded') {
    return status === 'purchased' ? null : problem;
  }
  // The store stops listing an incomplete payment that was refused, has lapsed or was refunded.
  return status === 'unreachable' ? problem : null;
}
