import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time/durations';

import { suspendAndResumeApp } from '../../../test/support/app-lifecycle';
import { findLabels, launchPastGates, queryLabels } from '../../../test/support/launch-app';
import {
  expectAnchorAt,
  freezeView,
  INITIAL_MERON_X,
  launchWithMountains,
  MOUNT_MERON,
  turnPhone,
} from '../../../test/support/live-view';
import { createTestPhone, type TestPhone } from '../../../test/support/test-phone';
import {
  navigateBack,
  openRoute,
  pressButton,
  pressControl,
} from '../../../test/support/user-actions';

const UPDATED_FILE_NAME = 'IL-02.sqlite';

async function revokeCameraPermission(phone: TestPhone) {
  phone.permissionService.setStatus('cameraDenied');
  await suspendAndResumeApp(phone);
  await screen.findByTestId('permissions-screen');
}

async function grantPermissions(phone: TestPhone, { afterMs = 0 } = {}) {
  phone.permissionService.setStatus('granted');
  await suspendAndResumeApp(phone, afterMs);
}

/** Serves the sample pack as UPDATED_FILE_NAME, which the app treats as a newer pack. */
function publishPackUpdate({ host }: TestPhone) {
  const readHostedFile = (fileName: string) =>
    readFileSync(path.join(host.packDirectory, fileName));
  const [entry] = JSON.parse(readHostedFile('catalog.json').toString()).packs;
  const bodiesByPath = {
    '/catalog.json': JSON.stringify({ packs: [{ ...entry, fileName: UPDATED_FILE_NAME }] }),
    [`/${UPDATED_FILE_NAME}`]: readHostedFile(entry.fileName),
  };
  host.interceptRequest = (request, response) => {
    const body = bodiesByPath[request.url];
    if (body) {
      response.end(body);
    }
    return body !== undefined;
  };
}

describe('a frozen view', () => {
  test('keeps its labels in position through the background', async () => {
    const { phone } = await launchWithMountains();
    await freezeView();

    await suspendAndResumeApp(phone);
    await turnPhone(phone, { headingDeg: 90 });

    await expectAnchorAt(MOUNT_MERON, { x: INITIAL_MERON_X });
  });

  test('shows its labels in a new unit', async () => {
    await launchWithMountains();
    await freezeView();

    await pressButton('Settings');
    await pressControl('radio', 'Miles');
    await navigateBack();

    // 1,204 m is 3,950 ft.
    expect(await screen.findByRole('button', { name: /^Mount Meron.*3,950 ft/ })).toBeOnTheScreen();
  });

  test('loses its labels when the region is deleted', async () => {
    await launchWithMountains();
    await freezeView();

    await openRoute('/downloads');
    await pressButton('Delete, Israel');
    await pressButton('Delete, Israel');
    await navigateBack();

    expect(await screen.findByText('This area isn’t downloaded')).toBeOnTheScreen();
    await waitFor(() => expect(queryLabels().length).toBe(0));
  });

  test('opens Place Details from the new pack after the region is updated', async () => {
    const { phone } = await launchWithMountains();
    await freezeView();
    publishPackUpdate(phone);
    await openRoute('/downloads');
    await pressButton('Update, Israel');
    await navigateBack();
    const packDirectory = path.join(phone.storageDirectory, 'packs');
    await waitFor(() => expect(readdirSync(packDirectory)).toEqual([UPDATED_FILE_NAME]));

    await pressButton(/^Mount Meron,/);

    expect(await screen.findByLabelText('Elevation: 1,204 m')).toBeOnTheScreen();
  });

  test('releases its picture when the trial ends', async () => {
    const { phone } = await launchWithMountains();
    await freezeView();

    await suspendAndResumeApp(phone, 8 * DAY_MS);

    await screen.findByTestId('paywall-screen');
    expect(phone.camera.getRetainedPictureCount()).toBe(0);
  });
});

describe('after a permission is revoked and granted again', () => {
  test.each([/^Compass/, /^Mount Meron,/, 'Filter', 'Settings'])(
    'Live View replaces what the button %s had opened',
    async (buttonName) => {
      const { phone, app } = await launchWithMountains();
      await pressButton(buttonName);
      await revokeCameraPermission(phone);

      await grantPermissions(phone);

      await waitFor(() => expect(app.getPathname()).toBe('/'));
      await expectAnchorAt(MOUNT_MERON, { x: INITIAL_MERON_X });
      expect(screen.getByRole('button', { name: 'More' })).toBeOnTheScreen();
    },
  );

  test('an interrupted download resumes', async () => {
    const phone = await createTestPhone();
    phone.host.interceptRequest = (request) => request.url.endsWith('.sqlite');
    await launchPastGates(phone);
    await waitFor(() => expect(phone.host.requestPaths.join()).toContain('.sqlite'));
    await revokeCameraPermission(phone);
    phone.host.interceptRequest = () => false;

    await grantPermissions(phone);

    expect((await findLabels()).length).toBeGreaterThan(0);
  });

  test('a trial that ended meanwhile opens the paywall', async () => {
    const { phone } = await launchWithMountains();
    await revokeCameraPermission(phone);

    await grantPermissions(phone, { afterMs: 8 * DAY_MS });

    expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
  });

  test('a trial that ended with the revocation opens the paywall', async () => {
    const { phone } = await launchWithMountains();
    await pressButton('Filter');
    phone.clock.shiftWallTime(8 * DAY_MS);
    await revokeCameraPermission(phone);

    await grantPermissions(phone);

    expect(await screen.findByTestId('paywall-screen')).toBeOnTheScreen();
  });
});
