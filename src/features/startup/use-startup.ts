import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { ICON_FONT_SOURCES } from '@/components/icon';
import { FONT_SOURCES } from '@/components/theme/typography';
import { loadStoredState } from '@/state/app-store';

type StartupStatus = 'loading' | 'ready' | 'failed';

/** Loads what the first screen needs: the fonts, the database and the settings. */
export function useStartup(): { status: StartupStatus; retryStartup: () => void } {
  const store = useStore();
  const [status, setStatus] = useState<StartupStatus>('loading');

  useEffect(() => {
    if (status !== 'loading') {
      hideSplashScreen();
      return;
    }
    const fontSources = { ...FONT_SOURCES, ...ICON_FONT_SOURCES };
    Promise.all([loadFonts(fontSources), loadStoredState(store)]).then(
      () => setStatus('ready'),
      (error: unknown) => {
        console.error('Startup failed:', error);
        setStatus('failed');
      },
    );
  }, [status, store]);

  return { status, retryStartup: () => setStatus('loading') };
}
