import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Rect } from '@/domain/projection/rect';

const controlRectsAtom = atom<ReadonlyMap<string, Rect>>(new Map());

function areRectsEqual(first?: Rect, second?: Rect): boolean {
  return (['x', 'y', 'width', 'height'] as const).every((key) => first?.[key] === second?.[key]);
}

/** Reads every control's rectangle. Writes the one of `controlId`, or removes it without `rect`. */
export const controlRectRegistryAtom = atom(
  (get) => get(controlRectsAtom),
  (get, set, controlId: string, rect?: Rect) => {
    const controlRects = new Map(get(controlRectsAtom));
    if (areRectsEqual(controlRects.get(controlId), rect)) {
      return;
    }
    if (rect) {
      controlRects.set(controlId, rect);
    } else {
      controlRects.delete(controlId);
    }
    set(controlRectsAtom, controlRects);
  },
);

/** Returns the parts of the screen that labels must avoid: controls, banners and unsafe edges. */
export function useReservedRects(): Rect[] {
  const controlRects = useAtomValue(controlRectsAtom);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  return useMemo(() => {
    const edgeRects = [
      { x: 0, y: 0, width, height: top },
      { x: 0, y: height - bottom, width, height: bottom },
      { x: 0, y: 0, width: left, height },
      { x: width - right, y: 0, width: right, height },
    ];
    return [...controlRects.values(), ...edgeRects].filter((rect) => rect.width * rect.height > 0);
  }, [controlRects, top, bottom, left, right, width, height]);
}
