import { StyleSheet, useWindowDimensions } from 'react-native';

import { Banner, type BannerContent } from '@/components/banner';
import { SPACING } from '@/components/theme/tokens';

import { CompactScrollView } from '../controls/compact-scroll-view';
import { ReservedArea } from '../controls/reserved-area';

// With one, a long download would hide a compass warning.
const MAX_BANNER_COUNT = 2;
// Taller banners, as at large text sizes, scroll so that they do not cover the horizon.
const MAX_HEIGHT_FRACTION = 0.4;

/** Shows the first entries of `contents`, which is in priority order. */
export function BannerStack({ contents }: { contents: Record<string, BannerContent | null> }) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const banners = Object.entries(contents)
    .flatMap(([topic, content]) => (content ? <Banner key={topic} {...content} /> : []))
    .slice(0, MAX_BANNER_COUNT);

  if (banners.length === 0) {
    return null;
  }
  return (
    <ReservedArea style={[styles.area, { maxHeight }]}>
      <CompactScrollView contentContainerStyle={styles.banners}>{banners}</CompactScrollView>
    </ReservedArea>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1 },
  banners: { gap: SPACING.xs },
});
