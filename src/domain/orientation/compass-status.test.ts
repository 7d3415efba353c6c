import { isFieldDisturbed } from './compass-status';

const UNDISTURBED = { expectedMicrotesla: 47, wasDisturbed: false };
const DISTURBED = { expectedMicrotesla: 47, wasDisturbed: true };

test.each([27, 125])('%d µT in a 47 µT field starts a disturbance', (measuredMicrotesla) => {
  expect(isFieldDisturbed({ ...UNDISTURBED, measuredMicrotesla })).toBe(true);
});

test.each([40, 44])('%d µT in a 47 µT field ends a disturbance', (measuredMicrotesla) => {
  expect(isFieldDisturbed({ ...DISTURBED, measuredMicrotesla })).toBe(false);
});

test.each([UNDISTURBED, DISTURBED])(
  'a deviation of 21% keeps the previous result, $wasDisturbed',
  (previous) => {
    expect(isFieldDisturbed({ ...previous, measuredMicrotesla: 57 })).toBe(previous.wasDisturbed);
  },
);
