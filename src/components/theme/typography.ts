import type { Language } from '@camera-place-labeler/contracts/language';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Rubik_400Regular } from '@expo-google-fonts/rubik/400Regular';
import { Rubik_600SemiBold } from '@expo-google-fonts/rubik/600SemiBold';

export const FONT_SOURCES = {
  Barlow_500Medium,
  Barlow_700Bold,
  Rubik_400Regular,
  Rubik_600SemiBold,
};

type FontFamily = keyof typeof FONT_SOURCES;

// Barlow has no Hebrew or Arabic letters; Rubik has both.
export const FONT_FAMILIES: Record<Language, { regular: FontFamily; bold: FontFamily }> = {
  en: { regular: 'Barlow_500Medium', bold: 'Barlow_700Bold' },
  he: { regular: 'Rubik_400Regular', bold: 'Rubik_600SemiBold' },
  ar: { regular: 'Rubik_400Regular', bold: 'Rubik_600SemiBold' },
};

export const TEXT_VARIANTS = {
  display: { fontSize: 34, lineHeight: 42, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 25, weight: 'bold' },
  body: { fontSize: 17, lineHeight: 25, weight: 'regular' },
  label: { fontSize: 15, lineHeight: 21, weight: 'bold' },
  caption: { fontSize: 14, lineHeight: 20, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
