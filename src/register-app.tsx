import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { Services } from '@/services/services';

import { AppRoot } from './app-root';

export function registerApp(services: Services): void {
  // RootLayout hides the splash screen once the fonts and the database are loaded.
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services} />);
}
