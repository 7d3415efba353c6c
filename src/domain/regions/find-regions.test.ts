import { listRegionsInRange } from './find-regions';

test.each([
  ['Manara', 33.196, 35.545, 'IL'],
  ['Kyrenia', 35.34, 33.319, 'CY'],
  ['Akrotiri', 34.601, 32.955, 'CY'],
  ['Ceuta', 35.889, -5.32, 'ES'],
  ['Suva', -18.142, 178.441, 'FJ'],
  ['Lakeba, east of the antimeridian', -18.21, -178.79, 'FJ'],
  ['Taveuni, on the antimeridian', -16.8, 180, 'FJ'],
  ['Longyearbyen', 78.223, 15.647, 'SJ'],
  ['San Marino, an enclave', 43.937, 12.446, 'SM'],
  ['Maseru, an enclave', -29.33, 27.52, 'LS'],
  ['Cayenne', 4.933, -52.333, 'GF'],
  ['Pristina', 42.673, 21.167, 'XK'],
  ['Adak, in the Aleutians', 51.88, -176.658, 'US'],
  ['the South Pole', -90, 0, 'AQ'],
  ['a boat off Haifa', 32.85, 34.85, 'IL'],
])('%s (%d, %d) selects the pack %s first', (_name, latitude, longitude, expectedRegionId) => {
  expect(listRegionsInRange({ latitude, longitude }, 50_000)[0]).toBe(expectedRegionId);
});

test('Akrotiri also selects GB, under which GeoNames lists the village', () => {
  expect(listRegionsInRange({ latitude: 34.601, longitude: 32.955 }, 1000)).toEqual(['CY', 'GB']);
});

test('neighbors follow the current region, nearest first', () => {
  // Lebanon is under 1 km from Manara, Syria about 25 km, and Jordan over 50 km.
  const regionIds = listRegionsInRange({ latitude: 33.196, longitude: 35.545 }, 40_000);

  expect(regionIds).toEqual(['IL', 'LB', 'SY']);
});

test('a neighbor is not selected when only its bounding box is in range', () => {
  // Stockholm is inside Norway's bounding box, and 300 km from its border.
  expect(listRegionsInRange({ latitude: 59.33, longitude: 18.07 }, 50_000)).toEqual(['SE']);
});

test('a neighbor across the antimeridian is in range', () => {
  // Futuna is 270 km east of this point north of Vanua Levu.
  expect(listRegionsInRange({ latitude: -15, longitude: 179.5 }, 300_000)).toContain('WF');
});

test('no position in or around Israel selects a distant country, even at 300 km', () => {
  const regionIds = new Set<string>();
  for (let latitude = 29.5; latitude <= 33.3; latitude += 0.2) {
    for (let longitude = 34.3; longitude <= 35.9; longitude += 0.2) {
      listRegionsInRange({ latitude, longitude }, 300_000).forEach((id) => regionIds.add(id));
    }
  }

  // GB is for Akrotiri, on Cyprus.
  const nearbyRegionIds = ['CY', 'EG', 'GB', 'IL', 'IQ', 'JO', 'LB', 'PS', 'SA', 'SY', 'TR'];
  expect(regionIds).toContain('IL');
  expect([...regionIds].filter((id) => !nearbyRegionIds.includes(id))).toEqual([]);
});

test.each([
  ['the North Atlantic', 30, -45],
  ['the South Pacific', -48.9, -123.4],
])('%s has no region', (_name, latitude, longitude) => {
  expect(listRegionsInRange({ latitude, longitude }, 300_000)).toEqual([]);
});
