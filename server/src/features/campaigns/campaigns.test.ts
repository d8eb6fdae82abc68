import type { CampaignInput, StaffCampaign } from '@farm/core/campaigns/schemas';
import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { buildCampaignInput } from '../../../../test/support/test-campaigns';
import { startTestServer } from '../../../../test/support/test-server';
import { signInStaff } from '../../../../test/support/test-staff';
import { announceNextBatch } from './announce-campaigns';

const NOW = '2026-06-15T09:00:00Z';
const TOMORROW = '2026-06-16T09:00:00Z';

const server = await startTestServer({ now: NOW });
const { db, clock } = server.services;
const editor = await signInStaff(server, 'editor');
const producer = await server.signUp();

beforeEach(async () => {
  await server.settle();
  server.clock.set(NOW);
  await db.deleteFrom('campaigns').execute();
  await db.deleteFrom('notifications').execute();
});
afterAll(() => server.stop());

function createCampaign(overrides?: Partial<CampaignInput>) {
  return editor.api.createCampaign({ body: buildCampaignInput(overrides) });
}

function updateCampaign(campaign: StaffCampaign, changes: Partial<CampaignInput>) {
  return editor.api.updateCampaign({
    params: { id: campaign.id },
    body: { ...campaign, ...changes },
  });
}

function listPublicCampaigns(query = {}) {
  return server.createClient().listCampaigns({ query });
}

async function listNotices() {
  await server.settle();
  return (await producer.api.listNotifications({ query: {} })).items;
}

describe('the public list', () => {
  test('has Turkish texts by default', async () => {
    const { id } = await createCampaign({
      appOnly: true,
      maxAmount: 250_000.1,
      monthlyRatePct: 3.19,
    });

    expect(await listPublicCampaigns()).toMatchObject([
      {
        id,
        kind: 'loan',
        title: 'Hasat kredisi',
        summary: 'Hasatta ödeyin.',
        terms: 'Yalnızca tarım giderleri için.',
        validFrom: '2026-06-01',
        validTo: '2026-12-31',
        appOnly: true,
        maxAmount: 250_000.1,
        monthlyRatePct: 3.19,
      },
    ]);
  });

  test('has English texts on request', async () => {
    await createCampaign();
    expect(await listPublicCampaigns({ language: 'en' })).toMatchObject([
      { title: 'Harvest loan' },
    ]);
  });

  test('omits a draft', async () => {
    await createCampaign({ publishAt: null });
    expect(await listPublicCampaigns()).toEqual([]);
  });

  test('omits a scheduled campaign until publishAt', async () => {
    await createCampaign({ publishAt: TOMORROW, validFrom: '2026-07-01' });
    expect(await listPublicCampaigns()).toEqual([]);

    server.clock.set(TOMORROW);
    expect(await listPublicCampaigns()).toHaveLength(1);
  });

  test("keeps a campaign until validTo ends in the bank's time zone", async () => {
    await createCampaign({ validTo: '2026-06-15' });

    server.clock.set('2026-06-15T20:58:00Z');
    expect(await listPublicCampaigns()).toHaveLength(1);
    server.clock.set('2026-06-15T21:00:00Z');
    expect(await listPublicCampaigns()).toEqual([]);
  });
});

describe('editing', () => {
  test.each([
    ['validTo', 'endBeforeStart', { validTo: '2026-05-31' }],
    ['minAmount', 'amountOutOfRange', { minAmount: 999 }],
    ['maxAmount', 'amountOutOfRange', { maxAmount: 5_000_001 }],
    ['maxAmount', 'maxBelowMin', { minAmount: 3000, maxAmount: 2000 }],
    ['maxTermMonths', 'termOutOfRange', { maxTermMonths: 61 }],
    ['monthlyRatePct', 'tooManyDecimals', { monthlyRatePct: 3.191 }],
    ['monthlyRatePct', 'rateOutOfRange', { monthlyRatePct: 42 }],
    [
      'discountPctByTier.gold',
      'discountAboveRate',
      { discountPctByTier: { bronze: 0, silver: 0, gold: 3.01 } },
    ],
    [
      'discountPctByTier.gold',
      'discountBelowLowerTier',
      { discountPctByTier: { bronze: 0, silver: 0.1, gold: 0 } },
    ],
    ['publishAt', 'publishInPast', { publishAt: '2025-06-16T09:00:00Z' }],
    ['publishAt', 'publishAfterEnd', { publishAt: '2026-12-31T21:00:00Z' }],
  ])('refuses %s with %s', async (path, message, overrides) => {
    await expect(createCampaign(overrides)).rejects.toMatchObject({
      problem: { errors: [{ path, message }] },
    });
  });

  test('only one of two concurrent edits of a version is saved', async () => {
    const campaign = await createCampaign();

    const results = await Promise.allSettled(
      [1, 2].map((monthlyRatePct) => updateCampaign(campaign, { monthlyRatePct })),
    );

    const stored = await editor.api.getCampaign({ params: { id: campaign.id } });
    expect(results).toContainEqual({ status: 'fulfilled', value: stored });
    expect(results.find(({ status }) => status === 'rejected')).toMatchObject({
      reason: { problem: { status: 409, code: 'editConflict' } },
    });
  });

  test('a scheduled campaign can be deleted', async () => {
    const { id } = await createCampaign({ publishAt: TOMORROW });
    await editor.api.deleteCampaign({ params: { id } });
    expect((await editor.api.listAllCampaigns({ query: {} })).items).toEqual([]);
  });

  test('a campaign that went back to draft cannot be deleted', async () => {
    const { id } = await updateCampaign(await createCampaign(), { publishAt: null });
    await expect(editor.api.deleteCampaign({ params: { id } })).rejects.toThrow(
      'campaignWasPublished',
    );
  });

  test("the staff's list is paged, newest first", async () => {
    await createCampaign();
    await createCampaign({ publishAt: null });

    const first = await editor.api.listAllCampaigns({ query: { limit: 1 } });
    const second = await editor.api.listAllCampaigns({ query: { cursor: first.nextCursor } });

    expect([...first.items, ...second.items].map(({ phase }) => phase)).toEqual([
      'draft',
      'active',
    ]);
  });
});

describe('the notice', () => {
  test('is sent for a campaign that is coming soon', async () => {
    const { id } = await createCampaign({ validFrom: '2026-07-01' });
    expect(await listNotices()).toMatchObject([
      { kind: 'campaign', title: 'Harvest loan', target: { campaignId: id } },
    ]);
  });

  test('waits for publishAt', async () => {
    await createCampaign({ publishAt: TOMORROW });
    expect(await listNotices()).toEqual([]);

    server.clock.set(TOMORROW);
    await server.runJob('announceCampaigns');
    expect(await listNotices()).toHaveLength(1);
  });

  test('is not sent when publishAt passes during the deletion of its campaign', async () => {
    const { id } = await createCampaign({ publishAt: TOMORROW });

    await db.transaction().execute(async (trx) => {
      await sql`select from campaigns where id = ${id} for no key update`.execute(trx);
      server.clock.set(TOMORROW);
      await server.runJob('announceCampaigns');
      await trx.deleteFrom('campaigns').where('id', '=', id).execute();
    });

    expect(await listNotices()).toEqual([]);
  });

  test('is not repeated by publishing again, even after it was purged', async () => {
    const campaign = await createCampaign();
    await server.settle();
    await db.deleteFrom('notifications').execute();

    await updateCampaign(await updateCampaign(campaign, { publishAt: null }), { publishAt: 'now' });

    expect(await listNotices()).toEqual([]);
  });
});

describe('a notice to 4,500 accounts', () => {
  const runBatch = () => db.transaction().execute((trx) => announceNextBatch(trx, clock));

  function countNotices() {
    return db
      .selectFrom('notifications')
      .select(({ fn }) => [
        fn.countAll().as('noticeCount'),
        fn.count('ownerId').distinct().as('ownerCount'),
      ])
      .executeTakeFirstOrThrow();
  }

  beforeAll(async () => {
    await sql`
      insert into profiles (email, language, created_at)
      select index || '@example.com', 'tr', now() from generate_series(1, 4499) as index`.execute(
      db,
    );
  });

  beforeEach(async () => {
    await createCampaign({ publishAt: TOMORROW });
    await server.settle();
    server.clock.set(TOMORROW);
  });

  test('reaches each once when workers run concurrently', async () => {
    await Promise.all([runBatch(), runBatch(), runBatch()]);
    await server.settle();

    expect(await countNotices()).toEqual({ noticeCount: 4500, ownerCount: 4500 });
  });

  test('resumes when the job after the first batch is lost', async () => {
    await db.transaction().execute(async (trx) => {
      await announceNextBatch(trx, clock);
      await sql`select graphile_worker.remove_job('announceCampaigns')`.execute(trx);
    });
    expect(await countNotices()).toMatchObject({ noticeCount: 2000 });

    await server.runJob('announceCampaigns');
    expect(await countNotices()).toEqual({ noticeCount: 4500, ownerCount: 4500 });
  });
});
