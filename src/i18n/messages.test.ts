import { readdirSync } from 'node:fs';
import path from 'node:path';

const MESSAGE_DIRECTORY = path.join(__dirname, 'messages');
const HEBREW_LETTER_PATTERN = /\p{Script=Hebrew}/u;
const ARABIC_LETTER_PATTERN = /\p{Script=Arabic}/u;

/** Returns every message of `language` in a file; a message with parameters gives its source. */
function readMessageTexts(fileName: string, language: string): string {
  const exportedValues = Object.values<Record<string, unknown>>(
    jest.requireActual(path.join(MESSAGE_DIRECTORY, fileName)),
  );
  return JSON.stringify(
    exportedValues.map((translations) => translations[language]),
    (_key, value: unknown) => (typeof value === 'function' ? value.toString() : value),
  );
}

// The type check finds a missing message, but not one in the wrong language.
test.each(readdirSync(MESSAGE_DIRECTORY))('%s mixes no Hebrew and Arabic letters', (fileName) => {
  expect(readMessageTexts(fileName, 'he')).not.toMatch(ARABIC_LETTER_PATTERN);
  expect(readMessageTexts(fileName, 'ar')).not.toMatch(HEBREW_LETTER_PATTERN);
});
