import { isCalibrationExpired } from './calibration-record';

const HOUR_MS = 3_600_000;
const KILOMETERS_PER_DEGREE = 111.195;
const RECORD = {
  calibration: { headingOffsetDeg: 25, pitchOffsetDeg: 0 },
  createdAtMs: Date.UTC(2027, 0, 8),
  position: { latitude: 32, longitude: 35 },
};

test.each([
  { ageHours: 23.9, distanceKm: 1.9, isExpired: false },
  { ageHours: 24, distanceKm: 0, isExpired: true },
  { ageHours: 0, distanceKm: 2.1, isExpired: true },
  { ageHours: 16, distanceKm: 40, isExpired: true },
  { ageHours: -0.1, distanceKm: 0, isExpired: false },
  { ageHours: -48, distanceKm: 0, isExpired: true },
])(
  'after $ageHours h and $distanceKm km, expiry is $isExpired',
  ({ ageHours, distanceKm, isExpired }) => {
    const timeMs = RECORD.createdAtMs + ageHours * HOUR_MS;
    const position = { latitude: 32 + distanceKm / KILOMETERS_PER_DEGREE, longitude: 35 };

    expect(isCalibrationExpired(RECORD, { timeMs, position })).toBe(isExpired);
  },
);
