import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import type { BearingSector } from '@/domain/geometry/bearing-sector';
import type { CalloutStyle } from '@/domain/labels/label-content';
import type { OverflowMarker } from '@/domain/labels/label-layout';
import type { CalloutFrame } from '@/domain/labels/project-callouts';
import { formatMarkerText } from '@/i18n/label-text';
import { overlayMessages } from '@/i18n/messages/overlay';
import { useMessages } from '@/i18n/use-messages';

import { CalloutButton } from './callout-button';
import { CalloutText } from './callout-text';
import { useCalloutStyles } from './use-callout-frame';
import { DARK_COLORS } from '../theme/tokens';

interface OverflowMarkerButtonProps {
  marker: OverflowMarker;
  frame: DerivedValue<CalloutFrame>;
  calloutStyle: CalloutStyle;
  onPress: (sector: BearingSector) => void;
}

/** The "+n" callout that stands for places whose labels do not fit. */
export function OverflowMarkerButton(props: OverflowMarkerButtonProps) {
  const { marker, frame, calloutStyle, onPress } = props;
  const { key, width, height, placeCount } = marker;
  const messages = useMessages(overlayMessages);
  const { fadeStyle, positionStyle } = useCalloutStyles(frame, key);

  return (
    <CalloutButton
      testID={key}
      label={messages.morePlaces(placeCount)}
      size={marker}
      isOnScreen={marker.isOnScreen}
      animatedStyle={[fadeStyle, positionStyle]}
      onPress={() => onPress(marker.sector)}
    >
      <View style={[styles.plate, { width, height }]}>
        <CalloutText
          lineStyle={calloutStyle.name}
          color={DARK_COLORS.background}
          writingDirection="ltr"
          lines={[formatMarkerText(placeCount)]}
        />
      </View>
    </CalloutButton>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: DARK_COLORS.background,
    backgroundColor: DARK_COLORS.text,
  },
});
