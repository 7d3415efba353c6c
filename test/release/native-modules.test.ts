import { execFileSync } from 'node:child_process';
import path from 'node:path';

import reanimatedFlags from 'react-native-reanimated/src/featureFlags/staticFlags.json';

import packageJson from '../../package.json';

/** Returns the packages that Gradle or CocoaPods compiles, although a prebuilt binary exists. */
function listSourceBuilds(platform: 'android' | 'apple'): string[] {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
    { cwd: path.resolve(__dirname, '../..'), encoding: 'utf8' },
  );
  return JSON.parse(output).configuration.buildFromSource;
}

test('Android compiles expo-camera, whose prebuilt binary depends on ML Kit', () => {
  expect(listSourceBuilds('android')).toContain('expo-camera');
});

test('iOS compiles Reanimated and Worklets, whose prebuilt binaries ignore feature flags', () => {
  expect(listSourceBuilds('apple')).toEqual(
    expect.arrayContaining(['react-native-reanimated', 'react-native-worklets']),
  );
});

test.each(Object.entries(packageJson.reanimated.staticFeatureFlags))(
  'the feature flag %s overrides a default of the installed Reanimated',
  (flagName, isEnabled) => {
    expect(reanimatedFlags).toHaveProperty(flagName, !isEnabled);
  },
);
