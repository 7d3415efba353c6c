import { ScrollView, StyleSheet } from 'react-native';

import { Banner, type BannerContent } from '@/components/banner';
import { SPACING } from '@/components/theme/tokens';
import { useDownloadBanner } from '@/features/downloads/use-download-banner';

import { ReservedArea } from '../controls/reserved-area';
import type { LiveView } from '../use-live-view';
import { useAccuracyBanner } from './use-accuracy-banner';
import { useEmptyViewBanner } from './use-empty-view-banner';
import { useFailureBanner } from './use-failure-banner';
import { usePositionBanner } from './use-position-banner';

// With one, a long download would hide a compass warning. More would cover the sky.
const MAX_BANNER_COUNT = 2;

export function Banners({ liveView }: { liveView: LiveView }) {
  const failure = useFailureBanner(liveView);
  const position = usePositionBanner();
  const download = useDownloadBanner();
  const emptyView = useEmptyViewBanner();
  const accuracy = useAccuracyBanner();
  return <BannerStack contents={{ failure, position, download, emptyView, accuracy }} />;
}

export function FailureBanner({ liveView }: { liveView: LiveView }) {
  return <BannerStack contents={{ failure: useFailureBanner(liveView) }} />;
}

/** `contents` is in priority order. */
function BannerStack({ contents }: { contents: Record<string, BannerContent | null> }) {
  const banners = Object.entries(contents)
    .flatMap(([topic, content]) => (content ? <Banner key={topic} {...content} /> : []))
    .slice(0, MAX_BANNER_COUNT);

  if (banners.length === 0) {
    return null;
  }
  return (
    <ReservedArea style={styles.area}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.banners}>
        {banners}
      </ScrollView>
    </ReservedArea>
  );
}

const styles = StyleSheet.create({
  area: { flexShrink: 1 },
  banners: { gap: SPACING.xs },
});
