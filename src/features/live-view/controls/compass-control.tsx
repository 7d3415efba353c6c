import { useAtomValue } from 'jotai';

import { Compass } from '@/components/overlay/compass';
import { calibrationAtom, isCalibratedAtom } from '@/state/calibration';

import type { LiveView } from '../use-live-view';
import { ReservedArea } from './reserved-area';

export function CompassControl({ liveView }: { liveView: LiveView }) {
  const { calibration, geometry, hasPicture, isTerrainPreview } = liveView;
  const isCalibrated = useAtomValue(isCalibratedAtom) && !isTerrainPreview;
  const { headingOffsetDeg } = useAtomValue(calibrationAtom);

  return (
    <ReservedArea>
      <Compass
        pose={geometry.pose}
        headingOffsetDeg={isCalibrated ? headingOffsetDeg : null}
        onPress={hasPicture ? calibration.openCalibration : undefined}
      />
    </ReservedArea>
  );
}
