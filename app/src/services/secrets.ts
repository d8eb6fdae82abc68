type SecretKey = 'session' | 'signedOutTokens' | 'language';

/** Small values that only this app can read, kept across restarts. */
export interface Secrets {
  read: (key: SecretKey) => Promise<string | null>;
  write: (key: SecretKey, value: string) => Promise<void>;
  delete: (key: SecretKey) => Promise<void>;
}
