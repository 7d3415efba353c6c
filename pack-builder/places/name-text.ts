import type { Language } from '@camera-place-labeler/contracts/language';

// Bidirectional controls in a name would reorder the distance that the app prints beside it.
const FORMAT_CONTROLS = /\p{Cf}/gu;
// Hebrew points and cantillation; Arabic tatweel and vowel signs. Maps and road signs omit them.
const VOWEL_MARKS = /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u0652\u0670]|\u0640/g;

const SCRIPT_PATTERNS: Record<Language, { ownLetter: RegExp; foreignLetter: RegExp }> = {
  en: { ownLetter: /\p{sc=Latin}/u, foreignLetter: /[^\P{L}\p{Lm}\p{sc=Latin}]/u },
  he: { ownLetter: /\p{sc=Hebrew}/u, foreignLetter: /[^\P{L}\p{Lm}\p{sc=Hebrew}]/u },
  ar: { ownLetter: /\p{sc=Arabic}/u, foreignLetter: /[^\P{L}\p{Lm}\p{sc=Arabic}]/u },
};

/** Returns `text` on one line, without control characters or vowel marks. */
export function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(FORMAT_CONTROLS, '')
    .replace(VOWEL_MARKS, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Removes the disambiguation from a title such as "Zug (town)" or "Baden, Switzerland". */
export function getTitleSubject(wikiTitle: string): string {
  return wikiTitle.replace(/( \(|[,،] ).*$/, '');
}

/** Also removes a disambiguation and final punctuation, and replaces the Persian yeh and kaf. */
export function cleanTranslatedName(name: string): string {
  return getTitleSubject(cleanText(name))
    .replace(/[.,;،]$/, '')
    .replaceAll('\u06cc', 'ي')
    .replaceAll('\u06a9', 'ك');
}

/** Whether `text` has a letter of the script of `language`. */
export function containsScript(text: string, language: Language): boolean {
  return SCRIPT_PATTERNS[language].ownLetter.test(text);
}

/** Whether every letter of `text` is in the script of `language`. */
export function isInScript(text: string, language: Language): boolean {
  return containsScript(text, language) && !SCRIPT_PATTERNS[language].foreignLetter.test(text);
}
