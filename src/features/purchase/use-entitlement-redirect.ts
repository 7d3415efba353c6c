import { useRouter } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';

import { entitlementStatusAtom } from '@/state/entitlement';

const HOME_ROUTES = { loading: null, trial: '/', purchased: '/', expired: '/paywall' } as const;

/**
 * Opens the new home screen when the app locks or unlocks. The route guards only remove the old
 * one, which would leave a screen such as Settings with nothing to go back to.
 */
export function useEntitlementRedirect(): void {
  const router = useRouter();
  const homeRoute = HOME_ROUTES[useAtomValue(entitlementStatusAtom)];
  const previousHomeRouteRef = useRef(homeRoute);

  useEffect(() => {
    const previousHomeRoute = previousHomeRouteRef.current;
    previousHomeRouteRef.current = homeRoute;
    if (homeRoute && previousHomeRoute && homeRoute !== previousHomeRoute) {
      if (router.canDismiss()) {
        router.dismissAll();
      }
      router.dismissTo(homeRoute);
    }
  }, [homeRoute, router]);
}
