import { atom } from 'jotai';

import { getEntitlementStatus } from '@/domain/entitlement/entitlement-status';

import { isPurchasedAtom, usePurchaseTracking } from './purchase';
import { trialDaysLeftAtom, useTrialTracking } from './trial';

export const entitlementStatusAtom = atom((get) =>
  getEntitlementStatus({
    isPurchased: get(isPurchasedAtom),
    trialDaysLeft: get(trialDaysLeftAtom),
  }),
);

/** Keeps `entitlementStatusAtom` current. It contacts the store, so it must follow the warning. */
export function useEntitlementTracking(): void {
  useTrialTracking();
  usePurchaseTracking();
}
