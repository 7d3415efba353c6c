import { useMemo } from 'react';

import { createRidgeMesh, createSilhouetteMesh } from '@/domain/ridge-drawing/ridge-mesh';
import type { Skyline } from '@/domain/scene/scene';

import { OverlayLayer, type ViewProps } from './overlay-layer';
import { RidgeCanvas, RidgeLines, type Stroke } from './ridge-shapes';
import { DARK_COLORS, OVERLAY_COLORS } from '../theme/tokens';

const OUTLINE_STYLE = { width: 1.5, opacity: 1 };
const RIDGELINE_STYLE = { width: 0.8, opacity: 0.55 };
const HIGHLIGHT_WIDTH_FACTOR = 1.6;
const CASING_WIDTH = 0.5;

interface SkylineOverlayProps extends ViewProps {
  skyline: Skyline;
  /** Yellow and thicker, while the user aligns it. */
  isHighlighted?: boolean;
}

/** A light line on a dark casing shows on snow, sky and rock. */
function createStrokes(style: Omit<Stroke, 'color'>, isHighlighted: boolean): Stroke[] {
  const line = isHighlighted
    ? { color: DARK_COLORS.accent, width: style.width * HIGHLIGHT_WIDTH_FACTOR, opacity: 1 }
    : { color: OVERLAY_COLORS.line, ...style };
  const casingWidth = line.width + 2 * CASING_WIDTH;
  return [{ ...line, color: OVERLAY_COLORS.lineOutline, width: casingWidth }, line];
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
          strokes={createStrokes(RIDGELINE_STYLE, isHighlighted)}
        />
        <RidgeLines
          {...view}
          mesh={meshes.outline}
          strokes={createStrokes(OUTLINE_STYLE, isHighlighted)}
        />
      </RidgeCanvas>
    </OverlayLayer>
  );
}
