import type { Language } from '@camera-place-labeler/contracts/language';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './touchable';

interface ChoiceGroupProps<Value extends string> {
  label: string;
  choices: readonly { value: Value; label: string; language?: Language }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A labelled row of radio buttons. */
export function ChoiceGroup<Value extends string>(props: ChoiceGroupProps<Value>) {
  const { label, choices, value, onChange } = props;
  const colors = useColors();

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
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  choice: { flexGrow: 1, justifyContent: 'center', borderWidth: 2, padding: SPACING.sm },
  text: { textAlign: 'center', fontSize: 17 },
});
