import { expect, test } from 'vitest';

import { appendChecksums, computeChecksums, readRecordedChecksums } from './migration-checksums';

const RECORDED = { 'server/0002.sql': 'original' };

test('the migrations of the server and the app match their recorded checksums', async () => {
  const hint = 'Never edit or remove a migration. Record a new one with `npm run db:record`';

  expect(await computeChecksums(), hint).toEqual(await readRecordedChecksums());
});

test.each(['server/0003.sql', 'app/0001.ts'])('the new migration %s is appended', (path) => {
  const current = { ...RECORDED, [path]: 'new' };

  expect(appendChecksums(RECORDED, current)).toEqual(current);
});

test.each([
  ['an edited', { 'server/0002.sql': 'changed' }, 'server/0002.sql was edited'],
  ['a removed', {}, 'server/0002.sql was removed'],
  ['an out-of-order', { ...RECORDED, 'server/0001.sql': 'new' }, 'must sort after server/0002.sql'],
])('%s migration is refused', (_name, current, expectedMessage) => {
  expect(() => appendChecksums(RECORDED, current)).toThrow(expectedMessage);
});
