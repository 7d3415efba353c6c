import Constants from 'expo-constants';

import { createProductionServices } from '@/adapters/production-services';
import type { Services } from '@/services/services';

import { createLocalConfiguration, createLocalPurchaseService } from './local-hosts';

export function createPhoneServices(): Services {
  const metroUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  const configuration = createLocalConfiguration(metroUrl.hostname);
  return {
    ...createProductionServices(configuration),
    purchaseService: createLocalPurchaseService(configuration),
  };
}
