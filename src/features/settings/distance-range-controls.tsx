import { useAtomValue, useSetAtom } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/components/theme/tokens';
import {
  type DistanceBound,
  type DistanceRange,
  listDistanceStepsM,
  moveDistanceBound,
} from '@/domain/settings/distance-range';
import { settingsMessages } from '@/i18n/messages/settings';
import { useMessages } from '@/i18n/use-messages';
import { settingsAtom, updateSettingsAtom } from '@/state/settings';

import { DistanceControl } from './distance-control';

const BOUNDS: DistanceBound[] = ['minDistanceM', 'maxDistanceM'];

export function DistanceRangeControls() {
  const messages = useMessages(settingsMessages);
  const settings = useAtomValue(settingsAtom);
  const updateSettings = useSetAtom(updateSettingsAtom);
  // A drag applies on release, because a larger range reloads the scene and can start downloads.
  const [draggedRange, setDraggedRange] = useState<DistanceRange | null>(null);
  const { unit } = settings;

  return (
    <View style={styles.controls}>
      {BOUNDS.map((bound) => (
        <DistanceControl
          key={bound}
          label={messages.bounds[bound]}
          stepsM={listDistanceStepsM(bound, unit)}
          distanceM={(draggedRange ?? settings)[bound]}
          onPreview={(distanceM) =>
            setDraggedRange(moveDistanceBound(settings, { bound, distanceM, unit }))
          }
          onChange={(distanceM) => {
            setDraggedRange(null);
            updateSettings(moveDistanceBound(settings, { bound, distanceM, unit }));
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs },
});
