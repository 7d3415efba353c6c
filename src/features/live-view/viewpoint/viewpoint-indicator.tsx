import { useAtom, useAtomValue } from 'jotai';

import { getPlaceName } from '@/domain/places/place';
import { isolateLeftToRight, isolateText } from '@/i18n/bidi';
import { liveViewMessages } from '@/i18n/messages/live-view';
import { useMessages } from '@/i18n/use-messages';
import { languageAtom } from '@/state/settings';
import { chosenViewpointAtom } from '@/state/viewpoint';

import { ModeIndicator } from '../controls/mode-indicator';

export function ViewpointIndicator({ isTerrainPreview }: { isTerrainPreview: boolean }) {
  const messages = useMessages(liveViewMessages);
  const language = useAtomValue(languageAtom);
  const [chosenViewpoint, setChosenViewpoint] = useAtom(chosenViewpointAtom);

  if (!chosenViewpoint) {
    return null;
  }
  const { place, latitude, longitude } = chosenViewpoint;
  const name = place
    ? isolateText(getPlaceName(place, language))
    : isolateLeftToRight(`${latitude.toFixed(3)},\u00A0${longitude.toFixed(3)}`);
  return (
    <ModeIndicator
      icon="map-marker"
      title={messages.viewFrom(name)}
      caption={isTerrainPreview ? messages.dragToTurn : undefined}
      exitLabel={messages.backToGps}
      onExit={() => setChosenViewpoint(null)}
    />
  );
}
