import { router } from 'expo-router';
import { atom, useAtom, useAtomValue, useSetAtom } from 'jotai';

import type { BannerContent } from '@/components/banner';
import { computeDistanceM } from '@/domain/geometry/great-circle';
import type { Position } from '@/domain/position/position';
import { bannerMessages } from '@/i18n/messages/banners';
import { commonMessages } from '@/i18n/messages/common';
import { liveViewMessages } from '@/i18n/messages/live-view';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import {
  acceptSuspectPositionAtom,
  isPositionStaleAtom,
  isPositionUnavailableAtom,
  positionAtom,
  retryPositionAtom,
  suspectPositionAtom,
} from '@/state/position';
import { chosenViewpointAtom } from '@/state/viewpoint';

// Spoofing can last for hours, during which the kept position does not change.
const dismissedAtPositionAtom = atom<Position | null>(null);

/** Reports a GPS position that is missing, stale or implausible. */
export function usePositionBanner(): BannerContent | null {
  const messages = useMessages(bannerMessages);
  const retryLabel = useMessages(commonMessages).retry;
  const viewpointLabel = useMessages(liveViewMessages).chooseViewpoint;
  const { formatDistance } = useFormatter();
  const chosenViewpoint = useAtomValue(chosenViewpointAtom);
  const position = useAtomValue(positionAtom);
  const suspectPosition = useAtomValue(suspectPositionAtom);
  const isStale = useAtomValue(isPositionStaleAtom);
  const isUnavailable = useAtomValue(isPositionUnavailableAtom);
  const acceptSuspectPosition = useSetAtom(acceptSuspectPositionAtom);
  const retryPosition = useSetAtom(retryPositionAtom);
  const [dismissedAtPosition, setDismissedAtPosition] = useAtom(dismissedAtPositionAtom);
  const viewpointAction = { label: viewpointLabel, onPress: () => router.navigate('/viewpoint') };

  if (chosenViewpoint) {
    return null;
  }
  if (position && suspectPosition && position !== dismissedAtPosition) {
    return {
      icon: 'map-marker-alert',
      text: messages.positionJumped(formatDistance(computeDistanceM(position, suspectPosition))),
      action: { label: messages.useNewPosition, onPress: acceptSuspectPosition },
      secondaryAction: viewpointAction,
      onDismiss: () => setDismissedAtPosition(position),
    };
  }
  if (isUnavailable) {
    return {
      icon: 'crosshairs-question',
      isBusy: true,
      text: messages.locationUnavailable,
      action: { label: retryLabel, onPress: retryPosition },
      secondaryAction: viewpointAction,
    };
  }
  return position && !isStale
    ? null
    : { icon: 'crosshairs', isBusy: true, text: messages.locating };
}
