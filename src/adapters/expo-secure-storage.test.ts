import NativeSecureStore from 'expo-secure-store/build/ExpoSecureStore';

import { ENTITLEMENT_TOKEN_KEY } from '@/use-cases/purchase/purchase-storage';

import { createExpoSecureStorage } from './expo-secure-storage';

// Only the native module is replaced, so the library's own key and value checks run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK: 0,
    getValueWithKeyAsync: async (key) => values.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => values.set(key, value)),
    deleteValueWithKeyAsync: async (key) => values.delete(key),
  };
});

const secureStorage = createExpoSecureStorage();

beforeEach(() => secureStorage.writeSecret(ENTITLEMENT_TOKEN_KEY, 'token'));

test('a written secret is read back', async () => {
  expect(await secureStorage.readSecret(ENTITLEMENT_TOKEN_KEY)).toBe('token');
});

test('a deleted secret reads as null', async () => {
  await secureStorage.deleteSecret(ENTITLEMENT_TOKEN_KEY);

  expect(await secureStorage.readSecret(ENTITLEMENT_TOKEN_KEY)).toBeNull();
});

test('a secret stays accessible after the screen locks', () => {
  expect(NativeSecureStore.setValueWithKeyAsync).toHaveBeenLastCalledWith(
    'token',
    ENTITLEMENT_TOKEN_KEY,
    { keychainAccessible: NativeSecureStore.AFTER_FIRST_UNLOCK },
  );
});
