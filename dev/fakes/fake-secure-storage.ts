import type { SecureStorage } from '@/services/secure-storage';

/** Keeps secrets in memory. */
export function createFakeSecureStorage(): SecureStorage {
  const secrets = new Map<string, string>();
  return {
    readSecret: (key) => Promise.resolve(secrets.get(key) ?? null),
    writeSecret(key, value) {
      secrets.set(key, value);
      return Promise.resolve();
    },
    deleteSecret(key) {
      secrets.delete(key);
      return Promise.resolve();
    },
  };
}
