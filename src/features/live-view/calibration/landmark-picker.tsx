import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { Notice } from '@/components/notice';
import { ScenePlaceRow } from '@/components/scene-place-row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { listLandmarks } from '@/domain/calibration/landmarks';
import type { BearingSector } from '@/domain/geometry/bearing-sector';
import type { Place } from '@/domain/places/place';
import { calibrationMessages } from '@/i18n/messages/calibration';
import { useMessages } from '@/i18n/use-messages';
import { sceneAtom } from '@/state/scene';

import { useBackButton } from '../use-back-button';

const GROUP_NAMES = ['inView', 'outsideView'] as const;

interface LandmarkPickerProps {
  viewSector: BearingSector;
  onSelect: (place: Place) => void;
  onClose: () => void;
}

export function LandmarkPicker({ viewSector, onSelect, onClose }: LandmarkPickerProps) {
  const messages = useMessages(calibrationMessages);
  const places = useAtomValue(sceneAtom)?.places;
  const landmarks = useMemo(() => listLandmarks(places ?? [], viewSector), [places, viewSector]);
  const groupNames = GROUP_NAMES.filter((groupName) => landmarks[groupName].length > 0);
  useBackButton(onClose);

  return (
    <Sheet title={messages.pickerTitle} onClose={onClose}>
      {groupNames.length === 0 && <Notice text={messages.noLandmarks} />}
      {groupNames.map((groupName) => (
        <Section key={groupName} title={messages[groupName]}>
          {landmarks[groupName].map((landmark) => (
            <ScenePlaceRow
              key={landmark.place.id}
              scenePlace={landmark}
              onPress={() => {
                onSelect(landmark.place);
                onClose();
              }}
            />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}
