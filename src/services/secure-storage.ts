/** The iOS keychain or the Android keystore. Any call can be slow, and can reject. */
export interface SecureStorage {
  readSecret: (key: string) => Promise<string | null>;
  writeSecret: (key: string, value: string) => Promise<void>;
  deleteSecret: (key: string) => Promise<void>;
}
