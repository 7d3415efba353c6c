import type { Language } from '@camera-place-labeler/contracts/language';

import {
  type LabelContent,
  type LabelText,
  measureLabelContent,
  measureMarkerSize,
  type CalloutStyle,
} from '@/domain/labels/label-content';
import type { CalloutMeasurer } from '@/domain/labels/label-layout';
import { getPlaceName } from '@/domain/places/place';
import type { ScenePlace } from '@/domain/scene/scene';

import type { Formatter } from './formatter';

interface TextOptions {
  language: Language;
  formatter: Formatter;
}

/**
 * The name and the detail are separate lines, so a Latin name cannot reorder the digits and units
 * of a right-to-left detail.
 */
export function createLabelText(scenePlace: ScenePlace, options: TextOptions): LabelText {
  const { place, anchor, isElevationAssumed } = scenePlace;
  const distanceText = options.formatter.formatDistance(anchor.distanceM);
  return {
    name: getPlaceName(place, options.language),
    distanceText,
    detailText:
      place.category === 'mountain' && !isElevationAssumed
        ? `${distanceText} · ${options.formatter.formatLength(anchor.elevationM)}`
        : distanceText,
  };
}

export function formatMarkerText(placeCount: number): string {
  return `+${placeCount}`;
}

/** Returns a measurer that formats and measures each place once. */
export function createCalloutMeasurer(
  options: TextOptions & { style: CalloutStyle },
): CalloutMeasurer {
  const contents = new WeakMap<ScenePlace, LabelContent>();
  return {
    measureLabel(scenePlace) {
      const content =
        contents.get(scenePlace) ??
        measureLabelContent(createLabelText(scenePlace, options), options.style);
      contents.set(scenePlace, content);
      return content;
    },
    measureMarker: (placeCount) => measureMarkerSize(formatMarkerText(placeCount), options.style),
  };
}
