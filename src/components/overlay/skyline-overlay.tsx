import { useMemo } from 'react';

import { createRidgeMesh, createSilhouetteMesh } from '@/domain/ridge-drawing/ridge-mesh';
import type { Skyline } from '@/domain/scene/scene';

import { DARK_COLORS, OVERLAY_COLORS } from '../theme/tokens';
import { OverlayLayer, type ViewProps } from './overlay-layer';
import { RidgeCanvas, RidgeLines } from './ridge-shapes';

const OUTLINE_WIDTH = 1.6;
const RIDGELINE_WIDTH = 0.9;
const HIGHLIGHT_WIDTH_FACTOR = 1.6;
const CASING_WIDTH = 0.5;

interface SkylineOverlayProps extends ViewProps {
  skyline: Skyline;
  /** Yellow and thicker, while the user aligns it. */
  isHighlighted?: boolean;
}

/** A light line on a dark casing shows on snow, sky and rock. */
function createStrokes(baseWidth: number, isHighlighted: boolean) {
  const width = isHighlighted ? baseWidth * HIGHLIGHT_WIDTH_FACTOR : baseWidth;
  return [
    { color: OVERLAY_COLORS.lineOutline, width: width + 2 * CASING_WIDTH },
    { color: isHighlighted ? DARK_COLORS.accent : OVERLAY_COLORS.line, width },
  ];
}

/** Draws the outline of the terrain and its main ridgelines. */
export function SkylineOverlay({ skyline, isHighlighted = false, ...view }: SkylineOverlayProps) {
  const meshes = useMemo(
    () => ({
      outline: createSilhouetteMesh(skyline.outline),
      ridgelines: createRidgeMesh(skyline.ridgelines.map(({ points }) => points)),
    }),
    [skyline],
  );

  return (
    <OverlayLayer testID="skyline-overlay">
      <RidgeCanvas>
        <RidgeLines
          {...view}
          mesh={meshes.ridgelines}
          strokes={createStrokes(RIDGELINE_WIDTH, isHighlighted)}
        />
        <RidgeLines
          {...view}
          mesh={meshes.outline}
          strokes={createStrokes(OUTLINE_WIDTH, isHighlighted)}
        />
      </RidgeCanvas>
    </OverlayLayer>
  );
}
