import { parseEyeHeightM } from './parse-eye-height';

test.each([
  ['30', 30],
  [' 1.7 ', 1.7],
  ['1,75', 1.75],
  ['١٫٧', 1.7],
  ['1000', 1000],
])('"%s" is %d m', (input, expectedHeightM) => {
  expect(parseEyeHeightM(input, 'km')).toBe(expectedHeightM);
});

test('a height beside miles is in feet', () => {
  expect(parseEyeHeightM('100', 'mi')).toBeCloseTo(30.48, 6);
});

test.each(['', '0', '-5', '1001', '1,000', '1e2', '0x10', 'Infinity', '30 ft', `5'7"`])(
  '"%s" is refused',
  (input) => {
    expect(parseEyeHeightM(input, 'km')).toBeNull();
  },
);
