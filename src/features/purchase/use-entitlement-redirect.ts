import { useNavigationContainerRef } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';

import { entitlementStatusAtom } from '@/state/entitlement';

const HOME_ROUTE_NAMES = { loading: null, trial: 'index', purchased: 'index', expired: 'paywall' };

/**
 * Opens the new home screen when the app locks or unlocks. The route guards only remove the old
 * one, which would leave a screen such as Settings with nothing to go back to.
 */
export function useEntitlementRedirect(): void {
  const navigation = useNavigationContainerRef();
  const homeName = HOME_ROUTE_NAMES[useAtomValue(entitlementStatusAtom)];
  const previousHomeNameRef = useRef(homeName);

  useEffect(() => {
    const previousHomeName = previousHomeNameRef.current;
    previousHomeNameRef.current = homeName;
    if (homeName === null || previousHomeName === null || homeName === previousHomeName) {
      return;
    }
    // expo-router declares no root route names, which makes the route's type `never`.
    const currentRoute = navigation.getCurrentRoute() as { name: string } | undefined;
    if (currentRoute?.name !== homeName) {
      navigation.reset({ routes: [{ name: homeName }] });
    }
  }, [homeName, navigation]);
}
