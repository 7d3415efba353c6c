import { useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { BearingSector } from '@/domain/geometry/bearing-sector';
import { createCalloutStyle } from '@/domain/labels/label-content';
import type { CameraView } from '@/domain/projection/camera-view';
import type { Rect } from '@/domain/projection/rect';
import type { ScenePlace } from '@/domain/scene/scene';
import { createCalloutMeasurer } from '@/i18n/label-text';
import { useFormatter } from '@/i18n/use-formatter';
import { languageAtom } from '@/state/settings';

import { GuideArrow } from './guide-arrow';
import { OverflowMarkerButton } from './overflow-marker-button';
import { OverlayLayer, type ViewProps } from './overlay-layer';
import { PlaceLabel } from './place-label';
import { useLabelLayout } from './use-label-layout';
import { useLayoutView } from './use-layout-view';

interface LabelOverlayProps extends ViewProps {
  /** The places in all directions, in priority order. */
  places: readonly ScenePlace[];
  /** Gets a yellow label ahead of all others, whether or not it is one of `places`. */
  pinnedPlace: ScenePlace | null;
  /** Shows an arrow toward `pinnedPlace` whenever its label is not on screen. */
  isGuiding: boolean;
  /** Controls, banners and safe-area insets, which no label overlaps. */
  reservedRects: readonly Rect[];
  onPressPlace: (scenePlace: ScenePlace) => void;
  onPressOverflow: (sector: BearingSector) => void;
}

function useCalloutMeasurer(viewportWidth: number) {
  const language = useAtomValue(languageAtom);
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();

  return useMemo(() => {
    const calloutStyle = createCalloutStyle({ language, fontScale, viewportWidth });
    return {
      calloutStyle,
      measurer: createCalloutMeasurer({ language, formatter, style: calloutStyle }),
    };
  }, [language, formatter, fontScale, viewportWidth]);
}

function Callouts(props: LabelOverlayProps & { view: CameraView }) {
  const { view, places, pinnedPlace, isGuiding, reservedRects, onPressPlace, onPressOverflow } =
    props;
  const { calloutStyle, measurer } = useCalloutMeasurer(view.viewport.width);
  const layoutOptions = { view, pinnedPlace, isGuiding, reservedRects, measurer };
  const { layout, frame } = useLabelLayout(places, layoutOptions, props);
  // Later siblings are drawn on top, and receive a touch where two targets meet.
  const labelsInDrawingOrder = [...layout.labels].reverse();

  return (
    <>
      {layout.markers.map((marker) => (
        <OverflowMarkerButton
          key={marker.key}
          marker={marker}
          frame={frame}
          calloutStyle={calloutStyle}
          onPress={onPressOverflow}
        />
      ))}
      {labelsInDrawingOrder.map((label) => (
        <PlaceLabel
          key={label.key}
          calloutKey={label.key}
          frame={frame}
          scenePlace={label.scenePlace}
          content={label.content}
          calloutStyle={calloutStyle}
          isPinned={label.isPinned}
          isOnScreen={label.isOnScreen}
          onPress={onPressPlace}
        />
      ))}
      {isGuiding && <GuideArrow frame={frame} />}
    </>
  );
}

/** Draws the labels and "+n" markers of the places in view. */
export function LabelOverlay(props: LabelOverlayProps) {
  const view = useLayoutView(props);
  return (
    <OverlayLayer testID="label-overlay" isInteractive>
      {view && <Callouts {...props} view={view} />}
    </OverlayLayer>
  );
}
