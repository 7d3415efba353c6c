import type { Language } from '@camera-place-labeler/contracts/language';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './app-text';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './touchable';

// One basis for all choices keeps their widths equal, whichever of them is in bold.
const CHOICE_BASIS_DP = 96;

interface ChoiceGroupProps<Value extends string> {
  label: string;
  choices: readonly { value: Value; label: string; language?: Language }[];
  value: Value;
  onChange: (value: Value) => void;
  helpText?: string;
}

/** A labelled row of radio buttons. */
export function ChoiceGroup<Value extends string>(props: ChoiceGroupProps<Value>) {
  const { label, choices, value, onChange, helpText } = props;
  const colors = useColors();
  const { fontScale } = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <AppText variant="label">{label}</AppText>
      <View style={styles.choices}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Touchable
              key={choice.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={[
                styles.choice,
                { flexBasis: CHOICE_BASIS_DP * fontScale },
                isSelected
                  ? { backgroundColor: colors.accent, borderColor: colors.control }
                  : { backgroundColor: colors.surface, borderColor: colors.surface },
              ]}
            >
              <AppText
                variant={isSelected ? 'heading' : 'body'}
                color={isSelected ? 'onAccent' : 'text'}
                language={choice.language}
                style={styles.text}
              >
                {choice.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      {helpText !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {helpText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  choice: { flexGrow: 1, justifyContent: 'center', borderWidth: 2, padding: SPACING.sm },
  text: { textAlign: 'center', fontSize: 17 },
});
