import { act } from '@testing-library/react-native';
import { createStore, Provider } from 'jotai';
import type { PropsWithChildren } from 'react';

import type { Services } from '@/services/services';
import { servicesAtom } from '@/state/services';

import { createFakeCompassService } from '../../../dev/fakes/fake-compass-service';
import {
  createFakeLocationService,
  type FakePosition,
} from '../../../dev/fakes/fake-location-service';

export const MOUNT_TABOR = { latitude: 32.687, longitude: 35.39 };

/** Creates a store with only the services that the sensor state uses. Its clock is `Date`. */
export function createSensorStore(position: FakePosition, otherServices: Partial<Services> = {}) {
  const clock = { getTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() };
  const locationService = createFakeLocationService({ clock, position });
  const compassService = createFakeCompassService();
  const store = createStore();
  store.set(servicesAtom, { clock, locationService, compassService, ...otherServices } as Services);

  function StoreProvider({ children }: PropsWithChildren) {
    return <Provider store={store}>{children}</Provider>;
  }

  return { store, wrapper: StoreProvider, locationService, compassService };
}

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
