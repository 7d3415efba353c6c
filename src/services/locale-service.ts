import type { Language } from '@camera-place-labeler/contracts/language';

export interface LocaleService {
  /** Returns the first of the device's preferred languages that the app supports, or English. */
  getDeviceLanguage: () => Language;
}
