import { computeFieldOfViewDeg, createViewport, createViewportFromFov } from './viewport';

// A 25 mm lens covers 69.4° × 54.9° of a 4:3 frame.
test.each([
  { width: 390, height: 844, horizontalDeg: 35.5, verticalDeg: 69.4 },
  { width: 844, height: 390, horizontalDeg: 69.4, verticalDeg: 35.5 },
  { width: 800, height: 600, horizontalDeg: 69.4, verticalDeg: 54.9 },
  { width: 700, height: 700, horizontalDeg: 54.9, verticalDeg: 54.9 },
])(
  'the frame cropped to $width × $height spans $horizontalDeg° × $verticalDeg°',
  ({ width, height, horizontalDeg, verticalDeg }) => {
    const { focalLengthDp } = createViewport({ width, height });

    expect(computeFieldOfViewDeg(width, focalLengthDp)).toBeCloseTo(horizontalDeg, 1);
    expect(computeFieldOfViewDeg(height, focalLengthDp)).toBeCloseTo(verticalDeg, 1);
  },
);

test('focal correction and zoom multiply the focal length', () => {
  const viewport = createViewport({ width: 390, height: 844, focalCorrection: 1.1, zoom: 2 });

  // 25 mm / 34.61 mm × 844 dp × 1.1 × 2.
  expect(viewport.focalLengthDp).toBeCloseTo(1341.2, 1);
});

test('a 90° field of view has a focal length of half the width', () => {
  const viewport = createViewportFromFov({ width: 800, height: 400, horizontalFovDeg: 90 });

  expect(viewport.focalLengthDp).toBeCloseTo(400, 6);
});

test.each([0, 180, NaN])('a field of view of %d° is refused', (horizontalFovDeg) => {
  expect(() => createViewportFromFov({ width: 390, height: 844, horizontalFovDeg })).toThrow(
    `Invalid horizontalFovDeg: expected a number above 0 and below 180, received ${horizontalFovDeg}`,
  );
});
