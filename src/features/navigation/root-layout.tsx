import { DefaultTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';

import { RootView } from '@/components/root-view';
import { useColors } from '@/components/theme/use-colors';
import { usePermissionTracking } from '@/features/onboarding/use-permission-tracking';
import { ErrorScreen } from '@/features/startup/error-screen';
import { useStartup } from '@/features/startup/use-startup';
import { useDirection } from '@/i18n/direction';
import { currentGateAtom } from '@/state/gate';
import { useForegroundTracking } from '@/state/session-tracking';

export function RootLayout() {
  const { status, retryStartup } = useStartup();
  const direction = useDirection();
  const { background } = useColors();

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return <ErrorScreen retry={retryStartup} />;
  }
  return (
    <ThemeProvider value={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
      <LocaleProvider direction={direction}>
        <RootView>
          <StatusBar style="auto" />
          <GateStack />
        </RootView>
      </LocaleProvider>
    </ThemeProvider>
  );
}

/** While a gate is closed its route is the only one, so no link or back gesture can pass it. */
function GateStack() {
  useForegroundTracking();
  usePermissionTracking();
  const gate = useAtomValue(currentGateAtom);

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={gate === 'warning'}>
        <Stack.Screen name="warning" />
      </Stack.Protected>
      <Stack.Protected guard={gate === 'language'}>
        <Stack.Screen name="language" />
      </Stack.Protected>
      <Stack.Protected guard={gate === 'permissions'}>
        <Stack.Screen name="permissions" />
      </Stack.Protected>
      <Stack.Protected guard={gate === null}>
        <Stack.Screen name="(main)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
    </Stack>
  );
}
