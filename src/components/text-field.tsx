import { useAtomValue } from 'jotai';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { type Direction, useDirection } from '@/i18n/direction';
import { textFieldMessages } from '@/i18n/messages/text-field';
import { useMessages } from '@/i18n/use-messages';
import { languageAtom } from '@/state/settings';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { SPACING, TOUCH_TARGET_SIZE } from './theme/tokens';
import { FONT_FAMILIES, TEXT_VARIANTS } from './theme/typography';
import { useColors } from './theme/use-colors';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  isClearable?: boolean;
  /** Overrides the language's direction for text, such as coordinates, that has its own. */
  textDirection?: Direction;
  /** Shown under the field while it has no error. */
  helpText?: string;
  errorText?: string;
}

export function TextField(props: TextFieldProps) {
  const languageDirection = useDirection();
  const {
    label,
    icon,
    isClearable = false,
    textDirection = languageDirection,
    helpText,
    errorText,
    style,
    ...inputProps
  } = props;
  const messages = useMessages(textFieldMessages);
  const colors = useColors();
  const fontFamily = FONT_FAMILIES[useAtomValue(languageAtom)].regular;
  const inputRef = useRef<TextInput>(null);
  const hasError = errorText !== undefined;

  useEffect(() => {
    if (errorText !== undefined) {
      AccessibilityInfo.announceForAccessibility(errorText);
    }
  }, [errorText]);

  function clearText() {
    inputProps.onChangeText?.('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View
        style={[
          styles.box,
          { borderColor: hasError ? colors.danger : colors.text, direction: textDirection },
        ]}
      >
        <View style={styles.content}>
          {icon && <Icon name={icon} />}
          <TextInput
            ref={inputRef}
            aria-label={label}
            autoCapitalize="none"
            autoCorrect={false}
            disableFullscreenUI
            placeholderTextColor={colors.secondaryText}
            {...inputProps}
            style={[
              styles.input,
              // Unlike Text, TextInput aligns to the physical edge.
              { textAlign: textDirection === 'rtl' ? 'right' : 'left' },
              { color: colors.text, fontFamily, writingDirection: textDirection },
              style,
            ]}
          />
        </View>
        {isClearable && inputProps.value !== '' && (
          <IconButton icon="close" label={messages.clear} onPress={clearText} />
        )}
      </View>
      {hasError && (
        <AppText role="alert" variant="caption" color="danger">
          {errorText}
        </AppText>
      )}
      {!hasError && helpText !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {helpText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: { flexDirection: 'row', borderWidth: 2 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 0,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
});
