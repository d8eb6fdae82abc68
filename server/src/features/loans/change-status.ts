import {
  type Actor,
  type ApplicationStatus,
  listNextStatuses,
} from '@farm/core/loans/status-rules';

import { ProblemError } from '../../http/problem-error';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { Services } from '../../services';
import type { WriteContext } from '../fields/write-runner';

interface StatusChange {
  id: string;
  status: ApplicationStatus;
  reason?: string | null;
  /** Whether the bank's archive store, if there is one, gets an export. */
  isArchived: boolean;
}

export function assertMoveAllowed(
  actor: Actor,
  currentStatus: ApplicationStatus,
  nextStatus: ApplicationStatus,
): void {
  if (listNextStatuses(actor, currentStatus).includes(nextStatus)) return;
  throw new ProblemError(
    'statusMoveNotAllowed',
    `The ${actor} cannot move an application from ${currentStatus} to ${nextStatus}`,
  );
}

export async function changeStatus(
  { archive }: Pick<Services, 'archive'>,
  { trx, ownerId, clock }: WriteContext,
  { id, status, reason, isArchived }: StatusChange,
  submissionColumns?: {
    submittedAt: Date;
    submission: string;
    records: string;
    searchTerms: string[];
  },
): Promise<void> {
  const at = submissionColumns?.submittedAt ?? clock.now();
  await trx
    .updateTable('applications')
    .set({ status, updatedAt: at, ...submissionColumns })
    .where('ownerId', '=', ownerId)
    .where('id', '=', id)
    .execute();

  const isExportPending = isArchived && archive !== null;
  await trx
    .insertInto('applicationEvents')
    .values({ applicationId: id, ownerId, status, reason, at, isExportPending })
    .execute();
  if (isExportPending) {
    await enqueueJob(trx, 'archiveApplications', {}, { key: 'archiveApplications' });
  }
}
