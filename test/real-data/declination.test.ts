import { readFileSync } from 'node:fs';

import { computeMagneticField } from '@/domain/orientation/magnetic-model';

import { resolveDataPath } from './data-directory';

function convertDecimalYearToTimeMs(decimalYear: number): number {
  const year = Math.floor(decimalYear);
  return Date.UTC(year) + (Date.UTC(year + 1) - Date.UTC(year)) * (decimalYear - year);
}

function parseReferenceValue(line: string) {
  const fields = line.trim().split(/\s+/).map(Number);
  const [decimalYear, altitudeKm, latitude, longitude, declinationDeg] = fields;
  const strengthMicrotesla = fields[10] / 1000;
  return { decimalYear, altitudeKm, latitude, longitude, declinationDeg, strengthMicrotesla };
}

const filePath = resolveDataPath('wmm', 'WMM2025_FINAL_TEST_VALUES_HIGHPREC.txt');
const referenceValues = readFileSync(filePath, 'utf8')
  .trim()
  .split('\n')
  .filter((line) => !line.startsWith('#'))
  .map(parseReferenceValue);

describe.each(referenceValues)('WMM2025 at $latitude, $longitude in $decimalYear', (reference) => {
  function computeField() {
    const { decimalYear, altitudeKm, latitude, longitude } = reference;
    const position = { latitude, longitude, altitudeM: altitudeKm * 1000 };
    return computeMagneticField(position, convertDecimalYearToTimeMs(decimalYear));
  }

  test('declination is within 0.05°', () => {
    expect(computeField().declinationDeg).toBeCloseTo(reference.declinationDeg, 1);
  });

  test('strength is within 0.005 µT', () => {
    expect(computeField().strengthMicrotesla).toBeCloseTo(reference.strengthMicrotesla, 2);
  });
});
