import { useAtomValue } from 'jotai';

import type { BannerContent } from '@/components/banner';
import { getPlaceName } from '@/domain/places/place';
import { isolateText } from '@/i18n/bidi';
import { calibrationMessages } from '@/i18n/messages/calibration';
import { useMessages } from '@/i18n/use-messages';
import { languageAtom } from '@/state/settings';

import type { LiveView } from '../use-live-view';

export function useInstructionBanner({ calibration, freeze }: LiveView): BannerContent {
  const messages = useMessages(calibrationMessages);
  const language = useAtomValue(languageAtom);

  if (!calibration.landmark) {
    return { icon: 'cursor-move', text: messages.dragOutline };
  }
  const name = isolateText(getPlaceName(calibration.landmark.place, language));
  const text = freeze.isFrozen ? messages.dragCrosshair(name) : messages.aimCrosshair(name);
  return { icon: 'crosshairs', text };
}
