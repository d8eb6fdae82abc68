import type { loanStaffRoutes } from '@farm/core/loans/staff-routes';
import type { StaffApplication, StatusMove } from '@farm/core/loans/staff-schemas';

import type { Handlers } from '../../http/handlers';
import type { Services } from '../../services';
import { buildApplicationExport } from '../loans/application-export';
import {
  readStaffApplication,
  readSubmittedApplication,
  searchApplications,
} from '../loans/application-queue';
import { buildApplicationReview } from '../loans/application-review';
import { decryptNationalId } from '../loans/national-id-cipher';
import { applyStaffMove } from '../loans/staff-moves';
import { recordAuditEntry } from './audit-log';

export function createApplicationHandlers(
  services: Pick<Services, 'db' | 'clock' | 'settings' | 'threads' | 'archive'>,
): Handlers<typeof loanStaffRoutes> {
  const { db, clock, settings } = services;
  return {
    searchApplications: ({ body, query }) => searchApplications(services, body, query),

    getApplication: ({ params }) => readStaffApplication(db, params.id),

    getApplicationReview: ({ params }) => buildApplicationReview(services, params.id),

    exportApplication: async ({ caller: { staffId }, params, body: { language } }) => {
      const application = await readSubmittedApplication(db, params.id);
      const options = { status: application.status, language };
      const zip = await buildApplicationExport(services, db, application, options);
      const targetId = getAuditTargetId(application);
      const event = { staffId, action: 'applicationExported' as const, targetId };
      await db.transaction().execute((trx) => recordAuditEntry(trx, event, clock.now()));
      return zip;
    },

    moveApplication: ({ caller, params, body }) =>
      moveApplication(services, caller.staffId, params.id, body),

    revealNationalId: ({ caller: { staffId }, params: { id } }) =>
      db.transaction().execute(async (trx) => {
        const application = await readSubmittedApplication(trx, id);
        const targetId = getAuditTargetId(application);
        const event = { staffId, action: 'nationalIdRevealed' as const, targetId };
        await recordAuditEntry(trx, event, clock.now());
        return { nationalId: decryptNationalId(settings, id, application.encryptedNationalId) };
      }),
  };
}

/** The move and its audit entry. `staffId` is null when no staff member is acting. */
export function moveApplication(
  services: Pick<Services, 'db' | 'clock' | 'archive'>,
  staffId: string | null,
  id: string,
  move: StatusMove,
): Promise<StaffApplication> {
  return services.db.transaction().execute(async (trx) => {
    const { previousStatus } = await applyStaffMove(services, trx, id, move);
    const application = await readStaffApplication(trx, id);
    const targetId = getAuditTargetId(application);
    // The reason is free text about a person, so the audit log does not get it.
    const details = { previousStatus, status: move.status };
    const event = { staffId, action: 'applicationStatusChanged' as const, targetId, details };
    await recordAuditEntry(trx, event, services.clock.now());
    return application;
  });
}

/** Not the id, which comes from the applicant's phone and can be used again after a deletion. */
function getAuditTargetId({ referenceNumber }: { referenceNumber: number }): string {
  return String(referenceNumber);
}
