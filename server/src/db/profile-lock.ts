import type { DatabaseTransaction } from './database';

/** Its row lock serializes the writes to one owner's records until `trx` ends. */
export function selectLockedProfile(trx: DatabaseTransaction, ownerId: string) {
  return trx.selectFrom('profiles').selectAll().where('id', '=', ownerId).forNoKeyUpdate();
}
