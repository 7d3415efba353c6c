import { useAtomValue } from 'jotai';

import { SkylineOverlay } from '@/components/overlay/skyline-overlay';
import { TerrainBackground } from '@/components/overlay/terrain-background';
import { skylineAtom } from '@/state/scene';
import { settingsAtom } from '@/state/settings';

import type { LiveView } from '../use-live-view';

/** The shaded terrain where there is no camera picture, and the skyline over either. */
export function TerrainLayers({ liveView }: { liveView: LiveView }) {
  const { calibration, hasPicture } = liveView;
  const { pose, viewport } = liveView.geometry;
  const skyline = useAtomValue(skylineAtom);
  const { isSkylineEnabled } = useAtomValue(settingsAtom);

  return (
    <>
      {!hasPicture && <TerrainBackground pose={pose} viewport={viewport} skyline={skyline} />}
      {skyline && (isSkylineEnabled || calibration.isOpen) && (
        <SkylineOverlay
          pose={pose}
          viewport={viewport}
          skyline={skyline}
          isHighlighted={calibration.isOpen && !calibration.landmark}
        />
      )}
    </>
  );
}
