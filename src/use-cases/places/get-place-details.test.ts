import {
  buildTestPack,
  createCountryFiles,
} from '@camera-place-labeler/pack-builder/test-support/test-packs';

import { getPlaceDetails } from './get-place-details';

async function createPackRegistry() {
  const packs = [
    await buildTestPack(createCountryFiles([{ id: 1, name: 'Bern' }])),
    await buildTestPack(createCountryFiles([{ id: 2, name: 'Chur' }])),
  ];
  return { getAllPacks: async () => packs };
}

test('a place is found in whichever pack holds it', async () => {
  const placeDetails = await getPlaceDetails(await createPackRegistry(), 2);

  expect(placeDetails?.names.en).toBe('Chur');
});

test.each([3, NaN])('the unknown id %s gives null', async (placeId) => {
  expect(await getPlaceDetails(await createPackRegistry(), placeId)).toBeNull();
});
