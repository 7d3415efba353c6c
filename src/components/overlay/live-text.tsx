import { type StyleProp, StyleSheet, TextInput, type TextStyle } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';

const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface LiveTextProps {
  testID: string;
  text: DerivedValue<string>;
  /** Must fix the width and the height, so that new text causes no layout. */
  style: StyleProp<TextStyle>;
}

/** Text that changes without a React render. Only a text input takes its text as a native prop. */
export function LiveText({ testID, text, style }: LiveTextProps) {
  const textProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedTextInput
      testID={testID}
      aria-hidden
      readOnly
      tabIndex={-1}
      allowFontScaling={false}
      animatedProps={textProps}
      style={[styles.text, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { padding: 0, includeFontPadding: false, pointerEvents: 'none' },
});
