import { useAtomValue } from 'jotai';

import type { BannerContent } from '@/components/banner';
import { getPlaceName } from '@/domain/places/place';
import { isolateText } from '@/i18n/bidi';
import { calibrationMessages } from '@/i18n/messages/calibration';
import { useMessages } from '@/i18n/use-messages';
import { skylineAtom } from '@/state/scene';
import { languageAtom } from '@/state/settings';

import type { LiveView } from '../use-live-view';

export function useInstructionBanner({ calibration, freeze }: LiveView): BannerContent {
  const messages = useMessages(calibrationMessages);
  const language = useAtomValue(languageAtom);
  const hasOutline = Boolean(useAtomValue(skylineAtom)?.outline.length);

  if (!calibration.landmark) {
    return hasOutline
      ? { icon: 'cursor-move', text: messages.dragOutline }
      : { icon: 'crosshairs', text: messages.noOutline };
  }
  const name = isolateText(getPlaceName(calibration.landmark.place, language));
  const text = freeze.isFrozen ? messages.dragCrosshair(name) : messages.aimCrosshair(name);
  return { icon: 'crosshairs', text };
}
