import type { Language } from '@camera-place-labeler/contracts/language';
import { ar, en, he, type PluralCategory } from 'make-plural/cardinals';

// Hermes has no Intl.PluralRules.
const PLURAL_RULES = { en, he, ar };

type PluralForms = Partial<Record<PluralCategory, string>> & { other: string };

export function selectPluralForm(language: Language, count: number, forms: PluralForms): string {
  return forms[PLURAL_RULES[language](count)] ?? forms.other;
}
