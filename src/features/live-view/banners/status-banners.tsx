import { useDownloadBanner } from '@/features/downloads/use-download-banner';

import type { LiveView } from '../use-live-view';
import { BannerStack } from './banner-stack';
import { useAccuracyBanner } from './use-accuracy-banner';
import { useEmptyViewBanner } from './use-empty-view-banner';
import { useFailureBanner } from './use-failure-banner';
import { usePositionBanner } from './use-position-banner';

export function StatusBanners({ liveView }: { liveView: LiveView }) {
  const failure = useFailureBanner(liveView);
  const position = usePositionBanner();
  const download = useDownloadBanner();
  const emptyView = useEmptyViewBanner();
  const accuracy = useAccuracyBanner();
  return <BannerStack contents={{ failure, position, download, emptyView, accuracy }} />;
}
