import type { Profile } from '@farm/core/profile/schemas';
import type { Selectable } from 'kysely';

import type { Database } from '../../db/database';
import type { Profiles } from '../../db/tables';

export function readProfileRow(db: Database, ownerId: string) {
  return db.selectFrom('profiles').selectAll().where('id', '=', ownerId).executeTakeFirstOrThrow();
}

export function toProfile({ passwordHash, createdAt, ...row }: Selectable<Profiles>): Profile {
  return { ...row, hasPassword: passwordHash !== null, createdAt: createdAt.toISOString() };
}
