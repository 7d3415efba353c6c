import { useNavigationContainerRef } from 'expo-router';
import type { NavigationContainerRef, ParamListBase } from 'expo-router/react-navigation';
import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';

import { entitlementStatusAtom } from '@/state/entitlement';

const HOME_ROUTE_NAMES = { loading: null, trial: 'index', purchased: 'index', expired: 'paywall' };

/**
 * Opens the new home screen when the app locks or unlocks. The route guards only remove the old
 * one, which would leave a screen such as Settings with nothing to go back to.
 */
export function useEntitlementRedirect(): void {
  // expo-router's own type declares no route names.
  const navigation = useNavigationContainerRef() as NavigationContainerRef<ParamListBase>;
  const homeName = HOME_ROUTE_NAMES[useAtomValue(entitlementStatusAtom)];
  const previousHomeNameRef = useRef(homeName);

  useEffect(() => {
    const previousHomeName = previousHomeNameRef.current;
    previousHomeNameRef.current = homeName;
    if (homeName === null || previousHomeName === null || homeName === previousHomeName) {
      return;
    }
    if (navigation.getCurrentRoute()?.name !== homeName) {
      navigation.reset({ routes: [{ name: homeName }] });
    }
  }, [homeName, navigation]);
}
