import { useState } from 'react';

import { DarkTheme } from '@/components/theme/use-colors';
import type { BearingSector } from '@/domain/labels/bearing-sector';

import { FailureBanner } from '../banners/banners';
import { CompassControl } from '../controls/compass-control';
import { ControlsLayout } from '../controls/controls-layout';
import { FreezeButton } from '../freeze/freeze-button';
import { useBackButton } from '../use-back-button';
import type { LiveView } from '../use-live-view';
import { getScreenSector } from '../use-view-geometry';
import { CalibrationPanel } from './calibration-panel';
import { Crosshair } from './crosshair';
import { LandmarkPicker } from './landmark-picker';

/** Replaces the toolbar while Calibration is open. */
export function CalibrationControls({ liveView }: { liveView: LiveView }) {
  const { calibration, freeze, geometry, hasPicture } = liveView;
  // The list keeps the direction in which it opened, so the user can lower the phone to read it.
  const [pickerSector, setPickerSector] = useState<BearingSector | null>(null);
  useBackButton(calibration.closeCalibration);

  const panel = (
    <CalibrationPanel
      calibration={calibration}
      isFrozen={freeze.isFrozen}
      freezeButton={hasPicture && <FreezeButton freeze={freeze} />}
      onOpenPicker={() => setPickerSector(getScreenSector(geometry))}
    />
  );
  return (
    <>
      {calibration.landmark && (
        <Crosshair point={calibration.crosshairPoint} screenSize={geometry.layout.screenSize} />
      )}
      <DarkTheme>
        <ControlsLayout
          isCovered={pickerSector !== null}
          compass={<CompassControl liveView={liveView} />}
          banners={<FailureBanner liveView={liveView} />}
          actions={panel}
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
