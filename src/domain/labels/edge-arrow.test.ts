import { computeEdgeArrow } from './edge-arrow';
import {
  createOverlaySimulation,
  createView,
  doRectsIntersect,
  LANDSCAPE,
  PHONE_SCREENS,
} from '../../../test/support/labels/overlay-simulation';
import {
  createPlaceCluster,
  createScenePlace,
  createSea,
} from '../../../test/support/labels/scene-places';

const NORTH = { bearingDeg: 0, elevationAngleDeg: 0 };

test.each([
  { situation: '40° to the right', angles: { headingDeg: -40 }, expectedDeg: 0 },
  { situation: '40° to the left', angles: { headingDeg: 40 }, expectedDeg: 180 },
  { situation: '170° to the right', angles: { headingDeg: -170 }, expectedDeg: 0 },
  { situation: '170° to the left', angles: { headingDeg: 170 }, expectedDeg: 180 },
  {
    situation: 'behind a raised camera',
    angles: { headingDeg: -179, pitchDeg: 30 },
    expectedDeg: 0,
  },
  { situation: 'above', angles: { pitchDeg: -50 }, expectedDeg: 270 },
  { situation: 'below', angles: { pitchDeg: 50 }, expectedDeg: 90 },
  {
    situation: 'to the right of a sideways phone',
    angles: { headingDeg: -60, rollDeg: 90 },
    expectedDeg: 270,
  },
])(
  'the arrow to a target $situation is turned $expectedDeg° from right',
  ({ angles, expectedDeg }) => {
    const { rotationDeg } = computeEdgeArrow([NORTH], createView(angles), []);

    expect(Math.round(rotationDeg + 360) % 360).toBe(expectedDeg);
  },
);

test('the arrow sits at the side that it points to, below the labels', () => {
  const { x, y } = computeEdgeArrow([NORTH], createView({ headingDeg: -40 }), []).rect;

  // The 56 dp arrow, and a gap of 8 dp.
  expect(x).toBeCloseTo(390 - 64);
  expect(y).toBeGreaterThan(844 / 2);
});

test('the arrow stops short of a control', () => {
  const toolbar = { x: 0, y: 760, width: 390, height: 84 };

  const { y } = computeEdgeArrow([NORTH], createView({ pitchDeg: 50 }), [toolbar]).rect;

  expect(y).toBeCloseTo(760 - 64, -1);
});

test('the arrow rises above banners that cover the lower half of the screen', () => {
  const banners = { x: 47, y: 155, width: 520, height: 214 };

  const { rect } = computeEdgeArrow([NORTH], createView({ headingDeg: 90 }, LANDSCAPE), [banners]);

  expect(rect.y + rect.height).toBeLessThan(155);
});

test('of the points of a sea, the arrow leads to the one with the smallest turn', () => {
  const targets = [90, 200, 320].map((bearingDeg) => ({ bearingDeg, elevationAngleDeg: 0 }));

  const { rotationDeg } = computeEdgeArrow(targets, createView({ headingDeg: 10 }), []);

  expect(Math.abs(rotationDeg)).toBeCloseTo(180);
});

describe.each(PHONE_SCREENS)('in a pan over a crowded $name screen', (phoneScreen) => {
  function recordPan(pinnedPlace, pitchDeg = 0) {
    const options = { ...phoneScreen, pinnedPlace };
    const simulation = createOverlaySimulation(createPlaceCluster(900, 360), options);
    return Array.from({ length: 240 }, (_, index) =>
      simulation.showFrame({ headingDeg: 210 + index / 2, pitchDeg }),
    );
  }

  test('each frame shows either the guided label or the arrow', () => {
    const frames = recordPan(createScenePlace({ id: 999, bearingDeg: 270 }));

    const hasLabel = frames.map(({ placeIds }) => placeIds.includes(999));

    expect(frames.map(({ guideArrow }) => guideArrow === null)).toEqual(hasLabel);
    expect(new Set(hasLabel)).toEqual(new Set([true, false]));
  });

  test('the arrow covers no callout', () => {
    // At this pitch the labels pass through the height of the arrow.
    const frames = recordPan(createScenePlace({ id: 999, bearingDeg: 90 }), 14);

    const coveredRects = frames.flatMap(({ rects, guideArrow }) =>
      rects.filter((rect) => doRectsIntersect(rect, guideArrow.rect)),
    );

    expect(coveredRects).toEqual([]);
  });

  test('a guided sea keeps its label when its anchor moves to the middle of the screen', () => {
    const frames = recordPan(createSea(999));

    expect(frames.filter(({ placeIds }) => !placeIds.includes(999))).toHaveLength(0);
  });
});
