// Packages that ship only ES modules or untranspiled source.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'fast-png',
  'iobuffer',
  'make-plural',
  'p-limit',
  'yocto-queue',
];

const commonOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/.cache/'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  // Each access to a sandbox global is an interceptor call, which dominates numeric loops.
  sandboxInjectedGlobals: ['Math'],
};

function createNodeProject(displayName, options) {
  const caller = { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes' };
  return {
    ...commonOptions,
    displayName,
    testEnvironment: 'node',
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    ...options,
  };
}

function createPhoneProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    globalSetup: '<rootDir>/test/support/global-set-up.ts',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/set-up-phone-tests.ts'],
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/adapters/**/*.test.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  // A screen test file leaves about 150 MB in its worker. Freeing a heap of 1 GB can outlast the
  // 500 ms that Jest allows for an exit, which it then reports as a leak.
  workerIdleMemoryLimit: '512MB',
  projects: [
    createNodeProject('node', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/adapters/', '/test/(preview|real-data)/'],
    }),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('preview', { testMatch: ['<rootDir>/test/preview/**/*.test.ts'] }),
    createNodeProject('real-data', { testMatch: ['<rootDir>/test/real-data/**/*.test.ts'] }),
  ],
};
