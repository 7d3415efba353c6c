import { createBearingIndex } from '@/domain/labels/bearing-index';
import type { Callout } from '@/domain/labels/callout';
import { computeLabelLayout } from '@/domain/labels/compute-label-layout';
import { createCalloutStyle } from '@/domain/labels/label-content';
import type { LabelLayout } from '@/domain/labels/label-layout';
import { projectCallouts, type CalloutFrame } from '@/domain/labels/project-callouts';
import { computeRestLayout, isViewAtRest, REST_INTERVAL_MS } from '@/domain/labels/rest-layout';
import { createCameraPose, type ViewAngles } from '@/domain/orientation/camera-pose';
import { type CameraView, hasViewChanged } from '@/domain/projection/camera-view';
import type { Rect } from '@/domain/projection/rect';
import { createCenteredViewport, type Viewport } from '@/domain/projection/viewport';
import type { ScenePlace } from '@/domain/scene/scene';
import { createFormatter } from '@/i18n/formatter';
import { createCalloutMeasurer } from '@/i18n/label-text';

// 67° across the long side: 422 / tan(33.5°).
const FOCAL_LENGTH_DP = 637.6;
const REST_FRAME_COUNT = (60 * REST_INTERVAL_MS) / 1000;
export const PORTRAIT = createCenteredViewport({ width: 390, height: 844 }, FOCAL_LENGTH_DP);
export const LANDSCAPE = createCenteredViewport({ width: 844, height: 390 }, FOCAL_LENGTH_DP);

/** A phone with a notch: its safe-area insets, the compass and the toolbar. */
export const PHONE_SCREENS = [
  {
    name: 'portrait',
    viewport: PORTRAIT,
    reservedRects: [
      { x: 0, y: 0, width: 390, height: 47 },
      { x: 0, y: 810, width: 390, height: 34 },
      { x: 143, y: 55, width: 104, height: 48 },
      { x: 8, y: 746, width: 374, height: 56 },
    ],
  },
  {
    name: 'landscape',
    viewport: LANDSCAPE,
    reservedRects: [
      { x: 0, y: 0, width: 47, height: 390 },
      { x: 797, y: 0, width: 47, height: 390 },
      { x: 0, y: 369, width: 844, height: 21 },
      { x: 47, y: 8, width: 104, height: 48 },
      { x: 741, y: 8, width: 56, height: 353 },
    ],
  },
];

export function createView(angles: Partial<ViewAngles>, viewport = PORTRAIT): CameraView {
  return {
    pose: createCameraPose({ headingDeg: 0, pitchDeg: 0, rollDeg: 0, ...angles }),
    viewport,
  };
}

export function createEnglishMeasurer(viewport: Viewport, fontScale = 1) {
  return createCalloutMeasurer({
    language: 'en',
    formatter: createFormatter('en', 'km'),
    style: createCalloutStyle({ language: 'en', fontScale, viewportWidth: viewport.width }),
  });
}

interface SimulationOptions {
  viewport?: Viewport;
  reservedRects?: Rect[];
  pinnedPlace?: ScenePlace;
  fontScale?: number;
}

/** Runs layout and projection at the overlay's rates, and reports the callouts that each frame shows. */
export function createOverlaySimulation(places: ScenePlace[], options: SimulationOptions = {}) {
  const { viewport = PORTRAIT, reservedRects = [], pinnedPlace = null, fontScale = 1 } = options;
  const index = createBearingIndex(places);
  const measurer = createEnglishMeasurer(viewport, fontScale);
  let layout: LabelLayout | null = null;
  let frame: CalloutFrame = { positions: {}, guideArrow: null };
  let recentViews: CameraView[] = [];

  function listShownCallouts<Kind extends Callout>(callouts: Kind[]) {
    return callouts.flatMap((callout) => {
      const position = frame.positions[callout.key];
      return position ? [{ ...callout, ...position }] : [];
    });
  }

  function showFrame(angles: Partial<ViewAngles> = {}) {
    const view = createView(angles, viewport);
    const inputs = { view, reservedRects, measurer, pinnedPlace, isGuiding: true };
    if (!layout || hasViewChanged(view, layout.view)) {
      layout = computeLabelLayout(index, { ...inputs, previousLayout: layout });
      recentViews = [];
    } else if (recentViews[0] && recentViews.length === REST_FRAME_COUNT) {
      if (isViewAtRest(view, recentViews[0])) {
        layout = computeRestLayout(index, { ...inputs, previousLayout: layout }, frame) ?? layout;
      }
      recentViews = [];
    }
    recentViews.push(view);
    frame = projectCallouts(layout.callouts, view, frame);
    const labels = listShownCallouts(layout.labels);
    const markers = listShownCallouts(layout.markers);
    return {
      labels,
      markers,
      guideArrow: frame.guideArrow,
      placeIds: labels.map(({ scenePlace }) => scenePlace.place.id),
      rects: [...labels, ...markers].map(({ rect }) => rect),
    };
  }

  return { showFrame };
}

export function doRectsIntersect(first: Rect, second: Rect): boolean {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  return right >= Math.max(first.x, second.x) && bottom >= Math.max(first.y, second.y);
}

/** Returns each of `rects` that touches another, one of `reservedRects` or the viewport's edge. */
export function listCollidingRects(rects: Rect[], viewport: Viewport, reservedRects: Rect[] = []) {
  return rects.filter(
    (rect) =>
      rect.x < 0 ||
      rect.y < 0 ||
      rect.x + rect.width > viewport.width ||
      rect.y + rect.height > viewport.height ||
      [...rects, ...reservedRects].some((other) => other !== rect && doRectsIntersect(rect, other)),
  );
}
