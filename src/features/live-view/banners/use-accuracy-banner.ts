import { atom, useAtom, useAtomValue } from 'jotai';

import type { BannerContent } from '@/components/banner';
import { bannerMessages } from '@/i18n/messages/banners';
import { useFormatter } from '@/i18n/use-formatter';
import { useMessages } from '@/i18n/use-messages';
import { compassStatusAtom } from '@/state/compass';
import { viewpointAtom } from '@/state/viewpoint';

// An error of 50 m moves the label of a place 3 km away by 1°.
const MAX_GOOD_ACCURACY_M = 50;
const NO_BREAK_SPACE = '\u00A0';
const WARNINGS = ['disturbance', 'compassAccuracy', 'gpsAccuracy'] as const;

// Some phones never report a good accuracy, so a dismissal lasts until the next launch.
const dismissedWarningsAtom = atom<(typeof WARNINGS)[number][]>([]);

/** Warns that the labels may be off, because of the compass or the GPS. */
export function useAccuracyBanner(): BannerContent | null {
  const messages = useMessages(bannerMessages);
  const { formatLength } = useFormatter();
  const compassStatus = useAtomValue(compassStatusAtom);
  const accuracyM = useAtomValue(viewpointAtom)?.accuracyM ?? 0;
  const [dismissedWarnings, setDismissedWarnings] = useAtom(dismissedWarningsAtom);

  const isRaised = {
    disturbance: compassStatus === 'disturbed',
    compassAccuracy: compassStatus === 'lowAccuracy',
    gpsAccuracy: accuracyM > MAX_GOOD_ACCURACY_M,
  };
  const warning = WARNINGS.find((name) => isRaised[name] && !dismissedWarnings.includes(name));
  if (!warning) {
    return null;
  }
  const accuracyText = formatLength(accuracyM).replace(' ', NO_BREAK_SPACE);
  const contents = {
    disturbance: { icon: 'magnet-on', text: messages.magneticDisturbance },
    compassAccuracy: { icon: 'infinity', text: messages.lowCompassAccuracy },
    gpsAccuracy: { icon: 'crosshairs-gps', text: messages.lowGpsAccuracy(accuracyText) },
  } as const;
  const onDismiss = () => setDismissedWarnings([...dismissedWarnings, warning]);
  return { ...contents[warning], onDismiss };
}
