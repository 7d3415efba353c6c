import path from 'node:path';

import { groupByLicense } from './group-by-license';
import { listShippedPackages } from './list-shipped-packages';
import { readPackageLicense } from './read-package-license';
import { createTemporaryDirectory } from '../../test/support/temporary-directory';

test('the shipped packages are the bundled ones and the direct dependencies', () => {
  const dependencies = { 'native-only': '1', '@camera-place-labeler/contracts': '*' };
  const sources = [
    '/src/app/index.tsx',
    '/node_modules/@scope/outer/lib/index.js',
    '/node_modules/@scope/outer/node_modules/inner/index.js',
  ];
  const directory = createTemporaryDirectory({
    'package.json': JSON.stringify({ dependencies }),
    'ios/index.hbc.map': JSON.stringify({ sources }),
  });

  const packages = listShippedPackages({ projectDirectory: directory, exportDirectory: directory });

  expect(packages.map((packagePath) => path.relative(directory, packagePath))).toEqual([
    'node_modules/@scope/outer',
    'node_modules/@scope/outer/node_modules/inner',
    'node_modules/native-only',
  ]);
});

test('an export without source maps is refused', () => {
  const directory = createTemporaryDirectory();
  const directories = { projectDirectory: directory, exportDirectory: directory };

  expect(() => listShippedPackages(directories)).toThrow('--source-maps');
});

test('copyright lines come from every license file, without the sentences of the license', () => {
  const directory = createTemporaryDirectory({
    'package.json': JSON.stringify({ name: 'font', license: '(MIT AND OFL-1.1)' }),
    LICENSE: 'Copyright (c) 2020 Ada\r\n\r\nThe above\r\ncopyright notice stays.',
    LICENSE_FONT: 'Copyright 2017 Grace\n\nThe name of the\nCopyright Holder(s) stays.',
  });

  expect(readPackageLicense(directory)).toEqual({
    name: 'font',
    licenseIds: ['MIT', 'OFL-1.1'],
    copyrightLines: ['Copyright (c) 2020 Ada', 'Copyright 2017 Grace'],
  });
});

test('a package that declares no license is refused', () => {
  const directory = createTemporaryDirectory({ 'package.json': '{ "name": "unlicensed" }' });

  expect(() => readPackageLicense(directory)).toThrow(/package\.json.*"license"/);
});

test('packages under one license share its text', () => {
  const groups = groupByLicense([
    { name: 'second', licenseIds: ['MIT'], copyrightLines: ['Copyright 2 B'] },
    { name: 'first', licenseIds: ['MIT'], copyrightLines: ['Copyright 1 A'] },
  ]);

  expect(groups).toMatchObject([
    {
      licenseText: expect.stringMatching(/^MIT License\s+Permission is hereby granted/),
      packages: [
        { name: 'first', copyrightLines: ['Copyright 1 A'] },
        { name: 'second', copyrightLines: ['Copyright 2 B'] },
      ],
    },
  ]);
});

test('an unknown license is refused with the name of its package', () => {
  const packages = [{ name: 'custom', licenseIds: ['SEE LICENSE IN EULA'], copyrightLines: [] }];

  expect(() => groupByLicense(packages)).toThrow('Unknown license of custom');
});
