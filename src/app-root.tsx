import { ExpoRoot } from 'expo-router';

import type { Services } from '@/services/services';
import { ServicesProvider } from '@/state/services-provider';

export function AppRoot({ services }: { services: Services }) {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesProvider>
  );
}
