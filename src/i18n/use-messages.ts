import type { Language } from '@camera-place-labeler/contracts/language';
import { useAtomValue } from 'jotai';

import { languageAtom } from '@/state/settings';

/** Returns the entry of `translations` for the user's language. */
export function useMessages<Messages>(translations: Record<Language, Messages>): Messages {
  return translations[useAtomValue(languageAtom)];
}
