// Expo transpiles only this file; tsx loads the TypeScript that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import createAppConfig from '../app.config';
import appJson from '../app.json';

const config = createAppConfig({ config: appJson.expo as ExpoConfig });

// The development build has the native settings already, and their paths start at the root project.
export default {
  ...config,
  platforms: ['ios', 'android', 'web'],
  icon: undefined,
  android: { package: config.android?.package },
  locales: undefined,
  plugins: undefined,
};
