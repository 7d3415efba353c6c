import type { Language } from '@camera-place-labeler/contracts/language';
import { useAtomValue } from 'jotai';
import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE } from '@/domain/labels/label-content';
import { useDirection } from '@/i18n/direction';
import { languageAtom } from '@/state/settings';

import type { Colors } from './theme/tokens';
import { FONT_FAMILIES, TEXT_VARIANTS, type TextVariant } from './theme/typography';
import { useColors } from './theme/use-colors';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  /** Selects the typeface when the text is not in the user's language. */
  language?: Language;
}

export function AppText(props: AppTextProps) {
  const userLanguage = useAtomValue(languageAtom);
  const { variant = 'body', color = 'text', language = userLanguage, style, ...textProps } = props;
  const colors = useColors();
  const writingDirection = useDirection();
  const { weight, ...textSize } = TEXT_VARIANTS[variant];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      accessibilityLanguage={language}
      {...textProps}
      style={[
        textSize,
        // React Native resolves `left` to the start edge of the inherited layout direction.
        { textAlign: 'left', writingDirection },
        { color: colors[color], fontFamily: FONT_FAMILIES[language][weight] },
        style,
      ]}
    />
  );
}
