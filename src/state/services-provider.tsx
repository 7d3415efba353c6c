import { Provider } from 'jotai';
import { type PropsWithChildren, useState } from 'react';

import type { Services } from '@/services/services';

import { createAppStore } from './app-store';

/** Provides `services`, and the state of one launch, to every screen. */
export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  const [store] = useState(() => createAppStore(services));
  return <Provider store={store}>{children}</Provider>;
}
