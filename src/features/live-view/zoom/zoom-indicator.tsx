import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { type SharedValue, useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { OVERLAY_COLORS, SPACING } from '@/components/theme/tokens';
import { Touchable } from '@/components/touchable';
import { createCenteredFraming, type Framing, MIN_ZOOM } from '@/domain/framing/framing';
import { isolateLeftToRight } from '@/i18n/bidi';
import { liveViewMessages } from '@/i18n/messages/live-view';
import { useMessages } from '@/i18n/use-messages';

import { ReservedArea } from '../controls/reserved-area';

/** Shows the magnification while there is one. A tap removes it. */
export function ZoomIndicator({ framing }: { framing: SharedValue<Framing> }) {
  const messages = useMessages(liveViewMessages);
  const [zoom, setZoom] = useState(MIN_ZOOM);

  useAnimatedReaction(
    () => Math.round(framing.get().zoom * 10) / 10,
    (roundedZoom, previousZoom) => {
      if (roundedZoom !== (previousZoom ?? MIN_ZOOM)) {
        scheduleOnRN(setZoom, roundedZoom);
      }
    },
  );

  if (zoom === MIN_ZOOM) {
    return null;
  }
  const zoomText = isolateLeftToRight(`${zoom.toFixed(1)}×`);
  return (
    <ReservedArea style={styles.area}>
      <Touchable
        aria-label={messages.resetZoom(zoomText)}
        onPress={() => framing.set(createCenteredFraming(MIN_ZOOM))}
        style={styles.button}
      >
        <Icon name="magnify-minus-outline" size={20} />
        <AppText variant="label" color="accent" style={styles.text}>
          {zoomText}
        </AppText>
      </Touchable>
    </ReservedArea>
  );
}

const styles = StyleSheet.create({
  area: { alignSelf: 'flex-start' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    backgroundColor: OVERLAY_COLORS.plate,
  },
  text: { fontVariant: ['tabular-nums'] },
});
