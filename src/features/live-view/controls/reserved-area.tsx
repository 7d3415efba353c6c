import { useAtom } from 'jotai';
import { useEffect, useId, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

import { controlRectRegistryAtom } from './reserved-rects';

/** A view over the camera that labels stay clear of. */
export function ReservedArea(props: Omit<ViewProps, 'onLayout'>) {
  const controlId = useId();
  const viewRef = useRef<View>(null);
  // Reading the registry renders this area again when another one changes, which may have moved it.
  const [, setControlRect] = useAtom(controlRectRegistryAtom);

  function measureArea() {
    viewRef.current?.measure((_left, _top, width, height, x, y) => {
      // The callback may run after the unmount has removed the rectangle.
      if (viewRef.current) {
        setControlRect(controlId, { x, y, width, height });
      }
    });
  }

  // `onLayout` alone misses a move that an ancestor's layout causes.
  useEffect(measureArea);
  useEffect(() => () => setControlRect(controlId), [controlId, setControlRect]);

  return <View ref={viewRef} collapsable={false} onLayout={measureArea} {...props} />;
}
