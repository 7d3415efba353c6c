import { useState } from 'react';

import { DarkTheme } from '@/components/theme/use-colors';

import { Banners } from '../banners/banners';
import { FreezeIndicator } from '../freeze/freeze-indicator';
import { GuideIndicator } from '../guide/guide-indicator';
import type { LiveView } from '../use-live-view';
import { ViewpointIndicator } from '../viewpoint/viewpoint-indicator';
import { ZoomIndicator } from '../zoom/zoom-indicator';
import { CompassControl } from './compass-control';
import { ControlsLayout } from './controls-layout';
import { Menu } from './menu';
import { Toolbar } from './toolbar';
import { useMenuItems } from './use-menu-items';

export function MainControls({ liveView }: { liveView: LiveView }) {
  const { freeze, shareAction, geometry, isBusy, isTerrainPreview } = liveView;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems = useMenuItems(liveView);

  const indicators = (
    <>
      <ZoomIndicator framing={geometry.framing} />
      <GuideIndicator />
      <ViewpointIndicator isTerrainPreview={isTerrainPreview} />
      {freeze.isFrozen && <FreezeIndicator onResume={freeze.resumeCamera} />}
    </>
  );
  const toolbar = (
    <Toolbar
      isBusy={isBusy}
      onShare={shareAction.startAction}
      onOpenMenu={() => setIsMenuOpen(true)}
    />
  );
  return (
    <DarkTheme>
      <ControlsLayout
        isCovered={isMenuOpen}
        compass={<CompassControl liveView={liveView} />}
        banners={<Banners liveView={liveView} />}
        indicators={indicators}
        actions={toolbar}
      />
      {isMenuOpen && <Menu items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </DarkTheme>
  );
}
