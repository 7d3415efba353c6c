import { act, fireEvent, screen } from '@testing-library/react-native';

import { findLabels, launchPastGates } from '../../../test/support/launch-app';
import { createTestPhone } from '../../../test/support/test-phone';
import { navigateBack, openRoute, pressButton } from '../../../test/support/user-actions';

type Linking = typeof import('expo-linking');

/** Opens Live View, and returns the app with a function that delivers a link as the system does. */
async function launchWithLinks() {
  const addEventListener = jest.spyOn(
    jest.requireMock<Linking>('expo-linking'),
    'addEventListener',
  );
  const app = await launchPastGates(await createTestPhone(), { enabledCategories: ['mountain'] });
  await findLabels();
  const [, handleLink] = addEventListener.mock.lastCall;

  function receiveLink(path: string) {
    return act(async () => handleLink({ url: `cameraplacelabeler://${path}` }));
  }
  return { app, receiveLink };
}

async function pressButtonTwice(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

describe('a link that arrives after the gates', () => {
  test.each(['/', '/settings', '/place/99000002', '/downloads/IL', '/unknown', '/_sitemap'])(
    '%s leaves one step back to the only Live View',
    async (path) => {
      const { app, receiveLink } = await launchWithLinks();
      await pressButton('Filter');

      await receiveLink(path);
      await navigateBack();

      expect(app.getPathname()).toBe('/');
      expect(
        screen.getAllByTestId('live-view-screen', { includeHiddenElements: true }).length,
      ).toBe(1);
    },
  );
});

describe('a double tap', () => {
  test.each([
    { origin: '/', name: 'Settings' },
    { origin: '/', name: /^Mount Meron,/ },
    { origin: '/places-in-view', name: /^Mount Meron/ },
    { origin: '/downloads', name: /^Israel/ },
  ])('on $name at $origin opens one screen', async ({ origin, name }) => {
    const { app } = await launchWithLinks();
    await openRoute(origin);

    await pressButtonTwice(name);
    expect(app.getPathname()).not.toBe(origin);
    await navigateBack();

    expect(app.getPathname()).toBe(origin);
  });

  test('on Close leaves the screen under the sheet open', async () => {
    const { app } = await launchWithLinks();
    await openRoute('/places-in-view');
    await pressButton(/^Mount Meron/);

    await pressButtonTwice('Close');

    expect(app.getPathname()).toBe('/places-in-view');
  });
});
