import type { StatusMove } from '@farm/core/loans/staff-schemas';
import { type ApplicationStatus, isOpenStatus } from '@farm/core/loans/status-rules';

import type { DatabaseTransaction } from '../../db/database';
import { selectLockedProfile } from '../../db/profile-lock';
import { createNotFoundError } from '../../http/problem-error';
import type { Services } from '../../services';
import { notifyOwners } from '../notifications/add-notifications';
import { reversePoints } from '../score/ledger';
import { assertMoveAllowed, changeStatus } from './change-status';
import { composeStatusNotice } from './status-notice';

/** Unlike an owner's move, it is not idempotent: a second officer's identical move is a conflict. */
export async function applyStaffMove(
  services: Pick<Services, 'clock' | 'archive'>,
  trx: DatabaseTransaction,
  id: string,
  { status, reason }: StatusMove,
): Promise<{ previousStatus: ApplicationStatus }> {
  const { clock } = services;
  const { ownerId, referenceNumber } = await readApplicationState(trx, id);
  await selectLockedProfile(trx, ownerId).execute();
  // Read again, because the lock's previous holder may have moved or deleted the application.
  const { status: previousStatus } = await readApplicationState(trx, id);
  assertMoveAllowed('staff', previousStatus, status);

  const change = { id, status, reason: reason || null, isArchived: !isOpenStatus(status) };
  await changeStatus(services, { trx, ownerId, clock }, change);
  if (status === 'withdrawn') {
    await reversePoints(
      trx,
      { ownerId, reason: 'applicationSubmitted', sourceKey: id },
      clock.now(),
    );
  }
  const text = composeStatusNotice(referenceNumber, status);
  const content = { kind: 'application' as const, applicationId: id, text };
  await notifyOwners(
    trx,
    { ownerIds: [ownerId], eventKey: `${id}:${status}`, content },
    clock.now(),
  );
  return { previousStatus };
}

/** Also finds a draft, so that a staff move from `draft` is a conflict like any other. */
function readApplicationState(trx: DatabaseTransaction, id: string) {
  return trx
    .selectFrom('applications')
    .select(['ownerId', 'referenceNumber', 'status'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('application', id));
}
