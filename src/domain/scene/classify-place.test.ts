import { classifyPlace } from './classify-place';
import { createLineOfSightContext } from './line-of-sight';
import { locateObserver } from './observer';
import {
  createConeLandscape,
  createLandscapeTerrain,
  createRidgeLandscape,
  type Landscape,
  offsetOrigin,
  VIEWPOINT,
} from '../../../test/support/scene/landscape';
import type { PlacePoint } from '../places/place';
import { NO_DATA } from '../terrain/elevation';

/** Classifies a place due east of the viewer: by default a town with no listed elevation. */
function classifyEasternPlace(
  landscape: Landscape,
  place: Partial<PlacePoint> & { eastM: number },
) {
  const terrain = createLandscapeTerrain(landscape);
  const observer = locateObserver(terrain, VIEWPOINT, []);
  const point: PlacePoint = {
    id: 1,
    category: 'city',
    elevationM: null,
    ...offsetOrigin(place),
    ...place,
  };
  return classifyPlace(createLineOfSightContext(terrain, observer), {
    point,
    distanceM: place.eastM,
  });
}

function removeTerrain(
  landscape: Landscape,
  gap: { fromEastM: number; toEastM: number },
): Landscape {
  return (offset) =>
    offset.eastM > gap.fromEastM && offset.eastM < gap.toEastM ? NO_DATA : landscape(offset);
}

describe('the anchor', () => {
  test.each([
    ['no listed elevation', null, 750, 750],
    ['a listed elevation near the ground', 780, 750, 780],
    ['a listed elevation below sea level', -233, -210, -233],
    ['a listed elevation far above the ground', 1_020, 327, 327],
    ['the placeholder -9999', -9_999, 327, 327],
  ])('of a town with %s (%s on %d m ground) is at %d m', (_, elevationM, groundM, expectedM) => {
    expect(
      classifyEasternPlace(() => groundM, { eastM: 3_000, elevationM }).anchor.elevationM,
    ).toBe(expectedM);
  });

  test('of a steep summit keeps a listed elevation 220 m above the tile', () => {
    const coneLandscape = createConeLandscape({
      eastM: 8_000,
      northM: 0,
      heightM: 3_000,
      slope: 0.9,
    });

    const { anchor } = classifyEasternPlace(coneLandscape, {
      eastM: 8_000,
      category: 'mountain',
      elevationM: 3_220,
    });

    expect(anchor.elevationM).toBe(3_220);
  });

  test('of a village 100 m away on flat ground is 1° below the horizontal', () => {
    expect(classifyEasternPlace(() => 0, { eastM: 100 }).anchor.elevationAngleDeg).toBeCloseTo(
      -1,
      1,
    );
  });

  test('is at eye level, and marked as assumed, when no elevation is known', () => {
    const landscape = removeTerrain(() => 400, { fromEastM: 2_000, toEastM: 9_000 });

    expect(classifyEasternPlace(landscape, { eastM: 5_000, elevationM: -9_999 })).toMatchObject({
      anchor: { elevationM: 401.7 },
      visibility: 'unknown',
      isElevationAssumed: true,
    });
  });
});

describe('occlusion', () => {
  test('a rounded hill is not hidden by its own slope', () => {
    const hillLandscape: Landscape = ({ eastM, northM }) =>
      120 + 455 * Math.max(1 - (Math.hypot(eastM - 4_000, northM) / 1_300) ** 2, 0);

    const classification = classifyEasternPlace(hillLandscape, {
      eastM: 4_000,
      category: 'mountain',
      elevationM: 575,
    });

    expect(classification.visibility).toBe('visible');
  });

  test.each([
    ['tower', 15, 'visible', 'landmark'],
    ['village', 15, 'visible', 'city'],
    ['village', 30, 'hidden', 'city'],
  ] as const)(
    'a %s at 1 km behind a %d m ridge at 500 m is %s',
    (_, heightM, expectedVisibility, category) => {
      const ridgeLandscape = createRidgeLandscape({ eastM: 500, heightM });

      const { visibility } = classifyEasternPlace(ridgeLandscape, { eastM: 1_000, category });

      expect(visibility).toBe(expectedVisibility);
    },
  );

  test('a place that is listed below the ground is not hidden by that ground', () => {
    expect(classifyEasternPlace(() => 300, { eastM: 2_000, elevationM: 240 }).visibility).toBe(
      'visible',
    );
  });

  test('the tolerance is not added to an elevation that is listed well above the ground', () => {
    // Halfway, the line from 16.7 m is at 53 m toward 90 m, and would be at 63 m toward 110 m.
    const ridgeLandscape = createRidgeLandscape({ eastM: 2_000, heightM: 57 });

    expect(classifyEasternPlace(ridgeLandscape, { eastM: 4_000, elevationM: 90 }).visibility).toBe(
      'hidden',
    );
  });

  test('a gap in the terrain on the path makes the place unknown', () => {
    const landscape = removeTerrain(() => 0, { fromEastM: 1_000, toEastM: 2_000 });

    expect(classifyEasternPlace(landscape, { eastM: 5_000 }).visibility).toBe('unknown');
  });

  test.each([500, 4_000])('a known ridge at %d m hides a place despite a gap', (eastM) => {
    const ridgeLandscape = createRidgeLandscape({ eastM, heightM: 200 });
    const landscape = removeTerrain(ridgeLandscape, { fromEastM: 1_000, toEastM: 2_000 });

    expect(classifyEasternPlace(landscape, { eastM: 5_000 }).visibility).toBe('hidden');
  });

  test('a plateau does not hide its places from a viewer whose elevation is unknown', () => {
    const landscape = removeTerrain(() => 1_500, { fromEastM: -1_000, toEastM: 1_000 });

    expect(classifyEasternPlace(landscape, { eastM: 5_000 }).visibility).toBe('unknown');
  });

  test('a low ridge does not hide a place whose elevation is unknown', () => {
    const ridgeLandscape = createRidgeLandscape({ eastM: 1_000, heightM: 100 });
    const landscape = removeTerrain(ridgeLandscape, { fromEastM: 2_000, toEastM: 12_000 });

    expect(classifyEasternPlace(landscape, { eastM: 10_000 }).visibility).toBe('unknown');
  });
});

test('the relief of a lone summit is its height above the plain', () => {
  const coneLandscape = createConeLandscape({ eastM: 5_000, northM: 0, heightM: 400, slope: 0.5 });

  const classification = classifyEasternPlace((offset) => 100 + coneLandscape(offset), {
    eastM: 5_000,
    category: 'mountain',
    elevationM: 500,
  });

  expect(classification.reliefM).toBe(400);
});
