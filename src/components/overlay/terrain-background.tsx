import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { interpolateColor } from 'react-native-reanimated';

import { createGroundMeshes } from '@/domain/ridge-drawing/ground-meshes';
import type { Skyline } from '@/domain/scene/scene';

import { HorizonGradient } from './horizon-gradient';
import { OverlayLayer, type ViewProps } from './overlay-layer';
import { Ground, RidgeCanvas } from './ridge-shapes';
import { TERRAIN_COLORS } from '../theme/terrain-colors';

const SKY_STOPS = [
  { offset: 0, color: TERRAIN_COLORS.zenith, opacity: 1 },
  { offset: 0.3, color: TERRAIN_COLORS.sky, opacity: 1 },
  { offset: 0.5, color: TERRAIN_COLORS.horizon, opacity: 1 },
];
const HAZE_STOPS = [
  { offset: 0.3, color: TERRAIN_COLORS.haze, opacity: 0 },
  { offset: 0.54, color: TERRAIN_COLORS.haze, opacity: 0.24 },
  { offset: 1, color: TERRAIN_COLORS.haze, opacity: 0 },
];

/** Spreads the ridge colors over `layerCount` layers, so a short range has depth too. */
function getLayerColor(layerIndex: number, layerCount: number): string {
  const { ridges } = TERRAIN_COLORS;
  const stops = ridges.map((_, stopIndex) => stopIndex / (ridges.length - 1));
  return interpolateColor(layerCount > 1 ? layerIndex / (layerCount - 1) : 1, stops, ridges);
}

/** Draws the sky and the terrain as layered ridges. Without `skyline` the ground is a plain. */
export function TerrainBackground({ skyline, ...view }: ViewProps & { skyline: Skyline | null }) {
  const meshes = useMemo(() => createGroundMeshes(skyline), [skyline]);

  return (
    <OverlayLayer testID="terrain-background">
      <View style={[StyleSheet.absoluteFill, { backgroundColor: TERRAIN_COLORS.zenith }]} />
      <HorizonGradient {...view} stops={SKY_STOPS} />
      <RidgeCanvas>
        {meshes.map((mesh, layerIndex) => (
          <Ground
            key={layerIndex}
            {...view}
            mesh={mesh}
            color={getLayerColor(layerIndex, meshes.length)}
          />
        ))}
      </RidgeCanvas>
      <HorizonGradient {...view} stops={HAZE_STOPS} />
    </OverlayLayer>
  );
}
