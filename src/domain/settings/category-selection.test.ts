import { toggleCategory } from './category-selection';

test('an enabled category is turned off', () => {
  expect(toggleCategory(['mountain', 'castle'], 'castle')).toEqual(['mountain']);
});

test('a disabled category is turned on', () => {
  expect(toggleCategory(['castle'], 'mountain')).toEqual(['mountain', 'castle']);
});

test('the last enabled category cannot be turned off', () => {
  expect(toggleCategory(['castle'], 'castle')).toBeNull();
});
