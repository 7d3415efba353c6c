import { readFileSync } from 'node:fs';

import { create, type Font } from 'fontkit';

const FONT_DIRECTORIES = {
  Barlow_500Medium: '@expo-google-fonts/barlow/500Medium',
  Barlow_700Bold: '@expo-google-fonts/barlow/700Bold',
  Rubik_400Regular: '@expo-google-fonts/rubik/400Regular',
  Rubik_600SemiBold: '@expo-google-fonts/rubik/600SemiBold',
};

type BundledFontFamily = keyof typeof FONT_DIRECTORIES;

export const BUNDLED_FONT_FAMILIES = Object.keys(FONT_DIRECTORIES) as BundledFontFamily[];

/** Opens the font file that the app ships for `fontFamily`. */
export function openBundledFont(fontFamily: BundledFontFamily): Font {
  const fontPath = require.resolve(`${FONT_DIRECTORIES[fontFamily]}/${fontFamily}.ttf`);
  return create(readFileSync(fontPath)) as Font;
}
