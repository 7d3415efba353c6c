import type { Callout } from './callout';
import type { LabelContent } from './label-content';
import type { CalloutLayout } from './project-callouts';
import type { ProjectedPlace } from './select-labels';
import type { BearingSector } from '../geometry/bearing-sector';
import type { CameraView } from '../projection/camera-view';
import type { Rect } from '../projection/rect';
import type { Size } from '../projection/viewport';
import type { Anchor, ScenePlace } from '../scene/scene';

export interface Label extends Callout {
  scenePlace: ScenePlace;
  anchor: Anchor;
  content: LabelContent;
  isPinned: boolean;
  /** False for a label that is prepared just outside the screen. */
  isOnScreen: boolean;
}

/** Stands for the places in `sector` that have no label. */
export interface OverflowMarker extends Callout {
  sector: BearingSector;
  placeCount: number;
  isOnScreen: boolean;
}

export interface LabelLayout {
  view: CameraView;
  /** True when the previous layout was made for another view. */
  isTurning: boolean;
  selection: readonly ProjectedPlace[];
  /** In priority order. */
  labels: Label[];
  markers: OverflowMarker[];
  callouts: CalloutLayout;
}

/** Gives the text and size of each callout in the user's language, unit and font scale. */
export interface CalloutMeasurer {
  measureLabel: (scenePlace: ScenePlace) => LabelContent;
  measureMarker: (placeCount: number) => Size;
}

export interface LayoutOptions {
  view: CameraView;
  reservedRects: readonly Rect[];
  measurer: CalloutMeasurer;
  pinnedPlace: ScenePlace | null;
  /** True when an arrow leads to `pinnedPlace` while that is out of view. */
  isGuiding?: boolean;
  /** The layout on screen, whose labels stay where they are; null lays out afresh. */
  previousLayout: LabelLayout | null;
}
