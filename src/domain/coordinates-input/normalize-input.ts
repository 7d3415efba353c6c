const ARABIC_INDIC_ZERO = 0x0660;
const PERSIAN_ZERO = 0x06f0;

const SYMBOL_REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Arabic decimal separator; comma and thousands separator; semicolon.
  [/\u066b/g, '.'],
  [/[\u060c\u066c]/g, ','],
  [/\u061b/g, ';'],
  // Hyphens, dashes and the minus sign.
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/[º˚⁰]/g, '°'],
  // Hebrew keyboards have geresh (U+05F3) and gershayim (U+05F4) in place of quote marks.
  [/[′‘’‛´`ʹʼ\u05f3]/g, "'"],
  [/[″“”„‟ʺ\u05f4]|''/g, '"'],
  [/\s+/g, ' '],
];

/** Removes the bidi controls and zero-width characters that come with copied text. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '');
}

/** Rewrites the digits, signs, separators and unit marks of `text` in one spelling each. */
export function normalizeNumericText(text: string): string {
  const asciiDigitText = removeInvisibleCharacters(text)
    .replace(/[\u0660-\u0669]/g, (digit) => String(digit.charCodeAt(0) - ARABIC_INDIC_ZERO))
    .replace(/[\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) - PERSIAN_ZERO));
  return SYMBOL_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    asciiDigitText,
  ).trim();
}
