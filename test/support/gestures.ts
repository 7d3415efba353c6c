import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { ScreenPoint } from '@/domain/projection/projection';

/** Runs the gesture with `testId` from its start to its end. A disabled gesture ignores it. */
export async function fireGesture(testId: string, activeEvents: object[] = [{}]) {
  const events = activeEvents.map((event) => ({ ...event, state: State.ACTIVE }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Drags from `start` by `change`, and lifts the finger at rest. */
export function fireDrag(testId: string, change: ScreenPoint, start = { x: 195, y: 422 }) {
  const end = { x: start.x + change.x, y: start.y + change.y };
  return fireGesture(testId, [
    { ...start, translationX: 0, translationY: 0 },
    { ...end, translationX: change.x, translationY: change.y, velocityX: 0 },
  ]);
}

export function firePinch(testId: string, scale: number, midpoint = { x: 195, y: 422 }) {
  const fingers = { focalX: midpoint.x, focalY: midpoint.y, numberOfPointers: 2 };
  return fireGesture(testId, [
    { ...fingers, scale: 1 },
    { ...fingers, scale },
  ]);
}
