import {
  createCenteredFraming,
  createFramedViewport,
  getNextZoomStep,
  panFraming,
  zoomFraming,
} from './framing';

const PORTRAIT = { width: 400, height: 800 };
const LAYOUT = { screenSize: PORTRAIT, pictureSize: PORTRAIT };
const ROTATED_LAYOUT = { screenSize: { width: 800, height: 400 }, pictureSize: PORTRAIT };
const MIDDLE = { x: 200, y: 400 };
const UNMAGNIFIED = createCenteredFraming(1);

test.each([
  { zoom: 9, expectedZoom: 4 },
  { zoom: 0.3, expectedZoom: 1 },
])('a zoom of $zoom is limited to $expectedZoom', ({ zoom, expectedZoom }) => {
  expect(zoomFraming(UNMAGNIFIED, { zoom, fixedPoint: MIDDLE }, LAYOUT).zoom).toBe(expectedZoom);
});

test('zooming keeps the part of the picture under the fingers in position', () => {
  // The point is 100 right of the middle and 50 above it; at 3× it would be 300 and 150.
  const framing = zoomFraming(UNMAGNIFIED, { zoom: 3, fixedPoint: { x: 300, y: 350 } }, LAYOUT);

  expect(framing).toEqual({ zoom: 3, offsetXDp: -200, offsetYDp: 100 });
});

test('zooming all the way out centers a panned picture', () => {
  const pannedFraming = { zoom: 2, offsetXDp: 200, offsetYDp: -300 };

  const framing = zoomFraming(pannedFraming, { zoom: 1, fixedPoint: MIDDLE }, LAYOUT);

  expect(Math.hypot(framing.offsetXDp, framing.offsetYDp)).toBe(0);
});

test('panning stops at the edges of the picture', () => {
  const framing = panFraming(createCenteredFraming(2), { x: 5000, y: -5000 }, LAYOUT);

  expect(framing).toEqual({ zoom: 2, offsetXDp: 200, offsetYDp: -400 });
});

test('a portrait picture on a landscape screen pans only vertically', () => {
  // Covering the 800 dp width makes the picture 1,600 dp high, of which 400 are on screen.
  const framing = panFraming(UNMAGNIFIED, { x: 5000, y: 5000 }, ROTATED_LAYOUT);

  expect(framing).toEqual({ zoom: 1, offsetXDp: 0, offsetYDp: 600 });
});

test('the focal length includes the correction, the zoom and the scale that covers the screen', () => {
  // 25 mm / 34.61 mm × 800 dp = 577.87 dp; × 1.1 × 3 × 2.
  const viewport = createFramedViewport(createCenteredFraming(3), ROTATED_LAYOUT, 1.1);

  expect(viewport.focalLengthDp).toBeCloseTo(3813.9, 1);
});

test('the camera axis moves with a panned picture', () => {
  const viewport = createFramedViewport({ zoom: 2, offsetXDp: 30, offsetYDp: -70 }, LAYOUT, 1);

  expect(viewport).toMatchObject({ centerX: 230, centerY: 330 });
});

test.each([
  [1, 2],
  [1.6, 2],
  [2, 4],
  [4, 1],
])('the zoom step after %d× is %d×', (zoom, expectedZoom) => {
  expect(getNextZoomStep(zoom)).toBe(expectedZoom);
});
