import { useAtomValue } from 'jotai';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { OVERLAY_COLORS, SPACING } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import { getPlaceName } from '@/domain/places/place';
import type { ScenePlace } from '@/domain/scene/scene';
import { isolateText } from '@/i18n/bidi';
import { calibrationMessages } from '@/i18n/messages/calibration';
import { commonMessages } from '@/i18n/messages/common';
import { useMessages } from '@/i18n/use-messages';
import { isCalibratedAtom } from '@/state/calibration';
import { languageAtom } from '@/state/settings';

import { useIsLandscape } from '../controls/controls-layout';
import { ReservedArea } from '../controls/reserved-area';
import type { CalibrationMode } from './use-calibration';

// Leaves the crosshair in the middle of the screen uncovered, at every font size.
const MAX_SCREEN_FRACTION = 0.38;

interface CalibrationPanelProps {
  calibration: CalibrationMode;
  isFrozen: boolean;
  freezeButton: ReactNode;
  onOpenPicker: () => void;
}

function useInstruction(landmark: ScenePlace | null, isFrozen: boolean): string {
  const messages = useMessages(calibrationMessages);
  const language = useAtomValue(languageAtom);
  if (!landmark) {
    return messages.dragInstruction;
  }
  const name = isolateText(getPlaceName(landmark.place, language));
  return isFrozen ? messages.dragCrosshairInstruction(name) : messages.aimInstruction(name);
}

export function CalibrationPanel(props: CalibrationPanelProps) {
  const { calibration, isFrozen, freezeButton, onOpenPicker } = props;
  const messages = useMessages(calibrationMessages);
  const cancelLabel = useMessages(commonMessages).cancel;
  const colors = useColors();
  const isCalibrated = useAtomValue(isCalibratedAtom);
  const instruction = useInstruction(calibration.landmark, isFrozen);
  const { width, height } = useWindowDimensions();
  const sizeLimit = useIsLandscape()
    ? ({ width: width * MAX_SCREEN_FRACTION, maxHeight: '100%' } as const)
    : { maxHeight: height * MAX_SCREEN_FRACTION };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(instruction);
  }, [instruction]);

  return (
    <ReservedArea
      onAccessibilityEscape={calibration.closeCalibration}
      style={[styles.panel, sizeLimit, { borderColor: colors.accent }]}
    >
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {messages.title}
        </AppText>
        {freezeButton}
        <IconButton icon="close" label={cancelLabel} onPress={calibration.closeCalibration} />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText variant="caption">{instruction}</AppText>
        <View style={styles.buttons}>
          <Button
            variant="secondary"
            label={calibration.landmark ? messages.useOutline : messages.pickLandmark}
            onPress={calibration.landmark ? () => calibration.selectLandmark(null) : onOpenPicker}
            style={styles.button}
          />
          <Button
            variant="secondary"
            label={messages.reset}
            isDisabled={!isCalibrated}
            onPress={calibration.resetCalibration}
            style={styles.button}
          />
        </View>
      </ScrollView>
      <Button
        label={messages.set}
        onPress={calibration.confirmCalibration}
        style={styles.setButton}
      />
    </ReservedArea>
  );
}

const styles = StyleSheet.create({
  panel: { borderTopWidth: 4, backgroundColor: OVERLAY_COLORS.plate },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingHorizontal: SPACING.md },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, flexShrink: 1 },
  setButton: { margin: SPACING.md, marginTop: SPACING.sm },
});
