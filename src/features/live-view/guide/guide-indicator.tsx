import { useAtom, useAtomValue } from 'jotai';

import { getPlaceName } from '@/domain/places/place';
import type { ScenePlace } from '@/domain/scene/scene';
import { isolateText } from '@/i18n/bidi';
import { liveViewMessages } from '@/i18n/messages/live-view';
import { overlayMessages } from '@/i18n/messages/overlay';
import { searchMessages } from '@/i18n/messages/search';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { guidedPlaceAtom } from '@/state/guide';
import { settingsAtom } from '@/state/settings';

import { guideTargetAtom, isAtGuidedPlaceAtom } from './guide-target';
import { ModeIndicator } from '../controls/mode-indicator';

export function GuideIndicator() {
  const messages = useMessages(liveViewMessages);
  const { visibilityNotes } = useMessages(overlayMessages);
  const { atViewpoint } = useMessages(searchMessages);
  const { formatBearing, formatDistance } = useFormatter();
  const { language, maxDistanceM } = useAtomValue(settingsAtom);
  const [guidedPlace, setGuidedPlace] = useAtom(guidedPlaceAtom);
  const scenePlace = useAtomValue(guideTargetAtom);
  const isAtPlace = useAtomValue(isAtGuidedPlaceAtom);

  function describeLineOfSight({ anchor, visibility }: ScenePlace): string {
    if (visibility === 'hidden') {
      return messages.behindTerrain;
    }
    if (anchor.distanceM > maxDistanceM) {
      return messages.outOfRange;
    }
    return visibility === 'unknown' ? visibilityNotes.unknown : formatBearing(anchor.bearingDeg);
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
      caption={isAtPlace ? atViewpoint : caption}
      exitLabel={messages.stopGuiding}
      onExit={() => setGuidedPlace(null)}
    />
  );
}
