// Apostrophes, quotation marks, geresh, gershayim, hamza and tatweel occur inside words.
const INTRA_WORD_PUNCTUATION = /['"`´‘’“”ʹʻʼʾʿ\u05f3\u05f4\u0621\u0640]/g;
const MARKS_AND_FORMAT_CONTROLS = /[\p{M}\p{Cf}]/gu;
const WORD_SEPARATORS = /[^\p{L}\p{N}]+/gu;

// Hebrew is written with a single or a doubled yod and vav: קרית and קריית, תקוה and תקווה.
const DOUBLED_HEBREW_VOWEL_LETTERS = /([וי])\1+/g;
const PLAIN_LATIN_WORDS = /^[A-Za-z]+( [A-Za-z]+)*$/;

/** Letters that users type interchangeably and that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  // A final letter, typed at the end of a prefix, must match its medial form.
  ς: 'σ',
  ך: 'כ',
  ם: 'מ',
  ן: 'נ',
  ף: 'פ',
  ץ: 'צ',
  // Alef wasla, ta marbuta, alef maksura, and the Persian yeh and kaf.
  ٱ: 'ا',
  ة: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/**
 * Returns the words of `text`, separated by single spaces, without case, accents, vowel marks,
 * letter variants or punctuation.
 */
export function normalizeSearchText(text: string): string {
  // Most names need nothing else, and a build normalizes each of them several times.
  if (PLAIN_LATIN_WORDS.test(text)) {
    return text.toLowerCase();
  }
  return text
    .replace(INTRA_WORD_PUNCTUATION, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS_AND_FORMAT_CONTROLS, '')
    .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(DOUBLED_HEBREW_VOWEL_LETTERS, '$1')
    .replace(WORD_SEPARATORS, ' ')
    .trim();
}
