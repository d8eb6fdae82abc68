type SecretKey = 'session' | 'signedOutTokens' | 'language';

/** Small values that only this app can read, kept across restarts. */
export interface Secrets {
  /** Resolves to null for a value that is missing or cannot be decrypted. */
  read: (key: SecretKey) => Promise<string | null>;
  write: (key: SecretKey, value: string) => Promise<void>;
  delete: (key: SecretKey) => Promise<void>;
}
