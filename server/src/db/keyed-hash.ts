import { createHmac } from 'node:crypto';

import { compact } from 'es-toolkit';

import type { Settings } from '../settings';

/** The current key, then the one that a rotation is replacing. */
export function listHashKeys(settings: Settings): string[] {
  return compact([settings.HASH_KEY, settings.PREVIOUS_HASH_KEY]);
}

/** For values that are few enough to enumerate, such as codes and phone numbers. */
export function computeKeyedHash(settings: Pick<Settings, 'HASH_KEY'>, value: string): string {
  return createHmac('sha256', settings.HASH_KEY).update(value).digest('base64url');
}
