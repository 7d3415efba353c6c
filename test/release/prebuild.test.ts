import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory } from '../support/temporary-directory';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const IOS_DIRECTORY = 'ios/CameraPlaceLabeler';
const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];
const DEBUG_ONLY_KEY = 'NSLocalNetworkUsageDescription';

const projectDirectory = createTemporaryDirectory();

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

function readPropertyList(fileName) {
  return plist.parse(readGeneratedFile(`${IOS_DIRECTORY}/${fileName}`));
}

async function readAndroidManifest() {
  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  return (await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath)).manifest;
}

async function listAndroidPermissions({ isRemoved }) {
  return (await readAndroidManifest())['uses-permission']
    .filter((element) => (element.$['tools:node'] === 'remove') === isRemoved)
    .map((element) => element.$['android:name'].replace('android.permission.', ''))
    .sort();
}

beforeAll(() => {
  for (const name of ['app.json', 'app.config.ts', 'package.json', 'index.ts', 'assets']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  const modulesDirectory = path.join(ROOT_DIRECTORY, 'node_modules');
  symlinkSync(modulesDirectory, path.join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EAS_BUILD_PROFILE: 'production',
      BACKEND_URL: 'https://api.example.com',
    },
  });
});

test('Android requests only the permissions that the app uses', async () => {
  expect(await listAndroidPermissions({ isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test('Android removes the unused permissions that libraries declare', async () => {
  expect(await listAndroidPermissions({ isRemoved: true })).toEqual(
    expect.arrayContaining([
      'ACCESS_BACKGROUND_LOCATION',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]),
  );
});

test('Android supports right-to-left layout', async () => {
  const [application] = (await readAndroidManifest()).application;

  expect(application.$['android:supportsRtl']).toBe('true');
});

test('iOS declares only the purposes that the app uses', () => {
  const keys = Object.keys(readPropertyList('Info.plist')).filter((key) => key !== DEBUG_ONLY_KEY);

  expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual(PURPOSE_KEYS);
});

test("an iOS release build deletes the development client's local network purpose", () => {
  const xcodeProject = readGeneratedFile(`${IOS_DIRECTORY}.xcodeproj/project.pbxproj`);

  expect(xcodeProject).toContain(`Delete :${DEBUG_ONLY_KEY}`);
});

test("no iOS purpose text is a plugin's default", () => {
  const infoPlist = readPropertyList('Info.plist');

  expect(PURPOSE_KEYS.filter((key) => infoPlist[key].includes('PRODUCT_NAME'))).toEqual([]);
});

test.each([
  ['en', /\p{Script=Latin}/u],
  ['he', /\p{Script=Hebrew}/u],
  ['ar', /\p{Script=Arabic}/u],
])('iOS has every purpose text in %s', (language, scriptPattern) => {
  const strings = readGeneratedFile(
    `${IOS_DIRECTORY}/Supporting/${language}.lproj/InfoPlist.strings`,
  );

  const translatedKeys = [...strings.matchAll(/^"?(\w+)"? = "(.*)";$/gm)]
    .filter(([, , text]) => scriptPattern.test(text))
    .map(([, key]) => key);

  expect(translatedKeys).toEqual(PURPOSE_KEYS);
});

test('iOS supports portrait and both landscape orientations', () => {
  expect(readPropertyList('Info.plist').UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test('iOS allows frame rates above 60 Hz', () => {
  expect(readPropertyList('Info.plist').CADisableMinimumFrameDurationOnPhone).toBe(true);
});

test('iOS allows HTTP on the local network only', () => {
  expect(readPropertyList('Info.plist').NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the privacy manifest declares no tracking', () => {
  expect(readPropertyList('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});

test('the privacy manifest declares each required-reason API', () => {
  const apiTypes = readPropertyList('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes;

  expect(apiTypes.map((entry) => entry.NSPrivacyAccessedAPIType).sort()).toEqual([
    'NSPrivacyAccessedAPICategoryDiskSpace',
    'NSPrivacyAccessedAPICategoryFileTimestamp',
    'NSPrivacyAccessedAPICategorySystemBootTime',
    'NSPrivacyAccessedAPICategoryUserDefaults',
  ]);
});
