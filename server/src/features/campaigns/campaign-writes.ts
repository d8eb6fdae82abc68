import { toCalendarDate } from '@farm/core/calendar/calendar-date';
import { isPublished } from '@farm/core/campaigns/campaign-rules';
import type { CampaignInput, StaffCampaign } from '@farm/core/campaigns/schemas';
import { toKurus } from '@farm/core/money/money';

import type { DatabaseTransaction } from '../../db/database';
import {
  createInvalidInputError,
  createNotFoundError,
  ProblemError,
} from '../../http/problem-error';
import { requireVersion } from '../../http/require-version';
import type { BankClock } from '../../services';
import { enqueueAnnouncements } from './announce-campaigns';
import { toStaffCampaign } from './campaign-store';

/** Refuses a schedule under which nobody would ever see the campaign. */
export function validateSchedule({ publishAt, validTo }: CampaignInput, timeZone: string): void {
  if (publishAt === null || publishAt === 'now') return;
  if (toCalendarDate(new Date(publishAt), timeZone) > validTo) {
    throw createInvalidInputError([{ path: 'publishAt', message: 'publishAfterEnd' }]);
  }
}

export async function createCampaign(
  trx: DatabaseTransaction,
  input: CampaignInput,
  clock: BankClock,
): Promise<StaffCampaign> {
  const publishAt = resolvePublishAt(input.publishAt, null, clock.now());
  const row = await trx
    .insertInto('campaigns')
    .values(toColumns(input, publishAt))
    .returningAll()
    .executeTakeFirstOrThrow();
  await trx.insertInto('pendingAnnouncements').values({ campaignId: row.id }).execute();
  await enqueueAnnouncements(trx);
  return toStaffCampaign(row, clock);
}

export async function updateCampaign(
  trx: DatabaseTransaction,
  id: string,
  { version, ...input }: CampaignInput & { version: number },
  clock: BankClock,
): Promise<StaffCampaign> {
  const stored = await lockCampaign(trx, id, clock);
  requireVersion(stored, version);
  const publishAt = resolvePublishAt(input.publishAt, stored.publishAt, clock.now());
  const row = await trx
    .updateTable('campaigns')
    .set(toColumns(input, publishAt))
    .set({ version: version + 1, wasPublished: stored.wasPublished })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  await enqueueAnnouncements(trx);
  return toStaffCampaign(row, clock);
}

/** Notices and applications may refer to any campaign that was ever published, so those stay. */
export async function deleteCampaign(
  trx: DatabaseTransaction,
  id: string,
  clock: BankClock,
): Promise<StaffCampaign> {
  const stored = await lockCampaign(trx, id, clock);
  if (stored.wasPublished) {
    throw new ProblemError('campaignWasPublished', `Campaign ${id} has been published`);
  }
  await trx.deleteFrom('campaigns').where('id', '=', id).execute();
  return toStaffCampaign(stored, clock);
}

async function lockCampaign(trx: DatabaseTransaction, id: string, clock: BankClock) {
  const row = await trx
    .selectFrom('campaigns')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('campaign', id));
  return {
    ...row,
    wasPublished: row.wasPublished || isPublished(toStaffCampaign(row, clock).phase),
  };
}

/** A new time in the past is refused, because a mistyped schedule would notify everyone at once. */
function resolvePublishAt(
  requested: CampaignInput['publishAt'],
  stored: Date | null,
  now: Date,
): Date | null {
  if (requested === null) return null;
  if (requested === 'now') return stored && stored < now ? stored : now;
  const publishAt = new Date(requested);
  if (publishAt < now && publishAt.getTime() !== stored?.getTime()) {
    throw createInvalidInputError([{ path: 'publishAt', message: 'publishInPast' }]);
  }
  return publishAt;
}

function toColumns({ minAmount, maxAmount, ...columns }: CampaignInput, publishAt: Date | null) {
  return {
    ...columns,
    minAmountKurus: minAmount === null ? null : toKurus(minAmount),
    maxAmountKurus: maxAmount === null ? null : toKurus(maxAmount),
    publishAt,
  };
}
