import type { DatabaseConnection } from '../services/database';
import { createRequiredContext } from '../ui/required-context';

/** One owner's rows. Every table has `owner_id`, and every statement names it. */
export interface OwnerStore {
  database: DatabaseConnection;
  ownerId: string;
}

/** Provided only while someone is signed in. */
export const [OwnerStoreContext, useOwnerStore] =
  createRequiredContext<OwnerStore>('OwnerStoreContext');

/** Deletes the owner's outbox and drafts, which the end of a session keeps. */
export function deleteUnsentWork({ database, ownerId }: OwnerStore): Promise<void> {
  return database.executeBatch([
    ['delete from outbox where owner_id = ?', [ownerId]],
    ['delete from drafts where owner_id = ?', [ownerId]],
  ]);
}
