import type { Secrets } from '@farm/app/src/services/secrets';

export const browserSecrets: Secrets = {
  read: (key) => Promise.resolve(localStorage.getItem(key)),
  write: (key, value) => {
    localStorage.setItem(key, value);
    return Promise.resolve();
  },
  delete: (key) => {
    localStorage.removeItem(key);
    return Promise.resolve();
  },
};
