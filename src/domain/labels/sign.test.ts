import { computePoleVector } from './sign';

const RECT = { x: 100, y: 200, width: 80, height: 30 };

test.each([
  { side: 'below', anchorPoint: { x: 120, y: 300 }, expected: { x: 0, y: -70 } },
  { side: 'above', anchorPoint: { x: 120, y: 180 }, expected: { x: 0, y: 20 } },
  // The pole ends 6 dp inside the corner.
  { side: 'below and left of', anchorPoint: { x: 60, y: 250 }, expected: { x: 46, y: -20 } },
])('the pole of an anchor $side its sign ends on the sign', ({ anchorPoint, expected }) => {
  expect(computePoleVector({ anchorPoint, rect: RECT })).toEqual(expected);
});
