import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { normalizeBearingDeg } from '@/domain/geometry/angles';
import { clampNumber } from '@/domain/geometry/clamp';
import { MAX_FONT_SCALE } from '@/domain/labels/label-content';
import { type FontFamily, measureTextWidth } from '@/domain/labels/text-width';
import { computeDirectionAngles } from '@/domain/orientation/camera-pose';
import { overlayMessages } from '@/i18n/messages/overlay';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { languageAtom } from '@/state/settings';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { DARK_COLORS, OVERLAY_COLORS, SPACING, TOUCH_TARGET_SIZE } from '../theme/tokens';
import { FONT_FAMILIES } from '../theme/typography';
import { Touchable } from '../touchable';
import { CompassDial } from './compass-dial';
import { LiveText } from './live-text';
import type { ViewProps } from './overlay-layer';

const POINT_COUNT = 8;
const POINT_STEP_DEG = 360 / POINT_COUNT;

interface CompassProps extends Pick<ViewProps, 'pose'> {
  /** The calibration's heading offset; null while the view is not calibrated. */
  headingOffsetDeg: number | null;
  /** Without it the compass is not a button. */
  onPress?: () => void;
}

/** Returns a text style whose box fits the widest of `texts`. */
function createFixedTextStyle(texts: string[], font: { fontFamily: FontFamily; fontSize: number }) {
  const textWidth = Math.max(...texts.map((text) => measureTextWidth(text, font)));
  return {
    ...font,
    width: Math.ceil(textWidth) + SPACING.xs,
    height: Math.ceil(font.fontSize * 1.3),
  };
}

function formatOffset(offsetDeg: number): string {
  const roundedDeg = Math.round(offsetDeg);
  return `${roundedDeg < 0 ? '\u2212' : '+'}${Math.abs(roundedDeg)}°`;
}

/** Shows the heading, and the calibration's offset on a yellow tag. */
export function Compass({ pose, headingOffsetDeg, onPress }: CompassProps) {
  const messages = useMessages(overlayMessages);
  const formatter = useFormatter();
  const fonts = FONT_FAMILIES[useAtomValue(languageAtom)];
  const fontScale = clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const offsetText = headingOffsetDeg === null ? null : formatOffset(headingOffsetDeg);
  const pointNames = useMemo(
    () =>
      Array.from({ length: POINT_COUNT }, (_, pointIndex) =>
        formatter.formatCompassPoint(pointIndex * POINT_STEP_DEG),
      ),
    [formatter],
  );

  const headingDeg = useDerivedValue(() => {
    const currentPose = pose.get();
    return currentPose && computeDirectionAngles(currentPose.forward).bearingDeg;
  });
  const degreesText = useDerivedValue(() => {
    const bearingDeg = headingDeg.get();
    return bearingDeg === null ? '–' : `${normalizeBearingDeg(Math.round(bearingDeg))}°`;
  });
  const pointText = useDerivedValue(() => {
    const bearingDeg = headingDeg.get();
    return bearingDeg === null
      ? ''
      : (pointNames[Math.round(bearingDeg / POINT_STEP_DEG) % POINT_COUNT] ?? '');
  });
  const degreesFont = { fontFamily: fonts.bold, fontSize: 18 * fontScale };
  const pointFont = { fontFamily: fonts.regular, fontSize: 13 * fontScale };

  const plate = (
    <View testID="compass" style={[styles.compass, { direction: 'ltr' }]}>
      <View style={styles.reading}>
        <CompassDial headingDeg={headingDeg} />
        <View>
          <LiveText
            testID="compass-degrees"
            text={degreesText}
            style={[styles.degrees, createFixedTextStyle(['000°'], degreesFont)]}
          />
          <LiveText
            testID="compass-point"
            text={pointText}
            style={[styles.point, createFixedTextStyle(pointNames, pointFont)]}
          />
        </View>
      </View>
      {offsetText && (
        <View style={styles.offsetTag}>
          <Icon name="crosshairs" size={16} color="onAccent" />
          <AppText variant="label" color="onAccent" style={styles.offsetText}>
            {offsetText}
          </AppText>
        </View>
      )}
    </View>
  );

  const label = offsetText ? messages.calibratedCompass(offsetText) : messages.compass;
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress}>
      {plate}
    </Touchable>
  ) : (
    plate
  );
}

const styles = StyleSheet.create({
  compass: {
    flexDirection: 'row',
    minHeight: TOUCH_TARGET_SIZE,
    backgroundColor: OVERLAY_COLORS.plate,
  },
  reading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 6,
    pointerEvents: 'none',
  },
  degrees: { color: DARK_COLORS.text, textAlign: 'left', writingDirection: 'ltr' },
  point: { color: DARK_COLORS.text, textAlign: 'left' },
  offsetTag: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    backgroundColor: DARK_COLORS.accent,
  },
  offsetText: { writingDirection: 'ltr' },
});
