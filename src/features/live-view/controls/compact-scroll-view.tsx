import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

/** Takes the height of its content, and scrolls only when large text exceeds the space. */
export function CompactScrollView(props: Omit<ScrollViewProps, 'style'>) {
  return <ScrollView alwaysBounceVertical={false} style={styles.scrollView} {...props} />;
}

const styles = StyleSheet.create({
  // The default of 1 makes Yoga stretch a content-sized parent to its maximum height.
  scrollView: { flexGrow: 0 },
});
