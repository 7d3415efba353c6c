import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { SignTip } from './sign-tip';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';
import { Touchable } from './touchable';

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'text', danger: 'danger' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `primary` button: the yellow signpost. */
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Replaces `label` for screen readers where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isDisabled = false, isBusy = false } = props;
  const colors = useColors();
  const contentColor = CONTENT_COLORS[variant];
  const isPrimary = variant === 'primary';

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, props.style]}
    >
      <View
        style={[
          styles.face,
          isPrimary
            ? [styles.signFace, { backgroundColor: colors.accent }]
            : [styles.outlinedFace, { borderColor: colors[contentColor] }],
        ]}
      >
        {isBusy && <ActivityIndicator color={colors[contentColor]} />}
        {icon && !isBusy && <Icon name={icon} size={22} color={contentColor} />}
        <AppText variant={isPrimary ? 'heading' : 'label'} color={contentColor} style={styles.text}>
          {label}
        </AppText>
      </View>
      {isPrimary && <SignTip color={colors.accent} width={22} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row' },
  face: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  signFace: { minHeight: 54 },
  outlinedFace: { borderWidth: 2, justifyContent: 'center' },
  text: { flexShrink: 1 },
});
