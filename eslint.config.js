const { builtinModules } = require('node:module');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer may import only the layers after it.
const LAYERS = [
  'app',
  'features',
  'components',
  'i18n',
  'state',
  'use-cases',
  'database',
  'services',
  'domain',
];
const ADAPTER_DEPENDENCIES = ['adapters', 'database', 'services', 'domain'];

const DEVICE_PACKAGES = [
  '@react-native-community/netinfo',
  'expo/fetch',
  'expo-camera',
  'expo-constants',
  'expo-file-system',
  'expo-iap',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-secure-store',
  'expo-sensors',
  'expo-sharing',
  'expo-sqlite',
  'react-native-haptic-feedback',
  'react-native-inappbrowser-reborn',
  'react-native-view-shot',
  'node:*',
];
const ADAPTER_ONLY_MESSAGE = 'Device and network access belongs in src/adapters.';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', '**/test-support/**'];
const TOOLING_DIRECTORIES = ['./dev', './test', './benchmarks'];

const importZones = [
  ...LAYERS.map((layer, layerIndex) => ({
    target: `./src/${layer}`,
    from: './src',
    except: LAYERS.slice(layerIndex),
  })),
  { target: './src/adapters', from: './src', except: ADAPTER_DEPENDENCIES },
  { target: ['./src/app-root.tsx', './src/register-app.tsx'], from: './src/adapters' },
  { target: ['./src', './index.ts'], from: ['./server', './pack-builder', ...TOOLING_DIRECTORIES] },
  { target: './server', from: ['./src', './pack-builder', ...TOOLING_DIRECTORIES] },
  { target: './pack-builder', from: ['./src', './server', ...TOOLING_DIRECTORIES] },
  { target: './contracts', from: ['./src', './server', './pack-builder', ...TOOLING_DIRECTORIES] },
];

module.exports = defineConfig([
  globalIgnores(['**/.cache/', '**/.expo/', '**/dist/']),
  expoConfig,
  {
    settings: {
      // A workspace package must resolve to its directory, or no import zone would match it.
      'import/resolver': { node: { preserveSymlinks: false }, typescript: true },
      'import/internal-regex': '^@/',
    },
    rules: {
      curly: 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@camera-place-labeler/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // These parse every imported package; tsc makes the same checks.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['src/**', 'contracts/**'],
    ignores: ['src/adapters/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', { name: 'fetch', message: ADAPTER_ONLY_MESSAGE }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: DEVICE_PACKAGES, message: ADAPTER_ONLY_MESSAGE }],
          paths: [
            ...builtinModules.map((name) => ({ name, message: ADAPTER_ONLY_MESSAGE })),
            {
              name: 'react-native',
              importNames: ['AppState', 'Linking', 'Share', 'Vibration'],
              message: ADAPTER_ONLY_MESSAGE,
            },
            {
              name: 'react-native-reanimated',
              importNames: ['useAnimatedSensor'],
              message: ADAPTER_ONLY_MESSAGE,
            },
          ],
        },
      ],
    },
  },
]);
