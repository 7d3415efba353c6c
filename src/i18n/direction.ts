import type { Language } from '@camera-place-labeler/contracts/language';
import { useAtomValue } from 'jotai';

import { languageAtom } from '@/state/settings';

export type Direction = 'ltr' | 'rtl';

export function getDirection(language: Language): Direction {
  return language === 'en' ? 'ltr' : 'rtl';
}

export function useDirection(): Direction {
  return getDirection(useAtomValue(languageAtom));
}
