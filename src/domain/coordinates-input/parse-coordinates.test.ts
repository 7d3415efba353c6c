import * as fc from 'fast-check';

import { parseCoordinates } from './parse-coordinates';

function createExpectedResult(latitude: number, longitude: number) {
  return {
    coordinates: { latitude: expect.closeTo(latitude, 6), longitude: expect.closeTo(longitude, 6) },
  };
}

// 32.687° is 32° 41.22′ or 32° 41′ 13.2″; 35.39° is 35° 23.4′ or 35° 23′ 24″.
test.each([
  '32.687, 35.39',
  '32.687,35.39',
  '32.687 35.39',
  '32.687;35.39',
  '32.687 / 35.39',
  '32.687/35.39',
  '32.687 | 35.39',
  '"32.687, 35.39"',
  '{"lng": 35.39, "lat": 32.687}',
  'lat=32.687&lon=35.39',
  'Lat. 32.687, Long. 35.39',
  `GPS Position : 32 deg 41' 13.20" N, 35 deg 23' 24.00" E`,
  'Coordinates: 32°41′13.2″N 35°23′24″E\ufeff / \ufeff32.687°N 35.39°E\ufeff / 32.687; 35.39',
  ' 32.687\t35.39\n',
  '+32.687 +035.390',
  '(32.687, 35.39)',
  '32.687, 35.39.',
  'Latitude: 32.687\nLongitude: 35.39',
  'lng=35.39, lat=32.687',
  '32,687 35,39',
  '32,687, 35,39',
  '32,687; 35,39',
  '32,687,35,39',
  '32.687°, 35.39°',
  '32.687° N, 35.39° E',
  '32,687° N, 35,39° E',
  '32.687n 35.39e',
  '32.687N35.39E',
  'N32.687E35.39',
  'N 32.687 E 35.39',
  '35.39 E, 32.687 N',
  'E35.39 N32.687',
  '32.687 North, 35.39 East',
  '32.687 צפון, 35.39 מזרח',
  '35.39 شرقًا، 32.687 شمالاً',
  `32°41'13.2"N 35°23'24"E`,
  `32° 41' 13.2'' N, 35° 23' 24'' E`,
  '32°41′13.2″N 35°23′24″E',
  '32º41’13,2”N 35º23’24”E',
  '32˚41´13.2´´N 35˚23`24“E',
  '32°41׳13.2״N 35°23׳24״E',
  '32°\u00a041′\u202f13.2″ 35°\u00a023′\u202f24″',
  `32°41.22' 35°23.4'`,
  'N 32° 41.220 E 035° 23.400',
  '32 41 13.2 N 35 23.4 E',
  '32 41.22, 35 23.4',
  '32:41:13.2N 35:23:24E',
  '٣٢٫٦٨٧، ٣٥٫٣٩',
  '۳۲٫۶۸۷؛ ۳۵٫۳۹',
  '\u200f\u206632.687\u2069, \u202a35.39\u202c\u061c',
])('%j is Mount Tabor', (input) => {
  expect(parseCoordinates(input)).toEqual(createExpectedResult(32.687, 35.39));
});

test.each([
  'geo:32.687,35.39',
  'GEO:32.687,35.39,575;crs=wgs84;u=10',
  'geo:32.687,35.39?q=restaurants',
  'geo:0,0?q=32.687,35.39(Mount+Tabor)',
  'geo:0,0?q=32.687,35.39(Mount Tabor)',
  'https://www.google.com/maps/@32.687,35.39,15z',
  'google.co.il/maps/@32.687,35.39,15z',
  'https://maps.google.com/?q=loc:32.687,35.39&ll=31,34',
  'https://www.google.com/maps/search/?api=1&query=32.687%2C35.39',
  'https://www.google.com/maps/search/32.687,+35.39?entry=tts',
  'https://www.google.com/maps/dir/?api=1&origin=31.1,34.2&destination=32.687%2C35.39',
  'https://www.google.com/maps/place/Mount+Tabor/@32.7,35.3,12z/data=!3m1!4b1!8m2!3d32.687!4d35.39',
  `https://www.google.com/maps/place/32%C2%B041'13.2%22N+35%C2%B023'24.0%22E/@32.7,35.3,12z`,
  'https://maps.apple.com/?q=Mount%20Tabor&ll=32.687,35.39',
  'https://maps.apple.com/?q=7%2011&ll=32.687,35.39',
  'https://www.google.com/maps/search/7+11/@32.687,35.39,15z',
  'https://waze.com/ul?ll=32.687%2C35.39&navigate=yes',
  'https://www.openstreetmap.org/#map=15/32.687/35.39',
  'https://www.openstreetmap.org/?mlat=32.687&mlon=35.39#map=15/32.7/35.3',
  'https://maps.example.com/?lng=35.39&lat=32.687',
  'Meet here: \u200ehttps://maps.google.com/?q=32.687,35.39\u200f at 10',
])('the link %j leads to Mount Tabor', (input) => {
  expect(parseCoordinates(input)).toEqual(createExpectedResult(32.687, 35.39));
});

test.each([
  ['-33.5, -70.25', -33.5, -70.25],
  ['−33.5 –70.25', -33.5, -70.25],
  ['-33,5 -70,25', -33.5, -70.25],
  [`70°15'W 33°30'S`, -33.5, -70.25],
  [`-0°30' -0°15'`, -0.5, -0.25],
  ['46,5 9,8', 46.5, 9.8],
  ['46, 9', 46, 9],
  ['geo:46,9', 46, 9],
  ['90, -180', 90, -180],
])('%j is %d, %d', (input, latitude, longitude) => {
  expect(parseCoordinates(input)).toEqual(createExpectedResult(latitude, longitude));
});

test.each([
  [' \u200f', 'empty'],
  ['32.687', 'incomplete'],
  ['32.687,', 'incomplete'],
  ['32 41 N', 'incomplete'],
  ['32° 41.22', 'incomplete'],
  [`32°41'13"N`, 'incomplete'],
  ['46,5', 'ambiguous'],
  ['46,5,9', 'ambiguous'],
  ['32.687N 35.39S', 'conflictingHemispheres'],
  ['32.687E 35.39W', 'conflictingHemispheres'],
  ['-32.687N 35.39E', 'conflictingHemispheres'],
  [`32°60'N 35°23'E`, 'minutesOutOfRange'],
  [`32°41'13"N 35°23'75"E`, 'minutesOutOfRange'],
  ['-122.33, 47.6', 'latitudeOutOfRange'],
  [`90°01'N 35°00'E`, 'latitudeOutOfRange'],
  ['https://maps.google.com/?q=95,35.39&ll=31,34', 'latitudeOutOfRange'],
  ['32.687, 180.1', 'longitudeOutOfRange'],
  ['Coordinates lon lat: 35.39, 32.687', 'unrecognized'],
  ['Mount Tabor', 'unrecognized'],
  ['32.687 - 35.39', 'unrecognized'],
  ['32.687-35.39', 'unrecognized'],
  ['32.687, 35.39-', 'unrecognized'],
  ['32.687, 35.39 W', 'unrecognized'],
  ['35.39,32.687,0', 'unrecognized'],
  ['32.687,35,39', 'unrecognized'],
  ['[35.39, 32.687]', 'unrecognized'],
  ['3e1, 3e1', 'unrecognized'],
  ['46.5 N 9.8 O', 'unrecognized'],
  ['32d41m13s 35d23m24s', 'unrecognized'],
  ['https://maps.app.goo.gl/aB3dE5', 'linkWithoutCoordinates'],
  ['https://www.google.com/maps/place/Mount+Tabor', 'linkWithoutCoordinates'],
  ['https://www.google.com/maps/dir/Haifa/Tiberias/@32.8,35.2,10z', 'linkWithoutCoordinates'],
  ['https://www.google.com/maps/place/%E0%A4%A', 'linkWithoutCoordinates'],
  ['https://maps.example.com/?ll=35.39,32.687', 'linkWithoutCoordinates'],
  ['geo:0,0?q=Mount+Tabor', 'linkWithoutCoordinates'],
  ['geo:32,68,35,39', 'linkWithoutCoordinates'],
  ['geo:32.687,35.39;crs=moon', 'linkWithoutCoordinates'],
])('%j is refused as %s', (input, error) => {
  expect(parseCoordinates(input)).toEqual({ error });
});

test('any decimal position survives each combination of decimal mark and separator', () => {
  const arbitraryInput = fc.record({
    latitude: fc.integer({ min: -90e4, max: 90e4 }).map((value) => value / 1e4),
    longitude: fc.integer({ min: -180e4, max: 180e4 }).map((value) => value / 1e4),
    decimalMark: fc.constantFrom('.', ',', '\u066b'),
    separator: fc.constantFrom(',', ', ', ' ', '; ', '\u060c '),
  });

  fc.assert(
    fc.property(arbitraryInput, ({ latitude, longitude, decimalMark, separator }) => {
      const input = [latitude, longitude]
        .map((angleDeg) => angleDeg.toFixed(4).replace('.', decimalMark))
        .join(separator);

      expect(parseCoordinates(input)).toEqual(createExpectedResult(latitude, longitude));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
