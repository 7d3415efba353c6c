import type { Language } from '@camera-place-labeler/contracts/language';

import { normalizeBearingDeg } from '@/domain/geometry/angles';
import type { Coordinates } from '@/domain/geometry/coordinates';
import type { DistanceUnit } from '@/domain/settings/settings';
import { METERS_PER_FOOT, MILES_PER_KILOMETER } from '@/domain/settings/units';

import { isolateLeftToRight } from './bidi';
import { unitMessages } from './messages/units';

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
const MINUS_SIGN = '\u2212';

// Every language uses Western digits, as road signs and maps in the region do.
const INTEGER_FORMAT = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

export type Formatter = ReturnType<typeof createFormatter>;

/** Gives one decimal below 10, and a whole number from there. 9.96 rounds to "10", not "10.0". */
function formatMagnitude(value: number): string {
  const oneDecimal = value.toFixed(1);
  return Number(oneDecimal) < 10 ? oneDecimal : INTEGER_FORMAT.format(value);
}

export function createFormatter(language: Language, unit: DistanceUnit) {
  const units = unitMessages[language];

  /** Keeps a sign or a degree symbol on its side of the digits in right-to-left text. */
  function isolateNumber(text: string): string {
    return language === 'en' ? text : isolateLeftToRight(text);
  }

  function formatInteger(value: number): string {
    const digits = INTEGER_FORMAT.format(Math.abs(value));
    return value <= -0.5 ? isolateNumber(MINUS_SIGN + digits) : digits;
  }

  function formatDistance(distanceM: number): string {
    const distanceKm = distanceM / 1000;
    const distance = unit === 'km' ? distanceKm : distanceKm * MILES_PER_KILOMETER;
    return `${formatMagnitude(distance)} ${units[unit]}`;
  }

  /** Formats an elevation, a height or a GPS accuracy, in meters or feet. */
  function formatLength(lengthM: number): string {
    return unit === 'km'
      ? `${formatInteger(lengthM)} ${units.m}`
      : `${formatInteger(lengthM / METERS_PER_FOOT)} ${units.ft}`;
  }

  function formatCompassPoint(bearingDeg: number): string {
    const pointIndex = Math.round(normalizeBearingDeg(bearingDeg) / 45);
    return units.compassPoints[COMPASS_POINTS[pointIndex] ?? 'n'];
  }

  function formatBearing(bearingDeg: number): string {
    const degrees = isolateNumber(`${normalizeBearingDeg(Math.round(bearingDeg))}°`);
    return `${degrees} ${formatCompassPoint(bearingDeg)}`;
  }

  function formatCoordinates({ latitude, longitude }: Coordinates): string {
    const latitudeText = `${Math.abs(latitude).toFixed(5)}° ${latitude < 0 ? 'S' : 'N'}`;
    const longitudeText = `${Math.abs(longitude).toFixed(5)}° ${longitude < 0 ? 'W' : 'E'}`;
    return isolateNumber(`${latitudeText}, ${longitudeText}`);
  }

  function formatByteSize(sizeBytes: number): string {
    const sizeMb = sizeBytes > 0 ? Math.max(sizeBytes / 1e6, 0.1) : 0;
    return Math.round(sizeMb) < 1000
      ? `${formatMagnitude(sizeMb)} ${units.megabytes}`
      : `${formatMagnitude(sizeMb / 1000)} ${units.gigabytes}`;
  }

  function formatDate(timeMs: number): string {
    return new Date(timeMs).toLocaleDateString(`${language}-u-ca-gregory-nu-latn`, {
      year: 'numeric',
      month: 'short',
      day: 'numeric',
    });
  }

  return {
    formatInteger,
    formatDistance,
    formatLength,
    formatCompassPoint,
    formatBearing,
    formatCoordinates,
    formatByteSize,
    formatDate,
  };
}
