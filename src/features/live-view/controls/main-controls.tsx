import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/components/theme/tokens';
import { DarkTheme } from '@/components/theme/use-colors';

import { FreezeIndicator } from '../freeze/freeze-indicator';
import { GuideIndicator } from '../guide/guide-indicator';
import type { LiveView } from '../use-live-view';
import { CompassControl } from './compass-control';
import { ControlsLayout, MAX_BANNER_WIDTH_DP } from './controls-layout';
import { Menu } from './menu';
import { Toolbar } from './toolbar';
import { useMenuItems } from './use-menu-items';
import { StatusBanners } from '../banners/status-banners';
import { ViewpointIndicator } from '../viewpoint/viewpoint-indicator';
import { ZoomIndicator } from '../zoom/zoom-indicator';

export function MainControls({ liveView }: { liveView: LiveView }) {
  const { freeze, shareAction, geometry, isBusy, isTerrainPreview } = liveView;
  const { isMenuOpen, setIsMenuOpen } = liveView;
  const menuItems = useMenuItems(liveView);

  // Labels stack upward from the horizon, so the footer covers none of their space.
  const footer = (
    <View style={styles.footer}>
      <ZoomIndicator framing={geometry.framing} />
      <StatusBanners liveView={liveView} />
      <GuideIndicator />
      <ViewpointIndicator isTerrainPreview={isTerrainPreview} />
      {freeze.isFrozen && <FreezeIndicator onResume={freeze.resumeCamera} />}
    </View>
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
        footer={footer}
        toolbar={toolbar}
      />
      {isMenuOpen && <Menu items={menuItems} onClose={() => setIsMenuOpen(false)} />}
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexShrink: 1,
    maxWidth: MAX_BANNER_WIDTH_DP,
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
});
