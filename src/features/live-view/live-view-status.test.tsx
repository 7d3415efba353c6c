import { act, screen } from '@testing-library/react-native';

import { launchPastGates, queryLabels } from '../../../test/support/launch-app';
import {
  expectAnchorAt,
  INITIAL_MERON_X,
  launchLiveView,
  MOUNT_MERON,
} from '../../../test/support/live-view';
import { createTestPhone } from '../../../test/support/test-phone';
import { navigateBack, pressButton } from '../../../test/support/user-actions';

type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

const ALL_SERVICES = ['camera', 'orientation', 'compass', 'location', 'wakeLock'];
// 69 km north of Mount Tabor.
const SPOOFED_POSITION = { latitude: 33.3075, longitude: 35.39 };

function listRunningServices(phone: TestPhone): string[] {
  return Object.entries({
    camera: phone.camera.isRunning(),
    orientation: phone.orientation.isActive(),
    compass: phone.compassService.getWatcherCount() > 0,
    location: phone.locationService.getWatcherCount() > 0,
    wakeLock: phone.wakeLockService.isScreenKeptOn(),
  }).flatMap(([name, isRunning]) => (isRunning ? name : []));
}

/** Restarts the device services, and so their timeouts, under fake timers. */
async function restartWithFakeTimers(phone: TestPhone) {
  await screen.findByTestId('live-view-screen');
  await act(async () => phone.appLifecycle.setIsInForeground(false));
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'requestAnimationFrame'],
  });
  await act(async () => phone.appLifecycle.setIsInForeground(true));
}

async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}

describe('device services', () => {
  test('stop while Settings is open', async () => {
    const phone = await createTestPhone();
    await launchLiveView(phone);
    expect(listRunningServices(phone)).toEqual(ALL_SERVICES);

    await pressButton('Settings');

    expect(listRunningServices(phone)).toEqual([]);
  });

  test('stop in the background, and start again on return', async () => {
    const phone = await createTestPhone();
    await launchLiveView(phone);

    await act(async () => phone.appLifecycle.setIsInForeground(false));
    expect(listRunningServices(phone)).toEqual([]);

    await act(async () => phone.appLifecycle.setIsInForeground(true));
    expect(listRunningServices(phone)).toEqual(ALL_SERVICES);
  });

  test.each(['Filter', /^Mount Meron,/])('keep running under the sheet of %s', async (name) => {
    const phone = await createTestPhone();
    const app = await launchLiveView(phone, { enabledCategories: ['mountain'] });

    await pressButton(name);

    expect(app.getPathname()).not.toBe('/');
    expect(listRunningServices(phone)).toEqual(ALL_SERVICES);
  });

  test('a 70° turn made in Settings shows with the first sample after the return', async () => {
    const phone = await createTestPhone({ viewAngles: { headingDeg: 84 } });
    await launchLiveView(phone, { enabledCategories: ['mountain', 'museum'] });
    await pressButton('Settings');
    phone.orientation.setViewAngles({ headingDeg: 14 });

    await navigateBack();

    await expectAnchorAt(MOUNT_MERON, { x: INITIAL_MERON_X });
  });
});

describe('position', () => {
  test('a retry is offered 30 s after a request that never settles', async () => {
    const phone = await createTestPhone({ position: null });
    await launchPastGates(phone);
    await restartWithFakeTimers(phone);

    await advanceTime(29_999);
    expect(screen.getByText('Finding your location…')).toBeOnTheScreen();

    await advanceTime(1);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose a viewpoint' })).toBeOnTheScreen();
  });

  test('Try again requests the position again', async () => {
    const phone = await createTestPhone({ position: null });
    await launchPastGates(phone);
    await screen.findByText('Finding your location…');
    act(() => phone.locationService.emitError(new Error('Location provider failed')));
    const watchPosition = jest.spyOn(phone.locationService, 'watchPosition');

    await pressButton('Try again');

    expect(watchPosition).toHaveBeenCalledTimes(1);
  });

  test('labels stay for a viewer who stands still for five minutes', async () => {
    const phone = await createTestPhone();
    await launchLiveView(phone, { enabledCategories: ['mountain'] });
    await restartWithFakeTimers(phone);

    await advanceTime(5 * 60_000);

    expect(await screen.findByText('Mount Meron')).toBeOnTheScreen();
    expect(screen.queryByText(/no location/)).toBeNull();
  });

  test('a 69 km jump is explained, keeps the labels in position and downloads nothing', async () => {
    const phone = await createTestPhone();
    await launchLiveView(phone, { enabledCategories: ['mountain'] });
    const requestCount = phone.host.requestPaths.length;

    phone.clock.shiftWallTime(2000);
    await act(async () => phone.locationService.setPosition(SPOOFED_POSITION));

    expect(await screen.findByText(/Your GPS position jumped 69 km/)).toBeOnTheScreen();
    await expectAnchorAt(MOUNT_MERON, { x: INITIAL_MERON_X });
    expect(phone.host.requestPaths.slice(requestCount)).toEqual([]);
  });

  test('a closed jump banner stays closed while the spoofing lasts', async () => {
    const phone = await createTestPhone();
    await launchLiveView(phone, { enabledCategories: ['mountain'] });
    await act(async () => phone.locationService.setPosition(SPOOFED_POSITION));
    await pressButton('Close');

    await act(async () => phone.locationService.setPosition(SPOOFED_POSITION));

    expect(screen.queryByText(/Your GPS position jumped/)).toBeNull();
  });

  test('the user can accept the position after a jump', async () => {
    const phone = await createTestPhone({ viewAngles: { headingDeg: 180 } });
    await launchLiveView(phone, { enabledCategories: ['mountain'] });
    await act(async () => phone.locationService.setPosition(SPOOFED_POSITION));

    await pressButton('Use the new position');

    // Mount Meron is north of Mount Tabor, and south of the new position.
    expect(await screen.findByText('Mount Meron')).toBeOnTheScreen();
  });

  test('a poor accuracy is shown until the user closes the banner', async () => {
    const phone = await createTestPhone();
    phone.locationService.setPosition({ latitude: 32.687, longitude: 35.39, accuracyM: 120 });
    await launchLiveView(phone);
    expect(screen.getByText('Labels may be approximate (GPS ±120 m)')).toBeOnTheScreen();

    await pressButton('Close');

    expect(screen.queryByText(/Labels may be approximate/)).toBeNull();
  });
});

describe('compass', () => {
  test('a missing compass disables Live View', async () => {
    const phone = await createTestPhone();
    phone.compassService.setHasCompass(false);

    await launchPastGates(phone);

    expect(await screen.findByText('This device has no compass')).toBeOnTheScreen();
    expect(screen.queryByTestId('camera-preview')).toBeNull();
  });

  test('a low accuracy shows the figure-eight banner', async () => {
    const phone = await createTestPhone();
    await launchLiveView(phone);

    act(() => phone.compassService.emitAccuracy('low'));

    expect(await screen.findByText(/^Low compass accuracy.*figure-eight$/)).toBeOnTheScreen();
  });

  test('a field twice as strong as the Earth’s shows the disturbance banner', async () => {
    const phone = await createTestPhone();
    await launchLiveView(phone);

    act(() => phone.compassService.emitFieldStrength(90));

    expect(await screen.findByText(/^Compass disturbed/)).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('Try again starts a camera that failed to start', async () => {
    const phone = await createTestPhone();
    phone.camera.setStartOutcome('failure');
    await launchLiveView(phone);
    expect(screen.getByText(/^The camera didn’t start/)).toBeOnTheScreen();
    phone.camera.setStartOutcome('success');

    await pressButton('Try again');

    expect(phone.camera.isRunning()).toBe(true);
  });

  test('a camera that never reports counts as failed after 10 s', async () => {
    const phone = await createTestPhone({ position: null });
    phone.camera.setStartOutcome('pending');
    await launchPastGates(phone);
    await restartWithFakeTimers(phone);

    await advanceTime(10_000);

    expect(screen.getByText(/^The camera didn’t start/)).toBeOnTheScreen();
  });

  test('a picture that never arrives fails Share after 10 s', async () => {
    const phone = await createTestPhone({ position: null });
    phone.camera.setPictureOutcome('pending');
    await launchPastGates(phone);
    await restartWithFakeTimers(phone);
    await pressButton('Share');

    await advanceTime(10_000);

    expect(screen.getByText('This view couldn’t be shared.')).toBeOnTheScreen();
  });
});

describe('an empty view', () => {
  test.each([
    { reason: /^Your filters hide/, settings: { minDistanceM: 49_990 } },
    { reason: /^No places within/, settings: { maxDistanceM: 100 } },
  ])('says $reason and leads to the filter', async ({ reason, settings }) => {
    const phone = await createTestPhone({ position: { latitude: 32.69, longitude: 35.39 } });
    const app = await launchPastGates(phone, settings);
    await screen.findByText(reason);

    await pressButton(/Change filters|Increase distance/);

    expect(app.getPathname()).toBe('/filter');
  });
});

test('the open menu hides the labels from screen readers', async () => {
  await launchLiveView(await createTestPhone());

  await pressButton('More');

  expect(queryLabels()).toHaveLength(0);
});
