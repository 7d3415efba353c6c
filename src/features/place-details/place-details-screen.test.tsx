import { readdirSync } from 'node:fs';
import path from 'node:path';

import { act, screen } from '@testing-library/react-native';

import { OFFLINE, WIFI } from '../../../dev/fakes/fake-network-monitor';
import { openNodeSqliteConnection } from '../../../dev/node/node-sqlite-connection';
import { findLabels, launchPastGates, setWindowSize } from '../../../test/support/launch-app';
import { getLayoutDirection } from '../../../test/support/layout-direction';
import { createTestPhone } from '../../../test/support/test-phone';
import { openRoute, pressButton, pressControl } from '../../../test/support/user-actions';
import {
  createSummaryReply,
  startWikipediaServer,
  type WikipediaServer,
} from '../../../test/support/wikipedia-server';

const MOUNT_MERON_ID = 99000002;
// On the far side of Mount Meron from Mount Tabor.
const BARAM_SYNAGOGUE_ID = 99000062;
const EXTRACT = 'A summit of the Upper Galilee.';
const ARTICLE_URL = 'https://en.m.wikipedia.org/wiki/Mount_Meron';
const SUMMARY_REPLY = createSummaryReply({
  extract: EXTRACT,
  content_urls: { mobile: { page: ARTICLE_URL } },
});

let phone: Awaited<ReturnType<typeof createTestPhone>>;
let wikipedia: WikipediaServer;

beforeEach(async () => {
  phone = await createTestPhone();
  wikipedia = await startWikipediaServer();
  wikipedia.setReply('en:Mount_Meron', SUMMARY_REPLY);
  phone.configuration.wikipediaUrlTemplate = wikipedia.wikipediaUrlTemplate;
});

afterEach(() => wikipedia.stopServer());

async function launchWithRegion(settings = {}) {
  const app = await launchPastGates(phone, settings);
  await findLabels();
  return app;
}

async function openPlace(placeId: number | string = MOUNT_MERON_ID, settings = {}) {
  const app = await launchWithRegion(settings);
  await openRoute(`/place/${placeId}`);
  return app;
}

/** Adds to the installed sample pack what Wikidata and machine translation add to a real one. */
async function openEnrichedPlaceInHebrew() {
  await launchWithRegion({ language: 'he' });
  const packDirectory = path.join(phone.storageDirectory, 'packs');
  const pack = openNodeSqliteConnection(path.join(packDirectory, readdirSync(packDirectory)[0]));
  await pack.queryRows(
    `INSERT INTO place_texts (place_key, language, wiki_title, short_description, is_machine_translated)
     SELECT key, 'he', 'הר מירון', 'הר בגליל', 1 FROM places WHERE id = ?`,
    [MOUNT_MERON_ID],
  );
  await pack.closeConnection();
  await openRoute(`/place/${MOUNT_MERON_ID}`);
}

function setNetworkStatus(status: typeof WIFI) {
  return act(async () => phone.networkMonitor.setStatus(status));
}

describe('facts', () => {
  test('the sheet shows the name, category, distance, bearing and elevation', async () => {
    await openPlace();

    expect(await screen.findByLabelText('Elevation: 1,204 m')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Mount Meron' })).toBeOnTheScreen();
    expect(screen.getByText('Mountain')).toBeOnTheScreen();
    // 34.6 km at 3.7° from Mount Tabor.
    expect(screen.getByLabelText('Distance: 35 km')).toBeOnTheScreen();
    expect(screen.getByLabelText('Direction: 4° N')).toBeOnTheScreen();
  });

  test('a place behind a ridge is said to be hidden', async () => {
    await openPlace(BARAM_SYNAGOGUE_ID);

    expect(await screen.findByText(/Hidden behind the terrain/)).toBeOnTheScreen();
  });

  test('missing terrain is disclosed', async () => {
    phone.configuration.terrainUrl = `${phone.host.url}/no-tiles`;

    await openPlace();

    expect(await screen.findByText(/Terrain data is missing/)).toBeOnTheScreen();
  });

  test("the pack's one-line description comes with its machine-translation note", async () => {
    await openEnrichedPlaceInHebrew();

    expect(await screen.findByText('הר בגליל')).toBeOnTheScreen();
    expect(screen.getByText(/תורגמו אוטומטית/)).toBeOnTheScreen();
  });

  test.each(['123', '9.9000002e7'])('the id "%s" gets a clear message', async (placeId) => {
    await openPlace(placeId);

    expect(await screen.findByText(/isn’t in the regions downloaded/)).toBeOnTheScreen();
  });
});

describe('description', () => {
  test('a Hebrew user gets the Hebrew article', async () => {
    wikipedia.setReply('he:הר_מירון', createSummaryReply({ extract: 'פסגה בגליל העליון.' }));

    await openEnrichedPlaceInHebrew();

    expect(getLayoutDirection(await screen.findByText('פסגה בגליל העליון.'))).toBe('rtl');
  });

  test('without a Hebrew article, the English one is shown left to right', async () => {
    await openPlace(MOUNT_MERON_ID, { language: 'he' });

    expect(getLayoutDirection(await screen.findByText(EXTRACT))).toBe('ltr');
  });

  test('an extract that was read once is shown offline, with its license', async () => {
    await openPlace();
    await screen.findByText(EXTRACT);
    await pressButton('Close');
    await setNetworkStatus(OFFLINE);

    await openRoute(`/place/${MOUNT_MERON_ID}`);

    expect(await screen.findByText(EXTRACT)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'CC BY-SA 4.0' })).toBeOnTheScreen();
  });

  test('the extract loads when the connection returns', async () => {
    await launchWithRegion();
    await setNetworkStatus(OFFLINE);
    await openRoute(`/place/${MOUNT_MERON_ID}`);
    await screen.findByText('Description needs internet');

    await setNetworkStatus(WIFI);

    expect(await screen.findByText(EXTRACT)).toBeOnTheScreen();
  });

  test('the extract loads by itself after a rate limit', async () => {
    wikipedia.setReply('en:Mount_Meron', { status: 429, headers: { 'Retry-After': '5' } });
    await openPlace();
    await screen.findByText(/Wikipedia is busy/);

    wikipedia.setReply('en:Mount_Meron', SUMMARY_REPLY);

    expect(await screen.findByText(EXTRACT)).toBeOnTheScreen();
  });

  test('a server error can be retried', async () => {
    wikipedia.setReply('en:Mount_Meron', { status: 500 });
    await openPlace();
    await screen.findByText('The description couldn’t be loaded.');
    wikipedia.setReply('en:Mount_Meron', SUMMARY_REPLY);

    await pressButton('Try again');

    expect(await screen.findByText(EXTRACT)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('Navigate opens directions to the place', async () => {
    await openPlace();

    await pressButton('Navigate');

    expect(phone.linkService.externalUrls).toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=32.99750%2C35.41400',
    ]);
  });

  test.each([
    ['button', 'Read more', ARTICLE_URL],
    ['link', 'From Wikipedia', ARTICLE_URL],
    ['link', 'CC BY-SA 4.0', 'https://creativecommons.org/licenses/by-sa/4.0/'],
  ])('the %s "%s" opens %s', async (role, name, expectedUrl) => {
    await openPlace();
    await screen.findByText(EXTRACT);

    await pressControl(role, name);

    expect(phone.linkService.inAppBrowserUrls).toEqual([expectedUrl]);
  });

  test('after a 404, Wikipedia can be searched for the name', async () => {
    await openPlace(BARAM_SYNAGOGUE_ID);
    await screen.findByText('No description available');

    await pressButton('Search Wikipedia');

    const [url] = phone.linkService.inAppBrowserUrls;
    expect(new URL(url).searchParams.get('search')).toBe("Bar'am Synagogue");
  });

  test.each(['Navigate', 'Read more'])('offline, %s says "Needs internet"', async (name) => {
    await openPlace();
    await setNetworkStatus(OFFLINE);

    await pressButton(name);

    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(phone.linkService).toMatchObject({ externalUrls: [], inAppBrowserUrls: [] });
  });

  test('a double tap on Read more opens the browser once', async () => {
    // The real promise settles when the user closes the browser.
    phone.linkService.openInAppBrowser = jest.fn(() => new Promise<void>(() => undefined));
    await openPlace();
    await screen.findByText(EXTRACT);

    await pressButton('Read more');
    await pressButton('Read more');

    expect(phone.linkService.openInAppBrowser).toHaveBeenCalledTimes(1);
  });

  test('Navigate is available at 200% text', async () => {
    setWindowSize({ fontScale: 2 });
    await openPlace();

    await pressButton('Navigate');

    expect(phone.linkService.externalUrls).toHaveLength(1);
  });

  test('a link that no app can open is reported', async () => {
    phone.linkService.openExternalUrl = () => Promise.reject(new Error('No activity found'));
    await openPlace();

    await pressButton('Navigate');

    expect(await screen.findByText(/could open the link/)).toBeOnTheScreen();
  });

  test('"Point me to it" returns to Live View, which guides to the place', async () => {
    const app = await openPlace();

    await pressButton('Point me to it');

    expect(app.getPathname()).toBe('/');
    expect(await screen.findByText('35 km · 4° N')).toBeOnTheScreen();
  });
});
