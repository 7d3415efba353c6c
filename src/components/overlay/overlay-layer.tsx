import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

import type { CameraPose } from '@/domain/orientation/camera-pose';
import type { Viewport } from '@/domain/projection/viewport';

/** Shared values, so that a layer follows them on the UI thread without a React render. */
export interface ViewProps {
  /** Calibrated; null before the first orientation sample. */
  pose: DerivedValue<CameraPose | null>;
  viewport: DerivedValue<Viewport>;
}

type OverlayLayerProps = PropsWithChildren<{ testID: string; isInteractive?: boolean }>;

/** Covers the camera. It is never mirrored, because the landscape is not. */
export function OverlayLayer({ testID, isInteractive = false, children }: OverlayLayerProps) {
  return (
    <View
      testID={testID}
      style={[
        StyleSheet.absoluteFill,
        isInteractive ? styles.interactive : styles.passive,
        { direction: 'ltr' },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  interactive: { overflow: 'hidden', pointerEvents: 'box-none' },
  passive: { overflow: 'hidden', pointerEvents: 'none' },
});
