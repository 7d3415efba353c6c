import { router } from 'expo-router';

import { createPlacesInViewHref } from '@/features/places-in-view/places-in-view-href';
import { liveViewMessages } from '@/i18n/messages/live-view';
import { useMessages } from '@/i18n/use-messages';

import type { LiveView } from '../use-live-view';
import { getScreenSector } from '../use-view-geometry';
import type { MenuItem } from './menu';

/** The last item is nearest to the thumb. It is Freeze, which is used while aiming the camera. */
export function useMenuItems(liveView: LiveView): MenuItem[] {
  const { calibration, freeze, geometry, hasPicture, canFreeze } = liveView;
  const messages = useMessages(liveViewMessages);

  return [
    {
      icon: 'map-marker',
      label: messages.chooseViewpoint,
      onPress: () => router.navigate('/viewpoint'),
    },
    {
      icon: 'crosshairs',
      label: messages.calibrate,
      isDisabled: !hasPicture,
      onPress: calibration.openCalibration,
    },
    {
      icon: 'format-list-bulleted',
      label: messages.placesInView,
      onPress: () => router.navigate(createPlacesInViewHref(getScreenSector(geometry))),
    },
    {
      icon: 'pause',
      label: messages.freeze,
      isDisabled: !canFreeze,
      onPress: freeze.freezeAction.startAction,
    },
  ];
}
