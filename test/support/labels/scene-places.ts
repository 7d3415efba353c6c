import { computeDestination } from '@/domain/geometry/great-circle';
import type { Place } from '@/domain/places/place';
import type { Anchor, ScenePlace } from '@/domain/scene/scene';

type ScenePlaceOptions = Partial<Anchor> &
  Partial<Omit<ScenePlace, 'place' | 'anchor'>> & {
    id: number;
    name?: string;
    place?: Partial<Place>;
  };

export function createAnchor(options: Partial<Anchor>): Anchor {
  const { bearingDeg = 0, elevationAngleDeg = 0, distanceM = 8000, elevationM = 575 } = options;
  return {
    ...computeDestination({ latitude: 0, longitude: 0 }, { bearingDeg, distanceM }),
    bearingDeg: (bearingDeg + 360) % 360,
    elevationAngleDeg,
    distanceM,
    elevationM,
  };
}

/** By default, a visible town 8 km to the north, on the horizon. */
export function createScenePlace(options: ScenePlaceOptions): ScenePlace {
  const { id, name = `Place ${id}`, visibility = 'visible' } = options;
  return {
    place: {
      id,
      regionId: 'IL',
      category: 'city',
      names: { en: name, he: null, ar: null },
      latitude: 0,
      longitude: 0,
      elevationM: null,
      population: null,
      sitelinkCount: 0,
      ...options.place,
    },
    anchor: createAnchor(options),
    visibility,
    areaAnchors: options.areaAnchors,
    reliefM: options.reliefM,
    isElevationAssumed: options.isElevationAssumed,
  };
}

/** A sea that is visible at each whole bearing from 200° to 340°. */
export function createSea(id: number): ScenePlace {
  const areaAnchors = Array.from({ length: 141 }, (_, index) =>
    createAnchor({ bearingDeg: 200 + index, elevationAngleDeg: -2 }),
  );
  return createScenePlace({ id, bearingDeg: 200, place: { category: 'water' }, areaAnchors });
}

/** `count` places, nearest first, evenly scattered over `widthDeg` around north. */
export function createPlaceCluster(count: number, widthDeg: number): ScenePlace[] {
  // Multiples of an irrational number fill an interval evenly, in no particular order.
  const computeOffset = (index: number, factor: number) => ((index * factor) % 1) - 0.5;
  return Array.from({ length: count }, (_, index) =>
    createScenePlace({
      id: index + 1,
      name: `Piz ${'a'.repeat(2 + (index % 9))} ${index + 1}`,
      distanceM: 1000 + 100 * index,
      bearingDeg: computeOffset(index, 0.618034) * widthDeg,
      elevationAngleDeg: computeOffset(index, Math.SQRT2) * Math.min(widthDeg, 8),
    }),
  );
}
