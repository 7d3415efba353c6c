import { useState } from 'react';

import { DarkTheme } from '@/components/theme/use-colors';
import type { BearingSector } from '@/domain/labels/bearing-sector';

import { BannerStack } from '../banners/banner-stack';
import { useFailureBanner } from '../banners/use-failure-banner';
import { CompassControl } from '../controls/compass-control';
import { ControlsLayout } from '../controls/controls-layout';
import { useBackButton } from '../use-back-button';
import type { LiveView } from '../use-live-view';
import { getScreenSector } from '../use-view-geometry';
import { CalibrationPanel } from './calibration-panel';
import { Crosshair } from './crosshair';
import { LandmarkPicker } from './landmark-picker';
import { useInstructionBanner } from './use-instruction-banner';

/** Replaces the main controls while Calibration is open. */
export function CalibrationControls({ liveView }: { liveView: LiveView }) {
  const { calibration, geometry } = liveView;
  const instruction = useInstructionBanner(liveView);
  const failure = useFailureBanner(liveView);
  // The list keeps the direction in which it opened, so the user can lower the phone to read it.
  const [pickerSector, setPickerSector] = useState<BearingSector | null>(null);
  const openPicker = () => setPickerSector(getScreenSector(geometry));
  useBackButton(calibration.closeCalibration);

  return (
    <>
      {calibration.landmark && (
        <Crosshair point={calibration.crosshairPoint} screenSize={geometry.layout.screenSize} />
      )}
      <DarkTheme>
        <ControlsLayout
          isCovered={pickerSector !== null}
          compass={<CompassControl liveView={liveView} />}
          banners={<BannerStack contents={{ instruction, failure }} />}
          footer={<CalibrationPanel liveView={liveView} onOpenPicker={openPicker} />}
        />
      </DarkTheme>
      {pickerSector && (
        <LandmarkPicker
          viewSector={pickerSector}
          onSelect={calibration.selectLandmark}
          onClose={() => setPickerSector(null)}
        />
      )}
    </>
  );
}
