import type { Language } from '@camera-place-labeler/contracts/language';

interface Translations<Messages> {
  en: Messages;
  he: NoInfer<Messages>;
  ar: NoInfer<Messages>;
}

/** English defines the keys and parameters, so a missing translation fails the type check. */
export function defineMessages<Messages>(
  translations: Translations<Messages>,
): Record<Language, Messages> {
  return translations;
}
