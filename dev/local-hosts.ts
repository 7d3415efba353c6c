import Constants from 'expo-constants';

import { createExpoHttpClient } from '@/adapters/expo-http-client';
import type { Configuration } from '@/services/configuration';
import type { PurchaseService } from '@/services/purchase-service';

import { createFakePurchaseService, type FakePurchaseOutcome } from './fakes/fake-purchase-service';
import { createStandInPurchaseService } from './stores/stand-in-purchase-service';

// `npm run dev` sets these. There is a backend port only when it has a DATABASE_URL.
const DATA_HOST_PORT = process.env.EXPO_PUBLIC_DATA_HOST_PORT;
const BACKEND_PORT = process.env.EXPO_PUBLIC_BACKEND_PORT;
/** Names the preview's storage, so that the sample's synthetic tiles never mix with real ones. */
export const DATA_SET = process.env.EXPO_PUBLIC_DATA_SET ?? 'sample';

/** Points the app at the servers of `npm run dev`, which run on `hostname` beside Metro. */
export function createLocalConfiguration(hostname: string): Configuration {
  const dataHostUrl = `http://${hostname}:${DATA_HOST_PORT ?? ''}`;
  return {
    ...(Constants.expoConfig?.extra?.configuration as Configuration),
    backendUrl: `http://${hostname}:${BACKEND_PORT ?? ''}`,
    packsUrl: dataHostUrl,
    terrainUrl: dataHostUrl,
    contact: 'development build',
  };
}

/** Buys through the local backend when one runs, and from the fake otherwise. */
export function createLocalPurchaseService(
  { backendUrl }: Configuration,
  outcome?: FakePurchaseOutcome,
): PurchaseService {
  return BACKEND_PORT
    ? createStandInPurchaseService({ httpClient: createExpoHttpClient(), backendUrl, outcome })
    : createFakePurchaseService(outcome);
}
