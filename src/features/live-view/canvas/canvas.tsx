import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DarkTheme } from '@/components/theme/use-colors';

import { LiveCamera } from '../camera/live-camera';
import type { LiveView } from '../use-live-view';
import { PlaceLayers } from './place-layers';
import { TerrainLayers } from './terrain-layers';
import { useCanvasGesture } from './use-canvas-gesture';
import { FramedPicture } from '../zoom/framed-picture';

interface CanvasProps {
  /** Receives the view that Share captures. */
  ref: Ref<View>;
  liveView: LiveView;
}

/** The landscape and its labels, without the controls. */
export function Canvas({ ref, liveView }: CanvasProps) {
  const { geometry, isCameraRunning } = liveView;
  const { handleRef, reportFailure } = liveView.camera;
  const { stillFrame } = liveView.freeze;
  const isCovered = liveView.isMenuOpen || liveView.calibration.pickerSector !== null;

  return (
    <GestureDetector gesture={useCanvasGesture(liveView)}>
      <View aria-hidden={isCovered} collapsable={false} style={StyleSheet.absoluteFill}>
        {/* Inside the captured view, Android would draw the preview over the labels. */}
        {isCameraRunning && (
          <FramedPicture geometry={geometry}>
            <LiveCamera ref={handleRef} onFailure={reportFailure} />
          </FramedPicture>
        )}
        <View ref={ref} testID="live-view-canvas" collapsable={false} style={styles.capturedView}>
          {stillFrame && (
            <FramedPicture geometry={geometry}>
              <stillFrame.picture.PictureView onDisplay={stillFrame.onDisplay} />
            </FramedPicture>
          )}
          <DarkTheme>
            <TerrainLayers liveView={liveView} />
            <PlaceLayers liveView={liveView} />
          </DarkTheme>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  capturedView: { flex: 1, overflow: 'hidden' },
});
