import type { Profile } from '@farm/core/profile/schemas';
import type { Selectable } from 'kysely';

import type { Profiles } from '../../db/tables';

export function toProfile({ passwordHash, createdAt, ...row }: Selectable<Profiles>): Profile {
  return { ...row, hasPassword: passwordHash !== null, createdAt: createdAt.toISOString() };
}
