import { atom } from 'jotai';

import type { NetworkStatus } from '@/services/network-monitor';
import type { PermissionStatus } from '@/services/permission-service';

/** In memory only: a rotation keeps it, and a new process resets it. */
export const isWarningAcknowledgedAtom = atom(false);

/** Null until the first check, which follows the warning. */
export const permissionStatusAtom = atom<PermissionStatus | null>(null);

export const isInForegroundAtom = atom(true);

/** Null until the network monitor first reports, which follows the gates. */
export const networkStatusAtom = atom<NetworkStatus | null>(null);

export const isOnlineAtom = atom((get) => get(networkStatusAtom)?.isOnline ?? false);
