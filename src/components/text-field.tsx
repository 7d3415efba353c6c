import { useAtomValue } from 'jotai';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useDirection } from '@/i18n/direction';
import { languageAtom } from '@/state/settings';

import { AppText } from './app-text';
import { SPACING, TOUCH_TARGET_SIZE } from './theme/tokens';
import { FONT_FAMILIES, TEXT_VARIANTS } from './theme/typography';
import { useColors } from './theme/use-colors';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorText?: string;
}

export function TextField({ label, errorText, style, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const fontFamily = FONT_FAMILIES[useAtomValue(languageAtom)].regular;
  // Unlike Text, TextInput aligns to the physical edge.
  const textAlign = useDirection() === 'rtl' ? 'right' : 'left';
  const borderColor = errorText === undefined ? colors.text : colors.danger;

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <TextInput
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        disableFullscreenUI
        placeholderTextColor={colors.secondaryText}
        {...inputProps}
        style={[styles.input, { color: colors.text, borderColor, fontFamily, textAlign }, style]}
      />
      {errorText !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {errorText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    borderWidth: 2,
    paddingHorizontal: SPACING.md,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
