import { useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { Notice } from '@/components/notice';
import { PlaceRow } from '@/components/place-row';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { listLandmarks } from '@/domain/calibration/landmarks';
import type { BearingSector } from '@/domain/geometry/bearing-sector';
import type { ScenePlace } from '@/domain/scene/scene';
import { calibrationMessages } from '@/i18n/messages/calibration';
import { useMessages } from '@/i18n/use-messages';
import { sceneAtom } from '@/state/scene';

import { useBackButton } from '../use-back-button';

const GROUP_NAMES = ['inView', 'outsideView'] as const;

interface LandmarkPickerProps {
  viewSector: BearingSector;
  onSelect: (landmark: ScenePlace) => void;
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
            <PlaceRow
              key={landmark.place.id}
              place={landmark.place}
              anchor={landmark.anchor}
              onPress={() => {
                onSelect(landmark);
                onClose();
              }}
            />
          ))}
        </Section>
      ))}
    </Sheet>
  );
}
