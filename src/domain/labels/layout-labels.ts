import { type Callout, computeCalloutGeometry, MAX_LABEL_COUNT } from './callout';
import { type CalloutArea, createCalloutArea, isPointInArea, MIN_GAP_DP } from './callout-area';
import { computeEdgeArrow } from './edge-arrow';
import type { Label, LabelLayout, LayoutOptions } from './label-layout';
import { createLayoutSpace, type LayoutSpace } from './layout-space';
import { layoutOverflowMarkers } from './overflow-markers';
import { compareCollisionPriority, type PositionedLabel, retainLabels } from './retain-labels';
import type { ProjectedPlace } from './select-labels';
import type { DirectionAngles } from '../orientation/camera-pose';
import type { ScreenPoint } from '../projection/projection';
import { findOverlap, isPointInViewport, type Rect } from '../projection/rect';

const MAX_OFF_SCREEN_LABEL_COUNT = 24;
const COLUMN_WIDTH_DP = 50;
// A column of the screen counts as full once this many of its places have found no free position.
// That bounds the work for any place count. A turn runs many layouts, so its limit is lower.
const MAX_COLUMN_FAILURE_COUNTS = { turning: 3, atRest: 8 };
// In a turn, new labels leave this many slots to the ones about to enter. Otherwise the last label
// would be added and removed with each one that crosses an edge.
const RESERVED_SLOT_COUNT = 4;
// No callout may cover the anchor of one of this many highest-priority places.
const PROTECTED_ANCHOR_COUNT = 40;

function getColumnIndex(point: ScreenPoint): number {
  return Math.floor(point.x / COLUMN_WIDTH_DP);
}

function isViewTurning({ previousLayout, view }: LayoutOptions): boolean {
  return previousLayout !== null && previousLayout.view !== view;
}

function createLabel(place: ProjectedPlace, rect: Rect, options: LayoutOptions): Label {
  const { scenePlace, anchor, direction, point } = place;
  return {
    key: `label-${scenePlace.place.id}`,
    direction,
    ...computeCalloutGeometry({ anchorPoint: point, rect }),
    scenePlace,
    anchor,
    content: options.measurer.measureLabel(scenePlace),
    isPinned: scenePlace === options.pinnedPlace,
    isOnScreen: isPointInViewport(point, options.view.viewport),
  };
}

function reserveLabelRect(place: ProjectedPlace, space: LayoutSpace, options: LayoutOptions) {
  const { scenePlace, point } = place;
  if (space.isCoveredByCallout(point)) {
    return null;
  }
  const rect = space.findLabelRect(point, options.measurer.measureLabel(scenePlace));
  if (rect) {
    space.reserveLabel(rect, point);
  }
  return rect;
}

/** Lists the top-priority anchors, and the highest of each column, which trace the horizon. */
function listProtectedPoints(selection: readonly ProjectedPlace[]): ScreenPoint[] {
  const highestPoints = new Map<number, ScreenPoint>();
  for (const { point } of selection) {
    const columnIndex = getColumnIndex(point);
    if (point.y < (highestPoints.get(columnIndex)?.y ?? Infinity)) {
      highestPoints.set(columnIndex, point);
    }
  }
  const topPriorityPoints = selection.slice(0, PROTECTED_ANCHOR_COUNT).map(({ point }) => point);
  return [...new Set([...topPriorityPoints, ...highestPoints.values()])];
}

/** Reserves the pinned label, and then each label on screen that it does not displace. */
function reserveFixedLabels(
  selection: readonly ProjectedPlace[],
  space: LayoutSpace,
  options: LayoutOptions,
): Map<ProjectedPlace, Rect> {
  const retainedRects = retainLabels(selection, space.area, options);
  const fixedRects = new Map<ProjectedPlace, Rect>();
  const [firstPlace] = selection;
  if (firstPlace?.scenePlace === options.pinnedPlace && !retainedRects.has(firstPlace)) {
    const rect = reserveLabelRect(firstPlace, space, options);
    if (rect) {
      fixedRects.set(firstPlace, rect);
    }
  }
  const pinnedRects = [...fixedRects.values()];
  for (const [place, rect] of retainedRects) {
    if (!findOverlap(rect, pinnedRects, MIN_GAP_DP)) {
      space.reserveLabel(rect, place.point);
      fixedRects.set(place, rect);
    }
  }
  return fixedRects;
}

/**
 * In a turn, places compete for space before they enter. At rest, a label off the screen must not
 * hold space that a place on the screen could use.
 */
function listPlacesInLayoutOrder(
  selection: readonly ProjectedPlace[],
  area: CalloutArea,
  options: LayoutOptions,
) {
  if (isViewTurning(options)) {
    return selection;
  }
  const isOnScreen = ({ point }: ProjectedPlace) => isPointInArea(point, area);
  return [...selection.filter(isOnScreen), ...selection.filter((place) => !isOnScreen(place))];
}

/** Keeps the fixed labels, and positions the others while a slot and their column are free. */
function stackLabels(
  selection: readonly ProjectedPlace[],
  space: LayoutSpace,
  options: LayoutOptions,
) {
  const fixedRects = reserveFixedLabels(selection, space, options);
  for (const point of listProtectedPoints(selection)) {
    space.reserveAnchor(point);
  }

  const freeSlotCounts = { onScreen: MAX_LABEL_COUNT, offScreen: MAX_OFF_SCREEN_LABEL_COUNT };
  const failureCountsByColumn = new Map<number, number>();
  const isTurning = isViewTurning(options);
  const reservedSlotCount = isTurning ? RESERVED_SLOT_COUNT : 0;
  const maxFailureCount = MAX_COLUMN_FAILURE_COUNTS[isTurning ? 'turning' : 'atRest'];
  const positionedLabels: PositionedLabel[] = [];
  const unlabeledPlaces: ProjectedPlace[] = [];
  for (const place of listPlacesInLayoutOrder(selection, space.area, options)) {
    const isOnScreen = isPointInViewport(place.point, options.view.viewport);
    const slotKind = isOnScreen ? 'onScreen' : 'offScreen';
    const columnIndex = getColumnIndex(place.point);
    const failureCount = failureCountsByColumn.get(columnIndex) ?? 0;
    const canAddLabel =
      freeSlotCounts[slotKind] > reservedSlotCount && failureCount < maxFailureCount;
    let rect = fixedRects.get(place) ?? null;
    if (!rect && canAddLabel) {
      rect = reserveLabelRect(place, space, options);
      failureCountsByColumn.set(columnIndex, rect ? failureCount : failureCount + 1);
    }
    if (rect && freeSlotCounts[slotKind] > 0) {
      positionedLabels.push({ label: createLabel(place, rect, options), rect });
      freeSlotCounts[slotKind] -= 1;
    } else {
      unlabeledPlaces.push(place);
    }
  }
  return { positionedLabels, unlabeledPlaces };
}

/** Drops the place and the text, which would otherwise be copied to the UI thread. */
function extractCallout({ key, direction, offsetX, offsetY, width, height }: Callout): Callout {
  return { key, direction, offsetX, offsetY, width, height };
}

function listGuideTargets({ pinnedPlace, isGuiding }: LayoutOptions): DirectionAngles[] {
  const anchors = pinnedPlace && isGuiding ? (pinnedPlace.areaAnchors ?? [pinnedPlace.anchor]) : [];
  return anchors.map(({ bearingDeg, elevationAngleDeg }) => ({ bearingDeg, elevationAngleDeg }));
}

/** Lists the controls, and the guide arrow while the pinned place is off the screen. */
function listBlockedRects([firstPlace]: readonly ProjectedPlace[], options: LayoutOptions) {
  const { view, reservedRects, pinnedPlace } = options;
  const isPinnedPlaceInView =
    firstPlace?.scenePlace === pinnedPlace && isPointInViewport(firstPlace.point, view.viewport);
  const arrow = computeEdgeArrow(listGuideTargets(options), view, reservedRects);
  return arrow && !isPinnedPlaceInView ? [...reservedRects, arrow.rect] : reservedRects;
}

/**
 * Gives each place of `selection`, in order, the lowest free position above its anchor. At most
 * MAX_LABEL_COUNT on screen get one, and "+n" markers count the rest.
 */
export function layoutLabels(
  selection: readonly ProjectedPlace[],
  options: LayoutOptions,
): LabelLayout {
  const { view, reservedRects } = options;
  const area = createCalloutArea(view.viewport, listBlockedRects(selection, options));
  const space = createLayoutSpace(view.viewport, area);
  const { positionedLabels, unlabeledPlaces } = stackLabels(selection, space, options);
  const markers = layoutOverflowMarkers(unlabeledPlaces, space, options);
  const orderedLabels = [...positionedLabels]
    .sort(compareCollisionPriority)
    .map(({ label }) => label);
  return {
    view,
    isTurning: isViewTurning(options),
    selection,
    labels: positionedLabels.map(({ label }) => label),
    markers,
    callouts: {
      pinnedLabels: orderedLabels.filter(({ isPinned }) => isPinned).map(extractCallout),
      labels: orderedLabels.filter(({ isPinned }) => !isPinned).map(extractCallout),
      markers: markers.map(extractCallout),
      reservedRects,
      guideTargets: listGuideTargets(options),
    },
  };
}
