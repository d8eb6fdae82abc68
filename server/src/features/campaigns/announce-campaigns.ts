import { mapValues } from 'es-toolkit';

import type { Database, DatabaseTransaction } from '../../db/database';
import { enqueueJob } from '../../jobs/enqueue-job';
import type { BankClock } from '../../services';
import { notifyOwners } from '../notifications/add-notifications';
import { selectCurrentCampaigns, toStaffCampaign } from './campaign-store';

const OWNERS_PER_BATCH = 2000;

export function enqueueAnnouncements(db: Database): Promise<void> {
  return enqueueJob(db, 'announceCampaigns', {}, { key: 'announceCampaigns' });
}

/** One batch of notices commits together with its campaign's progress and the next batch's job. */
export async function announceNextBatch(trx: DatabaseTransaction, clock: BankClock): Promise<void> {
  // A locked campaign can be skipped, because the worker or edit that holds it queues the next job.
  const row = await selectCurrentCampaigns(trx, clock)
    .innerJoin('pendingAnnouncements', 'campaignId', 'campaigns.id')
    .selectAll()
    .orderBy('publishAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!row) return;

  const { id: campaignId, texts } = toStaffCampaign(row, clock);
  const text = mapValues(texts, ({ title, summary }) => ({ title, body: summary }));
  const content = { kind: 'campaign' as const, campaignId, text };
  const ownerIds = await lockNextOwnerIds(trx, row.lastNotifiedId);
  await notifyOwners(trx, { ownerIds, eventKey: campaignId, content }, clock.now());
  await saveProgress(trx, campaignId, ownerIds);
  await enqueueAnnouncements(trx);
}

/** The lock keeps the last profile from being deleted before `lastNotifiedId` refers to it. */
async function lockNextOwnerIds(
  trx: DatabaseTransaction,
  lastNotifiedId: string | null,
): Promise<string[]> {
  let query = trx.selectFrom('profiles').select('id').orderBy('id').limit(OWNERS_PER_BATCH);
  if (lastNotifiedId !== null) query = query.where('id', '>', lastNotifiedId);
  const profiles = await query.forKeyShare().execute();
  return profiles.map(({ id }) => id);
}

async function saveProgress(
  trx: DatabaseTransaction,
  campaignId: string,
  ownerIds: string[],
): Promise<void> {
  if (ownerIds.length < OWNERS_PER_BATCH) {
    await trx.deleteFrom('pendingAnnouncements').where('campaignId', '=', campaignId).execute();
    return;
  }
  await trx
    .updateTable('pendingAnnouncements')
    .set({ lastNotifiedId: ownerIds.at(-1) })
    .where('campaignId', '=', campaignId)
    .execute();
}
