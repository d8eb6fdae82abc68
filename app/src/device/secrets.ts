import * as SecureStore from 'expo-secure-store';

import type { Secrets } from '../services/secrets';

// Readable while the phone is locked, and never restored onto another phone from a backup.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecrets: Secrets = {
  // Android's Keystore can fail to decrypt a value. A rejection would crash every launch.
  read: (key) => SecureStore.getItemAsync(key, options).catch(() => null),
  write: (key, value) => SecureStore.setItemAsync(key, value, options),
  delete: (key) => SecureStore.deleteItemAsync(key, options),
};
