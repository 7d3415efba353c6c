import type { ViewProps } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useDirection } from '@/i18n/direction';

/** The root of the app and of each modal, which inherits neither gestures nor layout direction. */
export function RootView({ style, ...viewProps }: ViewProps) {
  return (
    <GestureHandlerRootView
      testID="root-view"
      style={[{ flex: 1, direction: useDirection() }, style]}
      {...viewProps}
    />
  );
}
