import type { Applicant } from '@farm/core/loans/schemas';
import { getTier } from '@farm/core/score/score-rules';

import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/problem-error';
import { sumPoints } from '../score/ledger';

export function readApplicant(db: Database, ownerId: string): Promise<Applicant> {
  return db
    .selectFrom('profiles')
    .select(['displayName', 'phone', 'email', 'region', 'language'])
    .select('isBankCustomer as declaredBankCustomer')
    .where('id', '=', ownerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('profile', ownerId));
}

export async function readApplicantScore(db: Database, ownerId: string) {
  const points = await sumPoints(db, ownerId);
  return { points, tier: getTier(points) };
}
