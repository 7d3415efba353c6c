/** One latitude or longitude as it was written, before any range check. */
export interface WrittenAngle {
  /** Degrees, then minutes and seconds where present. */
  components: number[];
  hasMinusSign: boolean;
  hasDegreeSign: boolean;
  /** `N`, `S`, `E` or `W`. */
  hemisphere: string | null;
}

// Matches forms such as -32.687, 32°41'13"N, N 32 41 13 and 32:41:13. A component is separated
// from the next by its unit mark, a space or a colon.
const NUMBER_SOURCE = '(\\d+(?:\\.\\d+)?)';
const SECONDS_SOURCE = `(?:(?: ?' ?|[ :])${NUMBER_SOURCE}(?: ?")?| ?')?`;
const MINUTES_AND_SECONDS_SOURCE = `(?:(?: ?° ?|[ :])${NUMBER_SOURCE}${SECONDS_SOURCE}| ?°)?`;
const ANGLE_PATTERN = new RegExp(
  `^(?:([NSEW]) ?)?([+-])?${NUMBER_SOURCE}${MINUTES_AND_SECONDS_SOURCE}(?: ?([NSEW]))?$`,
);

/** Reads normalized, upper-case `text`. Returns null unless all of it is exactly one angle. */
export function parseWrittenAngle(text: string): WrittenAngle | null {
  const match: (string | undefined)[] | null = ANGLE_PATTERN.exec(text);
  if (!match) {
    return null;
  }

  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const componentTexts = [degrees, minutes, seconds].filter((value) => value !== undefined);
  const hasEarlyFraction = componentTexts.slice(0, -1).some((value) => value.includes('.'));
  if (hasEarlyFraction || (prefix && suffix)) {
    return null;
  }

  return {
    components: componentTexts.map(Number),
    hasMinusSign: sign === '-',
    hasDegreeSign: text.includes('°'),
    hemisphere: prefix ?? suffix ?? null,
  };
}

export function computeSignedDegrees(angle: WrittenAngle): number {
  const [degrees = 0, minutes = 0, seconds = 0] = angle.components;
  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  const isNegative = angle.hasMinusSign || angle.hemisphere === 'S' || angle.hemisphere === 'W';
  return isNegative ? -magnitudeDeg : magnitudeDeg;
}
