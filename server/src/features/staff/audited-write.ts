import type { AuditAction, AuditEntry } from '@farm/core/staff/audit-schemas';

import type { DatabaseTransaction } from '../../db/database';
import type { StaffCaller } from '../../http/handlers';
import type { Services } from '../../services';
import { recordAuditEntry } from './audit-log';

/** Runs a write in one transaction with the audit entry for the record that it returns. */
export function createAuditedWriter<Target extends { id: string }>(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  getDetails: (target: Target) => AuditEntry['details'],
) {
  return (
    { staffId }: StaffCaller,
    action: AuditAction,
    write: (trx: DatabaseTransaction) => Promise<Target>,
  ) =>
    db.transaction().execute(async (trx) => {
      const target = await write(trx);
      const event = { staffId, action, targetId: target.id, details: getDetails(target) };
      await recordAuditEntry(trx, event, clock.now());
      return target;
    });
}
