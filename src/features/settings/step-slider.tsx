import Slider from '@react-native-community/slider';
import { Platform, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '@/components/theme/tokens';
import { useColors } from '@/components/theme/use-colors';
import { type Direction, getDirection, useDirection } from '@/i18n/direction';
import { useServices } from '@/state/services';

interface StepSliderProps {
  stepCount: number;
  stepIndex: number;
  onDrag: (stepIndex: number) => void;
  onRelease: (stepIndex: number) => void;
}

/**
 * The platform's slider, growing in reading order. It would speak a percentage, so it is hidden
 * from screen readers and its parent provides the accessible value.
 */
export function StepSlider({ stepCount, stepIndex, onDrag, onRelease }: StepSliderProps) {
  const colors = useColors();
  const direction = useDirection();
  const { localeService } = useServices();
  const nativeDirection = Platform.select<Direction>({
    android: direction,
    // UISlider is a subview that the layout direction does not reach; it follows the system language.
    ios: getDirection(localeService.getDeviceLanguage()),
    default: 'ltr',
  });

  return (
    <View aria-hidden>
      <Slider
        testID="step-slider"
        maximumValue={stepCount - 1}
        step={1}
        value={stepIndex}
        inverted={direction !== nativeDirection}
        tapToSeek
        onValueChange={(value) => onDrag(Math.round(value))}
        onSlidingComplete={(value) => onRelease(Math.round(value))}
        minimumTrackTintColor={colors.control}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.control}
        thumbSize={28}
        style={{ height: TOUCH_TARGET_SIZE }}
      />
    </View>
  );
}
