import { createHmac } from 'node:crypto';

import type { Settings } from '../settings';

/** For values that are few enough to enumerate, such as codes and phone numbers. */
export function computeKeyedHash(settings: Pick<Settings, 'HASH_KEY'>, value: string): string {
  return createHmac('sha256', settings.HASH_KEY).update(value).digest('base64url');
}
