import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { MOBILE_DATA, OFFLINE } from '../../../dev/fakes/fake-network-monitor';
import { NETWORK_FAULTS } from '../../../test/support/downloads/network-faults';
import {
  type HostExchange,
  isPackPath,
  isTilePath,
  startTestHost,
  type TestHost,
} from '../../../test/support/downloads/test-host';
import { launchPastGates } from '../../../test/support/launch-app';
import { createTestPhone } from '../../../test/support/test-phone';
import { pressButton } from '../../../test/support/user-actions';

const VADUZ = { latitude: 47.141, longitude: 9.521 };
/** The middle of one tile, so that a 5 km view needs only that one. */
const SEATTLE = { latitude: 47.62, longitude: -122.17 };

let host: TestHost;

beforeEach(async () => {
  host = await startTestHost(['LI', 'US']);
});
afterEach(() => host.closeServer());

async function createPhone(position = VADUZ) {
  const phone = await createTestPhone({ position });
  return {
    ...phone,
    configuration: { ...phone.configuration, packsUrl: host.url, terrainUrl: host.url },
  };
}

function launchWithShortRange(phone, settings = {}) {
  return launchPastGates(phone, { maxDistanceM: 5000, ...settings });
}

async function openDownloads(phone, settings = {}) {
  const app = await launchWithShortRange(phone, settings);
  await screen.findByTestId('live-view-screen');
  act(() => router.navigate('/downloads'));
  return app;
}

async function openCountry(query: string, name: RegExp): Promise<void> {
  await pressButton('Choose a country');
  fireEvent.changeText(await screen.findByLabelText('Country name'), query);
  await pressButton(name);
}

describe('the banner of Live View', () => {
  test('offline with no data, it asks for a connection', async () => {
    const phone = await createPhone();
    phone.networkMonitor.setStatus(OFFLINE);

    await launchWithShortRange(phone);

    expect(
      await screen.findByText('No data for this area — connect to download'),
    ).toBeOnTheScreen();
  });

  test('offline without the pack of a neighbor, it says that part of the area is missing', async () => {
    await host.publishPack('CH');
    host.selectResponder = (requestPath) =>
      requestPath.startsWith('/CH-') && NETWORK_FAULTS.send500;
    const phone = await createPhone();
    await openDownloads(phone);
    await screen.findByText(/^Ready offline/);
    act(() => router.back());

    act(() => phone.networkMonitor.setStatus(OFFLINE));

    expect(await screen.findByText(/^Part of this area isn’t downloaded/)).toBeOnTheScreen();
  });

  test('on the open sea, it says so', async () => {
    await launchWithShortRange(await createPhone({ latitude: 30, longitude: -45 }));

    expect(await screen.findByText(/open sea/)).toBeOnTheScreen();
  });

  test('a large region on mobile data shows its size, and downloads only after consent', async () => {
    // The one tile in range adds 0.1 MB.
    await host.publishPack('US', { sizeBytes: 79_900_000 });
    host.selectResponder = (requestPath) => isPackPath(requestPath) && NETWORK_FAULTS.stallInBody;
    const phone = await createPhone(SEATTLE);
    phone.networkMonitor.setStatus(MOBILE_DATA);
    await launchWithShortRange(phone);
    await screen.findByText('This area needs about 80 MB. Download on mobile data?');
    expect(host.requestPaths).toEqual(['/catalog.json']);

    await pressButton('Download');

    expect(await screen.findByText(/^Downloading region/)).toBeOnTheScreen();
  });

  test('after "Wait for Wi-Fi", a calibration does not bring the question back', async () => {
    await host.publishPack('US', { sizeBytes: 79_900_000 });
    const phone = await createPhone(SEATTLE);
    phone.networkMonitor.setStatus(MOBILE_DATA);
    await launchWithShortRange(phone);
    await pressButton('Wait for Wi-Fi');

    await pressButton(/^Compass/);
    await pressButton('Cancel');

    expect(screen.queryByText(/Download on mobile data/)).not.toBeOnTheScreen();
  });

  test('progress renders the banner, and not the screen that holds the overlay', async () => {
    const packExchange = new Promise<HostExchange>((resolve) => {
      host.selectResponder = (requestPath) => isPackPath(requestPath) && resolve;
    });
    await host.publishPack('US', { sizeBytes: 300_000 });
    await launchWithShortRange(await createPhone(SEATTLE));
    await screen.findByText('Downloading region 25%');
    const { response } = await packExchange;
    response.write(new Uint8Array(100_000));
    await screen.findByText('Downloading region 50%');
    const previousProps = screen.getByTestId('live-view-screen').props;

    response.write(new Uint8Array(100_000));

    await screen.findByText('Downloading region 75%');
    expect(screen.getByTestId('live-view-screen').props === previousProps).toBe(true);
  });

  test('a failed download offers a retry, which completes it', async () => {
    host.selectResponder = () => NETWORK_FAULTS.send500;
    await launchWithShortRange(await createPhone());
    await screen.findByText('This area couldn’t be downloaded');
    host.selectResponder = () => false;

    await pressButton('Try again');

    expect(screen.queryByText('This area couldn’t be downloaded')).not.toBeOnTheScreen();
    act(() => router.navigate('/downloads'));
    expect(await screen.findByText(/^Ready offline/)).toBeOnTheScreen();
  });

  test('a pack format that is too new asks for an app update', async () => {
    await host.publishPack('LI', { formatVersion: 999 });

    await launchWithShortRange(await createPhone());

    expect(await screen.findByText('Update the app to download this area')).toBeOnTheScreen();
  });

  test('a full phone leads to Downloads', async () => {
    const phone = await createPhone();
    phone.packStorage.getFreeBytes = async () => 1_000_000;
    const app = await launchWithShortRange(phone);

    await pressButton('Free up space');

    expect(app.getPathname()).toBe('/downloads');
  });
});

describe('Downloads', () => {
  test('a ready region shows its size and date', async () => {
    await host.publishPack('US', { sizeBytes: 5_000_000 });
    const phone = await createPhone(SEATTLE);
    phone.clock.shiftWallTime(new Date(2027, 2, 15, 12).getTime() - Date.now());

    await openDownloads(phone);

    // The pack, and one tile of 131,072 bytes.
    expect(await screen.findByText(/^Ready offline.* 5\.1 MB · Mar 15, 2027$/)).toBeOnTheScreen();
  });

  test('region names follow the language', async () => {
    await openDownloads(await createPhone(), { language: 'he' });

    expect(await screen.findByText('ליכטנשטיין')).toBeOnTheScreen();
  });

  test('a canceled region is removed, and "Download current region" brings it back', async () => {
    host.selectResponder = (requestPath) => isPackPath(requestPath) && NETWORK_FAULTS.stallInBody;
    await openDownloads(await createPhone());
    await pressButton('Cancel, Liechtenstein');
    await screen.findByText(/^Nothing is downloaded yet/);
    host.selectResponder = () => false;

    await pressButton('Download current region');

    expect(await screen.findByText(/^Ready offline/)).toBeOnTheScreen();
  });

  test('Update is offered for a newer pack, and shows its progress', async () => {
    await openDownloads(await createPhone());
    await screen.findByText(/^Ready offline/);
    await host.publishPack('LI', { edition: 2 });
    host.selectResponder = (requestPath) => isPackPath(requestPath) && NETWORK_FAULTS.stallInBody;
    act(() => router.back());
    act(() => router.navigate('/downloads'));

    await pressButton('Update, Liechtenstein');

    expect(await screen.findByText(/^Updating \d+%/)).toBeOnTheScreen();
  });

  test('Delete asks first, and then removes the region', async () => {
    await openDownloads(await createPhone());
    await pressButton(/Ready offline/);
    await pressButton('Delete, Liechtenstein');
    expect(screen.getByText(/need internet to get it back/)).toBeOnTheScreen();

    await pressButton('Delete, Liechtenstein');

    expect(
      await screen.findByRole('button', { name: 'Download, Liechtenstein' }),
    ).toBeOnTheScreen();
  });

  test('a region whose terrain has failed can be deleted', async () => {
    host.selectResponder = (requestPath) => isTilePath(requestPath) && NETWORK_FAULTS.send403;
    await openDownloads(await createPhone());
    await screen.findByRole('button', { name: 'Try again, Liechtenstein' });

    await pressButton('Delete, Liechtenstein');
    await pressButton('Delete, Liechtenstein');

    expect(await screen.findByText(/^Nothing is downloaded yet/)).toBeOnTheScreen();
  });

  test('a region with a refused tile is not called ready', async () => {
    host.selectResponder = (requestPath) =>
      requestPath === '/10/539/359.png' && NETWORK_FAULTS.send403;

    await openDownloads(await createPhone());

    expect(await screen.findByText(/^Some terrain is missing/)).toBeOnTheScreen();
  });

  test('a country that lacks its neighbors says so, and one action adds their places', async () => {
    await host.publishPack('DE', { sizeBytes: 13_000_000 });
    await openDownloads(await createPhone());
    await pressButton(/Neighboring countries are missing/);

    await pressButton('Add all their places (13 MB)');

    expect(await screen.findByText(/^Places only/)).toBeOnTheScreen();
    expect(screen.queryByText(/Neighboring countries are missing/)).not.toBeOnTheScreen();
  });

  test('the list of countries keeps its sizes after an offline relaunch', async () => {
    await host.publishPack('US', { sizeBytes: 90_000_000 });
    const phone = await createPhone();
    const app = await openDownloads(phone);
    await screen.findByText(/^Ready offline/);
    app.unmount();
    phone.networkMonitor.setStatus(OFFLINE);
    await openDownloads(phone);

    await pressButton('Choose a country');

    expect(await screen.findByText('About 90 MB')).toBeOnTheScreen();
  });

  test('in a large country the user picks a place to keep terrain around', async () => {
    await openDownloads(await createPhone());
    await openCountry('united sta', /United States/);
    await pressButton('Download, United States');

    fireEvent.changeText(await screen.findByLabelText('Place name'), 'Edition');
    await pressButton(/Edition 1/);

    expect(await screen.findByText(/^50 km around · /)).toBeOnTheScreen();
  });
});
