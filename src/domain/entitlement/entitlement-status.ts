export type EntitlementStatus = 'loading' | 'trial' | 'purchased' | 'expired';

/** A field is null until it has been read from storage. */
interface Entitlement {
  isPurchased: boolean | null;
  trialDaysLeft: number | null;
}

/** Either field can open the app by itself, and `expired` needs both, so the paywall never flashes. */
export function getEntitlementStatus({
  isPurchased,
  trialDaysLeft,
}: Entitlement): EntitlementStatus {
  if (isPurchased) {
    return 'purchased';
  }
  if (trialDaysLeft !== null && trialDaysLeft > 0) {
    return 'trial';
  }
  return isPurchased === null || trialDaysLeft === null ? 'loading' : 'expired';
}
