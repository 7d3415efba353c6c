import { Linking } from 'react-native';
import { InAppBrowser } from 'react-native-inappbrowser-reborn';

import { createNativeLinkService } from './native-link-service';

jest.mock('react-native-inappbrowser-reborn', () => ({
  InAppBrowser: { isAvailable: jest.fn(), open: jest.fn() },
}));

const ARTICLE_URL = 'https://en.wikipedia.org/wiki/Mount_Tabor';

beforeEach(() => jest.clearAllMocks());

test('an external URL goes to the system', async () => {
  await createNativeLinkService().openExternalUrl(ARTICLE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(ARTICLE_URL);
});

test('an external URL that no app handles rejects', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));

  await expect(createNativeLinkService().openExternalUrl(ARTICLE_URL)).rejects.toThrow(
    'No Activity found',
  );
});

test('the in-app browser opens the URL when it is available', async () => {
  jest.mocked(InAppBrowser.isAvailable).mockResolvedValue(true);

  await createNativeLinkService().openInAppBrowser(ARTICLE_URL);

  expect(InAppBrowser.open).toHaveBeenCalledWith(ARTICLE_URL);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('the system browser replaces an unavailable in-app browser', async () => {
  jest.mocked(InAppBrowser.isAvailable).mockResolvedValue(false);

  await createNativeLinkService().openInAppBrowser(ARTICLE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(ARTICLE_URL);
});

test('the system browser replaces a native module that did not load', async () => {
  jest.mocked(InAppBrowser.isAvailable).mockRejectedValue(new TypeError('RNInAppBrowser is null'));

  await createNativeLinkService().openInAppBrowser(ARTICLE_URL);

  expect(Linking.openURL).toHaveBeenCalledWith(ARTICLE_URL);
});
