import { computeEdgeArrow, findNearestTarget } from './edge-arrow';
import { createView } from './test-support/overlay-simulation';

const NORTH = { bearingDeg: 0, elevationAngleDeg: 0 };

test('there is no arrow while the target is in view', () => {
  expect(computeEdgeArrow(NORTH, createView({ headingDeg: 10 }), [])).toBeNull();
});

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
    const { rotationDeg } = computeEdgeArrow(NORTH, createView(angles), []);

    expect(Math.round(rotationDeg + 360) % 360).toBe(expectedDeg);
  },
);

test('the arrow sits at the side that it points to, below the labels', () => {
  const { x, y } = computeEdgeArrow(NORTH, createView({ headingDeg: -40 }), []);

  // Half of the 56 dp arrow, and a gap of 8 dp.
  expect(x).toBeCloseTo(390 - 36);
  expect(y - 28).toBeGreaterThan(844 / 2);
});

test('the arrow stops short of a control', () => {
  const toolbar = { x: 0, y: 760, width: 390, height: 84 };

  const { y } = computeEdgeArrow(NORTH, createView({ pitchDeg: 50 }), [toolbar]);

  expect(y).toBeCloseTo(760 - 36, -1);
});

test('of the points of a sea, the arrow leads to the one with the smallest turn', () => {
  const targets = [90, 200, 320].map((bearingDeg) => ({ bearingDeg, elevationAngleDeg: 0 }));

  expect(findNearestTarget(targets, createView({ headingDeg: 10 })).bearingDeg).toBe(320);
});
