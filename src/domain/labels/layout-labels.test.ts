import {
  createOverlaySimulation,
  createView,
  doRectsIntersect,
  LANDSCAPE,
  listCollidingRects,
  PHONE_SCREENS,
  PORTRAIT,
} from '../../../test/support/labels/overlay-simulation';
import {
  createPlaceCluster,
  createScenePlace,
  createSea,
} from '../../../test/support/labels/scene-places';
import { computeDirectionAngles } from '../orientation/camera-pose';
import { unprojectPoint } from '../projection/projection';
import { createCenteredViewport } from '../projection/viewport';

const LANDSCAPE_CONTROLS = [
  { x: 370, y: 8, width: 104, height: 48 },
  { x: 780, y: 0, width: 64, height: 390 },
];

describe('placement', () => {
  test.each([
    { name: 'portrait', viewport: PORTRAIT, bearingDeg: 10, expectedX: 307 },
    { name: 'landscape', viewport: LANDSCAPE, bearingDeg: 20, expectedX: 654 },
  ])('in $name, a place at $bearingDeg° is anchored at x = $expectedX', (testCase) => {
    const places = [createScenePlace({ id: 1, bearingDeg: testCase.bearingDeg })];

    const { labels } = createOverlaySimulation(places, testCase).showFrame();

    expect(labels[0].anchorPoint.x).toBeCloseTo(testCase.expectedX, 0);
  });

  test('only the places in the facing direction are labelled, on both sides of north', () => {
    const places = [355, 5, 90, 180].map((bearingDeg) =>
      createScenePlace({ id: bearingDeg, bearingDeg }),
    );

    expect(createOverlaySimulation(places).showFrame().placeIds).toEqual([355, 5]);
  });

  test('a place below and behind a camera that points down is labelled', () => {
    const places = [createScenePlace({ id: 1, bearingDeg: 180, elevationAngleDeg: -75 })];

    expect(createOverlaySimulation(places).showFrame({ pitchDeg: -85 }).placeIds).toEqual([1]);
  });

  test('labels of one direction stack upward, with the nearest lowest', () => {
    const places = [1, 2, 3].map((id) => createScenePlace({ id, distanceM: id * 1000 }));

    const [nearestRect, middleRect, farthestRect] =
      createOverlaySimulation(places).showFrame().rects;

    expect(nearestRect.y + nearestRect.height).toBeLessThan(422);
    expect(middleRect.y + middleRect.height).toBeLessThan(nearestRect.y);
    expect(farthestRect.y + farthestRect.height).toBeLessThan(middleRect.y);
  });

  test("a village's label does not cover the summit behind it", () => {
    const places = [createScenePlace({ id: 1 }), createScenePlace({ id: 2, elevationAngleDeg: 3 })];

    const [village, summit] = createOverlaySimulation(places).showFrame().labels;

    expect(doRectsIntersect(village.rect, { ...summit.anchorPoint, width: 0, height: 0 })).toBe(
      false,
    );
  });

  test('a place at the edge of the screen has its whole label on screen', () => {
    const places = [createScenePlace({ id: 1, bearingDeg: 16 })];

    const { rects } = createOverlaySimulation(places).showFrame();

    expect(rects[0].x + rects[0].width).toBeLessThan(390);
  });
});

describe.each(PHONE_SCREENS)('on a $name screen with controls', (phoneScreen) => {
  test.each([1, 2])('a lone place anywhere is labelled at a font scale of %d', (fontScale) => {
    const { viewport } = phoneScreen;
    const listCoordinates = (length: number) =>
      Array.from({ length: 31 }, (_, index) => 0.5 + (index * (length - 1)) / 30);
    const points = listCoordinates(viewport.width).flatMap((x) =>
      listCoordinates(viewport.height).map((y) => ({ x, y })),
    );

    const unlabeledPoints = points.filter((point) => {
      const angles = computeDirectionAngles(unprojectPoint(point, createView({}).pose, viewport));
      const place = createScenePlace({ id: 1, name: 'Church of the Transfiguration', ...angles });
      const simulation = createOverlaySimulation([place], { ...phoneScreen, fontScale });
      return simulation.showFrame().labels.length === 0;
    });

    expect(unlabeledPoints).toEqual([]);
  });
});

describe('crowding', () => {
  test('15 places within 1° overlap no label, control or edge', () => {
    const options = { viewport: LANDSCAPE, reservedRects: LANDSCAPE_CONTROLS };

    const { labels, rects } = createOverlaySimulation(
      createPlaceCluster(15, 1),
      options,
    ).showFrame();

    expect(labels.length).toBeGreaterThanOrEqual(2);
    expect(listCollidingRects(rects, LANDSCAPE, LANDSCAPE_CONTROLS)).toEqual([]);
  });

  test('markers count the places whose labels do not fit', () => {
    const simulation = createOverlaySimulation(createPlaceCluster(15, 1), { viewport: LANDSCAPE });

    const { labels, markers } = simulation.showFrame();

    expect(labels.length).toBeLessThan(15);
    expect(markers.reduce((sum, { placeCount }) => sum + placeCount, labels.length)).toBe(15);
  });

  test('a screen with space for more labels shows the first 40', () => {
    const viewport = createCenteredViewport({ width: 4000, height: 3000 }, 3000);
    const expectedIds = Array.from({ length: 40 }, (_, index) => index + 1);

    const { placeIds } = createOverlaySimulation(createPlaceCluster(100, 60), {
      viewport,
    }).showFrame();

    expect(placeIds).toEqual(expectedIds);
  });

  test('a lone summit is labelled beside a town of 200 nearer places', () => {
    const summit = createScenePlace({ id: 999, bearingDeg: 25, distanceM: 40_000 });
    const places = [...createPlaceCluster(200, 2), summit];

    const { placeIds } = createOverlaySimulation(places, { viewport: LANDSCAPE }).showFrame();

    expect(placeIds).toContain(999);
  });

  test('a font scale of 200% gives larger and fewer labels, all on screen', () => {
    const places = createPlaceCluster(60, 30);

    const defaultScaleFrame = createOverlaySimulation(places).showFrame();
    const doubleScaleFrame = createOverlaySimulation(places, { fontScale: 2 }).showFrame();

    expect(doubleScaleFrame.rects[0].height).toBeGreaterThan(
      1.9 * defaultScaleFrame.rects[0].height,
    );
    expect(doubleScaleFrame.labels.length).toBeLessThan(defaultScaleFrame.labels.length);
    expect(listCollidingRects(doubleScaleFrame.rects, PORTRAIT)).toEqual([]);
  });
});

describe('pinned place', () => {
  test('is labelled first although it is not a candidate', () => {
    const pinnedPlace = createScenePlace({ id: 999, distanceM: 200_000 });

    const { placeIds } = createOverlaySimulation(createPlaceCluster(100, 5), {
      pinnedPlace,
    }).showFrame();

    expect(placeIds[0]).toBe(999);
  });

  test('is labelled once when it is also a candidate', () => {
    const pinnedPlace = createScenePlace({ id: 1 });

    const { placeIds } = createOverlaySimulation([createScenePlace({ id: 1 })], {
      pinnedPlace,
    }).showFrame();

    expect(placeIds).toEqual([1]);
  });
});

describe('water area', () => {
  function listAnchorBearings(headingsDeg: number[]) {
    const simulation = createOverlaySimulation([createSea(1)]);
    return headingsDeg.map((headingDeg) =>
      simulation.showFrame({ headingDeg }).labels.map(({ anchor }) => anchor.bearingDeg),
    );
  }

  test('has one label, in the facing direction', () => {
    expect(listAnchorBearings([300])).toEqual([[300]]);
  });

  test('keeps its anchor until that leaves the screen', () => {
    expect(listAnchorBearings([270, 275, 285, 290])).toEqual([[270], [270], [270], [290]]);
  });

  test('has no label when the viewer faces the land', () => {
    expect(listAnchorBearings([90])).toEqual([[]]);
  });
});
