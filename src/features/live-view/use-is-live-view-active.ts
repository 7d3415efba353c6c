import { useNavigationState, useRoute } from 'expo-router/react-navigation';
import { useAtomValue } from 'jotai';

import { isInForegroundAtom } from '@/state/session';

const SHEET_ROUTE_NAMES = ['filter', 'place/[placeId]'];

/** True while the app is in the foreground and nothing but sheets is above Live View. */
export function useIsLiveViewActive(): boolean {
  const isInForeground = useAtomValue(isInForegroundAtom);
  const liveViewRoute = useRoute();
  const topFullScreenKey = useNavigationState(
    ({ routes }) => routes.findLast((route) => !SHEET_ROUTE_NAMES.includes(route.name))?.key,
  );
  return isInForeground && topFullScreenKey === liveViewRoute.key;
}
