import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/services/secure-storage';

export function createExpoSecureStorage(): SecureStorage {
  // With the default, WHEN_UNLOCKED, the keychain refuses a call made after the screen locks.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };
  return {
    readSecret: (key) => SecureStore.getItemAsync(key, options),
    writeSecret: (key, value) => SecureStore.setItemAsync(key, value, options),
    deleteSecret: (key) => SecureStore.deleteItemAsync(key, options),
  };
}
