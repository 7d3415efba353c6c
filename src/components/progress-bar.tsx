import { StyleSheet, View } from 'react-native';

import { useColors } from './theme/use-colors';

/** `progress` is from 0 to 1. */
export function ProgressBar({ progress, label }: { progress: number; label: string }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ width: `${progress * 100}%`, backgroundColor: colors.control }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 4 },
});
