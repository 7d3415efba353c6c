import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createExpoWakeLockService } from './expo-wake-lock-service';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

// Both native modules keep the screen on while this set is not empty.
const activeTags = new Set<string | undefined>();

beforeEach(() => {
  activeTags.clear();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => void activeTags.add(tag));
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => void activeTags.delete(tag));
});

test('the screen stays on from acquisition until release', () => {
  const releaseWakeLock = createExpoWakeLockService().acquireWakeLock();
  expect(activeTags.size).toBe(1);

  releaseWakeLock();

  expect(activeTags.size).toBe(0);
});

test('releasing one of two locks keeps the screen on', () => {
  const service = createExpoWakeLockService();
  const releaseFirstLock = service.acquireWakeLock();
  service.acquireWakeLock();

  releaseFirstLock();

  expect(activeTags.size).toBe(1);
});
