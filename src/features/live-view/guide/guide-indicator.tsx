import { useAtom, useAtomValue } from 'jotai';

import { getPlaceName } from '@/domain/places/place';
import type { ScenePlace } from '@/domain/scene/scene';
import { isolateText } from '@/i18n/bidi';
import { liveViewMessages } from '@/i18n/messages/live-view';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { guidedPlaceAtom } from '@/state/guide';
import { guidedScenePlaceAtom } from '@/state/scene';
import { settingsAtom } from '@/state/settings';

import { ModeIndicator } from '../controls/mode-indicator';

export function GuideIndicator() {
  const messages = useMessages(liveViewMessages);
  const { formatBearing, formatDistance } = useFormatter();
  const { language, maxDistanceM } = useAtomValue(settingsAtom);
  const [guidedPlace, setGuidedPlace] = useAtom(guidedPlaceAtom);
  const scenePlace = useAtomValue(guidedScenePlaceAtom);

  function describeLineOfSight({ anchor, visibility }: ScenePlace): string {
    if (visibility === 'hidden') {
      return messages.behindTerrain;
    }
    return anchor.distanceM > maxDistanceM ? messages.outOfRange : formatBearing(anchor.bearingDeg);
  }

  if (!guidedPlace) {
    return null;
  }
  const caption = scenePlace
    ? `${formatDistance(scenePlace.anchor.distanceM)} · ${describeLineOfSight(scenePlace)}`
    : undefined;
  return (
    <ModeIndicator
      icon="sign-direction"
      title={isolateText(getPlaceName(guidedPlace, language))}
      caption={caption}
      exitLabel={messages.stopGuiding}
      onExit={() => setGuidedPlace(null)}
    />
  );
}
