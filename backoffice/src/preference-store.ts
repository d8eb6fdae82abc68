import { localStorageStore, memoryStore, type Store } from 'react-admin';

const PERSISTENT_KEYS = ['locale', 'theme'];

/**
 * Only the language and the theme are written to disk and outlast a sign-out. List filters stay in
 * memory, because a search can be a person's name or national ID.
 */
export function createPreferenceStore(): Store {
  const persistentStore = localStorageStore();
  const sessionStore = memoryStore();
  const selectStore = (key: string) =>
    PERSISTENT_KEYS.includes(key) ? persistentStore : sessionStore;
  return {
    ...sessionStore,
    getItem: (key, defaultValue) => selectStore(key).getItem(key, defaultValue),
    setItem: (key, value) => selectStore(key).setItem(key, value),
    removeItem: (key) => selectStore(key).removeItem(key),
    subscribe: (key, listener) => selectStore(key).subscribe(key, listener),
  };
}
