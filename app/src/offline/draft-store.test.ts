import { expect, test } from 'vitest';
import { z } from 'zod';

import { openTestDatabase } from '../../test/test-database';
import { createDraftStore } from './draft-store';

const draftSchema = z.object({ note: z.string() });

async function createStoreWithDraft() {
  const database = await openTestDatabase();
  const drafts = createDraftStore({ database, ownerId: 'a' });
  await drafts.write('activity', { note: 'Urea' });
  return { database, drafts };
}

test('a later write replaces a draft', async () => {
  const { drafts } = await createStoreWithDraft();

  await drafts.write('activity', { note: 'Urea, 20 kg' });

  expect(await drafts.read('activity', draftSchema)).toEqual({ note: 'Urea, 20 kg' });
});

test('another owner cannot read a draft', async () => {
  const { database } = await createStoreWithDraft();

  const otherDrafts = createDraftStore({ database, ownerId: 'b' });

  expect(await otherDrafts.read('activity', draftSchema)).toBeUndefined();
});

test('a draft that fails the schema is ignored', async () => {
  const { drafts } = await createStoreWithDraft();

  expect(await drafts.read('activity', z.object({ note: z.number() }))).toBeUndefined();
});
