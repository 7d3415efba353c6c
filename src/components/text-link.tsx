import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface TextLinkProps {
  label: string;
  /** `link` opens a web page; `button` acts inside the app. */
  role: 'link' | 'button';
  onPress: () => void;
  isDisabled?: boolean;
}

/** A minor action: underlined text in a full-size touch target. */
export function TextLink({ label, role, onPress, isDisabled }: TextLinkProps) {
  return (
    <Touchable role={role} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <AppText variant="label" style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', flexShrink: 1 },
  text: { textDecorationLine: 'underline' },
});
