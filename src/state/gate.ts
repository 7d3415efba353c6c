import { atom } from 'jotai';

import { isWarningAcknowledgedAtom, permissionStatusAtom } from './session';
import { settingsAtom } from './settings';

type Gate = 'warning' | 'language' | 'permissions';

/** The first gate that the user has not passed, or null. The entitlement gate follows these. */
export const currentGateAtom = atom<Gate | null>((get) => {
  const permissionStatus = get(permissionStatusAtom);
  // The warning stays during the first permission check, so Permissions does not flash.
  if (!get(isWarningAcknowledgedAtom) || permissionStatus === null) {
    return 'warning';
  }
  if (!get(settingsAtom).isOnboardingDone) {
    return 'language';
  }
  return permissionStatus === 'granted' ? null : 'permissions';
});
