import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DARK_COLORS } from '@/components/theme/tokens';
import type { ChosenViewpoint } from '@/domain/scene/viewpoint';
import { useAutomaticDownloads } from '@/state/downloads';
import { useSceneLoading } from '@/state/scene';
import { chosenViewpointAtom } from '@/state/viewpoint';

import { CalibrationControls } from './calibration/calibration-controls';
import { Canvas } from './canvas/canvas';
import { MainControls } from './controls/main-controls';
import { NoCompassNotice } from './no-compass-notice';
import { PoseTracker } from './sensors/pose-tracker';
import { useIsLiveViewActive } from './use-is-live-view-active';
import { useLiveView } from './use-live-view';
import { useWakeLock } from './use-wake-lock';

function createViewpointKey(viewpoint: ChosenViewpoint | null): string {
  return viewpoint ? `${viewpoint.latitude},${viewpoint.longitude},${viewpoint.background}` : 'gps';
}

export function LiveViewScreen() {
  const isActive = useIsLiveViewActive();
  const chosenViewpoint = useAtomValue(chosenViewpointAtom);
  const insets = useSafeAreaInsets();
  useSceneLoading();
  useAutomaticDownloads();
  useWakeLock(isActive);

  return (
    <View testID="live-view-screen" style={styles.screen}>
      {/* A frozen picture, a zoom and an open calibration belong to one viewpoint. */}
      <LiveViewContent key={createViewpointKey(chosenViewpoint)} isActive={isActive} />
      <View style={[styles.statusBarScrim, { height: insets.top }]} />
      {isActive && <StatusBar style="light" />}
    </View>
  );
}

function LiveViewContent({ isActive }: { isActive: boolean }) {
  const canvasRef = useRef<View>(null);
  const liveView = useLiveView(isActive, canvasRef);
  const Controls = liveView.calibration.isOpen ? CalibrationControls : MainControls;

  return (
    <>
      {liveView.areSensorsRunning && <PoseTracker pose={liveView.sensorPose} />}
      {liveView.isDisabled ? (
        <NoCompassNotice />
      ) : (
        <>
          <Canvas ref={canvasRef} liveView={liveView} />
          <Controls liveView={liveView} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.background },
  statusBarScrim: {
    position: 'absolute',
    width: '100%',
    backgroundColor: DARK_COLORS.scrim,
    pointerEvents: 'none',
  },
});
