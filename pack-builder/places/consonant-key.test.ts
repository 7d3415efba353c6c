import { createConsonantKey } from './consonant-key';

test.each([
  ['Kiryat Gat', 'كريات جات'],
  ['Umm el Faḥm', 'أم الفحم'],
  ['Tamra', 'طمرة'],
  ['Bet Shemesh', 'בית שמש'],
  ['Bcharré', 'بشري'],
  ['תמרה', 'טמרה'],
])('%s and %s have the same key', (name, otherSpelling) => {
  expect(createConsonantKey(name)).toBe(createConsonantKey(otherSpelling));
});

test.each([
  ['Kiryat Gat', 'قسطينة'],
  ['Umm el Faḥm', 'الفحم'],
  ['עספיא', 'חוסיפה'],
])('%s and %s have different keys', (name, otherName) => {
  expect(createConsonantKey(name)).not.toBe(createConsonantKey(otherName));
});
