// Writes the glyph advances of the bundled fonts, from which labels are measured without rendering.
// Run `npx tsx dev/commands/generate-glyph-widths.ts` after changing a font.
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Font } from 'fontkit';

import { BUNDLED_FONT_FAMILIES, openBundledFont } from '../node/bundled-fonts';

const OUTPUT_PATH = path.join(__dirname, '../../src/domain/labels/glyph-widths.generated.json');
const UNITS_PER_EM = 1000;
// The Arabic elongation stroke joins on both sides, so it selects the form of its neighbor.
const TATWEEL = '\u0640';
// Latin, Hebrew and Arabic letters, digits, punctuation and the minus sign.
const CHARACTER_PATTERN = /[ -\u02ff\u05be-\u06ff\u1e00-\u1eff\u2010-\u201e\u2212]/;

/** Returns the advances of the isolated, final, initial and medial forms that `character` has. */
function measureForms(font: Font, character: string): number[] {
  function shapeGlyph(before: string, after: string) {
    // Right-to-left glyphs are in visual order, so those of `after` come first.
    const glyph = font.layout(before + character + after).glyphs[after.length];
    if (!glyph) {
      throw new Error(`Font "${font.postscriptName}" shaped no glyph for character "${character}"`);
    }
    return glyph;
  }

  const isolated = shapeGlyph('', '');
  const forms = [isolated];
  if (/\p{Script=Arabic}/u.test(character) && shapeGlyph(TATWEEL, '').id !== isolated.id) {
    forms.push(shapeGlyph(TATWEEL, ''));
    if (shapeGlyph('', TATWEEL).id !== isolated.id) {
      forms.push(shapeGlyph('', TATWEEL), shapeGlyph(TATWEEL, TATWEEL));
    }
  }
  return forms.map((glyph) => Math.round((glyph.advanceWidth / font.unitsPerEm) * UNITS_PER_EM));
}

function measureFont(font: Font): Record<string, number[]> {
  const characters = font.characterSet
    .map((codePoint) => String.fromCodePoint(codePoint))
    .filter((character) => CHARACTER_PATTERN.test(character) && !/\p{Mark}/u.test(character));
  return Object.fromEntries(
    characters.map((character) => [character, measureForms(font, character)]),
  );
}

const widthsByFamily = Object.fromEntries(
  BUNDLED_FONT_FAMILIES.map((fontFamily) => [fontFamily, measureFont(openBundledFont(fontFamily))]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(widthsByFamily)}\n`);
