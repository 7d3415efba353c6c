import { StyleSheet } from 'react-native';

import { Banner, type BannerContent } from '@/components/banner';
import { SPACING } from '@/components/theme/tokens';

import { CompactScrollView } from '../controls/compact-scroll-view';
import { ReservedArea } from '../controls/reserved-area';

// With one, a long download would hide a compass warning. More would cover the sky.
const MAX_BANNER_COUNT = 2;

/** Shows the first entries of `contents`, which is in priority order. */
export function BannerStack({ contents }: { contents: Record<string, BannerContent | null> }) {
  const banners = Object.entries(contents)
    .flatMap(([topic, content]) => (content ? <Banner key={topic} {...content} /> : []))
    .slice(0, MAX_BANNER_COUNT);

  if (banners.length === 0) {
    return null;
  }
  return (
    <ReservedArea style={styles.area}>
      <CompactScrollView contentContainerStyle={styles.banners}>{banners}</CompactScrollView>
    </ReservedArea>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1 },
  banners: { gap: SPACING.xs },
});
