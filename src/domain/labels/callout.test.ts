import { computeLeaderLineVector } from './callout';

const RECT = { x: 100, y: 200, width: 80, height: 30 };

test.each([
  { side: 'below', anchorPoint: { x: 120, y: 300 }, expected: { x: 0, y: -70 } },
  { side: 'above', anchorPoint: { x: 120, y: 180 }, expected: { x: 0, y: 20 } },
  // The leader line ends 6 dp inside the corner.
  { side: 'below and left of', anchorPoint: { x: 60, y: 250 }, expected: { x: 46, y: -20 } },
])(
  'the leader line of an anchor $side its callout ends on the callout',
  ({ anchorPoint, expected }) => {
    expect(computeLeaderLineVector({ anchorPoint, rect: RECT })).toEqual(expected);
  },
);
