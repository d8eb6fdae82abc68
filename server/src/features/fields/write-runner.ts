import pLimit, { type LimitFunction } from 'p-limit';

import type { DatabaseTransaction } from '../../db/database';
import { selectLockedProfile } from '../../db/profile-lock';
import { ProblemError } from '../../http/problem-error';
import type { BankClock, Services } from '../../services';

export interface WriteContext {
  /** Holds the lock on the profile of `ownerId`. */
  trx: DatabaseTransaction;
  ownerId: string;
  clock: BankClock;
}

type Write<Result> = (context: WriteContext) => Promise<Result>;

/** Serializes each owner's writes, because the limits and the points span all their fields. */
export function createWriteRunner({ db, clock }: Pick<Services, 'db' | 'clock'>) {
  // The row lock alone is correct, but one owner's 500 requests would fill the pool waiting for it.
  const queuesByOwnerId = new Map<string, LimitFunction>();

  function runLockedWrite<Result>(ownerId: string, write: Write<Result>): Promise<Result> {
    return db.transaction().execute(async (trx) => {
      await selectLockedProfile(trx, ownerId).executeTakeFirstOrThrow(
        () => new ProblemError('unauthenticated', 'The account was deleted'),
      );
      return write({ trx, ownerId, clock });
    });
  }

  return async <Result>(ownerId: string, write: Write<Result>): Promise<Result> => {
    const queue = queuesByOwnerId.get(ownerId) ?? pLimit(1);
    queuesByOwnerId.set(ownerId, queue);
    try {
      return await queue(() => runLockedWrite(ownerId, write));
    } finally {
      if (queue.activeCount === 0) queuesByOwnerId.delete(ownerId);
    }
  };
}
