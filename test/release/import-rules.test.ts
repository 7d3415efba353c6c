import path from 'node:path';

import { Linter } from 'eslint';
import { configs as typescriptConfigs } from 'typescript-eslint';

import eslintConfig from '../../eslint.config';

const linter = new Linter({ cwd: path.resolve(__dirname, '../..') });

/** Lints a file in `directory` whose only statement imports `moduleName`. */
function listViolatedRules(directory: string, moduleName: string) {
  const filePath = path.resolve(__dirname, '../..', directory, 'example.ts');
  const config = [...eslintConfig, typescriptConfigs.disableTypeChecked];
  return linter.verify(`import '${moduleName}';`, config, filePath).map(({ ruleId }) => ruleId);
}

test.each([
  ['src/domain', '@/services/clock'],
  ['src/features', '@/adapters/system-clock'],
  ['src/adapters', '@/state/settings'],
  ['src/state', '../../dev/local-hosts'],
  ['src/state', '@camera-place-labeler/dev/local-hosts'],
  ['src/state', '@camera-place-labeler/server/create-server'],
  ['server', '@camera-place-labeler/pack-builder/build-packs'],
  ['pack-builder', '@/services/clock'],
  ['contracts', '@camera-place-labeler/server/create-server'],
])('%s may not import the project module %s', (directory, moduleName) => {
  expect(listViolatedRules(directory, moduleName)).toEqual(['import/no-restricted-paths']);
});

test.each([
  ['src/features', 'expo-camera'],
  ['src/domain', 'fs'],
  ['contracts', 'node:fs'],
])('%s may not import the package %s', (directory, moduleName) => {
  expect(listViolatedRules(directory, moduleName)).toEqual(['no-restricted-imports']);
});

test.each([
  ['src/state', '@/services/clock'],
  ['src/adapters', 'expo-camera'],
  ['server', '@camera-place-labeler/contracts/catalog'],
])('%s may import %s', (directory, moduleName) => {
  expect(listViolatedRules(directory, moduleName)).toEqual([]);
});
