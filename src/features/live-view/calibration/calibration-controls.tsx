import { DarkTheme } from '@/components/theme/use-colors';

import { BannerStack } from '../banners/banner-stack';
import { useFailureBanner } from '../banners/use-failure-banner';
import { CompassControl } from '../controls/compass-control';
import { ControlsLayout } from '../controls/controls-layout';
import { useBackButton } from '../use-back-button';
import type { LiveView } from '../use-live-view';
import { CalibrationPanel } from './calibration-panel';
import { Crosshair } from './crosshair';
import { LandmarkPicker } from './landmark-picker';
import { useInstructionBanner } from './use-instruction-banner';

/** Replaces the main controls while Calibration is open. */
export function CalibrationControls({ liveView }: { liveView: LiveView }) {
  const { calibration, geometry } = liveView;
  const { pickerSector } = calibration;
  const instruction = useInstructionBanner(liveView);
  const failure = useFailureBanner(liveView);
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
          footer={<CalibrationPanel liveView={liveView} />}
        />
      </DarkTheme>
      {pickerSector && (
        <LandmarkPicker
          viewSector={pickerSector}
          onSelect={calibration.selectLandmark}
          onClose={calibration.closePicker}
        />
      )}
    </>
  );
}
