import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler, type ReactNode } from 'react';
import { Dimensions, Platform } from 'react-native';
import { getAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Compass } from '@/components/overlay/compass';
import { LabelOverlay } from '@/components/overlay/label-overlay';
import type { ViewProps } from '@/components/overlay/overlay-layer';
import { SkylineOverlay } from '@/components/overlay/skyline-overlay';
import { TerrainBackground } from '@/components/overlay/terrain-background';
import { ServicesProvider } from '@/state/services-provider';

import { PoseTracker } from './sensors/pose-tracker';
import { createFakeOrientation } from '../../../dev/fakes/fake-orientation';
import { PORTRAIT } from '../../../test/support/labels/overlay-simulation';
import { createScenePlace } from '../../../test/support/labels/scene-places';

const FRAME_INTERVAL_MS = 17;
const SKYLINE = {
  outline: Array.from({ length: 360 }, (_, bearingDeg) => ({
    bearingDeg,
    elevationAngleDeg: bearingDeg % 3,
  })),
  ridgelines: [],
  layers: [],
};
const LABEL_PROPS = {
  places: [
    createScenePlace({ id: 1, name: 'Safed', bearingDeg: 10 }),
    createScenePlace({ id: 2, name: 'Tiberias', bearingDeg: 70 }),
  ],
  pinnedPlace: null,
  isGuiding: false,
  reservedRects: [],
  onPressPlace: () => {},
  onPressOverflow: () => {},
};
const GUIDE_PROPS = { pinnedPlace: LABEL_PROPS.places[1], isGuiding: true };

beforeEach(() => {
  jest.useFakeTimers();
  const dimensions = { width: 390, height: 844, fontScale: 1, scale: 3 };
  Dimensions.set({ window: dimensions, screen: dimensions });
});

afterEach(() => jest.useRealTimers());

/** Renders layers that follow a simulated phone, facing north, through the real PoseTracker. */
async function renderLayers(createLayers: (view: ViewProps) => ReactNode, language = 'en') {
  const orientation = createFakeOrientation({ platform: Platform.OS });
  const services = { ...orientation, localeService: { getDeviceLanguage: () => language } };
  const onRender = jest.fn();

  function TrackedLayers() {
    const view = { pose: useSharedValue(null), viewport: useSharedValue(PORTRAIT) };
    return (
      <Profiler id="layers" onRender={onRender}>
        <PoseTracker pose={view.pose} />
        {createLayers(view)}
      </Profiler>
    );
  }

  async function turnToHeading(headingDeg: number) {
    act(() => orientation.turnTo({ headingDeg }));
    // The first interval renders the new layout, and the second one runs its animated styles.
    await act(() => jest.advanceTimersByTimeAsync(200));
    await act(() => jest.advanceTimersByTimeAsync(200));
  }

  render(
    <ServicesProvider services={services}>
      <TrackedLayers />
    </ServicesProvider>,
  );
  await turnToHeading(0);
  return { orientation, onRender, turnToHeading };
}

function renderLabels(props = {}, language = 'en') {
  return renderLayers((view) => <LabelOverlay {...view} {...LABEL_PROPS} {...props} />, language);
}

function getTranslationX(testID: string): number {
  return getAnimatedStyle(screen.getByTestId(testID)).transform[0].translateX;
}

test('600 samples within 1° of one heading move the labels and cause no React render', async () => {
  const { orientation, onRender } = await renderLayers((view) => (
    <>
      <TerrainBackground {...view} skyline={SKYLINE} />
      <SkylineOverlay {...view} skyline={SKYLINE} />
      <LabelOverlay {...view} {...LABEL_PROPS} {...GUIDE_PROPS} />
      <Compass pose={view.pose} headingOffsetDeg={null} />
    </>
  ));
  onRender.mockClear();

  const positionsX: number[] = [];
  for (let sampleIndex = 0; sampleIndex < 600; sampleIndex++) {
    await act(async () => {
      orientation.setViewAngles({ headingDeg: Math.sin(sampleIndex / 50) });
      orientation.emitSamples(1);
      await jest.advanceTimersByTimeAsync(FRAME_INTERVAL_MS);
    });
    positionsX.push(getTranslationX('label-1'));
  }

  // 637.6 × (tan 11° − tan 9°) = 23 dp, of which smoothing removes a little.
  expect(Math.max(...positionsX) - Math.min(...positionsX)).toBeGreaterThan(18);
  expect(onRender).not.toHaveBeenCalled();
});

describe('labels', () => {
  test('a turn replaces them with those of the new direction', async () => {
    const { turnToHeading } = await renderLabels();

    await turnToHeading(70);

    expect(getTranslationX('label-anchor-2')).toBeCloseTo(195, 0);
    expect(screen.queryByText('Safed')).toBeNull();
  });

  test.each(['en', 'he', 'ar'])(
    'in %s, a place 10° to the right is at x = 307',
    async (language) => {
      await renderLabels({}, language);

      expect(screen.getByTestId('label-overlay')).toHaveStyle({ direction: 'ltr' });
      expect(getTranslationX('label-anchor-1')).toBeCloseTo(307.4, 0);
    },
  );

  test('one that a neighbor blocks at the edge appears once the view is at rest', async () => {
    const { turnToHeading } = await renderLabels({
      places: [
        createScenePlace({ id: 1, name: 'Sankt Moritz-Bad', bearingDeg: 9 }),
        createScenePlace({ id: 2, name: 'Lej da Champfèr', bearingDeg: 22 }),
      ],
    });
    await turnToHeading(5.5);
    expect(getTranslationX('label-2')).toBeLessThan(0);

    await act(() => jest.advanceTimersByTimeAsync(2000));
    await act(() => jest.advanceTimersByTimeAsync(200));

    // 195 + 637.6 × tan 16.5°.
    expect(getTranslationX('label-anchor-2')).toBeCloseTo(383.9, 0);
  });

  test('pressing one reports its place', async () => {
    const onPressPlace = jest.fn();
    await renderLabels({ onPressPlace });

    fireEvent.press(screen.getByRole('button', { name: 'Safed, Town or village, 8.0 km' }));

    expect(onPressPlace).toHaveBeenCalledWith(LABEL_PROPS.places[0]);
  });

  test('only a place of unknown visibility is dashed', async () => {
    await renderLabels({
      places: [createScenePlace({ id: 1 }), createScenePlace({ id: 2, visibility: 'unknown' })],
    });

    expect(screen.queryByTestId('label-dashes-1')).toBeNull();
    expect(screen.getByTestId('label-dashes-2')).toHaveStyle({ borderStyle: 'dashed' });
  });

  test('pressing a "+n" marker reports the direction of its places', async () => {
    const onPressOverflow = jest.fn();
    const places = Array.from({ length: 30 }, (_, id) => createScenePlace({ id, bearingDeg: 5 }));
    await renderLabels({ places, onPressOverflow });

    fireEvent.press(screen.getByRole('button', { name: /^\d+ more places$/ }));

    const [{ headingDeg, widthDeg }] = onPressOverflow.mock.lastCall;
    expect(Math.abs(headingDeg - 5)).toBeLessThan(widthDeg / 2);
  });
});

test('the guide arrow shows until its target is in view', async () => {
  const { turnToHeading } = await renderLabels(GUIDE_PROPS);
  expect(screen.getByTestId('guide-arrow')).toHaveAnimatedStyle({ opacity: 1 });

  await turnToHeading(65);

  expect(screen.getByTestId('guide-arrow')).toHaveAnimatedStyle({ opacity: 0 });
});

describe('compass', () => {
  test('shows the heading', async () => {
    const { turnToHeading } = await renderLayers(({ pose }) => (
      <Compass pose={pose} headingOffsetDeg={null} />
    ));

    await turnToHeading(225);

    expect(screen.getByTestId('compass-degrees', { hidden: true })).toHaveAnimatedProps({
      text: '225°',
    });
    expect(screen.getByTestId('compass-point', { hidden: true })).toHaveAnimatedProps({
      text: 'SW',
    });
  });

  test('shows the calibration offset', async () => {
    await renderLayers(({ pose }) => <Compass pose={pose} headingOffsetDeg={-6.2} />);

    expect(screen.getByText('−6°')).toBeOnTheScreen();
  });
});
