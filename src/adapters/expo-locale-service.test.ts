import { getLocales } from 'expo-localization';

import { createExpoLocaleService } from './expo-locale-service';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

test.each([
  [['ar', 'en'], 'ar'],
  [['iw'], 'he'],
  [['fr', 'he'], 'he'],
  [['fr', null], 'en'],
])('the preferred languages %j select %s', (languageCodes, expectedLanguage) => {
  getLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(createExpoLocaleService().getDeviceLanguage()).toBe(expectedLanguage);
});
