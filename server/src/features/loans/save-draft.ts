import type { ApplicationInput } from '@farm/core/loans/application-input';
import { maskNationalId } from '@farm/core/loans/national-id';
import { toKurus } from '@farm/core/money/money';
import type { Insertable } from 'kysely';
import pg from 'pg';

import type { DatabaseTransaction } from '../../db/database';
import type { Applications } from '../../db/tables';
import {
  createInvalidInputError,
  createNotFoundError,
  ProblemError,
} from '../../http/problem-error';
import type { Services } from '../../services';
import type { Settings } from '../../settings';
import type { WriteContext } from '../fields/write-runner';
import { assertFieldsHeld, assertValidInput, readEligibleCampaign } from './application-checks';
import { findOwnedApplication, type StoredApplication } from './application-store';
import { getLoanConfig } from './loan-config';
import { decryptNationalId, encryptNationalId } from './national-id-cipher';

export async function saveDraft(
  services: Pick<Services, 'settings' | 'archive'>,
  context: WriteContext,
  id: string,
  input: ApplicationInput,
): Promise<void> {
  const { trx, ownerId, clock } = context;
  const stored = await findOwnedApplication(trx, ownerId, id);
  if (stored && stored.status !== 'draft') {
    throw new ProblemError('applicationNotDraft', `Application ${id} has status ${stored.status}`);
  }
  const nationalId = input.nationalId ?? readStoredNationalId(services.settings, stored);
  const campaignId = input.campaignId ?? null;
  assertValidInput(input, await readEligibleCampaign(context, campaignId));

  const now = clock.now();
  await upsertApplication(trx, {
    id,
    ownerId,
    campaignId,
    status: 'draft',
    amountKurus: toKurus(input.amount),
    purpose: input.purpose,
    termMonths: input.termMonths,
    repaymentPlan: input.repaymentPlan ?? null,
    fieldIds: input.fieldIds,
    encryptedNationalId: encryptNationalId(services.settings, id, nationalId),
    maskedNationalId: maskNationalId(nationalId),
    consentText: getLoanConfig(services).consentText,
    consentAt: now,
    updatedAt: now,
  });
  await assertFieldsHeld(context, input.fieldIds);
  await trx
    .insertInto('applicationEvents')
    .values({ applicationId: id, ownerId, status: 'draft', at: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

function readStoredNationalId(settings: Settings, stored: StoredApplication | undefined): string {
  if (!stored) throw createInvalidInputError([{ path: 'nationalId', message: 'required' }]);
  return decryptNationalId(settings, stored.id, stored.encryptedNationalId);
}

async function upsertApplication(
  trx: DatabaseTransaction,
  { id, ...columns }: Insertable<Applications>,
): Promise<void> {
  try {
    await trx
      .insertInto('applications')
      .values({ id, ...columns })
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(columns)
          .where('applications.ownerId', '=', columns.ownerId),
      )
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('application', id));
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.constraint === 'one_open_application') {
      throw new ProblemError(
        'openApplicationExists',
        'The caller already has an open application with this campaignId',
      );
    }
    throw error;
  }
}
