import { listSeasons } from '@farm/core/fields/list-seasons';
import type { FieldUpdate } from '@farm/core/fields/schemas';
import { afterAll, describe, expect, test } from 'vitest';

import { createTestField } from '../../../../test/support/test-fields';
import { startTestServer } from '../../../../test/support/test-server';

const CREATION_DAY = '2024-12-15';
const EDIT_DAY = '2026-12-15';

const server = await startTestServer();
afterAll(() => server.stop());

/** Edits a field two years after its creation, and returns its seasons, oldest first. */
async function editOldField(input: FieldUpdate, body: FieldUpdate) {
  server.clock.set(CREATION_DAY);
  const producer = await server.signUp();
  const params = await createTestField(producer, input);
  server.clock.set(EDIT_DAY);
  const { api } = await server.signUp({ contact: producer.contact });
  const { seasonRecords } = await api.updateField({ params, body });
  return listSeasons(seasonRecords, EDIT_DAY)
    .map(({ crop, start }) => `${crop} ${start}`)
    .reverse();
}

describe('wheat with no sowing date', () => {
  test.each([
    [{ sowingDate: '2026-11-10' }, 'wheat 2026-11-10'],
    [{ sowingDate: '2026-10-20' }, 'wheat 2026-10-20'],
    [{ crop: 'barley' }, 'barley 2026-11-01'],
  ] as const)('keeps its earlier years after the correction %j', async (update, expected) => {
    expect(await editOldField({ crop: 'wheat', sowingDate: null }, update)).toEqual([
      'wheat 2024-11-01',
      'wheat 2025-11-01',
      expected,
    ]);
  });
});

describe('a perennial', () => {
  const alfalfa = { crop: 'alfalfa', sowingDate: '2024-04-01' } as const;

  test.each([
    [{ crop: 'maize', sowingDate: '2026-04-20' }, 'maize 2026-04-20'],
    [{ sowingDate: '2026-04-05' }, 'alfalfa 2026-04-05'],
    [{ sowingDate: null }, 'alfalfa 2026-03-20'],
  ] as const)('keeps its earlier years after the correction %j', async (update, expected) => {
    expect(await editOldField(alfalfa, update)).toEqual([
      'alfalfa 2024-04-01',
      'alfalfa 2025-03-20',
      expected,
    ]);
  });

  test('has no season before a planting date that is corrected to another past year', async () => {
    expect(await editOldField(alfalfa, { sowingDate: '2025-04-01' })).toEqual([
      'alfalfa 2025-04-01',
      'alfalfa 2026-03-20',
    ]);
  });
});
