import { act, screen, waitFor } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { ViewAngles } from '@/domain/orientation/camera-pose';
import type { ScreenPoint } from '@/domain/projection/projection';
import type { Settings } from '@/domain/settings/settings';

import { launchPastGates, queryLabels } from './launch-app';
import { createTestPhone, type TestPhone } from './test-phone';
import { enterText, pressButton, pressControl } from './user-actions';

// As seen from 1.7 m above Mount Tabor, by spherical trigonometry on the sample's coordinates.
export const MOUNT_MERON = { id: 99000002, bearingDeg: 3.709, elevationAngleDeg: 0.903 };
export const MOUNT_CANAAN = { id: 99000014, bearingDeg: 18.664, elevationAngleDeg: 0.496 };

export const SCREEN_CENTER = { x: 195, y: 422 };
// A 25 mm equivalent lens has a focal length of 25 / 34.61 × 844 = 609.65 dp in this window.
// At the test phone's heading of 14°: 195 + 609.65 × tan(3.709° − 14°).
export const INITIAL_MERON_X = 84.3;

// Each poll walks the whole tree on the thread that also downloads and decodes the tiles.
const LAUNCH_POLL_INTERVAL_MS = 250;

/** Launches, and waits until the download has finished and the scene is complete. */
export async function launchLiveView(phone: TestPhone, settings?: Partial<Settings>) {
  const app = await launchPastGates(phone, settings);
  await waitFor(
    () => {
      expect(screen.queryAllByRole('progressbar').length).toBe(0);
      expect(queryLayer('skyline-overlay')).not.toBeNull();
      expect(queryLabels().length).toBeGreaterThan(0);
    },
    { interval: LAUNCH_POLL_INTERVAL_MS },
  );
  return app;
}

/** Finds a drawing, which is hidden from screen readers and so from the default queries. */
export function queryLayer(testId: string) {
  return screen.queryByTestId(testId, { includeHiddenElements: true });
}

/** Returns the current animated transform of `testId`, merged into one object. */
export function getTransform(
  testId: string,
): Record<'translateX' | 'translateY' | 'scale', number> {
  const element = screen.getByTestId(testId, { includeHiddenElements: true });
  return Object.assign({}, ...(getAnimatedStyle(element).transform as object[]));
}

export function getAnchorPoint(place: { id: number }): ScreenPoint {
  const { translateX, translateY } = getTransform(`label-anchor-${place.id}`);
  return { x: translateX, y: translateY };
}

/** Asserts that the anchor of `place` comes within 2 dp of the given coordinates. */
export async function expectAnchorAt(place: { id: number }, expected: { x: number; y?: number }) {
  await waitFor(() => {
    const { x, y } = getAnchorPoint(place);
    expect(Math.abs(x - expected.x)).toBeLessThan(2);
    expect(Math.abs(y - (expected.y ?? y))).toBeLessThan(2);
  });
}

/** Turns the phone, and waits for the frames in which the overlay would follow. */
export async function turnPhone(phone: TestPhone, viewAngles: Partial<ViewAngles>) {
  await act(async () => {
    phone.orientation.turnTo(viewAngles);
    for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}

export async function launchWithMountains() {
  const phone = await createTestPhone();
  return { phone, app: await launchLiveView(phone, { enabledCategories: ['mountain'] }) };
}

export async function pressMenuItem(name: string) {
  await pressButton('More');
  await pressControl('menuitem', name);
}

export async function freezeView() {
  await pressMenuItem('Freeze');
  await screen.findByText('Picture frozen');
}

/** Fills in and submits the open Viewpoint screen. */
export async function submitViewpoint(coordinates: string, background: 'Drawn terrain' | 'Camera') {
  await pressControl('radio', 'At coordinates');
  await enterText('Coordinates or map link', coordinates);
  await pressControl('radio', background);
  await pressButton('Stand here');
}
