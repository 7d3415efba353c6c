import { useLayoutEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

// An id need only be unique within one shared value, and each sensor has one listener.
const LISTENER_ID = 0;

/**
 * Calls the worklet `listener` on the UI thread as each payload arrives.
 *
 * `useAnimatedReaction` would not do. It would run at mount with the payload that Reanimated keeps
 * from the previous mount, and it can run after the frame's animated styles, one frame late.
 */
export function useSensorListener<Payload>(
  sensor: SharedValue<Payload>,
  listener: (payload: Payload) => void,
): void {
  // A layout effect is cleaned up before the parent's effects, so no payload follows their cleanup.
  useLayoutEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      sensor.addListener(LISTENER_ID, listener);
    });
    return () => {
      scheduleOnUI(() => {
        'worklet';
        sensor.removeListener(LISTENER_ID);
      });
    };
  }, [sensor, listener]);
}
