import type { BearingSector } from './bearing-sector';
import type { CameraView } from './camera-view';
import type { LabelContent } from './label-content';
import type { SignLayout } from './project-signs';
import type { Rect, Size } from './rect';
import type { ProjectedPlace } from './select-labels';
import type { Sign } from './sign';
import type { Anchor, ScenePlace } from '../scene/scene';

export interface Label extends Sign {
  scenePlace: ScenePlace;
  anchor: Anchor;
  content: LabelContent;
  isPinned: boolean;
  /** False for a label that is prepared just outside the screen. */
  isOnScreen: boolean;
}

/** Stands for the places in `sector` that have no label. */
export interface OverflowMarker extends Sign {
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
  signs: SignLayout;
}

/** Gives the text and size of each sign in the user's language, unit and font scale. */
export interface SignMeasurer {
  measureLabel: (scenePlace: ScenePlace) => LabelContent;
  measureMarker: (placeCount: number) => Size;
}

export interface LayoutOptions {
  view: CameraView;
  reservedRects: readonly Rect[];
  measurer: SignMeasurer;
  pinnedPlace: ScenePlace | null;
  /** True when an arrow leads to `pinnedPlace` while that is out of view. */
  isGuiding?: boolean;
  /** The layout on screen, whose labels stay where they are; null lays out afresh. */
  previousLayout: LabelLayout | null;
}
