import type { ScenePlace } from '@/domain/scene/scene';
import { overlayMessages } from '@/i18n/messages/overlay';
import { useMessages } from '@/i18n/use-messages';

import { PlaceRow } from './place-row';

interface ScenePlaceRowProps {
  scenePlace: ScenePlace;
  onPress: () => void;
}

/** A `PlaceRow` that notes an uncertain visibility, and omits an assumed elevation. */
export function ScenePlaceRow({ scenePlace, onPress }: ScenePlaceRowProps) {
  const { place, anchor, visibility, isElevationAssumed } = scenePlace;
  const { visibilityNotes } = useMessages(overlayMessages);

  return (
    <PlaceRow
      place={place}
      anchor={isElevationAssumed ? { ...anchor, elevationM: undefined } : anchor}
      note={visibility === 'visible' ? undefined : visibilityNotes[visibility]}
      onPress={onPress}
    />
  );
}
