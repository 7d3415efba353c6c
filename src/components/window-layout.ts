import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MAX_REGULAR_FONT_SCALE = 1.3;

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

/** True at font scales where buttons in a fixed footer would leave too little room for content. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** Returns the larger of the side insets, which is safe on either side in either direction. */
export function useSideInsetDp(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.max(left, right);
}
