import type { ComponentProps, PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import type { Size } from '@/domain/projection/viewport';

import { Touchable } from '../touchable';

const MIN_TARGET_SIZE = 44;

type CalloutButtonProps = PropsWithChildren<{
  testID: string;
  /** Read by screen readers. */
  label: string;
  size: Size;
  isOnScreen: boolean;
  animatedStyle: ComponentProps<typeof Animated.View>['style'];
  onPress: () => void;
}>;

/** Makes a callout pressable, with a transparent margin that brings it up to a thumb's size. */
export function CalloutButton(props: CalloutButtonProps) {
  const { testID, label, size, isOnScreen, animatedStyle, onPress, children } = props;
  const paddingHorizontal = Math.max(MIN_TARGET_SIZE - size.width, 0) / 2;
  const paddingVertical = Math.max(MIN_TARGET_SIZE - size.height, 0) / 2;

  return (
    <Animated.View
      testID={testID}
      aria-hidden={!isOnScreen}
      style={[styles.callout, { left: -paddingHorizontal, top: -paddingVertical }, animatedStyle]}
    >
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.target, { paddingHorizontal, paddingVertical }]}
      >
        {children}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Every callout is drawn over every leader line.
  callout: { position: 'absolute', zIndex: 1 },
  target: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE },
});
