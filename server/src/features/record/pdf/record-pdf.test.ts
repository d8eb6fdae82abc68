import { describe, expect, it } from 'vitest';

import { THREAD_URL } from '../../../../../dev/thread-url';
import { readPdfPages } from '../../../../../test/support/pdf-text';
import {
  buildRecordedActivity,
  buildRecordedSeason,
  buildRecordedZone,
  buildTestRecord,
} from '../../../../../test/support/test-records';
import { threadTasks } from '../../../thread-tasks';
import { createThreadPools } from '../../../threads/thread-pools';
import type { RecordPdfInput } from './record-pdf-input';

const threads = createThreadPools(threadTasks, THREAD_URL);

async function renderPages(overrides: Partial<RecordPdfInput> = {}) {
  const defaults = {
    records: [buildTestRecord()],
    language: 'en' as const,
    producerName: 'Producer A',
  };
  return readPdfPages(await threads.printRecordPdf({ ...defaults, ...overrides }));
}

function renderNotes(notes: string[]) {
  const activities = notes.map((note) => buildRecordedActivity({ note }));
  return renderPages({
    records: [buildTestRecord([buildRecordedSeason({ declared: { activities } })])],
  });
}

describe('the record as a PDF', () => {
  it('keeps every Turkish letter, in the title font and in the body font', async () => {
    const records = [buildTestRecord(undefined, 'ÇĞİÖŞÜ çğıöşü')];
    const [page] = await renderPages({ records, language: 'tr', producerName: 'üşöığç ÜŞÖİĞÇ' });
    expect(page).toContain('ÇĞİÖŞÜ çğıöşü Mısır');
    expect(page).toContain('Üretici üşöığç ÜŞÖİĞÇ');
  });

  it('keeps the rest of a note that has characters the font lacks', async () => {
    const pages = await renderNotes(['Yağmur 🌧️ مطر 雨 sonrası']);
    expect(pages.join(' ')).toMatch(/Yağmur.*sonrası/);
  });

  it('prints markup in a note as text', async () => {
    expect((await renderNotes(['<b>urea</b> & <svg>'])).join(' ')).toContain('<b>urea</b> & <svg>');
  });

  it('keeps a note that has more lines than a page', async () => {
    expect((await renderNotes([`${'a\n'.repeat(200)}last line`])).join(' ')).toContain('last line');
  });

  it('lists every activity of a season that spans pages', async () => {
    const notes = Array.from({ length: 80 }, (_item, index) => `Note ${index}.`);
    expect((await renderNotes(notes)).join(' ').match(/Note \d+\./g)).toEqual(notes);
  });

  it('numbers its pages through all fields', async () => {
    const pages = await renderPages({ records: [buildTestRecord([]), buildTestRecord([])] });
    expect(pages).toEqual([expect.stringContaining('1 / 2'), expect.stringContaining('2 / 2')]);
  });

  it.each([
    'It makes no credit decision.',
    'Test imagery 2026',
    'Open-Meteo',
    'Made on: 2 Nov 2026',
  ])('says "%s" on every page', async (text) => {
    for (const page of await renderPages()) expect(page).toContain(text);
  });

  it('names the application and the day on which it froze the record', async () => {
    const [page] = await renderPages({ referenceNumber: 1042 });
    expect(page).toContain('Application no. 1042 Frozen at submission: 2 Nov 2026');
  });

  it('gives the date, position and finding of a zone', async () => {
    const season = buildRecordedSeason({ observed: { zones: [buildRecordedZone()] } });
    const text = (await renderPages({ records: [buildTestRecord([season])] })).join(' ');
    expect(text).toContain('First seen: 20 Jul 2026');
    expect(text).toContain('Position: 37.60000, 32.80000');
    expect(text).toContain('Found in the field: Animal damage');
  });

  it('warns when imagery was still being read', async () => {
    const [page] = await renderPages({
      records: [{ ...buildTestRecord(), isReadingImagery: true }],
    });
    expect(page).toContain('Past images were still being read');
  });
});
