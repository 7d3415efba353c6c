import type { Language } from '@camera-place-labeler/contracts/language';

import { EDGE_GAP_DP } from './callout-area';
import { type FontFamily, measureTextWidth } from './text-width';
import { clampNumber } from '../geometry/clamp';
import type { Size } from '../projection/viewport';

export const MAX_FONT_SCALE = 2;
const MAX_NAME_WIDTH_DP = 140;
// Kerning, and the rounding of glyph positions, can make a line wider than its advances.
const WIDTH_MARGIN_FACTOR = 1.01;
const TEXT_PADDING_DP = 5;
const LABEL_VERTICAL_PADDING_DP = 1;
const MARKER_HORIZONTAL_PADDING_DP = 6;
// Only half of the category tile grows with the font scale, which leaves more width for the text.
const TILE_FIXED_WIDTH_DP = 10;
const TILE_SCALED_WIDTH_DP = 10;
// A word with the spaces, hyphens and slashes that follow it, or such characters alone.
const WORD_PATTERN = /[^ /-]+[ /-]*|[ /-]+/g;

export interface LineStyle {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeight: number;
}

/** The dimensions that both measuring and drawing a callout use. */
export interface CalloutStyle {
  name: LineStyle;
  detail: LineStyle;
  tileWidth: number;
  textPadding: number;
  /** A name wraps between words at `maxNameWidth`, and inside a word only at `maxWordWidth`. */
  maxNameWidth: number;
  maxWordWidth: number;
}

export interface LabelText {
  name: string;
  distanceText: string;
  /** The second line: the distance, and the elevation of a mountain. */
  detailText: string;
}

export interface LabelContent extends LabelText, Size {
  nameLines: string[];
}

export interface CalloutStyleOptions {
  language: Language;
  fontScale: number;
  viewportWidth: number;
}

export function createCalloutStyle({
  language,
  fontScale,
  viewportWidth,
}: CalloutStyleOptions): CalloutStyle {
  const scale = clampNumber(fontScale, 1, MAX_FONT_SCALE);
  const createLineStyle = (fontFamily: FontFamily, fontSize: number, lineHeight: number) => ({
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: Math.ceil(lineHeight * scale),
  });
  // Rubik is wider than Barlow at the same size, and Arabic letters descend farther than Latin.
  const isLatin = language === 'en';
  const tileWidth = Math.round(TILE_FIXED_WIDTH_DP + TILE_SCALED_WIDTH_DP * scale);
  const availableWidth = viewportWidth - 2 * EDGE_GAP_DP - tileWidth - 2 * TEXT_PADDING_DP;
  return {
    name: isLatin
      ? createLineStyle('Barlow_700Bold', 14, 17)
      : createLineStyle('Rubik_600SemiBold', 13, 18),
    detail: isLatin
      ? createLineStyle('Barlow_500Medium', 12, 15)
      : createLineStyle('Rubik_400Regular', 11, 15),
    tileWidth,
    textPadding: TEXT_PADDING_DP,
    maxNameWidth: Math.min(MAX_NAME_WIDTH_DP * scale, availableWidth),
    maxWordWidth: availableWidth,
  };
}

function measureLineWidth(line: string, lineStyle: LineStyle): number {
  return Math.ceil(measureTextWidth(line, lineStyle) * WIDTH_MARGIN_FACTOR);
}

/** Breaks `name` after spaces, hyphens and slashes, and inside a word wider than the screen. */
function wrapName(name: string, style: CalloutStyle): string[] {
  const measureWidth = (text: string) => measureLineWidth(text.trim(), style.name);
  if (measureWidth(name) <= style.maxNameWidth) {
    return [name];
  }
  const parts = (name.match(WORD_PATTERN) ?? []).flatMap((word) =>
    measureWidth(word) <= style.maxWordWidth ? word : Array.from(word),
  );
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    if (line && measureWidth(line + part) > style.maxNameWidth) {
      lines.push(line.trim());
      line = '';
    }
    line += part;
  }
  return [...lines, line.trim()];
}

/** Computes the size of a label without rendering it. A long name wraps and is never cut. */
export function measureLabelContent(text: LabelText, style: CalloutStyle): LabelContent {
  const nameLines = wrapName(text.name, style);
  const textWidth = Math.max(
    measureLineWidth(text.detailText, style.detail),
    ...nameLines.map((line) => measureLineWidth(line, style.name)),
  );
  const textHeight = nameLines.length * style.name.lineHeight + style.detail.lineHeight;
  return {
    ...text,
    nameLines,
    width: style.tileWidth + textWidth + 2 * style.textPadding,
    height: textHeight + 2 * LABEL_VERTICAL_PADDING_DP,
  };
}

export function measureMarkerSize(text: string, style: CalloutStyle): Size {
  return {
    width: measureLineWidth(text, style.name) + 2 * MARKER_HORIZONTAL_PADDING_DP,
    height: style.name.lineHeight + style.textPadding,
  };
}
