import { router } from 'expo-router';
import { useAtomValue } from 'jotai';

import type { BannerContent } from '@/components/banner';
import { bannerMessages } from '@/i18n/messages/banners';
import { useMessages } from '@/i18n/use-messages';
import { areaStatusAtom } from '@/state/downloads';
import { emptyViewReasonAtom } from '@/state/scene';

const REMEDIES = {
  filters: { icon: 'filter', href: '/filter' },
  range: { icon: 'map-marker-distance', href: '/filter' },
  terrain: { icon: 'image-filter-hdr', href: '/viewpoint' },
} as const;

/** Explains why no direction has a label although the area's places are downloaded. */
export function useEmptyViewBanner(): BannerContent | null {
  const messages = useMessages(bannerMessages);
  const reason = useAtomValue(emptyViewReasonAtom);
  const areaStatus = useAtomValue(areaStatusAtom);

  const hasPlaceData = areaStatus.kind === 'ready' || areaStatus.kind === 'incomplete';
  if (!reason || !hasPlaceData) {
    return null;
  }
  const { icon, href } = REMEDIES[reason];
  return {
    icon,
    text: messages.emptyView[reason],
    action: { label: messages.emptyViewRemedy[reason], onPress: () => router.navigate(href) },
  };
}
