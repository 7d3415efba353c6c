import type { ScenePlace } from '@/domain/scene/scene';

import { loadRealView } from './load-real-view';

const MOUNT_CARMEL = { latitude: 32.805, longitude: 34.98 };
const TIBERIAS_SHORE = { latitude: 32.788, longitude: 35.543 };

function isMediterranean({ place }: ScenePlace): boolean {
  return place.names.en.includes('Mediterranean');
}

test('from Mount Carmel, the Mediterranean is one place, anchored on water to the west', async () => {
  const { scene } = await loadRealView({ center: MOUNT_CARMEL, rangeM: 50_000 });

  const seas = scene.places.filter(isMediterranean);

  expect(seas).toMatchObject([{ visibility: 'visible', anchor: { elevationM: 0 } }]);
  expect(seas[0].areaAnchors).toContainEqual(
    expect.objectContaining({ bearingDeg: expect.closeTo(270, -1), elevationM: 0 }),
  );
});

test('from the shore at Tiberias, the hills hide the Mediterranean', async () => {
  const { scene } = await loadRealView({ center: TIBERIAS_SHORE, rangeM: 70_000 });

  expect(scene.places.filter(isMediterranean)).toMatchObject([{ visibility: 'hidden' }]);
});
