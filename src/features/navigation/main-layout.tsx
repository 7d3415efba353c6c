import { type NativeStackNavigationOptions, Stack } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { FONT_FAMILIES } from '@/components/theme/typography';
import { useColors } from '@/components/theme/use-colors';
import { useEntitlementRedirect } from '@/features/purchase/use-entitlement-redirect';
import { useDownloadResumption } from '@/state/downloads';
import { entitlementStatusAtom, useEntitlementTracking } from '@/state/entitlement';
import { useServices } from '@/state/services';
import { useNetworkTracking } from '@/state/session-tracking';
import { languageAtom } from '@/state/settings';

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  headerShown: false,
};

/** Mounts only after the gates, so it starts the network and store services. */
export function MainLayout() {
  const { shareService } = useServices();
  const entitlementStatus = useAtomValue(entitlementStatusAtom);
  const screenOptions = useScreenOptions();
  const colors = useColors();

  useNetworkTracking();
  useEntitlementTracking();
  useEntitlementRedirect();
  useDownloadResumption();
  useEffect(() => {
    void shareService.deleteLeftoverImages();
  }, [shareService]);

  if (entitlementStatus === 'loading') {
    return <ActivityIndicator color={colors.control} style={StyleSheet.absoluteFill} />;
  }
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={entitlementStatus !== 'expired'}>
        <Stack.Screen name="index" options={{ headerShown: false }} />
        <Stack.Screen name="filter" options={SHEET_OPTIONS} />
        <Stack.Screen name="place/[placeId]" options={SHEET_OPTIONS} />
        <Stack.Screen name="places-in-view" />
        <Stack.Screen name="search" />
        <Stack.Screen name="viewpoint" />
      </Stack.Protected>
      <Stack.Protected guard={entitlementStatus === 'expired'}>
        <Stack.Screen name="paywall" options={{ headerShown: false }} />
      </Stack.Protected>
    </Stack>
  );
}

function useScreenOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  const language = useAtomValue(languageAtom);
  return {
    animation: useReducedMotion() ? 'fade' : 'default',
    headerBackButtonDisplayMode: 'minimal',
    headerBackButtonMenuEnabled: false,
    headerShadowVisible: false,
    headerStyle: { backgroundColor: colors.header },
    headerTintColor: colors.onHeader,
    headerTitleStyle: { fontFamily: FONT_FAMILIES[language].bold, fontSize: 20 },
  };
}
