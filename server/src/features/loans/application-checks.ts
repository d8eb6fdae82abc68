import type { Campaign } from '@farm/core/campaigns/schemas';
import {
  type ApplicationInput,
  createApplicationInputSchema,
  findEligibilityProblem,
} from '@farm/core/loans/application-input';
import { difference } from 'es-toolkit';
import { sql } from 'kysely';

import { createInvalidInputError, ProblemError } from '../../http/problem-error';
import { findPublishedCampaign } from '../campaigns/campaign-store';
import type { WriteContext } from '../fields/write-runner';
import { readApplicantScore } from './applicant';

/** Throws unless the owner can apply to the campaign today. */
export async function readEligibleCampaign(
  { trx, ownerId, clock }: WriteContext,
  campaignId: string | null,
): Promise<Campaign | null> {
  if (campaignId === null) return null;
  const campaign = await findPublishedCampaign(trx, campaignId, clock);
  if (!campaign) {
    throw new ProblemError('campaignNotFound', `No published campaign with id ${campaignId}`);
  }
  const { tier } = await readApplicantScore(trx, ownerId);
  const problem = findEligibilityProblem(campaign, tier, clock.getToday());
  if (problem) {
    const { validFrom, validTo, minTier } = campaign;
    throw new ProblemError(
      problem,
      `The campaign runs from ${validFrom} through ${validTo}, for tier ${minTier} and above`,
    );
  }
  return campaign;
}

/** Applies the limits of `campaign`, which the route's own validation cannot know. */
export function assertValidInput(input: ApplicationInput, campaign: Campaign | null): void {
  const schema = createApplicationInputSchema({ campaign, hasStoredNationalId: true });
  const { error } = schema.safeParse(input);
  if (!error) return;
  throw createInvalidInputError(
    error.issues.map(({ path, message }) => ({ path: path.join('.'), message })),
  );
}

/** Throws unless the owner holds every one of `fieldIds`. */
export async function assertFieldsHeld(
  { trx, ownerId }: WriteContext,
  fieldIds: string[],
): Promise<void> {
  const fields = await trx
    .selectFrom('fields')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('id', '=', sql<string>`any(${fieldIds})`)
    .execute();
  const foundIds = fields.map(({ id }) => id);
  const [missingId] = difference(fieldIds, foundIds);
  if (missingId) throw new ProblemError('linkedFieldNotFound', `No field with id ${missingId}`);
}
