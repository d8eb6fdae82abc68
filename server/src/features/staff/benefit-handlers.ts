import type { StaffBenefit } from '@farm/core/score/schemas';
import type { staffBenefitRoutes } from '@farm/core/score/staff-routes';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { listBenefits, readBenefit } from '../score/benefit-store';
import { createBenefit, deleteBenefit, updateBenefit } from '../score/benefit-writes';
import { createAuditedWriter } from './audited-write';

export function createStaffBenefitHandlers({
  db,
  clock,
}: Pick<Services, 'db' | 'clock'>): Handlers<typeof staffBenefitRoutes> {
  const runWrite = createAuditedWriter<StaffBenefit>({ db, clock }, ({ tier, text }) => ({
    tier,
    ...text,
  }));

  return {
    listAllBenefits: () => listBenefits(db),

    getBenefit: ({ params }) => readBenefit(db, params.id),

    createBenefit: ({ caller, body }) =>
      runWrite(caller, 'benefitCreated', (trx) => createBenefit(trx, body)),

    updateBenefit: ({ caller, params: { id }, body }) =>
      runWrite(caller, 'benefitUpdated', (trx) => updateBenefit(trx, id, body)),

    deleteBenefit: async ({ caller, params: { id } }) => {
      await runWrite(caller, 'benefitDeleted', (trx) => deleteBenefit(trx, id));
    },
  };
}
