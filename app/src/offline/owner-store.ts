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
