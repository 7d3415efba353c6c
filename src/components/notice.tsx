import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { SPACING } from './theme/tokens';
import { useColors } from './theme/use-colors';

interface NoticeProps {
  text: string;
  tone?: 'info' | 'error';
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An empty state, an outcome or an error inside a screen. Screen readers announce it. */
export function Notice({ text, tone = 'info', icon, action }: NoticeProps) {
  const isError = tone === 'error';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return (
    <View style={[styles.notice, { backgroundColor: useColors().surface }]}>
      <View style={styles.message}>
        <Icon
          name={icon ?? (isError ? 'alert' : 'information')}
          color={isError ? 'danger' : 'text'}
        />
        <AppText style={styles.text}>{text}</AppText>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.md, padding: SPACING.md },
  message: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1 },
});
