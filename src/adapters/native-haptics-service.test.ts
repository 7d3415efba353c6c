import { trigger } from 'react-native-haptic-feedback';

import { createNativeHapticsService } from './native-haptics-service';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('a tick is one light impact that overrides no system setting', () => {
  createNativeHapticsService().playTick();

  expect(jest.mocked(trigger).mock.calls).toEqual([['impactLight']]);
});
