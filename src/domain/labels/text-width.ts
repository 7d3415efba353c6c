import glyphWidths from './glyph-widths.generated.json';

export type FontFamily = keyof typeof glyphWidths;

const UNITS_PER_EM = 1000;
// The system draws a character that the font lacks, and few glyphs are wider than one em.
const FALLBACK_WIDTHS = [UNITS_PER_EM];
// Bidirectional controls, and the combining marks of Latin, Hebrew and Arabic.
const ZERO_WIDTH_PATTERN =
  /[\u0300-\u036f\u0591-\u05bd\u064b-\u065f\u0670]|[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

// The order of the widths of one character. An Arabic letter that joins only to the previous
// letter has the first two; one that joins on both sides has all four.
const FORM_INDEXES = { isolated: 0, final: 1, initial: 2, medial: 3 };

function canJoinGlyphs(
  earlierWidths: number[] | undefined,
  laterWidths: number[] | undefined,
): boolean {
  return (
    earlierWidths?.[FORM_INDEXES.initial] !== undefined &&
    laterWidths?.[FORM_INDEXES.final] !== undefined
  );
}

function selectFormIndex(joinsPrevious: boolean, joinsNext: boolean): number {
  if (joinsPrevious) {
    return joinsNext ? FORM_INDEXES.medial : FORM_INDEXES.final;
  }
  return joinsNext ? FORM_INDEXES.initial : FORM_INDEXES.isolated;
}

/** Returns the width of one line of `text` from the font's glyph advances, without kerning. */
export function measureTextWidth(
  text: string,
  { fontFamily, fontSize }: { fontFamily: FontFamily; fontSize: number },
): number {
  const widthsByCharacter: Partial<Record<string, number[]>> = glyphWidths[fontFamily];
  const glyphs = Array.from(
    text.replace(ZERO_WIDTH_PATTERN, ''),
    (character) => widthsByCharacter[character] ?? FALLBACK_WIDTHS,
  );
  let widthUnits = 0;
  glyphs.forEach((widths, index) => {
    const joinsPrevious = canJoinGlyphs(glyphs[index - 1], widths);
    const joinsNext = canJoinGlyphs(widths, glyphs[index + 1]);
    widthUnits += widths[selectFormIndex(joinsPrevious, joinsNext)] ?? UNITS_PER_EM;
  });
  return (widthUnits / UNITS_PER_EM) * fontSize;
}
