import { computeCalloutGeometry, computeCalloutRect } from './callout';
import type { LayoutOptions, OverflowMarker } from './label-layout';
import type { LayoutSpace } from './layout-space';
import type { ProjectedPlace } from './select-labels';
import { getBearingBinIndex } from '../geometry/bearing-sector';
import type { CameraView } from '../projection/camera-view';
import { projectAnchor } from '../projection/projection';
import { isPointInViewport, type Rect } from '../projection/rect';
import type { Size } from '../projection/viewport';

const SECTOR_WIDTH_DP = 130;
// From the anchor to the marker's top. Below its places, a marker competes with no label for space.
const VERTICAL_OFFSETS_DP = [14, 30, 46, 62, 78, 94, 110, 126, 142, -40, -60, -80, -100];
// A marker stands near the first of this many places of its sector that has space.
const MAX_TRIED_PLACE_COUNT = 6;

interface MarkerPosition extends Pick<ProjectedPlace, 'direction' | 'point'> {
  rect: Rect;
}

/** Sectors are fixed to the compass, so a pan moves no place from one marker to another. */
function groupPlacesBySector(places: readonly ProjectedPlace[], sectorWidthDeg: number) {
  const placesBySector = new Map<number, [ProjectedPlace, ...ProjectedPlace[]]>();
  for (const place of places) {
    const sectorIndex = getBearingBinIndex(place.anchor.bearingDeg, sectorWidthDeg);
    const sectorPlaces = placesBySector.get(sectorIndex);
    if (sectorPlaces) {
      sectorPlaces.push(place);
    } else {
      placesBySector.set(sectorIndex, [place]);
    }
  }
  return placesBySector;
}

/** Returns where `marker` is in `view`, or null when that position is taken. */
function retainMarkerPosition(
  marker: OverflowMarker,
  space: LayoutSpace,
  view: CameraView,
): MarkerPosition | null {
  const { direction } = marker;
  const point = projectAnchor(direction, view.pose, view.viewport);
  const rect = point && computeCalloutRect(marker, point);
  return rect && !space.isRectOccupied(rect) ? { direction, point, rect } : null;
}

/** Avoids leader lines where it can, because a marker on one would look like its label. */
function findMarkerPosition(
  places: readonly ProjectedPlace[],
  size: Size,
  space: LayoutSpace,
): MarkerPosition | null {
  for (const { direction, point } of places.slice(0, MAX_TRIED_PLACE_COUNT)) {
    const freeRects = VERTICAL_OFFSETS_DP.map((offsetY) => ({
      x: point.x - size.width / 2,
      y: point.y + offsetY,
      ...size,
    })).filter((rect) => space.isRectFree(rect, point));
    const rect =
      freeRects.find((freeRect) => !space.isCrossedByLeaderLine(freeRect)) ?? freeRects[0];
    if (rect) {
      return { direction, point, rect };
    }
  }
  return null;
}

/** Makes one "+n" marker for each sector of the compass that holds any of `unlabeledPlaces`. */
export function layoutOverflowMarkers(
  unlabeledPlaces: readonly ProjectedPlace[],
  space: LayoutSpace,
  { view, measurer, previousLayout }: LayoutOptions,
): OverflowMarker[] {
  const { viewport } = view;
  const sectorCount = Math.ceil((2 * Math.PI * viewport.focalLengthDp) / SECTOR_WIDTH_DP);
  const widthDeg = 360 / sectorCount;

  const markers: OverflowMarker[] = [];
  for (const [sectorIndex, places] of groupPlacesBySector(unlabeledPlaces, widthDeg)) {
    const key = `marker-${sectorIndex}-of-${sectorCount}`;
    const size = measurer.measureMarker(places.length);
    const previousMarker = previousLayout?.markers.find((marker) => marker.key === key);
    const onScreenPlaces = places.filter(({ point }) => isPointInViewport(point, viewport));
    const position =
      (previousMarker && retainMarkerPosition({ ...previousMarker, ...size }, space, view)) ??
      findMarkerPosition(onScreenPlaces.length > 0 ? onScreenPlaces : places, size, space);
    if (position) {
      const { direction, point, rect } = position;
      space.reserveCallout(rect, point);
      markers.push({
        key,
        direction,
        ...computeCalloutGeometry({ anchorPoint: point, rect }),
        sector: { headingDeg: (sectorIndex + 0.5) * widthDeg, widthDeg },
        placeCount: places.length,
        isOnScreen: isPointInViewport(point, viewport),
      });
    }
  }
  return markers;
}
