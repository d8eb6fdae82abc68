import { getMonthlyRatePct } from '@farm/core/campaigns/campaign-rules';
import type { LoanConfig, Submission } from '@farm/core/loans/schemas';
import { isEqual, pick } from 'es-toolkit';

import { ProblemError } from '../../http/problem-error';
import type { Services } from '../../services';
import { toField } from '../fields/field-store';
import type { WriteContext } from '../fields/write-runner';
import { awardPoints } from '../score/ledger';
import { readApplicant, readApplicantScore } from './applicant';
import { assertValidInput, readEligibleCampaign, readLinkedFields } from './application-checks';
import { readOwnedApplication, type StoredApplication, toApplication } from './application-store';
import { assertMoveAllowed, changeStatus } from './change-status';
import { getLoanConfig } from './loan-config';
import { decryptNationalId } from './national-id-cipher';
import { buildSearchTerms } from './search-terms';

export async function submitApplication(
  services: Pick<Services, 'settings' | 'archive'>,
  context: WriteContext,
  id: string,
): Promise<void> {
  const { trx, ownerId, clock } = context;
  const draft = await readOwnedApplication(trx, ownerId, id);
  if (draft.status === 'submitted') return;
  assertMoveAllowed('owner', draft.status, 'submitted');

  const submission = await buildSubmission(context, draft, getLoanConfig(services));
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
    { submittedAt, submission: JSON.stringify(submission), searchTerms },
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

/** Checks again whatever can have changed since the draft was saved, and copies it. */
async function buildSubmission(
  context: WriteContext,
  draft: StoredApplication,
  { consentText, ...taxRates }: LoanConfig,
): Promise<Submission> {
  const { trx, ownerId, clock } = context;
  const campaign = await readEligibleCampaign(context, draft.campaignId);
  assertValidInput({ ...toApplication(draft), nationalId: undefined, consent: true }, campaign);
  if (!isEqual(draft.consentText, consentText)) {
    throw new ProblemError('consentOutdated', 'The consent text changed after the draft was saved');
  }
  const fields = await readLinkedFields(context, draft.fieldIds);
  const { points, tier } = await readApplicantScore(trx, ownerId);

  return {
    applicant: await readApplicant(trx, ownerId),
    points,
    tier,
    fields: fields
      .map((field) => toField(field, clock.getToday()))
      .map((field) =>
        pick(field, ['id', 'name', 'crop', 'sowingDate', 'irrigated', 'polygon', 'areaHa']),
      ),
    terms: campaign && {
      kind: campaign.kind,
      texts: campaign.texts,
      monthlyRatePct: getMonthlyRatePct(campaign, tier),
      ...taxRates,
    },
  };
}
