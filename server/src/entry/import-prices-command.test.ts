import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeEach, expect, test } from 'vitest';

import { startTestServer } from '../../../test/support/test-server';
import { buildCsv, importSheet, SHEET_MAPPING } from '../../../test/support/test-sheets';
import { signInStaff } from '../../../test/support/test-staff';
import { runImportPricesCommand } from './import-prices-command';
import { UsageError } from './usage-error';

const NEXT_PRICE = '2026-06-02;Wheat;kg;10';

const server = await startTestServer({ now: '2026-06-15T09:00:00Z' });
const { api } = await signInStaff(server, 'editor');
const directory = await mkdtemp(join(tmpdir(), 'farm-sheets-'));
const path = join(directory, 'prices.csv');

beforeEach(async () => {
  await server.services.db.deleteFrom('prices').execute();
  await importSheet(api, buildCsv('2026-06-01;Wheat;kg;9'));
});
afterAll(() => Promise.all([server.stop(), rm(directory, { recursive: true })]));

async function runCommand(content: Uint8Array, ...flags: string[]) {
  await writeFile(path, content);
  const { exitCode, lines } = await runImportPricesCommand(server.services, [
    'market a',
    path,
    ...flags,
  ]);
  const prices = await server.createClient().listPrices({ query: { crop: 'wheat' } });
  return { exitCode, output: lines.join('\n'), latestDate: prices[0].date };
}

test.each([
  ['a valid sheet', buildCsv(NEXT_PRICE), 0, 'Added 1, changed 0', '2026-06-02'],
  [
    'an ambiguous date',
    buildCsv(NEXT_PRICE, '03/06/2026;Wheat;kg;9'),
    3,
    'Row 3: “03/06/2026”',
    '2026-06-01',
  ],
  ['a file over the limit', Buffer.alloc(20 * 1024 * 1024 + 1), 3, '20 MB', '2026-06-01'],
  [
    'a queried price',
    buildCsv(NEXT_PRICE, '2026-06-03;Wheat;kg;9000'),
    4,
    '9000 a kg is far from 10',
    '2026-06-02',
  ],
  [
    'a new product',
    buildCsv(NEXT_PRICE, '2026-06-02;Barley;kg;8'),
    4,
    'New product "Barley"',
    '2026-06-02',
  ],
  ['a sheet without prices', buildCsv('2026-06-02;Wheat;kg;'), 4, 'no price', '2026-06-01'],
])(
  '%s has its exit code, output and effect',
  async (_name, content, exitCode, text, latestDate) => {
    expect(await runCommand(content)).toEqual({
      exitCode,
      output: expect.stringContaining(text),
      latestDate,
    });
  },
);

test('a dry run stores nothing', async () => {
  const result = await runCommand(buildCsv(NEXT_PRICE), '--dry-run');
  expect(result).toMatchObject({ exitCode: 0, latestDate: '2026-06-01' });
});

test('--date dates a sheet that has no date column', async () => {
  const mapping = { ...SHEET_MAPPING, date: { kind: 'sheet' } };
  await importSheet(api, buildCsv(';Wheat;kg;9'), { mapping, sheetDate: '2026-06-01' });
  const result = await runCommand(buildCsv(';Wheat;kg;10'), '--date', '2026-06-05');
  expect(result).toMatchObject({ exitCode: 0, latestDate: '2026-06-05' });
});

test.each([
  ['no file', ['Market A']],
  ['a missing file', ['Market A', join(directory, 'missing.csv')]],
  ['a market without a mapping', ['Market B', path]],
  ['a misspelt flag', ['Market A', path, '--dryrun']],
  ['a date that the mapping does not use', ['Market A', path, '--date', '2026-06-05']],
])('%s is a usage error', async (_name, args) => {
  await expect(runImportPricesCommand(server.services, args)).rejects.toThrow(UsageError);
});
