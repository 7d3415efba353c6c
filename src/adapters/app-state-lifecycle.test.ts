import { AppState } from 'react-native';

import { createAppStateLifecycle } from './app-state-lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('the app state %s reports isInForeground %s', (state, expectedIsInForeground) => {
  const listener = jest.fn();
  createAppStateLifecycle().watchForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  emitChange(state);

  expect(listener).toHaveBeenCalledWith(expectedIsInForeground);
});
