import { isEqual } from 'es-toolkit';

import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import type { WriteContext } from '../fields/write-runner';
import type { RecordContext } from '../record/field-record';
import { awardPoints } from '../score/ledger';
import { assertValidInput, readEligibleCampaign } from './application-checks';
import { readOwnedApplication, toApplication } from './application-store';
import { buildSubmission } from './build-submission';
import { assertMoveAllowed, changeStatus } from './change-status';
import { getLoanConfig } from './loan-config';
import { decryptNationalId } from './national-id-cipher';
import { buildSearchTerms } from './search-terms';

/** Checks again whatever can have changed since the draft was saved, and freezes it. */
export async function submitApplication(
  services: Pick<Services, 'settings' | 'archive'>,
  context: WriteContext,
  id: string,
  recordContext: RecordContext,
): Promise<void> {
  const { trx, ownerId, clock } = context;
  const draft = await readOwnedApplication(trx, ownerId, id);
  if (draft.status === 'submitted') return;
  assertMoveAllowed('owner', draft.status, 'submitted');

  const campaign = await readEligibleCampaign(context, draft.campaignId);
  assertValidInput({ ...toApplication(draft), nationalId: undefined, consent: true }, campaign);
  if (!isEqual(draft.consentText, getLoanConfig(services).consentText)) {
    throw new ProblemError('consentOutdated', 'The consent text changed after the draft was saved');
  }

  const selection = { campaign, fieldIds: draft.fieldIds };
  const { submission, records } = await buildSubmission(context, selection, recordContext);
  const searchTerms = buildSearchTerms(services.settings, {
    applicant: submission.applicant,
    referenceNumber: draft.referenceNumber,
    nationalId: decryptNationalId(services.settings, id, draft.encryptedNationalId),
  });
  const submittedAt = clock.now();
  await awardPoints(trx, [{ ownerId, reason: 'applicationSubmitted', sourceKey: id }], submittedAt);
  await changeStatus(
    services,
    context,
    { id, status: 'submitted', isArchived: true },
    {
      submittedAt,
      submission: JSON.stringify(submission),
      records: JSON.stringify(records),
      searchTerms,
    },
  );
}

export async function withdrawDraft(
  services: Pick<Services, 'archive'>,
  context: WriteContext,
  id: string,
): Promise<void> {
  const { status } = await readOwnedApplication(context.trx, context.ownerId, id);
  if (status === 'withdrawn') return;
  assertMoveAllowed('owner', status, 'withdrawn');
  await changeStatus(services, context, { id, status: 'withdrawn', isArchived: false });
}
