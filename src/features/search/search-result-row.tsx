import { useAtomValue } from 'jotai';

import { PlaceRow } from '@/components/place-row';
import { computeBearingDeg, computeDistanceM } from '@/domain/geometry/great-circle';
import type { Place } from '@/domain/places/place';
import { computeMinLabelDistanceM } from '@/domain/scene/scene-request';
import { searchMessages } from '@/i18n/messages/search';
import { useMessages } from '@/i18n/use-messages';
import { useScenePlace } from '@/state/scene';
import { viewpointAtom } from '@/state/viewpoint';

export function SearchResultRow({ place, onPress }: { place: Place; onPress: () => void }) {
  const messages = useMessages(searchMessages);
  const viewpoint = useAtomValue(viewpointAtom);
  // The anchor of a sea is its nearest water, whereas its listed center may be far offshore.
  const target = useScenePlace(place.category === 'water' ? place : null)?.anchor ?? place;
  const anchor = viewpoint && {
    distanceM: computeDistanceM(viewpoint, target),
    bearingDeg: computeBearingDeg(viewpoint, target),
  };

  if (anchor && anchor.distanceM < computeMinLabelDistanceM(viewpoint)) {
    return <PlaceRow place={place} anchor={null} note={messages.atViewpoint} onPress={onPress} />;
  }
  return <PlaceRow place={place} anchor={anchor} onPress={onPress} />;
}
