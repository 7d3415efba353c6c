import { createFormatter } from './formatter';

const metricFormatter = createFormatter('en', 'km');
const imperialFormatter = createFormatter('en', 'mi');
const hebrewFormatter = createFormatter('he', 'km');

test.each([
  [0, '0.0 km'],
  [500, '0.5 km'],
  [8000, '8.0 km'],
  [9940, '9.9 km'],
  [9960, '10 km'],
  [104_600, '105 km'],
  [1_400_000, '1,400 km'],
])('a distance of %d m is "%s"', (distanceM, expectedText) => {
  expect(metricFormatter.formatDistance(distanceM)).toBe(expectedText);
});

test.each([
  [8000, '5.0 mi'],
  [15_000, '9.3 mi'],
  [104_600, '65 mi'],
])('a distance of %d m is "%s"', (distanceM, expectedText) => {
  expect(imperialFormatter.formatDistance(distanceM)).toBe(expectedText);
});

test('beside miles, an elevation is in feet', () => {
  expect(imperialFormatter.formatLength(4372)).toBe('14,344 ft');
});

test.each([
  [-233, '−233 m'],
  [-0.3, '0 m'],
  [4372, '4,372 m'],
])('an elevation of %d m is "%s"', (elevationM, expectedText) => {
  expect(metricFormatter.formatLength(elevationM)).toBe(expectedText);
});

test('in Hebrew, a left-to-right isolate keeps the minus sign before the digits', () => {
  expect(hebrewFormatter.formatLength(-210)).toBe('\u2066−210\u2069 מ׳');
});

test('Arabic uses Western digits and its own unit', () => {
  expect(createFormatter('ar', 'km').formatDistance(8000)).toBe('8.0 كم');
});

test.each([
  [22, '22° N'],
  [23, '23° NE'],
  [359.7, '0° N'],
  [-90, '270° W'],
])('a bearing of %d° is "%s"', (bearingDeg, expectedText) => {
  expect(metricFormatter.formatBearing(bearingDeg)).toBe(expectedText);
});

test('in Hebrew, coordinates are one left-to-right run', () => {
  expect(hebrewFormatter.formatCoordinates({ latitude: -33.5, longitude: -70.25 })).toBe(
    '\u206633.50000° S, 70.25000° W\u2069',
  );
});

test.each([
  [1, '0.1 MB'],
  [25_000_000, '25 MB'],
  [999_600_000, '1.0 GB'],
])('%d bytes are "%s"', (sizeBytes, expectedText) => {
  expect(metricFormatter.formatByteSize(sizeBytes)).toBe(expectedText);
});

test('an Arabic date is Gregorian, in Western digits', () => {
  const timeMs = new Date(2027, 0, 8, 12).getTime();

  expect(createFormatter('ar', 'km').formatDate(timeMs)).toBe('8 يناير 2027');
});
