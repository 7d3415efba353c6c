import { useAtomValue } from 'jotai';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { OVERLAY_COLORS, SPACING } from '@/components/theme/tokens';
import { useIsLandscape } from '@/components/window-layout';
import { calibrationMessages } from '@/i18n/messages/calibration';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { isCalibratedAtom } from '@/state/calibration';

import { CompactScrollView } from '../controls/compact-scroll-view';
import { ReservedArea } from '../controls/reserved-area';
import { FreezeButton } from '../freeze/freeze-button';
import type { LiveView } from '../use-live-view';

// Leaves the crosshair in the middle of the screen uncovered, at every font size.
const MAX_HEIGHT_FRACTION = 0.38;

export function CalibrationPanel({ liveView }: { liveView: LiveView }) {
  const { calibration, freeze, hasPicture, canFreeze } = liveView;
  const messages = useMessages(calibrationMessages);
  const cancelLabel = useMessages(commonMessages).cancel;
  const isCalibrated = useAtomValue(isCalibratedAtom);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const flexDirection = useIsLandscape() ? 'row' : 'column';

  return (
    <ReservedArea
      onAccessibilityEscape={calibration.closeCalibration}
      style={[styles.panel, { maxHeight }]}
    >
      <CompactScrollView contentContainerStyle={[styles.content, { flexDirection }]}>
        <View style={styles.buttons}>
          {hasPicture && <FreezeButton freeze={freeze} canFreeze={canFreeze} />}
          <Button
            variant="secondary"
            label={calibration.landmark ? messages.useOutline : messages.pickLandmark}
            onPress={
              calibration.landmark ? () => calibration.selectLandmark(null) : calibration.openPicker
            }
            style={styles.wideButton}
          />
          <Button
            variant="secondary"
            label={messages.reset}
            isDisabled={!isCalibrated}
            onPress={calibration.resetCalibration}
          />
        </View>
        <View style={styles.buttons}>
          <Button variant="secondary" label={cancelLabel} onPress={calibration.closeCalibration} />
          <Button
            label={messages.set}
            onPress={calibration.confirmCalibration}
            style={styles.wideButton}
          />
        </View>
      </CompactScrollView>
    </ReservedArea>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: OVERLAY_COLORS.plate },
  content: { gap: SPACING.sm, padding: SPACING.sm },
  buttons: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: SPACING.sm,
  },
  wideButton: { flexGrow: 1, flexShrink: 1 },
});
