import fc from 'fast-check';

import { createBearingIndex } from './bearing-index';
import { computeLabelLayout } from './compute-label-layout';
import { projectCallouts } from './project-callouts';
import {
  createEnglishMeasurer,
  createOverlaySimulation,
  createView,
  LANDSCAPE,
  listCollidingRects,
  PHONE_SCREENS,
  PORTRAIT,
} from '../../../test/support/labels/overlay-simulation';
import { createPlaceCluster, createScenePlace } from '../../../test/support/labels/scene-places';
import { createCenteredViewport } from '../projection/viewport';

const SEED = 20_270_108;

function createAngleArbitrary(limitDeg: number) {
  return fc
    .noBias(fc.integer({ min: -limitDeg * 100, max: limitDeg * 100 }))
    .map((value) => value / 100);
}

const placesArbitrary = fc
  .array(
    fc.record({
      name: fc.lorem({ maxCount: 4 }),
      bearingDeg: createAngleArbitrary(50),
      elevationAngleDeg: createAngleArbitrary(4),
    }),
    { minLength: 20, maxLength: 120, size: 'max' },
  )
  .map((places) => places.map((place, id) => createScenePlace({ ...place, id })));
const viewportArbitrary = fc.constantFrom(PORTRAIT, LANDSCAPE);

/** Pans from -10° to 10° in steps of 0.1°, which is 6° a second. */
function recordSlowPan(places, viewport) {
  const simulation = createOverlaySimulation(places, { viewport });
  return Array.from({ length: 200 }, (_, index) =>
    simulation.showFrame({ headingDeg: index / 10 - 10 }),
  );
}

/** Pairs each label of each frame with itself in the next frame, where it may be hidden. */
function listLabelSteps(frames) {
  return frames.slice(0, -1).flatMap(({ labels }, frameIndex) =>
    labels.map((label) => ({
      label,
      nextLabel: frames[frameIndex + 1].labels.find(({ key }) => key === label.key),
    })),
  );
}

test('no callout collides, however far the view has turned since the layout', () => {
  const anglesArbitrary = fc.record({
    headingDeg: createAngleArbitrary(15),
    pitchDeg: createAngleArbitrary(10),
    rollDeg: fc.oneof(createAngleArbitrary(10), createAngleArbitrary(180)),
  });
  let calloutCount = 0;

  fc.assert(
    fc.property(placesArbitrary, viewportArbitrary, anglesArbitrary, (places, viewport, angles) => {
      const reservedRects = [
        { x: 8, y: 40, width: 104, height: 48 },
        { x: 0, y: viewport.height - 80, width: viewport.width, height: 80 },
      ];
      const { callouts } = computeLabelLayout(createBearingIndex(places), {
        view: createView({}, viewport),
        reservedRects,
        measurer: createEnglishMeasurer(viewport),
        pinnedPlace: null,
        previousLayout: null,
      });

      const frame = projectCallouts(callouts, createView(angles, viewport));

      const rects = Object.values(frame.positions).flatMap((position) => position?.rect ?? []);
      calloutCount += rects.length;
      expect(listCollidingRects(rects, viewport, reservedRects)).toEqual([]);
    }),
    { seed: SEED, numRuns: 300 },
  );
  expect(calloutCount).toBeGreaterThan(2000);
});

test('in a slow pan, no label jumps', () => {
  fc.assert(
    fc.property(placesArbitrary, viewportArbitrary, (places, viewport) => {
      const movementsDp = listLabelSteps(recordSlowPan(places, viewport)).map(
        ({ label, nextLabel = label }) =>
          Math.hypot(nextLabel.rect.x - label.rect.x, nextLabel.rect.y - label.rect.y),
      );

      // A change of row would move a label by more than its height of 34 dp.
      expect(Math.max(...movementsDp)).toBeLessThan(17);
    }),
    { seed: SEED, numRuns: 30 },
  );
});

test('in a slow pan, a label disappears only at a side of the screen', () => {
  fc.assert(
    fc.property(placesArbitrary, viewportArbitrary, (places, viewport) => {
      const removedRects = listLabelSteps(recordSlowPan(places, viewport))
        .filter(({ nextLabel }) => !nextLabel)
        .map(({ label }) => label.rect);

      expect(
        removedRects.filter(({ x, width }) => x > 20 && x + width < viewport.width - 20),
      ).toEqual([]);
    }),
    { seed: SEED, numRuns: 30 },
  );
});

test('a roll of 2° each way hides no label', () => {
  const simulation = createOverlaySimulation(createPlaceCluster(12, 16));
  const expectedIds = simulation.showFrame().placeIds;

  for (let frameIndex = 0; frameIndex < 100; frameIndex++) {
    const { placeIds } = simulation.showFrame({ rollDeg: 2 * Math.sin(frameIndex / 8) });
    expect(placeIds).toEqual(expectedIds);
  }
});

test.each(PHONE_SCREENS)('hand sway hides no label of a crowded $name screen', (phoneScreen) => {
  const simulation = createOverlaySimulation(createPlaceCluster(200, 120), phoneScreen);

  const frames = Array.from({ length: 600 }, (_, index) =>
    simulation.showFrame({ pitchDeg: Math.sin(index / 19), rollDeg: 2 * Math.sin(index / 27) }),
  );

  expect(frames[0].labels.length).toBeGreaterThan(10);
  expect(listLabelSteps(frames).filter(({ nextLabel }) => !nextLabel)).toHaveLength(0);
});

test('a label stays while hand sway moves its anchor back and forth across the edge', () => {
  // The right edge of the portrait view is at 17.0°.
  const simulation = createOverlaySimulation([createScenePlace({ id: 1, bearingDeg: 17 })]);

  const labelCounts = [-1, 1, -1, 1, -1, -5].map(
    (headingDeg) => simulation.showFrame({ headingDeg }).labels.length,
  );

  expect(labelCounts).toEqual([0, 1, 1, 1, 1, 0]);
});

test.each(PHONE_SCREENS)(
  'a lone place keeps its label in a pan across a $name screen',
  (phoneScreen) => {
    const simulation = createOverlaySimulation([createScenePlace({ id: 1 })], phoneScreen);
    // The edges are at 17.0° in portrait and 33.5° in landscape.
    const limitDeg = phoneScreen.name === 'portrait' ? 16.9 : 33.4;

    const labelCounts = Array.from(
      { length: 201 },
      (_, index) =>
        simulation.showFrame({ headingDeg: limitDeg * (index / 100 - 1) }).labels.length,
    );

    expect(new Set(labelCounts)).toEqual(new Set([1]));
  },
);

test('labels that enter between two layouts do not raise the count above 40', () => {
  const viewport = createCenteredViewport({ width: 2000, height: 1500 }, 1500);

  const frames = recordSlowPan(createPlaceCluster(300, 120), viewport);

  expect(Math.max(...frames.map(({ labels }) => labels.length))).toBe(40);
});
