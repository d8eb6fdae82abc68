import type { StaffBenefit } from '@farm/core/score/schemas';
import { sql } from 'kysely';

import type { Database } from '../../db/database';
import { createNotFoundError } from '../../http/problem-error';

export const BENEFIT_COLUMNS = [
  'id',
  'version',
  'tier',
  sql.ref<StaffBenefit['text']>('text').as('text'),
] as const;

/** Lowest tier first, and in order of creation within a tier. */
export function listBenefits(db: Database): Promise<StaffBenefit[]> {
  return db
    .selectFrom('tierBenefits')
    .select(BENEFIT_COLUMNS)
    .orderBy('tier')
    .orderBy('sequenceNumber')
    .execute();
}

export function readBenefit(db: Database, id: string): Promise<StaffBenefit> {
  return db
    .selectFrom('tierBenefits')
    .select(BENEFIT_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('benefit', id));
}
