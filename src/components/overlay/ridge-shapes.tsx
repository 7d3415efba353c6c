import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import type { RidgeMesh } from '@/domain/ridge-drawing/ridge-mesh';
import {
  buildGroundPath,
  buildStrokePath,
  PATH_UNITS_PER_DP,
} from '@/domain/ridge-drawing/ridge-paths';

import type { ViewProps } from './overlay-layer';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';

export interface Stroke {
  color: string;
  width: number;
  opacity: number;
}

interface ShapeProps extends ViewProps {
  mesh: RidgeMesh;
}

/** A full-screen drawing in the units of the ridge paths. */
export function RidgeCanvas({ children }: PropsWithChildren) {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <G transform={`scale(${1 / PATH_UNITS_PER_DP})`}>{children}</G>
    </Svg>
  );
}

function usePathProps({ mesh, pose, viewport }: ShapeProps, buildPath: typeof buildStrokePath) {
  return useAnimatedProps(() => {
    const currentPose = pose.get();
    const path = currentPose
      ? buildPath(mesh, { pose: currentPose, viewport: viewport.get() })
      : '';
    return { d: path === '' ? EMPTY_PATH : path };
  });
}

/** Draws the lines of `mesh` once with each of `strokes`, which share one path. */
export function RidgeLines(props: ShapeProps & { strokes: Stroke[] }) {
  const pathProps = usePathProps(props, buildStrokePath);
  return props.strokes.map(({ color, width, opacity }, strokeIndex) => (
    <AnimatedPath
      key={strokeIndex}
      animatedProps={pathProps}
      fill="none"
      stroke={color}
      strokeOpacity={opacity}
      strokeWidth={width * PATH_UNITS_PER_DP}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ));
}

/** Fills everything below the silhouette `mesh`. */
export function Ground(props: ShapeProps & { color: string }) {
  const pathProps = usePathProps(props, buildGroundPath);
  return <AnimatedPath animatedProps={pathProps} fill={props.color} fillRule="evenodd" />;
}
