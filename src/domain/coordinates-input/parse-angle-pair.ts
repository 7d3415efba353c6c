import type { CoordinatesResult } from './coordinates-result';
import { normalizeNumericText } from './normalize-input';
import { computeSignedDegrees, parseWrittenAngle, type WrittenAngle } from './written-angle';

type AnglePair = [WrittenAngle, WrittenAngle];

// An Arabic direction may end in alef (U+0627) and fathatan (U+064B), in either order.
const HEMISPHERE_WORDS = {
  N: /NORTH|צפון|شمال[\u064b\u0627]*/g,
  S: /SOUTH|דרום|جنوب[\u064b\u0627]*/g,
  E: /EAST|מזרח|شرق[\u064b\u0627]*/g,
  W: /WEST|מערב|غرب[\u064b\u0627]*/g,
};

const LABELED_LATITUDE = '"?LAT(?:ITUDE)?[ :=."]+(.+?)';
const LABELED_LONGITUDE = '"?(?:LNG|LON|LONG|LONGITUDE)[ :=."]+(.+?)';
const LATITUDE_FIRST_PATTERN = new RegExp(`^${LABELED_LATITUDE}[,;& ]+${LABELED_LONGITUDE}$`);
const LONGITUDE_FIRST_PATTERN = new RegExp(`^${LABELED_LONGITUDE}[,;& ]+${LABELED_LATITUDE}$`);

// A hemisphere letter needs no separator beside it, as in "32N35E".
const SEPARATOR_PATTERN = / ?[,;/|] ?| |(?=[NSEW])|(?<=[NSEW])/g;

// "46,5" is both a pair of whole degrees and one number with a decimal comma.
const DECIMAL_COMMA_NUMBER_PATTERN = /^[+-]?\d+,\d+$/;

// Such as "Coordinates:" or "GPS:". A caption that names an axis is not removed.
const CAPTION_PATTERN = /^(?!.*(?:LAT|LON|LNG))(?:GPS|COORD|POSITION|LOCATION)[A-Z ]*: ?/;
// Text copied from Wikipedia repeats the position in other notations, after slashes.
const REPEATED_POSITION_PATTERN = /^(\S+[NS] \S+[EW]) \/ .*/;
const QUOTED_TEXT_PATTERN = /^"([^"]*)"$/;
const OUTER_PUNCTUATION_PATTERN = /^[({ ]+|[)}.,; ]+$/g;

function normalizePairText(input: string): string {
  const text = normalizeNumericText(input)
    .toUpperCase()
    .replace(CAPTION_PATTERN, '')
    .replace(REPEATED_POSITION_PATTERN, '$1')
    .replace(QUOTED_TEXT_PATTERN, '$1')
    .replace(/ ?DEG(?:REES)?/g, '°')
    .replace(OUTER_PUNCTUATION_PATTERN, '')
    .replace(LATITUDE_FIRST_PATTERN, '$1;$2')
    .replace(LONGITUDE_FIRST_PATTERN, '$2;$1');
  return Object.entries(HEMISPHERE_WORDS).reduce(
    (result, [letter, pattern]) => result.replace(pattern, letter),
    text,
  );
}

/** Rules out a split inside one angle, such as "32 41 N" into "32" and "41 N". */
function hasSameNotation(first: WrittenAngle, second: WrittenAngle): boolean {
  return (
    (first.hemisphere === null) === (second.hemisphere === null) &&
    first.hasDegreeSign === second.hasDegreeSign &&
    (first.hasDegreeSign ||
      first.hemisphere !== null ||
      first.components.length === second.components.length)
  );
}

/** Returns every way to split `text` into two angles. */
function listAnglePairs(text: string): AnglePair[] {
  // Beside a decimal point, a comma can only be a separator.
  const allowsDecimalComma = !text.includes('.');
  const pairs: AnglePair[] = [];
  for (const separator of text.matchAll(SEPARATOR_PATTERN)) {
    const [first, second] = [
      text.slice(0, separator.index),
      text.slice(separator.index + separator[0].length),
    ].map((angleText) =>
      parseWrittenAngle(allowsDecimalComma ? angleText.replace(',', '.') : angleText),
    );
    if (first && second && hasSameNotation(first, second)) {
      pairs.push([first, second]);
    }
  }
  return pairs;
}

function isMarkedAsLongitude({ hemisphere }: WrittenAngle): boolean {
  return hemisphere === 'E' || hemisphere === 'W';
}

function hasConflictingHemispheres([first, second]: AnglePair): boolean {
  const isSameAxis = isMarkedAsLongitude(first) === isMarkedAsLongitude(second);
  return first.hemisphere !== null && (isSameAxis || first.hasMinusSign || second.hasMinusSign);
}

function convertAnglePair(pair: AnglePair): CoordinatesResult {
  if (hasConflictingHemispheres(pair)) {
    return { error: 'conflictingHemispheres' };
  }
  if (pair.some(({ components }) => components.slice(1).some((value) => value >= 60))) {
    return { error: 'minutesOutOfRange' };
  }

  const [first, second] = pair;
  const isLongitudeFirst = isMarkedAsLongitude(first);
  const latitude = computeSignedDegrees(isLongitudeFirst ? second : first);
  const longitude = computeSignedDegrees(isLongitudeFirst ? first : second);
  if (Math.abs(latitude) > 90) {
    return { error: 'latitudeOutOfRange' };
  }
  if (Math.abs(longitude) > 180) {
    return { error: 'longitudeOutOfRange' };
  }
  return { coordinates: { latitude, longitude } };
}

/** Reads a latitude and a longitude. Text with more than one reading is refused, never guessed. */
export function parseAnglePair(input: string): CoordinatesResult {
  const text = normalizePairText(input);
  if (text === '') {
    return { error: 'empty' };
  }

  const [pair, ...otherPairs] = listAnglePairs(text);
  if (!pair) {
    return { error: parseWrittenAngle(text) ? 'incomplete' : 'unrecognized' };
  }
  if (otherPairs.length > 0 || DECIMAL_COMMA_NUMBER_PATTERN.test(text)) {
    return { error: 'ambiguous' };
  }
  return convertAnglePair(pair);
}
