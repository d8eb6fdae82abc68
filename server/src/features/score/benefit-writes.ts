import type { BenefitInput, StaffBenefit } from '@farm/core/score/schemas';

import type { Database, DatabaseTransaction } from '../../db/database';
import { createNotFoundError } from '../../http/problem-error';
import { requireVersion } from '../../http/require-version';
import { BENEFIT_COLUMNS } from './benefit-store';

export function createBenefit(db: Database, input: BenefitInput): Promise<StaffBenefit> {
  return db
    .insertInto('tierBenefits')
    .values(input)
    .returning(BENEFIT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export async function updateBenefit(
  trx: DatabaseTransaction,
  id: string,
  { version, ...input }: BenefitInput & { version: number },
): Promise<StaffBenefit> {
  const stored = await trx
    .selectFrom('tierBenefits')
    .select('version')
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('benefit', id));
  requireVersion(stored, version);
  return trx
    .updateTable('tierBenefits')
    .set({ ...input, version: version + 1 })
    .where('id', '=', id)
    .returning(BENEFIT_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function deleteBenefit(db: Database, id: string): Promise<StaffBenefit> {
  return db
    .deleteFrom('tierBenefits')
    .where('id', '=', id)
    .returning(BENEFIT_COLUMNS)
    .executeTakeFirstOrThrow(() => createNotFoundError('benefit', id));
}
