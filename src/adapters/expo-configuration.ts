import Constants from 'expo-constants';
import * as v from 'valibot';

import type { Configuration } from '@/services/configuration';

const configurationSchema = v.object({
  appVersion: v.string(),
  backendUrl: v.string(),
  packsUrl: v.string(),
  terrainUrl: v.string(),
  wikipediaUrlTemplate: v.string(),
  contact: v.string(),
});

/** Returns the settings that app.config.ts validated and embedded at build time. */
export function readExpoConfiguration(): Configuration {
  return v.parse(configurationSchema, Constants.expoConfig?.extra?.configuration, {
    message: 'Incomplete extra.configuration in the app config: build with BACKEND_URL set',
  });
}
