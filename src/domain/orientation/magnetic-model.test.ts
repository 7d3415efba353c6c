import { computeMagneticField } from './magnetic-model';

const SEATTLE = { latitude: 47.61, longitude: -122.33 };

afterEach(() => jest.restoreAllMocks());

test('magnetic north in Seattle is 14.8° ± 0.5° east in January 2027', () => {
  expect(computeMagneticField(SEATTLE, Date.UTC(2027, 0, 15)).declinationDeg).toBeCloseTo(14.8, 0);
});

test('declination is continuous across the antimeridian', () => {
  const westSide = computeMagneticField({ latitude: -17, longitude: 179.99 }, Date.UTC(2027));
  const eastSide = computeMagneticField({ latitude: -17, longitude: -179.99 }, Date.UTC(2027));

  expect(eastSide.declinationDeg).toBeCloseTo(westSide.declinationDeg, 1);
});

test.each([90, -90])('declination is a number at latitude %d', (latitude) => {
  const { declinationDeg } = computeMagneticField({ latitude, longitude: 0 }, Date.UTC(2027));

  expect(Number.isFinite(declinationDeg)).toBe(true);
});

test('a clock that was reset to 1970 gives the declination of 2025', () => {
  const expectedDeg = computeMagneticField(SEATTLE, Date.UTC(2025)).declinationDeg;

  expect(computeMagneticField(SEATTLE, 0).declinationDeg).toBeCloseTo(expectedDeg, 1);
});

test('the trend continues after the model ends in 2030', () => {
  // magvar logs a warning for a date outside the model's period.
  jest.spyOn(console, 'warn').mockImplementation();
  const [declination2026Deg, declination2029Deg, declination2032Deg] = [2026, 2029, 2032].map(
    (year) => computeMagneticField(SEATTLE, Date.UTC(year)).declinationDeg,
  );

  expect(declination2032Deg).toBeCloseTo(2 * declination2029Deg - declination2026Deg, 1);
});
