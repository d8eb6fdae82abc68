import { notificationKindSchema, type PushToggles } from '@farm/core/notifications/schemas';

import type { Database } from '../../db/database';

export async function readPushToggles(db: Database, ownerId: string): Promise<PushToggles> {
  const rows = await db
    .selectFrom('pushToggles')
    .select(['kind', 'isEnabled'])
    .where('ownerId', '=', ownerId)
    .execute();
  const toggles = { climate: false, zone: false, campaign: false, application: false };
  for (const { kind, isEnabled } of rows) toggles[kind] = isEnabled;
  return toggles;
}

export async function savePushToggles(
  db: Database,
  ownerId: string,
  changes: Partial<PushToggles>,
): Promise<void> {
  const rows = notificationKindSchema.options.flatMap((kind) => {
    const isEnabled = changes[kind];
    return isEnabled === undefined ? [] : [{ ownerId, kind, isEnabled }];
  });
  if (rows.length === 0) return;
  await db
    .insertInto('pushToggles')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['ownerId', 'kind'])
        .doUpdateSet((eb) => ({ isEnabled: eb.ref('excluded.isEnabled') })),
    )
    .execute();
}
