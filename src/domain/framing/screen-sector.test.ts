import { computeScreenSector } from './screen-sector';
import { createCameraPose } from '../orientation/camera-pose';

// The short side spans 2 × atan(200 / 400) = 53.13°, and the long side 90°.
const VIEWPORT = { width: 400, height: 800, focalLengthDp: 400, centerX: 200, centerY: 400 };

test.each([
  { rollDeg: 0, expectedWidthDeg: 53.13 },
  { rollDeg: 90, expectedWidthDeg: 90 },
])('at $rollDeg° of roll the screen spans $expectedWidthDeg°', ({ rollDeg, expectedWidthDeg }) => {
  const pose = createCameraPose({ headingDeg: 100, pitchDeg: 0, rollDeg });

  expect(computeScreenSector(pose, VIEWPORT).widthDeg).toBeCloseTo(expectedWidthDeg, 2);
});

test('a picture panned left by one focal length shows the bearings 45° to the right', () => {
  const pose = createCameraPose({ headingDeg: 350, pitchDeg: 0, rollDeg: 0 });

  const sector = computeScreenSector(pose, { ...VIEWPORT, centerX: -200 });

  expect(sector.headingDeg).toBeCloseTo(35, 6);
});
