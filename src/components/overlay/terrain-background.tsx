import { useMemo } from 'react';
import { interpolateColor } from 'react-native-reanimated';

import { createGroundMeshes } from '@/domain/ridge-drawing/ground-meshes';
import type { Skyline } from '@/domain/scene/scene';

import { TERRAIN_COLORS } from '../theme/terrain-colors';
import { OverlayLayer, type ViewProps } from './overlay-layer';
import { Ground, RidgeCanvas } from './ridge-shapes';
import { Sky } from './sky';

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
      <Sky {...view} />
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
    </OverlayLayer>
  );
}
