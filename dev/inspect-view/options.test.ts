import { createInspectCommand } from './options';
import { createTemporaryDirectory } from '../../test/support/temporary-directory';

const dataDirectory = createTemporaryDirectory({ 'geonames/CH.txt': '' });
const REQUIRED_ARGUMENTS = [
  '--data-directory',
  dataDirectory,
  '--latitude',
  '0',
  '--longitude',
  '0',
];

function parseArguments(commandArguments: string[]) {
  return createInspectCommand()
    .exitOverride()
    .configureOutput({ writeErr: () => {} })
    .parse(commandArguments, { from: 'user' })
    .opts();
}

test('negative numbers are values, not options', () => {
  const options = parseArguments([
    ...REQUIRED_ARGUMENTS,
    ...'--longitude -179.9 --pitch-deg -5'.split(' '),
  ]);

  expect(options).toMatchObject({ longitude: -179.9, pitchDeg: -5 });
});

test('a missing required option is named', () => {
  expect(() => parseArguments(REQUIRED_ARGUMENTS.slice(0, 4))).toThrow(/--longitude/);
});

test.each([
  ['--latitude', '91', 'from -90 to 90'],
  ['--latitude', '', 'from -90 to 90'],
  ['--longitude', '35,39', 'from -180 to 180'],
  ['--max-distance-km', '301', 'to 300'],
  ['--horizontal-fov-deg', '180', 'from 1 to 179'],
  ['--language', 'fr', 'en, he, ar'],
  ['--label-order', 'highest', 'nearest, bestKnown'],
  ['--data-directory', 'no-such-directory', 'geonames" to exist'],
])('%s "%s" is refused with what was expected', (flag, value, expectedText) => {
  expect(() => parseArguments([...REQUIRED_ARGUMENTS, flag, value])).toThrow(
    new RegExp(`${flag}.*'${value}'.*${expectedText}`),
  );
});
