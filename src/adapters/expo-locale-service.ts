import type { Language } from '@camera-place-labeler/contracts/language';
import { getLocales } from 'expo-localization';

import type { LocaleService } from '@/services/locale-service';

// Before Android 15, java.util.Locale reports Hebrew by its obsolete code "iw".
const LANGUAGES_BY_CODE: Record<string, Language> = { en: 'en', he: 'he', iw: 'he', ar: 'ar' };

export function createExpoLocaleService(): LocaleService {
  return {
    getDeviceLanguage: () =>
      getLocales()
        .map(({ languageCode }) => LANGUAGES_BY_CODE[languageCode ?? ''])
        .find((language) => language !== undefined) ?? 'en',
  };
}
