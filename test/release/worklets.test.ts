import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { findInvalidCaptures } from './worklet-captures';
import { createTemporaryDirectory } from '../support/temporary-directory';

// Jest and the browser run a worklet as a plain function, so no other test sees these errors.

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');
const WORKLET_SOURCE_PATTERN = /'worklet'|react-native-(reanimated|gesture-handler|worklets)/;

const fixtureDirectory = createTemporaryDirectory();

function writeModule(fileName: string, source: string): string {
  const filePath = path.join(fixtureDirectory, fileName);
  writeFileSync(filePath, source);
  return filePath;
}

function listWorkletModules(): string[] {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
    (modulePath) =>
      /(?<!\.test)\.tsx?$/.test(modulePath) &&
      WORKLET_SOURCE_PATTERN.test(readFileSync(path.join(SOURCE_DIRECTORY, modulePath), 'utf8')),
  );
}

test.each(listWorkletModules())('the UI runtime can use every capture in %s', (modulePath) => {
  expect(findInvalidCaptures(path.join(SOURCE_DIRECTORY, modulePath))).toEqual([]);
});

describe('findInvalidCaptures', () => {
  test('reports an imported plain function in an animated style', () => {
    writeModule('get-opacity.ts', 'export function getOpacity() { return 1; }');
    const filePath = writeModule(
      'plain-function.ts',
      `import { getOpacity } from './get-opacity';
       export const useStyle = () => useAnimatedStyle(() => ({ opacity: getOpacity() }));`,
    );

    expect(findInvalidCaptures(filePath)).toEqual(['getOpacity is not a worklet']);
  });

  test('reports a worklet that is defined below its caller', () => {
    const filePath = writeModule(
      'late-definition.ts',
      `export function getArea() { 'worklet'; return getSide() ** 2; }
       function getSide() { 'worklet'; return 2; }`,
    );

    expect(findInvalidCaptures(filePath)).toEqual(['getSide is captured before its definition']);
  });

  test('reports a class instance', () => {
    const filePath = writeModule(
      'class-instance.ts',
      `const startDate = new Date();
       export function getYear() { 'worklet'; return startDate.getFullYear(); }`,
    );

    expect(findInvalidCaptures(filePath)).toEqual(['startDate is a class instance']);
  });

  test('reports a constant in a default parameter', () => {
    const filePath = writeModule(
      'default-parameter.ts',
      `const MIN_ZOOM = 1;
       export function getScale(zoom = MIN_ZOOM) { 'worklet'; return zoom; }`,
    );

    expect(findInvalidCaptures(filePath)).toEqual(['MIN_ZOOM is used in a default parameter']);
  });

  test('reports a global that only the JS thread has', () => {
    const filePath = writeModule(
      'global.ts',
      `export function copyPose(pose) { 'worklet'; return structuredClone(pose); }`,
    );

    expect(findInvalidCaptures(filePath)).toEqual(['structuredClone is a global of the JS thread']);
  });

  test('accepts a plain function that the worklet schedules on the JS thread', () => {
    const filePath = writeModule(
      'scheduled-function.ts',
      `import { scheduleOnRN } from 'react-native-worklets';
       function closeSheet() {}
       export function handleEnd() { 'worklet'; scheduleOnRN(closeSheet); }`,
    );

    expect(findInvalidCaptures(filePath)).toEqual([]);
  });
});
