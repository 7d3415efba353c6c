import { selectPluralForm } from './plural';

const FORMS = { zero: 'zero', one: 'one', two: 'two', few: 'few', many: 'many', other: 'other' };

// The expected categories are those of Unicode CLDR.
test.each([
  ['en', 0, 'other'],
  ['en', 1, 'one'],
  ['he', 2, 'two'],
  ['he', 7, 'other'],
  ['ar', 0, 'zero'],
  ['ar', 2, 'two'],
  ['ar', 7, 'few'],
  ['ar', 11, 'many'],
  ['ar', 100, 'other'],
] as const)('in %s, %d takes the form "%s"', (language, count, expectedForm) => {
  expect(selectPluralForm(language, count, FORMS)).toBe(expectedForm);
});

test('a form that a message omits falls back to "other"', () => {
  expect(selectPluralForm('ar', 11, { other: 'fallback' })).toBe('fallback');
});
