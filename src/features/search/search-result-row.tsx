import { atom, useAtomValue } from 'jotai';

import { PlaceRow } from '@/components/place-row';
import { computeBearingDeg, computeDistanceM } from '@/domain/geometry/great-circle';
import type { Place } from '@/domain/places/place';
import { computeMinLabelDistanceM } from '@/domain/scene/scene-request';
import { searchMessages } from '@/i18n/messages/search';
import { useMessages } from '@/i18n/use-messages';
import { sceneAtom } from '@/state/scene';
import { viewpointAtom } from '@/state/viewpoint';

const visibleWaterAreasAtom = atom(
  (get) => get(sceneAtom)?.places.filter((scenePlace) => scenePlace.areaAnchors) ?? [],
);

export function SearchResultRow({ place, onPress }: { place: Place; onPress: () => void }) {
  const messages = useMessages(searchMessages);
  const viewpoint = useAtomValue(viewpointAtom);
  // A sea in view is as far as its label says, wherever its center lies.
  const waterArea = useAtomValue(visibleWaterAreasAtom).find((area) => area.place.id === place.id);
  const target = waterArea?.anchor ?? place;
  const anchor = viewpoint && {
    distanceM: computeDistanceM(viewpoint, target),
    bearingDeg: computeBearingDeg(viewpoint, target),
  };

  if (anchor && anchor.distanceM < computeMinLabelDistanceM(viewpoint)) {
    return <PlaceRow place={place} anchor={null} note={messages.atViewpoint} onPress={onPress} />;
  }
  return <PlaceRow place={place} anchor={anchor} onPress={onPress} />;
}
